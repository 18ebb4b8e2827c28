import type { Note, Organization } from '@cuemark/domain';
import { useRecord } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import { moveNoteToOrganization } from '../organizations';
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
    const unlinkNotice =
      client && client.orgId !== orgId
        ? ` Its link to ${client.name} is removed, as that client isn't in ${name}.`
        : '';
    const isConfirmed = await confirm({
      title: `Move this note to ${name}?`,
      message: `Every member will be able to read it, with its audio, attachments, transcript and AI results. It can't be made private again.${unlinkNotice}`,
      confirmLabel: 'Move note',
    });
    if (!isConfirmed) return;
    await moveNoteToOrganization(services, note, orgId);
    showToast(`Moved to ${name}`);
  });
}
