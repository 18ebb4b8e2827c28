import { getRemainingCapacity } from '@cuemark/domain';
import type { Workspace } from '../workspaces';
import { useRecord, useRecordsBy } from './useRecords';

/** Whether a new client of the user would go to the pool. Counts by `ownerId`, which unsynced clients have too. */
export function useIsAtClaimLimit({ orgId, userId }: Workspace): boolean {
  const organization = useRecord('organizations', orgId);
  const clients = useRecordsBy('clients', 'ownerId', userId);
  if (!organization) return false;
  return getRemainingCapacity(clients.filter((client) => client.orgId === orgId).length, organization) === 0;
}
