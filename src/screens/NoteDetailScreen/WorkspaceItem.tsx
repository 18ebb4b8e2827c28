import type { Note } from '@cuemark/domain';
import Building from 'lucide-react-native/icons/building';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { ActionSheet, SettingsItem, useNoteMove } from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { useTransferProgress } from '../../hooks/useTransferProgress';
import { compareNames } from '../../utils/compareText';

/** Shows who can read the note, and moves a private one to an organisation. */
export function WorkspaceItem({ note }: { note: Note }) {
  const organizations = [...useRecords('organizations')].sort(compareNames);
  const uploadProgress = useTransferProgress(note.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [moveNote, isMoving] = useNoteMove(note);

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
