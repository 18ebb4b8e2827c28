import {
  END_TOKEN,
  searchBeams,
  START_TOKEN,
} from '../../../functions/src/engines/transcription/moonshine/beamSearch';

/** `probabilities[previous][next]` defines a bigram model. */
async function decodeTokens(probabilities, biases = []) {
  const decodeStep = async (beams) =>
    beams.map(({ token }) => ({
      attention: new Float32Array(),
      getLogProbability: (next) => Math.log(probabilities[token][next] ?? 0),
      candidates: Object.entries(probabilities[token]).map(([next, probability]) => ({
        token: Number(next),
        logProbability: Math.log(probability),
      })),
    }));
  return (await searchBeams(decodeStep, 80, { biases, continuesWord: () => false })).map(
    ({ token }) => token,
  );
}

describe('searchBeams', () => {
  it('prefers the likelier sequence to the likelier first token', async () => {
    const tokens = await decodeTokens({
      [START_TOKEN]: { 10: 0.6, 20: 0.4 },
      10: { [END_TOKEN]: 0.3 },
      20: { [END_TOKEN]: 0.9 },
    });
    expect(tokens).toEqual([20, END_TOKEN]);
  });

  it.each([
    ['takes a term whose bonus exceeds its cost', 0.9, [20, 21, 30]],
    ['drops a term that the next token contradicts', 0.001, [10, 30]],
  ])('%s', async (_, nextProbability, expectedTokens) => {
    const tokens = await decodeTokens(
      {
        [START_TOKEN]: { 10: 0.9, 20: 0.01 },
        10: { 30: 0.9 },
        20: { 21: 0.1, 30: 0.9 },
        21: { 30: nextProbability },
        30: { [END_TOKEN]: 1 },
      },
      [{ tokens: [20, 21], bonus: 10, startIndex: 0, endIndex: 1, attention: new Float32Array() }],
    );
    expect(tokens).toEqual([...expectedTokens, END_TOKEN]);
  });

  it('ends a repetition loop', async () => {
    const tokens = await decodeTokens({
      [START_TOKEN]: { 10: 1 },
      10: { 11: 0.99, [END_TOKEN]: 0.01 },
      11: { 10: 0.99, [END_TOKEN]: 0.01 },
    });
    expect(tokens.length).toBeLessThanOrEqual(13);
    expect(tokens.at(-1)).toBe(END_TOKEN);
  });
});
