import { useObservable } from './useObservable';
import { useServices } from './useServices';

/** Progress from 0 to 1 of the record's upload or download; null when none is running. */
export function useTransferProgress(recordId: string): number | null {
  return useObservable(
    useServices().mediaTransfers.store,
    (state) => state.progressByRecordId[recordId] ?? null,
  );
}
