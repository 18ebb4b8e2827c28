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
  const engine = createTranscriptionEngine(
    readTranscriptionOptions({ FFMPEG_PATH: process.env.FFMPEG_PATH }),
  );
  const transcribeText = async (filePath: string, vocabulary) =>
    joinWords((await engine.transcribeAudio({ filePath }, { vocabulary })).segments);
  const synthesizeSentences = (texts: string[]) =>
    synthesizeSpeech(texts.map((text) => ({ voice: 'rms', text, pauseMs: 2000 })));

  it('spells the listed names that are spoken, and changes nothing else', async () => {
    const filePath = synthesizeSpeech([
      { voice: 'slt', text: 'I spoke with Okonkwo about the contract yesterday.' },
      { voice: 'rms', text: 'Please send the brochure to Chidinma before Friday.' },
      { voice: 'rms', text: 'Well, the kitchen is bright and it happened to be free.' },
      { voice: 'awb', text: 'Yes, well, we should check that with Meenakshi.' },
    ]);
    expect(await transcribeText(filePath, [])).not.toMatch(/Okonkwo|Chidinma|Meenakshi/);
    const names = ['Adaeze Okonkwo', 'Chídinma', 'Brightwell', 'Harpenden', 'Meenakshi'];
    const text = await transcribeText(filePath, names.map(createTerm));
    expect(text).toMatch(/spoke with Okonkwo about the contract.* to Chídinma before Friday/);
    expect(text).toMatch(/kitchen is bright,? and it happened to be free.* check that with Meenakshi/);
  }, 60_000);

  it('finds a term by its "sounds like", and writes no unspoken word of a term', async () => {
    const filePath = synthesizeSentences(['Please ask Shivawn to call.', 'Jane Kowalczyk called today.']);
    const vocabulary = [
      { text: 'Siobhan', soundsLike: 'Shivawn' },
      createTerm('John Kowalczyk Ltd'),
      // A lone accent has no tokens.
      { text: '\u0301', soundsLike: 'please' },
    ];
    expect(await transcribeText(filePath, vocabulary)).toMatch(
      /ask Siobhan to call.* Jane Kowalczyk called today/,
    );
  }, 60_000);

  it.each(['Rosé', 'SPARK', '.NET', 'Lê Vy', 'B2B', '王小明', 'ガス'])(
    'writes "%s" as it is listed',
    async (text) => {
      const filePath = synthesizeSentences(['Please ask Shivawn to call.']);
      expect(await transcribeText(filePath, [{ text, soundsLike: 'Shivawn' }])).toContain(text);
    },
    60_000,
  );

  it('keeps similar names, ordinary homophones and spelled letters', async () => {
    const filePath = synthesizeSentences([
      'Maria and Christina sent the file.',
      'Those are fair banks, on the whole.',
      'It is spelled R. O. H. A. N.',
    ]);
    const expectedText = await transcribeText(filePath, []);
    expect(expectedText).toMatch(/Maria and Christina.* fair banks/);
    const vocabulary = ['Mario', 'Christine', 'Fairbanks', 'Rohan', '王小明', '...'].map(createTerm);
    expect((await transcribeText(filePath, vocabulary)).toLowerCase()).toBe(expectedText.toLowerCase());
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
