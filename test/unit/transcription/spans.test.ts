import fc from 'fast-check';
import { buildSegments } from '../../../functions/src/engines/transcription/spans/buildSegments';
import { joinSpans } from '../../../functions/src/engines/transcription/spans/joinSpans';
import { limitCheckpointSize } from '../../../functions/src/engines/transcription/speakers/limitCheckpointSize';
import { planSpans, SPAN_OVERLAP_MS } from '../../../functions/src/engines/transcription/spans/planSpans';
import { removeDuplicatePhrases } from '../../../functions/src/engines/transcription/spans/removeDuplicatePhrases';
import { selectSpeech } from '../../../functions/src/engines/transcription/spans/selectSpeech';

function createPhrase(text, startMs = 0, confidence = -0.1) {
  const words = text.split(' ').map((word, index) => ({
    text: word,
    startMs: startMs + 400 * index,
    endMs: startMs + 400 * index + 350,
  }));
  return { words, confidence, speakerFeatures: '' };
}

describe('planSpans', () => {
  it('covers any duration with contiguous spans of at most five minutes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 4 * 3_600_000 }), (durationMs) => {
        const spans = planSpans(durationMs);
        expect([...spans.map(({ startMs }) => startMs), durationMs]).toEqual([
          0,
          ...spans.map(({ endMs }) => endMs),
        ]);
        expect(Math.max(...spans.map(({ startMs, endMs }) => endMs - startMs))).toBeLessThanOrEqual(300_000);
      }),
      { seed: 1 },
    );
  });
});

describe('joinSpans', () => {
  it('keeps every word once when the spans disagree on times', () => {
    const offsets = fc.array(fc.integer({ min: -300, max: 300 }), { minLength: 3, maxLength: 3 });
    fc.assert(
      fc.property(offsets, fc.integer({ min: 400, max: 3000 }), (offsetsMs, intervalMs) => {
        const spoken = Array.from({ length: Math.floor(60_000 / intervalMs) }, (_, index) => ({
          text: `word${index}`,
          timeMs: index * intervalMs,
        }));
        const checkpoints = offsetsMs.map((offsetMs, index) => {
          const span = { index, startMs: index * 20_000, endMs: (index + 1) * 20_000 };
          const recognizedPhrases = spoken.filter(
            ({ timeMs }) => timeMs >= span.startMs - SPAN_OVERLAP_MS && timeMs < span.endMs + SPAN_OVERLAP_MS,
          );
          return {
            span,
            phrases: recognizedPhrases.map(({ text, timeMs }) => createPhrase(text, timeMs + offsetMs)),
          };
        });
        expect(joinSpans(checkpoints.reverse()).map(({ words }) => words[0].text)).toEqual(
          spoken.map(({ text }) => text),
        );
      }),
      { seed: 1 },
    );
  });

  it('refuses a missing span', () => {
    const [first, , third] = planSpans(900_000).map((span) => ({ span, phrases: [] }));
    expect(() => joinSpans([first, third])).toThrow('Expected span index 1, found 2');
  });
});

describe('removeDuplicatePhrases', () => {
  it('keeps the more confident of two simultaneous copies, and a later repetition', () => {
    const phrases = [
      { ...createPhrase('We sign on Friday.', 1100, -0.5), channel: 0 },
      { ...createPhrase('We ship on Friday.', 4000), channel: 0 },
      { ...createPhrase('We ship on Friday.', 1000), channel: 1 },
    ];
    expect(removeDuplicatePhrases(phrases)).toEqual(phrases.slice(1));
  });
});

describe('limitCheckpointSize', () => {
  it('fits continuous speech in eight channels into a document, with every word and whole frames', () => {
    const phrase = {
      ...createPhrase('one two three four five six'),
      speakerFeatures: Buffer.alloc(60 * 48).toString('base64'),
      pitches: Buffer.alloc(60 * 2).toString('base64'),
    };
    const checkpoint = limitCheckpointSize({
      speakerFeatureKind: 'cepstra',
      phrases: Array(8 * 125).fill(phrase),
    });
    const { words, speakerFeatures, pitches } = checkpoint.phrases.at(-1);
    expect(JSON.stringify(checkpoint).length).toBeLessThan(1_000_000);
    expect(words).toEqual(phrase.words);
    expect(Buffer.from(speakerFeatures, 'base64')).toHaveLength(9 * 48);
    expect(Buffer.from(pitches, 'base64')).toHaveLength(9 * 2);
  });
});

describe('buildSegments', () => {
  it('marks a segment whose mean confidence is below minConfidence', () => {
    const phrases = [createPhrase('Clear words.', 0, -0.1), createPhrase('Guessed words.', 1000, -0.6)];
    expect(buildSegments(phrases, [0, 0], 3000, -0.4).map(({ isDoubtful }) => isDoubtful)).toEqual([
      undefined,
      true,
    ]);
  });

  it('breaks at sentence ends and speaker changes, but not after a title', () => {
    const phrases = [createPhrase('Ask Dr. Lee. She knows'), createPhrase('I agree.', 2000)];
    expect(buildSegments(phrases, [0, 1], 2700)).toMatchObject([
      { speaker: 'Speaker 1', text: 'Ask Dr. Lee.', startMs: 0 },
      { speaker: 'Speaker 1', text: 'She knows' },
      { speaker: 'Speaker 2', text: 'I agree.', endMs: 2700 },
    ]);
  });

  it('divides a minute without punctuation', () => {
    const segments = buildSegments([createPhrase(Array(150).fill('word').join(' '))], [0], 60_000);
    expect(Math.max(...segments.map(({ startMs, endMs }) => endMs - startMs))).toBeLessThan(16_000);
  });
});

describe('selectSpeech', () => {
  const sentence = 'one two three four five six seven eight nine ten';

  it('refuses a recording that is uncertain throughout', () => {
    expect(() => selectSpeech([createPhrase(sentence, 0, -1)], 'moonshine')).toThrow(
      expect.objectContaining({ code: 'unsupported_language' }),
    );
  });

  it('drops a guessed word, and finds no speech when nothing else was said', () => {
    const [speech, guess] = [createPhrase(sentence), createPhrase('Oh', 5000, -2)];
    expect(selectSpeech([speech, guess], 'moonshine')).toEqual([speech]);
    expect(() => selectSpeech([guess], 'moonshine')).toThrow('No speech found');
  });

  const createPhrases = (confidences) =>
    confidences.map((confidence, index) => createPhrase(sentence, index * 4000, confidence));

  it('replaces a range in another language with one doubtful segment, even if it is most of the recording', () => {
    const phrases = selectSpeech(createPhrases([-0.1, -0.9, -0.6, -1.4, -0.8, -0.9, -0.2]), 'moonshine');
    expect(buildSegments(phrases, [0, 0, 0], 30_000, -0.4)).toMatchObject([
      { text: sentence },
      { text: '[Another language]', startMs: 3950, endMs: 23_950, isDoubtful: true },
      { text: sentence },
    ]);
  });

  it.each([[[-0.3, -0.95, -0.95, -0.35, -0.3]], [[-0.1, -0.1, -0.5, -1, -0.5, -0.5]]])(
    'keeps the uncertain words of a noisy recording: %j',
    (confidences) => {
      const phrases = createPhrases(confidences);
      expect(selectSpeech(phrases, 'moonshine')).toEqual(phrases);
    },
  );

  it('accepts a model that reports no confidence', () => {
    expect(selectSpeech([createPhrase(sentence, 0, null)], 'senseVoice')).toHaveLength(1);
  });
});
