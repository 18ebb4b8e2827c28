import { splitIntoBatches } from './splitIntoBatches';
import { yieldToEventLoop } from './yieldToEventLoop';

const DEFAULT_SLICE_SIZE = 250;

/** Maps `items` and yields to the event loop between slices. A single slice needs no timer. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  sliceSize = DEFAULT_SLICE_SIZE,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const slice of splitIntoBatches(items, sliceSize)) {
    if (results.length > 0) await yieldToEventLoop();
    for (const item of slice) results.push(mapItem(item));
  }
  return results;
}
