import type { Note } from '@cuemark/domain';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import pluralize from 'pluralize';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import { MinorEmptyState, Text, VirtualList } from '../../components';
import { filterNotes, type NoteFilter } from '../../notes';
import { NoteFilterBar } from './NoteFilterBar';
import { useStyles } from './NotesScreen.styles';
import { SearchResultRow } from './SearchResultRow';
import { useNoteSearch } from './useNoteSearch';

/** FlashList would otherwise keep the old first row in view and hide a new note above it. */
const UNANCHORED = { disabled: true };
const getNoteKey = (note: Note) => note.id;

interface NoteResultListProps {
  notes: readonly Note[];
  filter: NoteFilter;
  query: string;
  hasOrganization: boolean;
  onFilterChange: (filter: NoteFilter) => void;
  onLongPress: (note: Note) => void;
  onResetCriteria: () => void;
}

export const NoteResultList = memo(function NoteResultList({
  notes,
  filter,
  query,
  hasOrganization,
  onFilterChange,
  onLongPress,
  onResetCriteria,
}: NoteResultListProps) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Note>>(null);
  const filteredNotes = useMemo(() => filterNotes(notes, filter), [notes, filter]);
  const { results, isApproximate, isIndexing } = useNoteSearch(filteredNotes, query);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query, filter]);

  const renderNote = useCallback(
    ({ item }: { item: Note }) => <SearchResultRow note={item} query={query} onLongPress={onLongPress} />,
    [query, onLongPress],
  );

  return (
    <VirtualList
      ref={listRef}
      data={results}
      renderItem={renderNote}
      keyExtractor={getNoteKey}
      maintainVisibleContentPosition={UNANCHORED}
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <>
          <NoteFilterBar
            notes={notes}
            filter={filter}
            onChange={onFilterChange}
            hasOrganization={hasOrganization}
          />
          {query !== '' && (isIndexing || results.length > 0) && (
            <Text variant="caption" color="textTertiary" aria-live="polite" style={styles.summary}>
              {isIndexing
                ? 'Searching…'
                : pluralize(isApproximate ? 'close match' : 'result', results.length, true)}
            </Text>
          )}
        </>
      }
      ListEmptyComponent={
        isIndexing ? null : (
          <MinorEmptyState
            icon={SearchX}
            message="No notes match. Try other words or fewer filters."
            action={{ label: 'Show all notes', onPress: onResetCriteria }}
          />
        )
      }
    />
  );
});
