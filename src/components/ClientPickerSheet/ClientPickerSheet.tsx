import type { Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import { useCallback } from 'react';
import { createClientPredicate } from '../../clients';
import { useServices } from '../../hooks/useServices';
import { useNoteWorkspace } from '../../hooks/useWorkspace';
import { useClients, useValueMask } from '../../hooks/useWorkspaceRecords';
import { updateNote } from '../../notes';
import { compareNames } from '../../utils/compareText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { PickerSheet } from '../PickerSheet';
import { Stack } from '../Stack';
import { Thumbnail } from '../Thumbnail';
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
  const maskValues = useValueMask(workspace);
  const clients = useClients(workspace.orgId);
  const findClients = useCallback(
    (query: string) => clients.filter(createClientPredicate(query, maskValues)).sort(compareNames),
    [clients, maskValues],
  );
  const [linkClient] = useAsyncAction(async (clientId: string | null) => {
    await updateNote(database, note.id, { clientId });
    onClose();
  });

  function openClientForm() {
    onClose();
    navigation.navigate('ClientForm', { noteId: note.id });
  }

  return (
    <PickerSheet
      visible={visible}
      title="Link to a client"
      onClose={onClose}
      searchLabel="Search clients"
      emptyMessage="No clients yet. Add the first one below."
      findItems={findClients}
      renderItem={(client) => (
        <ListRow
          title={client.name}
          subtitle={client.company ?? client.phone ?? client.email}
          leading={<Thumbnail name={client.name} shape="circle" size={40} />}
          trailing={client.id === note.clientId && <Icon icon={Check} color="accent" />}
          selected={client.id === note.clientId}
          onPress={() => linkClient(client.id)}
        />
      )}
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
