import type { TimeSlicer } from './TimeSlicer';

/** With more changed records than this, the list is sorted from scratch. */
const MAX_INSERTION_COUNT = 250;

interface SortState<Row> {
  records: readonly Row[];
  order: readonly number[];
}

const getEndRecords = <Row>(records: readonly Row[]) => [...records.slice(0, 1), ...records.slice(-1)];

/** The lengths of the common start and, in the remainder, of the common end. */
function measureCommonEnds<Row>(left: readonly Row[], right: readonly Row[]) {
  const maxLength = Math.min(left.length, right.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && left[prefixLength] === right[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    left[left.length - 1 - suffixLength] === right[right.length - 1 - suffixLength]
  )
    suffixLength++;
  return { prefixLength, suffixLength };
}

function updateOrder<Row>(
  previous: SortState<Row>,
  records: readonly Row[],
  compareRecords: (left: Row, right: Row) => number,
): readonly number[] {
  const compareIndexes = (left: number, right: number) =>
    compareRecords(records[left] as Row, records[right] as Row) || left - right;
  const { prefixLength, suffixLength } = measureCommonEnds(previous.records, records);
  if (records.length - prefixLength - suffixLength > MAX_INSERTION_COUNT)
    return records.map((_, index) => index).sort(compareIndexes);

  const order: number[] = [];
  const previousCount = previous.records.length;
  for (const index of previous.order) {
    if (index < prefixLength) order.push(index);
    else if (index >= previousCount - suffixLength) order.push(index + records.length - previousCount);
  }
  for (let index = prefixLength; index < records.length - suffixLength; index++) {
    let lowIndex = 0;
    let highIndex = order.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >> 1;
      if (compareIndexes(order[middleIndex] as number, index) < 0) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    order.splice(lowIndex, 0, index);
  }
  return order;
}

/**
 * Creates a stable sort of immutable records that returns their indexes in sorted order. For a new version of
 * an earlier list, recognised by its first or last record, it compares only the records that changed.
 */
export function createIncrementalSort<Row extends object>(
  compareRecords: (left: Row, right: Row) => number,
): (records: readonly Row[]) => readonly number[] {
  const stateByEndRecord = new WeakMap<Row, SortState<Row>>();
  return (records) => {
    const [previous = { records: [], order: [] }] = getEndRecords(records).flatMap(
      (record) => stateByEndRecord.get(record) ?? [],
    );
    if (previous.records === records) return previous.order;
    const state = { records, order: updateOrder(previous, records, compareRecords) };
    for (const record of getEndRecords(previous.records)) stateByEndRecord.delete(record);
    for (const record of getEndRecords(records)) stateByEndRecord.set(record, state);
    return state.order;
  };
}

/** Primes an incremental `sort` with growing prefixes of `records`, so that no task sorts them all. */
export async function sortInSlices<Row>(
  sortRows: (records: readonly Row[]) => unknown,
  records: readonly Row[],
  slicer: TimeSlicer,
): Promise<void> {
  for (let sortedCount = 0; sortedCount < records.length; sortedCount += MAX_INSERTION_COUNT) {
    sortRows(records.slice(0, sortedCount + MAX_INSERTION_COUNT));
    await slicer.yieldIfDue();
  }
}

/** The `items` that satisfy `predicate`, arranged by the indexes in `order`. */
export function filterInOrder<Item>(
  items: readonly Item[],
  order: readonly number[],
  predicate: (item: Item) => boolean,
): Item[] {
  const isMatch = items.map(predicate);
  return order.filter((index) => isMatch[index]).map((index) => items[index] as Item);
}
