import { dequal } from 'dequal';
import { diffIndices } from 'node-diff3';
import { countOccurrences, sumBy } from '../common';

/** The diff is worse than quadratic in repeated tokens. Past this many equal pairs, the input is split first. */
const MAX_EQUAL_PAIR_COUNT = 2000;

/** Replaces the base's tokens from `start` up to `end` with `tokens`. */
export interface Hunk {
  start: number;
  end: number;
  tokens: string[];
}

export interface Versions {
  base: string[];
  local: string[];
  remote: string[];
}

/** Splits at a token that occurs once in both lists. Without one, the whole range is one hunk. */
function findChangedRangeHunks(base: string[], changed: string[], offset: number): Hunk[] {
  const [baseCounts, changedCounts] = [countOccurrences(base), countOccurrences(changed)];
  if (sumBy(changed, (token) => baseCounts.get(token) ?? 0) <= MAX_EQUAL_PAIR_COUNT) {
    return diffIndices(base, changed).map(({ buffer1: [start, length], buffer2: [index, count] }) => ({
      start: offset + start,
      end: offset + start + length,
      tokens: changed.slice(index, index + count),
    }));
  }
  const anchors = base.filter((token) => baseCounts.get(token) === 1 && changedCounts.get(token) === 1);
  const anchor = anchors[Math.floor(anchors.length / 2)];
  if (anchor === undefined) return [{ start: offset, end: offset + base.length, tokens: changed }];
  const [baseIndex, changedIndex] = [base.indexOf(anchor), changed.indexOf(anchor)];
  return [
    ...findHunks(base.slice(0, baseIndex), changed.slice(0, changedIndex), offset),
    ...findHunks(base.slice(baseIndex + 1), changed.slice(changedIndex + 1), offset + baseIndex + 1),
  ];
}

/** The changes from `base` to `changed`, in order. */
export function findHunks(base: string[], changed: string[], offset = 0): Hunk[] {
  const sharedLength = Math.min(base.length, changed.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && base[prefixLength] === changed[prefixLength]) prefixLength += 1;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    base.at(-suffixLength - 1) === changed.at(-suffixLength - 1)
  )
    suffixLength += 1;
  const trimTokens = (tokens: string[]) => tokens.slice(prefixLength, tokens.length - suffixLength);
  return findChangedRangeHunks(trimTokens(base), trimTokens(changed), offset + prefixLength);
}

/** The tokens of `base` from `start` up to `end`, with the ordered `hunks` of that range applied. */
export function applyHunks(base: string[], hunks: readonly Hunk[], start = 0, end = base.length): string[] {
  return hunks
    .flatMap((hunk, index) => base.slice(hunks[index - 1]?.end ?? start, hunk.start).concat(hunk.tokens))
    .concat(base.slice(hunks.at(-1)?.end ?? start, end));
}

const isInsertion = ({ start, end }: Hunk) => start === end;

/** Drops each insertion that an adjacent replacement of the other side already contains. */
function omitRepeatedInsertions(hunks: Hunk[], otherHunks: Hunk[]): Hunk[] {
  const replacements = otherHunks.filter((hunk) => !isInsertion(hunk));
  const tokensByStart = new Map(replacements.map(({ start, tokens }) => [start, tokens]));
  const tokensByEnd = new Map(replacements.map(({ end, tokens }) => [end, tokens]));
  const isRepeated = ({ start, tokens }: Hunk) =>
    dequal(tokensByStart.get(start)?.slice(0, tokens.length), tokens) ||
    dequal(tokensByEnd.get(start)?.slice(-tokens.length), tokens);
  return hunks.filter((hunk) => !(isInsertion(hunk) && isRepeated(hunk)));
}

/** Applies the hunks of both sides. Unlike diff3, it passes only overlapping ones to `resolveConflict`, not adjacent ones. */
export function mergeHunks(
  { base, local, remote }: Versions,
  findSideHunks: (base: string[], changed: string[]) => Hunk[],
  resolveConflict: (conflict: Versions) => string[],
): string[] {
  const [localHunks, remoteHunks] = [findSideHunks(base, local), findSideHunks(base, remote)];
  const sideHunks = [
    ...omitRepeatedInsertions(remoteHunks, localHunks).map((hunk) => ({ ...hunk, isLocal: false })),
    ...omitRepeatedInsertions(localHunks, remoteHunks).map((hunk) => ({ ...hunk, isLocal: true })),
  ].sort((left, right) => left.start - right.start || left.end - right.end);

  const groups: { start: number; end: number; hunks: typeof sideHunks }[] = [];
  for (const hunk of sideHunks) {
    const group = groups.at(-1);
    // Two insertions at one index overlap too.
    if (group && (hunk.start < group.end || hunk.end === group.start)) {
      group.end = Math.max(group.end, hunk.end);
      group.hunks.push(hunk);
    } else groups.push({ start: hunk.start, end: hunk.end, hunks: [hunk] });
  }

  const mergedHunks = groups.map(({ start, end, hunks }) => {
    const getSide = (isLocal: boolean) =>
      applyHunks(
        base,
        hunks.filter((hunk) => hunk.isLocal === isLocal),
        start,
        end,
      );
    const range = { base: base.slice(start, end), local: getSide(true), remote: getSide(false) };
    if (dequal(range.local, range.base) || dequal(range.local, range.remote))
      return { start, end, tokens: range.remote };
    return { start, end, tokens: dequal(range.remote, range.base) ? range.local : resolveConflict(range) };
  });
  return applyHunks(base, mergedHunks);
}
