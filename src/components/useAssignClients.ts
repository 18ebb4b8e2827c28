import { hasErrorCode } from '@cuemark/domain';
import { useServices } from '../hooks/useServices';
import type { SelectedClient } from '../organizations';

/** Returns `OrganizationApi.assignClients`, which also calls `onStale` when a selected client has changed hands. */
export function useAssignClients(orgId: string, onStale?: () => void) {
  const { organizationApi } = useServices();
  return (clients: readonly SelectedClient[], assigneeId: string | null) =>
    organizationApi.assignClients(orgId, clients, assigneeId).catch((error: unknown) => {
      if (hasErrorCode(error, 'selection_stale')) onStale?.();
      throw error;
    });
}
