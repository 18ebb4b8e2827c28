import { MAX_CALLABLE_BATCH_SIZE } from '@cuemark/domain';

/** Firestore refuses a commit over 10 MiB, and a smaller one is quicker to repeat. */
export const MAX_REQUEST_BYTES = 4 * 1024 * 1024;

/** An upper bound: one UTF-16 code unit is at most 3 bytes of UTF-8. */
export function estimateByteCount(value: unknown): number {
  return 3 * JSON.stringify(value ?? null).length;
}

/** Yields batches within both `MAX_REQUEST_BYTES` and `MAX_CALLABLE_BATCH_SIZE`. */
export function* splitIntoRequests<Item>(
  items: readonly Item[],
  getPayload: (item: Item) => unknown,
): Generator<Item[]> {
  let batch: Item[] = [];
  let byteCount = 0;
  for (const item of items) {
    const itemByteCount = estimateByteCount(getPayload(item));
    if (
      batch.length === MAX_CALLABLE_BATCH_SIZE ||
      (batch.length > 0 && byteCount + itemByteCount > MAX_REQUEST_BYTES)
    ) {
      yield batch;
      [batch, byteCount] = [[], 0];
    }
    batch.push(item);
    byteCount += itemByteCount;
  }
  if (batch.length > 0) yield batch;
}
