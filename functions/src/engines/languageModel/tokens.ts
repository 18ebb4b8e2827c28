import { isUnspacedText, sumBy } from '@cuemark/domain';

/** The runs that a byte-pair tokenizer encodes separately: letters, digits and punctuation. */
const RUN_PATTERN = /'?[\p{L}\p{M}]+|\p{N}+|[^\s\p{L}\p{M}\p{N}]+/gu;

/** Characters per token in Qwen3's tokenizer, rounded down. The first matching row applies. */
const TOKEN_LENGTHS: [pattern: RegExp, tokenLength: number][] = [
  [/^'?[a-z]{1,6}$/i, 6],
  [/^'?[a-z]+$/i, 4],
  [/^[!-/:-~]+$/, 3],
  [/^'?[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Hebrew}]/u, 2.2],
  [/^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]/u, 1.3],
];

const splitRuns = (text: string) => text.match(RUN_PATTERN) ?? [];

/** Slightly above the tokens of `value` as JSON. A request that still overflows raises a token limit error. */
export function estimateTokenCount(value: unknown): number {
  return sumBy(splitRuns(typeof value === 'string' ? value : JSON.stringify(value)), (run) =>
    Math.ceil(run.length / (TOKEN_LENGTHS.find(([pattern]) => pattern.test(run))?.[1] ?? 1)),
  );
}

/** Below the token count of `text` in any tokenizer. */
export function countMinimumTokens(text: string): number {
  return 0.9 * sumBy(splitRuns(text), (run) => Math.ceil(run.length / (isUnspacedText(run) ? 6 : 12)));
}

export function truncateToTokens(text: string, maxTokenCount: number): string {
  let tokenCount = 0;
  for (const { 0: run, index } of text.matchAll(RUN_PATTERN)) {
    tokenCount += estimateTokenCount(run);
    if (tokenCount > maxTokenCount) return `${text.slice(0, index).trimEnd()}…`;
  }
  return text;
}
