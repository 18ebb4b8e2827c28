import type { Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { useServices } from '../../hooks/useServices';
import { useNoteWorkspace } from '../../hooks/useWorkspace';
import { setNoteClient } from '../../notes';
import { Button } from '../Button';
import { RecordPickerSheet } from '../RecordPickerSheet';
import { Stack } from '../Stack';
import { useAsyncAction } from '../useAsyncAction';

interface ClientPickerSheetProps {
  visible: boolean;
  note: Note;
  onClose: () => void;
}

/** Links `note` to a client of its organisation or, for a private note, of the selected workspace. */
export function ClientPickerSheet({ visible, note, onClose }: ClientPickerSheetProps) {
  const { database } = useServices();
  const navigation = useNavigation();
  const workspace = useNoteWorkspace(note);
  const [linkClient] = useAsyncAction(async (clientId: string | null) => {
    await setNoteClient(database, note.id, clientId);
    onClose();
  });

  function openClientForm() {
    onClose();
    navigation.navigate('ClientForm', { noteId: note.id });
  }

  return (
    <RecordPickerSheet
      visible={visible}
      title="Link to a client"
      onClose={onClose}
      scope="client"
      workspace={workspace}
      selectedIds={[note.clientId]}
      onPress={linkClient}
      footer={
        <Stack gap="sm">
          <Button label="New client" icon={Plus} variant="tinted" onPress={openClientForm} />
          {note.clientId !== null && (
            <Button label="Unlink client" icon={Unlink} variant="outlined" onPress={() => linkClient(null)} />
          )}
        </Stack>
      }
    />
  );
}
