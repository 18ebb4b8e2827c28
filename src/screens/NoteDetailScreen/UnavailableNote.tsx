import type { Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import { Header, MinorEmptyState, Screen, useAsyncAction } from '../../components';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { isOwnNote, updateNote } from '../../notes';

/** What a link to a missing, trashed or unfinished note opens. */
export function UnavailableNote({ note }: { note: Note | undefined }) {
  const navigation = useNavigation();
  const { database } = useServices();
  const activeNoteId = useRecorderState((state) => state.noteId);
  const [restoreNote] = useAsyncAction((noteId: string) => updateNote(database, noteId, { deletedAt: null }));

  function renderReason() {
    if (!note || !isOwnNote(database, note))
      return <MinorEmptyState icon={FileX} message="This note is no longer available." />;
    if (note.id === activeNoteId) {
      return (
        <MinorEmptyState
          icon={Mic}
          message="This note is still being recorded."
          action={{ label: 'Open recorder', onPress: () => navigation.navigate('Recorder') }}
        />
      );
    }
    if (note.status === 'recording')
      return <MinorEmptyState icon={Mic} message="This recording opens as soon as it has been saved." />;
    return (
      <MinorEmptyState
        icon={Trash}
        message="This note is in the Trash."
        action={{ label: 'Restore', onPress: () => restoreNote(note.id) }}
      />
    );
  }

  return (
    <Screen header={<Header title="Note" onBack={() => navigation.goBack()} />}>{renderReason()}</Screen>
  );
}
