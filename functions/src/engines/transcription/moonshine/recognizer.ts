import { sumBy } from '@cuemark/domain/src/common/arithmetic';
import { normalizeLevel, SAMPLE_RATE, type TimeRange } from '../audio/samples';
import type { Recognizer } from '../recognizer';
import { alignTokens } from './alignTokens';
import { END_TOKEN, searchBeams } from './beamSearch';
import { joinInitialisms } from './joinInitialisms';
import { loadMoonshineModel } from './model';

const TARGET_RMS = 0.03;
const MAX_GAIN = 100;
const MAX_TOKENS_PER_SECOND = 8;
const MIN_TOKEN_LIMIT = 4;

export async function loadMoonshineRecognizer(): Promise<Recognizer> {
  const { default: tokenizer } = await import('llama-tokenizer-js');
  const encodeSamples = await loadMoonshineModel();

  return async ({ samples }) => {
    const decodeStep = await encodeSamples(normalizeLevel(samples, TARGET_RMS, MAX_GAIN));
    const tokens = await searchBeams(
      decodeStep,
      MIN_TOKEN_LIMIT + (samples.length / SAMPLE_RATE) * MAX_TOKENS_PER_SECOND,
    );
    const ranges = alignTokens(tokens.map(({ attention }) => attention));

    const words: (TimeRange & { tokenIds: number[]; logProbabilities: number[] })[] = [];
    tokens.forEach(({ token, logProbability }, index) => {
      const piece = tokenizer.vocabById[token];
      if (token <= END_TOKEN || piece === undefined) return;
      const range = ranges[index]!;
      const word = words.at(-1);
      if (!word || piece.startsWith('▁')) {
        words.push({ ...range, tokenIds: [token], logProbabilities: [logProbability] });
        return;
      }
      word.tokenIds.push(token);
      // Punctuation aligns with the pause after its word.
      if (!/[\p{L}\p{N}]/u.test(piece)) return;
      word.endMs = range.endMs;
      word.logProbabilities.push(logProbability);
    });

    return {
      words: joinInitialisms(
        words
          .map(({ tokenIds, logProbabilities, ...range }) => ({
            ...range,
            confidence: sumBy(logProbabilities, Number) / logProbabilities.length,
            text: tokenizer.decode(tokenIds, false, false).trim(),
          }))
          .filter(({ text }) => text !== ''),
      ),
      confidence: tokens.reduce((sum, { logProbability }) => sum + logProbability, 0) / tokens.length,
    };
  };
}
