import { createTerm } from '@cuemark/domain';
import {
  createTranscriptionEngine,
  readTranscriptionOptions,
} from '../../../functions/src/engines/transcription';
import { findNames } from '../../../functions/src/engines/transcription/vocabulary/findNames';
import { repairSoundAlikes } from '../../../functions/src/engines/transcription/vocabulary/repairWords';
import { findDoubtfulRanges, joinWords } from '../../../functions/src/engines/transcription/wordSpacing';
import { synthesizeSpeech } from '../../support/speechFixtures';

const createWords = (text: string, confidence = -0.5) =>
  text.split(' ').map((word, index) => ({ text: word, startMs: index, endMs: index + 1, confidence }));

describe('the built-in model', () => {
  it('spells the listed names that are spoken, and changes nothing else', async () => {
    const engine = createTranscriptionEngine(
      readTranscriptionOptions({ FFMPEG_PATH: process.env.FFMPEG_PATH }),
    );
    const filePath = synthesizeSpeech([
      { voice: 'slt', text: 'I spoke with Okonkwo about the contract yesterday.' },
      { voice: 'rms', text: 'Please send the brochure to Chidinma before Friday.' },
      { voice: 'rms', text: 'Well, the kitchen is bright and it happened to be free.' },
    ]);
    const transcribeText = async (...texts: string[]) =>
      joinWords((await engine.transcribeAudio({ filePath }, { vocabulary: texts.map(createTerm) })).segments);

    expect(await transcribeText()).not.toMatch(/Okonkwo|Chidinma/);
    const text = await transcribeText('Adaeze Okonkwo', 'Chídinma', 'Brightwell', 'Harpenden');
    expect(text).toMatch(/spoke with Okonkwo about the contract.* to Chídinma before Friday/);
    expect(text).toMatch(/kitchen is bright,? and it happened to be free/);
  }, 60_000);
});

describe('repairSoundAlikes', () => {
  const vocabulary = [
    ...['Adaeze Okonkwo', 'Zoë', 'Brightwell', 'Maria', 'Will Power', 'Meyer', 'Jansen'].map(createTerm),
    { text: 'Siobhan', soundsLike: 'Shivawn' },
  ];
  const repairText = (text: string, language = 'en', confidence?: number) =>
    joinWords(repairSoundAlikes(createWords(text, confidence), vocabulary, language));

  it.each([
    ["so, um, is that O'Conquo's flat?", "so, um, is that Okonkwo's flat?"],
    ['ask Zoe and, uh, Shivon.', 'ask Zoë and, uh, Siobhan.'],
    ['the Bright Well account', 'the Brightwell account'],
  ])('repairs "%s"', (text, expectedText) => expect(repairText(text)).toBe(expectedText));

  it('keeps ordinary words, other short names, confident names and words of another language', () => {
    const text = "it's bright well I mean Mario has the will power";
    expect(repairText(text)).toBe(text);
    expect(repairText('ask Johnson', 'en', -0.01)).toBe('ask Johnson');
    expect(repairText('es el mayor', 'es')).toBe('es el mayor');
  });
});

it('finds the names on slides, most frequent first', () => {
  expect(findNames(['Quarterly Review: Lumora', "Veltrix Doesn't Scale", 'Why Veltrix?'])).toEqual([
    'Veltrix',
    'Lumora',
  ]);
});

it('locates doubtful words without their punctuation', () => {
  const words = [
    ...createWords('no, I said', -0.1),
    ...createWords('no,', -3),
    ...createWords('really', -0.1),
  ];
  expect(findDoubtfulRanges(words)).toEqual([{ index: 11, length: 2 }]);
});
