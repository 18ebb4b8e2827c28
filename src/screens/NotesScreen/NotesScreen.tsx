import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Import from 'lucide-react-native/icons/import';
import Mic from 'lucide-react-native/icons/mic';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import {
  DownloadGuard,
  EmptyState,
  FloatingButton,
  Screen,
  SyncNotices,
  WorkspaceHeader,
} from '../../components';
import { useIsDownloading } from '../../hooks/useIsDownloading';
import { useRecords } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { listLibraryNotes } from '../../notes';
import { FullBackupBanner } from './FullBackupBanner';
import { ImportSheet } from './ImportSheet';
import { ImportStatus } from './ImportStatus';
import { NoteBrowser } from './NoteBrowser';
import { RecoveryBanner } from './RecoveryBanner';

export function NotesScreen() {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const isDownloading = useIsDownloading('notes');
  const allNotes = useRecords('notes');
  const notes = useMemo(() => listLibraryNotes(allNotes, workspace.orgId), [allNotes, workspace.orgId]);
  const [isImportSheetVisible, setIsImportSheetVisible] = useState(false);
  const showImportSheet = () => setIsImportSheetVisible(true);

  return (
    <Screen
      header={
        <WorkspaceHeader
          noun="note"
          recordCount={notes.length}
          actions={[
            { icon: CalendarDays, label: 'Agenda', onPress: () => navigation.navigate('Agenda') },
            { icon: SquarePen, label: 'New text note', onPress: () => navigation.navigate('NoteEditor') },
            { icon: Import, label: 'Import', onPress: showImportSheet },
            { icon: Trash, label: 'Trash', onPress: () => navigation.navigate('Trash') },
          ]}
        />
      }
      floating={<FloatingButton icon={Mic} label="Record" onPress={() => navigation.navigate('Recorder')} />}
    >
      <RecoveryBanner />
      <SyncNotices kinds={['membership_removed', 'made_private']} />
      <FullBackupBanner />
      <ImportStatus />
      <DownloadGuard isDownloading={isDownloading} noun="note" recordCount={notes.length}>
        {notes.length > 0 ? (
          <NoteBrowser
            key={`${workspace.userId}/${workspace.orgId}`}
            notes={notes}
            hasOrganization={workspace.orgId !== null}
          />
        ) : (
          <EmptyState
            title="No notes yet – tap Record"
            message="Everything is saved on this device, with or without a connection."
            secondaryAction={{ label: 'Add from your files', icon: Import, onPress: showImportSheet }}
          />
        )}
      </DownloadGuard>
      <ImportSheet visible={isImportSheetVisible} onClose={() => setIsImportSheetVisible(false)} />
    </Screen>
  );
}
