import type { Note } from '@cuemark/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import pluralize from 'pluralize';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { MinorEmptyState, SearchField, Text } from '../../components';
import { NoteActionSheet } from '../../components/NoteActionSheet';
import { useRecord } from '../../hooks/useRecords';
import { EMPTY_NOTE_FILTER, filterNotes } from '../../notes';
import { NoteFilterBar } from './NoteFilterBar';
import { useStyles } from './NotesScreen.styles';
import { SearchResultRow } from './SearchResultRow';
import { useNoteSearch } from './useNoteSearch';

/** FlashList would otherwise keep the old first row in view and hide a new note above it. */
const UNANCHORED = { disabled: true };
const getNoteKey = (note: Note) => note.id;

export function NoteBrowser({
  notes,
  hasOrganization,
}: {
  notes: readonly Note[];
  hasOrganization: boolean;
}) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Note>>(null);
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(EMPTY_NOTE_FILTER);
  const [menu, setMenu] = useState({ noteId: '', isVisible: false });
  const menuNote = useRecord('notes', menu.noteId);
  const query = useDeferredValue(searchText.trim());
  const deferredNotes = useDeferredValue(notes);
  const filteredNotes = useMemo(() => filterNotes(deferredNotes, filter), [deferredNotes, filter]);
  const { results, isIndexing } = useNoteSearch(filteredNotes, query);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query, filter]);

  const showMenu = useCallback((note: Note) => setMenu({ noteId: note.id, isVisible: true }), []);
  const renderNote = useCallback(
    ({ item }: { item: Note }) => <SearchResultRow note={item} query={query} onLongPress={showMenu} />,
    [query, showMenu],
  );

  function resetCriteria() {
    setSearchText('');
    setFilter(EMPTY_NOTE_FILTER);
  }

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
      <NoteFilterBar
        notes={deferredNotes}
        filter={filter}
        onChange={setFilter}
        hasOrganization={hasOrganization}
      />
      {query !== '' && (isIndexing || results.length > 0) && (
        <Text variant="caption" color="textTertiary" aria-live="polite" style={styles.summary}>
          {isIndexing ? 'Searching…' : pluralize('result', results.length, true)}
        </Text>
      )}
      <FlashList
        ref={listRef}
        data={results}
        renderItem={renderNote}
        keyExtractor={getNoteKey}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          isIndexing ? null : (
            <MinorEmptyState
              icon={SearchX}
              message="No notes match. Try other words or fewer filters."
              action={{ label: 'Show all notes', onPress: resetCriteria }}
            />
          )
        }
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
