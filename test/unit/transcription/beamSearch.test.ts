import {
  END_TOKEN,
  searchBeams,
  START_TOKEN,
} from '../../../functions/src/engines/transcription/moonshine/beamSearch';
import { decodeBranches } from '../../../functions/src/engines/transcription/moonshine/terms/decodeBranches';
import { createBigramDecoder } from '../../support/bigramDecoder';

const listTokens = (decodedTokens) => decodedTokens.map(({ token }) => token);

const decodeTokens = async (probabilities) =>
  listTokens((await searchBeams(createBigramDecoder(probabilities).startDecoding([]), 80)).tokens);

describe('searchBeams', () => {
  it('prefers the likelier sequence to the likelier first token', async () => {
    const tokens = await decodeTokens({
      [START_TOKEN]: { 10: 0.6, 20: 0.4 },
      10: { [END_TOKEN]: 0.3 },
      20: { [END_TOKEN]: 0.9 },
    });
    expect(tokens).toEqual([20, END_TOKEN]);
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

describe('decodeBranches', () => {
  /** The transcript is 10, 30, 40. Each term replaces 10, and tokens 21 to 29 continue a word. */
  async function decodeTerms(terms, probabilities) {
    const { startDecoding, calls } = createBigramDecoder(
      {
        [START_TOKEN]: { 10: 0.9, 20: 0.01 },
        10: { 30: 0.9 },
        20: { 21: 0.1, 22: 1e-9 },
        30: { 40: 0.9 },
        31: { 40: 0.9 },
        40: { [END_TOKEN]: 1 },
        ...probabilities,
      },
      { [START_TOKEN]: 0, 20: 1, 10: 2, 21: 2, 30: 3, 31: 3, 40: 4 },
    );
    const decoding = await searchBeams(startDecoding([20]), 80);
    calls.length = 0;
    const alternatives = await decodeBranches(
      decoding,
      terms.map((tokens) => ({ tokens, startIndex: 0, minLogProbability: -15 })),
      (token) => token > 20 && token < 30,
    );
    return { results: alternatives.map(({ tokens, endIndex }) => [listTokens(tokens), endIndex]), calls };
  }

  it.each([
    ['rejoins the transcript at the next token', { 30: 0.9 }, [[[20, 21, 30], 2]]],
    ['corrects the next token', { 31: 0.9 }, [[[20, 21, 31, 40], 3]]],
    ['does not extend the last word of a term', { 22: 0.9, 31: 0.1 }, [[[20, 21, 31, 40], 3]]],
    ['does not skip audio to rejoin', { [END_TOKEN]: 0.9 }, []],
    ['drops a term that the next token contradicts', { 30: 0.001 }, []],
  ])('%s', async (_, nextProbabilities, expectedResults) => {
    expect((await decodeTerms([[20, 21]], { 21: nextProbabilities })).results).toEqual(expectedResults);
  });

  it('decodes a shared prefix once, and prunes an improbable term', async () => {
    const { calls } = await decodeTerms(
      [
        [20, 21],
        [20, 22],
      ],
      { 21: { 30: 0.9 } },
    );
    expect(calls).toEqual([[20], [21]]);
  });
});
