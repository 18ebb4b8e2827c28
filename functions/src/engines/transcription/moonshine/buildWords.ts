import { sumValues } from '@cuemark/domain/src/common/arithmetic';
import type { TimeRange } from '../audio/samples';
import type { Word } from '../recognizer';
import { alignTokens } from './alignTokens';
import { type DecodedToken, END_TOKEN } from './beamSearch';

export interface Tokenizer {
  vocabById: string[];
  encode(text: string, addsStartToken: boolean, addsLeadingSpace: boolean): number[];
  decode(tokens: number[], hasStartToken: boolean, hasLeadingSpace: boolean): string;
}

export interface DecodedWord {
  word: Word;
  /** Of its first token. */
  tokenIndex: number;
}

export function buildWords(tokenizer: Tokenizer, tokens: DecodedToken[]): DecodedWord[] {
  const ranges = alignTokens(tokens.map(({ attention }) => attention));
  const groups: {
    range: TimeRange;
    tokenIndex: number;
    tokenIds: number[];
    logProbabilities: number[];
  }[] = [];
  tokens.forEach(({ token, logProbability }, index) => {
    const piece = tokenizer.vocabById[token];
    if (token <= END_TOKEN || piece === undefined) return;
    const range = ranges[index]!;
    const group = groups.at(-1);
    if (!group || piece.startsWith('▁')) {
      groups.push({ range, tokenIndex: index, tokenIds: [token], logProbabilities: [logProbability] });
      return;
    }
    group.tokenIds.push(token);
    // Punctuation aligns with the pause after its word.
    if (!/[\p{L}\p{N}]/u.test(piece)) return;
    group.range.endMs = range.endMs;
    group.logProbabilities.push(logProbability);
  });
  return groups
    .map(({ range, tokenIndex, tokenIds, logProbabilities }) => ({
      word: {
        ...range,
        text: tokenizer.decode(tokenIds, false, false).trim(),
        confidence: sumValues(logProbabilities) / logProbabilities.length,
      },
      tokenIndex,
    }))
    .filter(({ word }) => word.text !== '');
}
