import { yieldToEventLoop } from './yieldToEventLoop';

const SLICE_SIZE = 250;

export function splitIntoBatches<Item>(items: readonly Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Maps `items` and yields to the event loop between slices. A single slice needs no timer. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const slice of splitIntoBatches(items, SLICE_SIZE)) {
    if (results.length > 0) await yieldToEventLoop();
    for (const item of slice) results.push(mapItem(item));
  }
  return results;
}
