import pluralize from 'pluralize';
import { useServices } from '../hooks/useServices';
import { useConfirm } from './ConfirmDialog';
import { useToast } from './ToastHost';
import { useAsyncAction } from './useAsyncAction';

/** Returns an action that releases clients to the pool after a confirmation, with its busy flag. */
export function useReleaseClients(orgId: string, onReleased: () => void) {
  const { organizationApi } = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  return useAsyncAction(async (clientIds: readonly string[]) => {
    const countLabel = pluralize('client', clientIds.length, true);
    const isConfirmed = await confirm({
      title: `Release ${countLabel} to the pool?`,
      message: 'Every member can then see and claim them. Details, follow-ups and history are kept.',
      confirmLabel: 'Release',
    });
    if (!isConfirmed) return;
    await organizationApi.assignClients(orgId, clientIds, null);
    showToast(`${countLabel} released to the pool`);
    onReleased();
  });
}
