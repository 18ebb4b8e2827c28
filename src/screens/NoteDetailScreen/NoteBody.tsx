import type { Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { Button, Card, MarkdownView, useAsyncAction } from '../../components';
import { useServices } from '../../hooks/useServices';
import { updateNoteBody } from '../../notes';

export function NoteBody({ note, isEditable }: { note: Note; isEditable: boolean }) {
  const navigation = useNavigation();
  const { database } = useServices();
  const [saveBody] = useAsyncAction((body: string) => updateNoteBody(database, note, body));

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
      <MarkdownView markdown={note.body} onChange={isEditable ? saveBody : undefined} />
    </Card>
  );
}
