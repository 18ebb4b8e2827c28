import type { Note } from '@cuemark/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { SettingsGroup, SettingsItem, SettingsSwitch, useAsyncAction, useConfirm } from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useNoteStatus } from '../../hooks/useNoteStatus';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { excludeFromBackup, toRecordFiles } from '../../media';
import { updateNote } from '../../notes';

function describeBackup({ isExcludedFromBackup }: Note, uploadedCount: number, fileCount: number): string {
  if (isExcludedFromBackup)
    return uploadedCount > 0
      ? 'Your account still has a copy'
      : "Its files aren't backed up. Its text still syncs.";
  return uploadedCount === fileCount ? 'Backed up to your account' : 'Not backed up yet';
}

/** Renders nothing without an account, for an organisation's note, and for a note without files. */
export function NoteBackupGroup({ note }: { note: Note }) {
  const services = useServices();
  const confirm = useConfirm();
  const isProcessing = ['queued', 'uploading', 'processing'].includes(useNoteStatus(note));
  const files = toRecordFiles(useDatabaseReader(), [note, ...useRecordsBy('attachments', 'noteId', note.id)]);
  const uploadedCount = files.filter(({ record }) => record.remoteUrl !== null).length;

  const [setIsExcluded, isSaving] = useAsyncAction(async (isExcluded: boolean) => {
    if (!isExcluded) return updateNote(services.database, note.id, { isExcludedFromBackup: false });
    const isConfirmed =
      uploadedCount === 0 ||
      (await confirm({
        title: 'Keep only on this phone?',
        message:
          "This note's recording and files are saved on this phone and removed from your account. If you lose the phone, they're gone. Its text still syncs.",
        confirmLabel: 'Remove from my account',
        destructive: true,
      }));
    if (isConfirmed) await excludeFromBackup(services, note);
  });

  if (!services.account || note.orgId !== null || files.length === 0) return null;
  return (
    <SettingsGroup title="Backup">
      <SettingsSwitch
        icon={Smartphone}
        title="Keep on this phone only"
        description={isSaving ? 'Saving…' : describeBackup(note, uploadedCount, files.length)}
        value={note.isExcludedFromBackup}
        disabled={isSaving || isProcessing}
        onChange={setIsExcluded}
      />
      {note.isExcludedFromBackup && uploadedCount > 0 && !isSaving && (
        <SettingsItem
          icon={CloudOff}
          title="Remove the copy in my account"
          chevron={false}
          disabled={isProcessing}
          onPress={() => setIsExcluded(true)}
        />
      )}
    </SettingsGroup>
  );
}
