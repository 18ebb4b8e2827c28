export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

export const hasOverlap = (left: IndexRange, right: IndexRange) =>
  left.startIndex < right.endIndex && right.startIndex < left.endIndex;

/** Replaces each range of `items` by `createItems(range)`. Of overlapping `ranges`, the first is applied. */
export function replaceRanges<Item, Range extends IndexRange>(
  items: readonly Item[],
  ranges: Range[],
  createItems: (range: Range) => Item[],
): Item[] {
  const selectedRanges: Range[] = [];
  for (const range of ranges)
    if (!selectedRanges.some((other) => hasOverlap(range, other))) selectedRanges.push(range);
  return items.flatMap((item, index) => {
    const range = selectedRanges.find(({ startIndex, endIndex }) => startIndex <= index && index < endIndex);
    if (!range) return [item];
    return index === range.startIndex ? createItems(range) : [];
  });
}
