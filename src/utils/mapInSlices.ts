import { TimeSlicer } from './TimeSlicer';

const DEFAULT_BATCH_SIZE = 250;

/** Maps `items` in time slices. A single batch does not yield. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<Result[]> {
  if (items.length <= batchSize) return items.map((item) => mapItem(item));
  const results: Result[] = [];
  await new TimeSlicer().visitItems(items, batchSize, (item) => results.push(mapItem(item)));
  return results;
}
