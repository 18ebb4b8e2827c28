import fc from 'fast-check';
import { alignWords } from '../../../functions/src/engines/transcription/sherpa/alignWords';
import { findWords, joinWords } from '../../../functions/src/engines/transcription/wordSpacing';

describe('findWords and joinWords', () => {
  it.each([
    ["It's $3.50, e-mail a@b.co (today)!", "It's|$3.50,|e-mail|a@b.co|(today)!"],
    ['好的。「明天」增加3.5%，用New York的。', '好的。|「明天」|增加|3.5%，|用|New|York|的。'],
    ['コーヒーは50円です。', 'コーヒー|は|50|円|です。'],
  ])('divide and restore %s', (text, expectedWords) => {
    const words = findWords(text);
    expect(words.map((word) => word.text).join('|')).toBe(expectedWords);
    expect(joinWords(words)).toBe(text);
  });

  it("drop a model's spaces inside Japanese", () => {
    expect(joinWords(findWords(' パン を 買う 。'))).toBe('パンを買う。');
  });
});

describe('alignWords', () => {
  const createResult = (tokens, durations = [], logProbabilities = []) => ({
    tokens,
    durations,
    ys_log_probs: logProbabilities,
    timestamps: tokens.map((_, index) => 0.08 * index),
  });

  it('decodes byte tokens, drops control tokens and gives a token without duration one frame', () => {
    const result = createResult([' a', '<unk>', ' ', '<0xC3>', '<0xA9>'], [0, 0, 0, 0, 0]);
    expect(alignWords(result, 1000)).toEqual([
      { text: 'a', startMs: 0, endMs: 80 },
      { text: 'é', startMs: 320, endMs: 400 },
    ]);
  });

  it("averages the log probabilities of a word's tokens, without its final punctuation", () => {
    const words = alignWords(createResult([' go', 'ing', '.', ' up'], [], [-1, -2, -9, -0.5]), 1000);
    expect(words.map(({ confidence }) => confidence)).toEqual([-1.5, -0.5]);
  });

  it('keeps every character, in order and inside the utterance', () => {
    const tokens = fc.array(
      fc.constantFrom(' ', ' the', 'ing', '.', '。', '「', '我', '们', 'の', '5', '𠮷', ' 편'),
    );
    fc.assert(
      fc.property(tokens, fc.integer({ min: 100, max: 2000 }), (texts, durationMs) => {
        const words = alignWords(createResult(texts), durationMs);
        const times = [0, ...words.flatMap(({ startMs, endMs }) => [startMs, endMs]), durationMs];
        expect(joinWords(words).replaceAll(' ', '')).toBe(texts.join('').replaceAll(' ', ''));
        expect(times).toEqual(times.map(Math.round).sort((left, right) => left - right));
      }),
      { seed: 1 },
    );
  });
});
