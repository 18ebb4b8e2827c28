import { CancelledError, type QueryFunction, type QueryKey } from '@tanstack/react-query';

/** A query function that calls `readResult` only if its key is still observed after `delayMs`. */
export function debounceQuery<Result>(
  delayMs: number,
  readResult: () => Promise<Result>,
): QueryFunction<Result> {
  return async ({ signal }) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (signal.aborted) throw new CancelledError();
    return readResult();
  };
}

/** Like `keepPreviousData`, for a key of the form `[name, recordId, ...]`: another record's data is not kept. */
export function keepRecordData(recordId: string | undefined) {
  return <Data>(previousData: Data | undefined, previousQuery: { queryKey: QueryKey } | undefined) =>
    previousQuery?.queryKey[1] === recordId ? previousData : undefined;
}
