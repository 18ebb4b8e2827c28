import type { Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useContext } from 'react';
import { Button, Card, MarkdownView, useAsyncAction } from '../../components';
import { useServices } from '../../hooks/useServices';
import { listBodyLines, updateNoteBody } from '../../notes';
import { FindableText } from './FindableText';
import { FindContext } from './useFind';

export function NoteBody({ note, isEditable }: { note: Note; isEditable: boolean }) {
  const navigation = useNavigation();
  const { database } = useServices();
  const [saveBody] = useAsyncAction((body: string) => updateNoteBody(database, note, body));
  // A match can span Markdown syntax, so it is marked in the plain text.
  const isFinding = useContext(FindContext).terms.length > 0;

  if (note.body.trim() === '') {
    const openEditor = () => navigation.navigate('NoteEditor', { noteId: note.id });
    return (
      isEditable && (
        <Button label="Write your own notes" icon={PenLine} variant="outlined" onPress={openEditor} />
      )
    );
  }
  return (
    <Card>
      {isFinding ? (
        listBodyLines(note.body).map((text, index) => (
          <FindableText key={index} line={{ text, startMs: index }} variant="prose" />
        ))
      ) : (
        <MarkdownView markdown={note.body} onChange={isEditable ? saveBody : undefined} />
      )}
    </Card>
  );
}
