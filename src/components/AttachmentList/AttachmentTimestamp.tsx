import type { Attachment } from '@cuemark/domain';
import { View } from 'react-native';
import { useRecord } from '../../hooks/useRecords';
import { NoteTimestampChip } from '../AiItems';
import { useStyles } from './AttachmentList.styles';

/** Plays the moment at which a photo was added. Null without an offset or without audio. */
export function AttachmentTimestamp({ attachment: { noteId, atMs } }: { attachment: Attachment }) {
  const styles = useStyles();
  const note = useRecord('notes', noteId);
  if (atMs === null || !note?.audio) return null;
  return (
    <View style={styles.timestamp}>
      <NoteTimestampChip noteId={note.id} startMs={atMs} />
    </View>
  );
}
