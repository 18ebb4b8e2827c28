import { getNoteTitle, type Note } from '@cuemark/domain';
import Link from 'lucide-react-native/icons/link';
import { useCallback, useState } from 'react';
import { NoteRow, PagedGroup, PickerSheet, SettingsItem, useAsyncAction } from '../../components';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { isOwnNote, listLibraryNotes, setNoteClient } from '../../notes';
import { createRecordSearch } from '../../utils/createRecordSearch';
import type { ClientSectionProps } from './types';
import { useLinkedNotes } from './useLinkedNotes';

const noteSearch = createRecordSearch((note: Note) => [getNoteTitle(note), note.tags]);

export function LinkedNotes({ client }: ClientSectionProps) {
  const { database } = useServices();
  const linkedNotes = useLinkedNotes(client);
  const unlinkedNotes = useRecordsBy('notes', 'clientId', null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const findNotes = useCallback(
    (query: string) =>
      listLibraryNotes(unlinkedNotes, client.orgId)
        .filter((note) => isOwnNote(database, note))
        .filter(noteSearch.createPredicate(query)),
    [database, unlinkedNotes, client.orgId],
  );
  const [linkNote] = useAsyncAction(async (note: Note) => {
    await setNoteClient(database, note.id, client.id);
    setIsPickerVisible(false);
  });

  return (
    <>
      <PagedGroup
        title="Notes"
        footnote={client.orgId ? 'A private note stays private when you link it.' : undefined}
        items={linkedNotes}
        renderItem={(note) => <NoteRow key={note.id} note={note} />}
      >
        <SettingsItem icon={Link} title="Link a note" onPress={() => setIsPickerVisible(true)} />
      </PagedGroup>
      <PickerSheet
        visible={isPickerVisible}
        title="Link a note"
        onClose={() => setIsPickerVisible(false)}
        searchLabel="Search note titles"
        emptyMessage="You have no notes without a client. Tap Record to make one."
        findItems={findNotes}
        renderItem={(note) => <NoteRow note={note} onPress={linkNote} />}
      />
    </>
  );
}
