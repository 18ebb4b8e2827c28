import { getNoteTitle, type Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { SettingsItem } from '../../components';
import { formatDateTime, formatDuration } from '../../utils/format';

export function RecoveredNoteItem({ note }: { note: Note }) {
  const navigation = useNavigation();
  return (
    <SettingsItem
      icon={note.audio ? AudioLines : Paperclip}
      title={getNoteTitle(note)}
      description={
        note.audio
          ? `${formatDateTime(note.createdAt)} · ${formatDuration(note.durationMs)}`
          : 'Photos and documents'
      }
      onPress={() => navigation.navigate('NoteDetail', { noteId: note.id })}
    />
  );
}
