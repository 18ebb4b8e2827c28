import type { Note, Organization } from '@cuemark/domain';
import { useRecord } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import { describeNoteMove, moveNoteToOrganization } from '../organizations';
import { useConfirm } from './ConfirmDialog';
import { useToast } from './ToastHost';
import { useAsyncAction } from './useAsyncAction';

/** Returns an action that moves a private note to an organisation after a confirmation, and its busy flag. */
export function useNoteMove(note: Note) {
  const services = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const client = useRecord('clients', note.clientId);
  return useAsyncAction(async ({ id: orgId, name }: Pick<Organization, 'id' | 'name'>) => {
    const isConfirmed = await confirm({
      title: `Move this note to ${name}?`,
      message: describeNoteMove({ id: orgId, name }, client),
      confirmLabel: 'Move note',
    });
    if (!isConfirmed) return;
    await moveNoteToOrganization(services, note, orgId);
    showToast(`Moved to ${name}`);
  });
}
