import pluralize from 'pluralize';
import type { SelectedClient } from '../organizations';
import { useConfirm } from './ConfirmDialog';
import { useToast } from './ToastHost';
import { useAssignClients } from './useAssignClients';
import { useAsyncAction } from './useAsyncAction';

/** Returns an action that releases clients to the pool after a confirmation, with its busy flag. */
export function useReleaseClients(orgId: string, onReleased: () => void, onStale?: () => void) {
  const assignClients = useAssignClients(orgId, onStale);
  const confirm = useConfirm();
  const { showToast } = useToast();
  return useAsyncAction(async (clients: readonly SelectedClient[], reason: string = '') => {
    const countLabel = pluralize('client', clients.length, true);
    const isConfirmed = await confirm({
      title: `Release ${countLabel} to the pool?`,
      message:
        `${reason} Every member can then see and claim them. Details, follow-ups and history are kept.`.trim(),
      confirmLabel: 'Release',
    });
    if (!isConfirmed) return;
    await assignClients(clients, null);
    showToast(`${countLabel} released to the pool`);
    onReleased();
  });
}
