import { normalizeLevel, SAMPLE_RATE } from '../audio/samples';
import type { Recognizer } from '../recognizer';
import { restoreSpellings } from '../vocabulary/repairWords';
import { getMeanLogProbability, searchBeams } from './beamSearch';
import { buildWords } from './buildWords';
import { joinInitialisms } from './joinInitialisms';
import { loadMoonshineModel } from './model';
import { createTermRescorer } from './terms/termRescorer';

const TARGET_RMS = 0.03;
const MAX_GAIN = 100;
const MAX_TOKENS_PER_SECOND = 8;
const MIN_TOKEN_LIMIT = 4;

export async function loadMoonshineRecognizer(): Promise<Recognizer> {
  const { default: tokenizer } = await import('llama-tokenizer-js');
  const encodeSamples = await loadMoonshineModel();
  const { encodeTerms, applyTerms } = createTermRescorer(tokenizer, encodeSamples);

  return async ({ samples, vocabulary = [] }) => {
    const terms = encodeTerms(vocabulary);
    const startDecoding = await encodeSamples(normalizeLevel(samples, TARGET_RMS, MAX_GAIN));
    const decoding = await searchBeams(
      startDecoding(terms.map((term) => term.tokens[0]!)),
      MIN_TOKEN_LIMIT + (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND,
    );
    const words = buildWords(tokenizer, await applyTerms(decoding, terms)).map(({ word }) => word);
    return {
      words: restoreSpellings(joinInitialisms(words), vocabulary),
      confidence: getMeanLogProbability(decoding.tokens),
    };
  };
}
