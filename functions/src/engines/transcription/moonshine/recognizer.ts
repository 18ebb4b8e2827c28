import { normalizeLevel, SAMPLE_RATE } from '../audio/samples';
import type { Recognizer } from '../recognizer';
import { restoreSpellings } from '../vocabulary/repairWords';
import { type Bias, searchBeams } from './beamSearch';
import { createBiasPlanner } from './biasPlanner';
import { buildWords } from './buildWords';
import { joinInitialisms } from './joinInitialisms';
import { loadMoonshineModel } from './model';

const TARGET_RMS = 0.03;
const MAX_GAIN = 100;
const MAX_TOKENS_PER_SECOND = 8;
const MIN_TOKEN_LIMIT = 4;

export async function loadMoonshineRecognizer(): Promise<Recognizer> {
  const { default: tokenizer } = await import('llama-tokenizer-js');
  const encodeSamples = await loadMoonshineModel();
  const continuesWord = (token: number) => /^[\p{L}\p{N}]/u.test(tokenizer.vocabById[token] ?? '');
  const { listFirstTokens, createBiases } = createBiasPlanner(tokenizer);

  return async ({ samples, vocabulary = [] }) => {
    const startDecoding = await encodeSamples(normalizeLevel(samples, TARGET_RMS, MAX_GAIN));
    const searchTokens = (scoredTokens: number[], biases: Bias[] = []) =>
      searchBeams(
        startDecoding([...new Set(scoredTokens)]),
        MIN_TOKEN_LIMIT + (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND,
        { biases, continuesWord },
      );
    const tokens = await searchTokens(listFirstTokens(vocabulary));
    let decodedWords = buildWords(tokenizer, tokens);
    // Only an utterance that can hold a term is searched again.
    const biases = createBiases(decodedWords, vocabulary);
    if (biases.length > 0) {
      const biasTokens = biases.flatMap((bias) => bias.tokens);
      decodedWords = buildWords(tokenizer, await searchTokens(biasTokens, biases));
    }
    const words = joinInitialisms(decodedWords.map(({ word }) => word));
    return {
      words: restoreSpellings(words, vocabulary),
      confidence: tokens.reduce((sum, { logProbability }) => sum + logProbability, 0) / tokens.length,
    };
  };
}
