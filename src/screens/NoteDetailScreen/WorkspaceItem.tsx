import type { Note, Organization } from '@cuemark/domain';
import Building from 'lucide-react-native/icons/building';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { ActionSheet, SettingsItem, useAsyncAction, useConfirm, useToast } from '../../components';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useTransferProgress } from '../../hooks/useTransferProgress';
import { moveNoteToOrganization } from '../../organizations';
import { compareNames } from '../../utils/compareText';

/** Shows who can read the note, and moves a private one to an organisation. */
export function WorkspaceItem({ note }: { note: Note }) {
  const services = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const organizations = [...useRecords('organizations')].sort(compareNames);
  const client = useRecord('clients', note.clientId);
  const uploadProgress = useTransferProgress(note.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [moveNote, isMoving] = useAsyncAction(async ({ id: orgId, name }: Organization) => {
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

  if (note.orgId !== null) {
    const name = organizations.find(({ id }) => id === note.orgId)?.name ?? 'your organisation';
    return <SettingsItem title="Workspace" icon={Building} description={`Shared with everyone in ${name}`} />;
  }
  const progressLabel = uploadProgress ? `Uploading ${Math.round(uploadProgress * 100)}%` : 'Moving…';
  const isMovable = organizations.length > 0 && note.status !== 'recording';
  return (
    <>
      <SettingsItem
        title="Workspace"
        icon={Lock}
        description={isMoving ? progressLabel : 'Private: only you can see this note'}
        busy={isMoving}
        onPress={isMovable ? () => setIsSheetVisible(true) : undefined}
      />
      <ActionSheet
        visible={isSheetVisible}
        title="Move to organisation"
        onClose={() => setIsSheetVisible(false)}
        actions={organizations.map((organization) => ({
          label: organization.name,
          icon: Building,
          onPress: () => moveNote(organization),
        }))}
      />
    </>
  );
}
