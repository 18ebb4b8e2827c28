import { diff3Merge } from 'node-diff3';

/** diff3 is worse than quadratic in repeated tokens. Past this many equal pairs, both sides are kept whole. */
const MAX_EQUAL_PAIR_COUNT = 20_000;

interface Versions {
  base: string[];
  local: string[];
  remote: string[];
}

function countEqualPairs({ base, local, remote }: Versions): number {
  const countByToken = new Map<string, number>();
  for (const token of base) countByToken.set(token, (countByToken.get(token) ?? 0) + 1);
  return [...local, ...remote].reduce((total, token) => total + (countByToken.get(token) ?? 0), 0);
}

/** Merges the changed middle of three token lists, and passes each conflict to `resolveConflict`. */
function mergeTokens(
  { base, local, remote }: Versions,
  resolveConflict: (conflict: Versions) => string[],
): string[] {
  const sharedLength = Math.min(base.length, local.length, remote.length);
  const isSharedAt = (index: number) =>
    base.at(index) === local.at(index) && base.at(index) === remote.at(index);
  let prefixLength = 0;
  while (prefixLength < sharedLength && isSharedAt(prefixLength)) prefixLength += 1;
  let suffixLength = 0;
  while (prefixLength + suffixLength < sharedLength && isSharedAt(-suffixLength - 1)) suffixLength += 1;

  const getMiddle = (tokens: string[]) => tokens.slice(prefixLength, tokens.length - suffixLength);
  const middle = { base: getMiddle(base), local: getMiddle(local), remote: getMiddle(remote) };
  const mergedMiddle =
    countEqualPairs(middle) > MAX_EQUAL_PAIR_COUNT
      ? resolveConflict(middle)
      : diff3Merge(middle.local, middle.base, middle.remote).flatMap(({ ok = [], conflict }) =>
          conflict ? resolveConflict({ base: conflict.o, local: conflict.a, remote: conflict.b }) : ok,
        );
  return [...base.slice(0, prefixLength), ...mergedMiddle, ...base.slice(base.length - suffixLength)];
}

/** Each token carries the whitespace before it, so that appending to a sentence is a pure insertion. */
function splitWords(lines: string[]): string[] {
  return lines.join('') === '' ? [] : (` ${lines.join('\n')}`.match(/\s+\S*/g) ?? []);
}

/** Null when both sides rewrote the same words, or wrote unrelated text where there was none. */
function mergeWords({ base, local, remote }: Versions): string | null {
  const words = { base: splitWords(base), local: splitWords(local), remote: splitWords(remote) };
  let hasConflict = words.base.length === 0;
  const mergedWords = mergeTokens(words, (conflict) => {
    hasConflict ||= conflict.base.length > 0;
    // An insertion that continues the line precedes one that starts a new line.
    return conflict.remote[0]?.startsWith('\n') && !conflict.local[0]?.startsWith('\n')
      ? [...conflict.local, ...conflict.remote]
      : [...conflict.remote, ...conflict.local];
  });
  return hasConflict ? null : mergedWords.join('').replace(/^ /, '');
}

/**
 * Three-way merge by line, then by word. A real conflict keeps both texts, `remote` first, with
 * `conflictSeparator` between them, so nothing that was typed is discarded.
 */
export function mergeText(base: string, local: string, remote: string, conflictSeparator = '\n'): string {
  if (local === base || local === remote) return remote;
  if (remote === base) return local;
  const lines = { base: base.split('\n'), local: local.split('\n'), remote: remote.split('\n') };
  return mergeTokens(lines, (conflict) => [
    mergeWords(conflict) ??
      [conflict.remote.join('\n'), conflict.local.join('\n')].filter(Boolean).join(conflictSeparator),
  ]).join('\n');
}
