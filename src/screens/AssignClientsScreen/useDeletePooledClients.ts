import { CLIENT_RETENTION_DAYS } from '@cuemark/domain';
import pluralize from 'pluralize';
import { useAsyncAction, useConfirm, useToast } from '../../components';
import { useServices } from '../../hooks/useServices';

/** Returns an action that deletes clients from the pool after a confirmation, with its busy flag. */
export function useDeletePooledClients(orgId: string, onDeleted: () => void) {
  const { organizationApi } = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  return useAsyncAction(async (clientIds: readonly string[]) => {
    const isConfirmed = await confirm({
      title: `Delete ${pluralize('client', clientIds.length, true)}?`,
      message: `Their follow-ups and comments go too. You can restore them for ${CLIENT_RETENTION_DAYS} days in Organisation admin.`,
      confirmLabel: `Delete ${pluralize('client', clientIds.length)}`,
      destructive: true,
    });
    if (!isConfirmed) return;
    const deletedCount = await organizationApi.deletePooledClients(orgId, clientIds);
    const skippedCount = clientIds.length - deletedCount;
    const skippedText = skippedCount > 0 ? `. ${skippedCount} had already left the pool.` : '';
    showToast(`${pluralize('client', deletedCount, true)} deleted${skippedText}`);
    onDeleted();
  });
}
