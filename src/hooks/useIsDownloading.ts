import type { CollectionName } from '@cuemark/domain';
import { useObservable } from './useObservable';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

/** Whether this device has yet to complete its first download of the selected workspace's `collection`. */
export function useIsDownloading(collection: CollectionName): boolean {
  const { sync } = useServices();
  const { orgId } = useWorkspace();
  return useObservable(sync.store, () => sync.isFirstDownloadPending(collection, orgId));
}
