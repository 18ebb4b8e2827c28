import { dequal } from 'dequal';
import { diff3Merge } from 'node-diff3';
import { countOccurrences, sumBy } from '../common';

/** diff3 is worse than quadratic in repeated tokens. Past this many equal pairs, the input is split first. */
const MAX_EQUAL_PAIR_COUNT = 2000;

interface Versions {
  base: string[];
  local: string[];
  remote: string[];
}

type ResolveConflict = (conflict: Versions) => string[];

function countEqualPairs({ base, local, remote }: Versions): number {
  const countByToken = countOccurrences(base);
  return sumBy([...local, ...remote], (token) => countByToken.get(token) ?? 0);
}

/** Splits at a token that occurs once in every version. Without one, the whole range is a conflict. */
function mergeHalves({ base, local, remote }: Versions, resolveConflict: ResolveConflict): string[] {
  const tokenCounts = [base, local, remote].map(countOccurrences);
  const anchors = base.filter((token) => tokenCounts.every((counts) => counts.get(token) === 1));
  const anchor = anchors[Math.floor(anchors.length / 2)];
  if (anchor === undefined) return resolveConflict({ base, local, remote });
  const mergeHalf = (getHalf: (tokens: string[]) => string[]) =>
    mergeTokens({ base: getHalf(base), local: getHalf(local), remote: getHalf(remote) }, resolveConflict);
  return [
    ...mergeHalf((tokens) => tokens.slice(0, tokens.indexOf(anchor))),
    anchor,
    ...mergeHalf((tokens) => tokens.slice(tokens.indexOf(anchor) + 1)),
  ];
}

/** Merges the changed middle of three token lists, and passes each conflict to `resolveConflict`. */
function mergeTokens({ base, local, remote }: Versions, resolveConflict: ResolveConflict): string[] {
  if (dequal(local, base)) return remote;
  if (dequal(remote, base)) return local;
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
      ? mergeHalves(middle, resolveConflict)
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
  if (local === remote) return remote;
  const lines = { base: base.split('\n'), local: local.split('\n'), remote: remote.split('\n') };
  return mergeTokens(lines, (conflict) => [
    mergeWords(conflict) ??
      [conflict.remote.join('\n'), conflict.local.join('\n')].filter(Boolean).join(conflictSeparator),
  ]).join('\n');
}
