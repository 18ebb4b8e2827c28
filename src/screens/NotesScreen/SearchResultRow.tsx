import type { Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Text as NativeText } from 'react-native';
import { NoteRow, Text, useAsyncAction } from '../../components';
import { useServices } from '../../hooks/useServices';
import type { Snippet } from '../../search';
import { formatOffset } from '../../utils/format';
import { useStyles } from './NotesScreen.styles';
import { useSnippet } from './useNoteSearch';

function SnippetText({ snippet }: { snippet: Snippet }) {
  const styles = useStyles();
  return (
    <>
      {snippet.startMs !== undefined && (
        <Text variant="mono" color="accent">{`${formatOffset(snippet.startMs)} `}</Text>
      )}
      {snippet.parts.map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} style={styles.match}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </>
  );
}

interface SearchResultRowProps {
  note: Note;
  /** Empty outside a search. */
  query: string;
  onLongPress: (note: Note) => void;
}

export function SearchResultRow({ note, query, onLongPress }: SearchResultRowProps) {
  const navigation = useNavigation();
  const { search } = useServices();
  const snippet = useSnippet(note, query);
  const excerpt = useMemo(() => snippet && <SnippetText snippet={snippet} />, [snippet]);
  const [openResult] = useAsyncAction(async () => {
    // Read again because the displayed snippet can lag behind the query.
    const startMs = (await search.readSnippet(note, query))?.startMs;
    navigation.navigate('NoteDetail', { noteId: note.id, startMs });
  });
  return <NoteRow note={note} excerpt={excerpt} onPress={openResult} onLongPress={onLongPress} />;
}
