import type { Note } from '@cuemark/domain';
import { useCallback, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { NoteActionSheet, SearchField } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { EMPTY_NOTE_FILTER } from '../../notes';
import { NoteResultList } from './NoteResultList';
import { useStyles } from './NotesScreen.styles';

export function NoteBrowser({
  notes,
  hasOrganization,
}: {
  notes: readonly Note[];
  hasOrganization: boolean;
}) {
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(EMPTY_NOTE_FILTER);
  const [menu, setMenu] = useState({ noteId: '', isVisible: false });
  const menuNote = useRecord('notes', menu.noteId);
  const query = useDeferredValue(searchText.trim());
  const deferredNotes = useDeferredValue(notes);

  const showMenu = useCallback((note: Note) => setMenu({ noteId: note.id, isVisible: true }), []);
  const resetCriteria = useCallback(() => {
    setSearchText('');
    setFilter(EMPTY_NOTE_FILTER);
  }, []);

  // Every note starts private. An earlier search or filter must not hide the one that was just made.
  const latestCreatedAt = notes.find(({ orgId }) => orgId === null)?.createdAt ?? 0;
  const [seenCreatedAt, setSeenCreatedAt] = useState(latestCreatedAt);
  if (latestCreatedAt > seenCreatedAt) {
    setSeenCreatedAt(latestCreatedAt);
    resetCriteria();
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search notes"
          placeholder="Search notes and transcripts"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <NoteResultList
        notes={deferredNotes}
        filter={filter}
        query={query}
        hasOrganization={hasOrganization}
        onFilterChange={setFilter}
        onLongPress={showMenu}
        onResetCriteria={resetCriteria}
      />
      {menuNote && (
        <NoteActionSheet
          note={menuNote}
          visible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}
