import { getNoteTitle, type Note, type NoteStatus } from '@cuemark/domain';
import { View } from 'react-native';
import { useNoteStatus } from '../../hooks/useNoteStatus';
import { useProcessingProgress } from '../../hooks/useProcessingProgress';
import { PlayButton } from '../PlayButton';
import { ProgressRing } from '../Progress';
import { useStyles } from './NoteRow.styles';
import { PlayingBars } from './PlayingBars';

function ProcessingRing({ note, status }: { note: Note; status: NoteStatus }) {
  const styles = useStyles();
  const { progress } = useProcessingProgress(note.id, status);
  return (
    <View style={styles.ring}>
      <ProgressRing label={`Progress of ${getNoteTitle(note)}`} progress={progress} />
    </View>
  );
}

/** The play button of a row, replaced by a progress ring while the note is uploaded or processed. */
export function RowControl({ note }: { note: Note }) {
  const status = useNoteStatus(note);
  if (status === 'uploading' || status === 'processing')
    return <ProcessingRing note={note} status={status} />;
  return (
    <PlayButton
      note={note}
      size={36}
      variant="tinted"
      playingIcon={PlayingBars}
      subject={getNoteTitle(note)}
    />
  );
}
