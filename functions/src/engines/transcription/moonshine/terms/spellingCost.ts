/**
 * The decoder is also a language model, so it penalises a rare spelling however clearly that is spoken,
 * and completes a familiar one from its first syllable. Decoding over noise measures that penalty alone
 * (internal language model estimation).
 */
import { memoizeByText } from '@cuemark/domain/src/language/memoizeByText';
import { SAMPLE_RATE } from '../../audio/samples';
import { type BeamPrediction, START_TOKEN } from '../beamSearch';
import type { EncodeSamples } from '../model';

const PROMPT = 'My name is';
const NOISE_SAMPLE_COUNT = 1.5 * SAMPLE_RATE;
const NOISE_AMPLITUDE = 0.05;
/** The Park-Miller generator, so that every thread has the same noise. */
const RANDOM_MULTIPLIER = 16_807;
const RANDOM_MODULUS = 2 ** 31 - 1;
/** The cost of a first token depends mostly on the words before it, which `PROMPT` only approximates. */
const FIRST_TOKEN_WEIGHT = 0.35;
/** In nats. Larger estimates are unreliable. */
const MAX_TOKEN_COST = 9;

export const getMaxSpellingCost = (tokenCount: number) =>
  MAX_TOKEN_COST * (FIRST_TOKEN_WEIGHT + tokenCount - 1);

function createNoise(): Float32Array {
  let state = 1;
  return Float32Array.from({ length: NOISE_SAMPLE_COUNT }, () => {
    state = (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    return NOISE_AMPLITUDE * ((2 * state) / RANDOM_MODULUS - 1);
  });
}

/** Returns a cached function from a word to its cost in nats. */
export function createSpellingCostEstimator(
  encodeSamples: EncodeSamples,
  encodeText: (text: string) => number[],
): (word: string) => Promise<number> {
  const promptTokens = encodeText(PROMPT);
  let promptPrediction: Promise<BeamPrediction> | undefined;

  async function decodePrompt(): Promise<BeamPrediction> {
    const decodeStep = (await encodeSamples(createNoise()))([]);
    let predictions: BeamPrediction[] = [];
    for (const token of [START_TOKEN, ...promptTokens.slice(0, -1)])
      predictions = await decodeStep([{ token, parentIndex: 0 }]);
    return predictions[0]!;
  }

  // One word at a time: the beams of a batch share a quantisation scale, so a cached cost would depend on the batch.
  return memoizeByText(async (word) => {
    const tokens = encodeText(word);
    const { startBranches } = await (promptPrediction ??= decodePrompt());
    const decodeStep = startBranches([promptTokens.length - 1], tokens);
    let cost = 0;
    for (const [index, token] of tokens.entries()) {
      const [prediction] = await decodeStep([
        { token: tokens[index - 1] ?? promptTokens.at(-1)!, parentIndex: 0 },
      ]);
      cost +=
        (index === 0 ? FIRST_TOKEN_WEIGHT : 1) *
        Math.min(MAX_TOKEN_COST, -prediction!.getLogProbability(token));
    }
    return cost;
  });
}
