import { getNoteTitle, type Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useNoteAuthorName } from '../../hooks/useMemberName';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { formatNoteDetails, getBodyPreview } from '../../notes';
import { ListRow } from '../ListRow';
import { NoteStatusBadge } from '../NoteStatusBadge';
import { NoteThumbnail } from '../NoteThumbnail';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { WorkspaceBadge } from '../WorkspaceBadge';
import { RowControl } from './RowControl';

interface NoteRowProps {
  note: Note;
  /** Replaces the preview of the body. */
  excerpt?: ReactNode;
  /** Defaults to opening the note. */
  onPress?: (note: Note) => void;
  onLongPress?: (note: Note) => void;
}

export const NoteRow = memo(function NoteRow({ note, excerpt, onPress, onLongPress }: NoteRowProps) {
  const navigation = useNavigation();
  const { recorder } = useServices();
  const client = useRecord('clients', note.clientId);
  const isRecording = note.status === 'recording';
  const isPlayable = note.audio !== null && !isRecording;
  const details = [useNoteAuthorName(note), formatNoteDetails(note), client?.name, note.deviceName];
  const preview = excerpt ?? getBodyPreview(note.body);

  function openNote() {
    if (recorder.store.getState().noteId === note.id) navigation.navigate('Recorder');
    else if (onPress) onPress(note);
    else navigation.navigate('NoteDetail', { noteId: note.id });
  }

  return (
    <ListRow
      title={getNoteTitle(note)}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<NoteThumbnail note={note} />}
      trailing={isPlayable && <RowControl note={note} />}
      onPress={openNote}
      onLongPress={onLongPress && !isRecording ? () => onLongPress(note) : undefined}
    >
      {preview ? (
        <Text variant="supporting" color="textTertiary" numberOfLines={excerpt ? 2 : 1}>
          {preview}
        </Text>
      ) : null}
      <Stack direction="row" gap="xs" wrap>
        <WorkspaceBadge workspace={note.workspace} />
        {(isPlayable || isRecording) && <NoteStatusBadge note={note} />}
      </Stack>
    </ListRow>
  );
});
