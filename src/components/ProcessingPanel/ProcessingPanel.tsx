import { MAX_PROCESSABLE_DURATION_MS, type Note } from '@cuemark/domain';
import Clock from 'lucide-react-native/icons/clock';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { View } from 'react-native';
import { useHasNoSpeech } from '../../hooks/useHasNoSpeech';
import { useNoteStatus } from '../../hooks/useNoteStatus';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';
import { ProcessingForm } from './ProcessingForm';
import { ProcessingProgress } from './ProcessingProgress';

/** Starts and follows the AI processing of the user's own recording. Renders nothing once it is processed. */
export function ProcessingPanel({ note }: { note: Note }) {
  const { database, dependencies } = useServices();
  const status = useNoteStatus(note);
  const hasNoSpeech = useHasNoSpeech(note);
  const isProcessable =
    dependencies.backend !== null &&
    note.audio !== null &&
    note.ownerId === database.ownerId &&
    note.deletedAt === null;
  if (!isProcessable || status === 'recording' || status === 'processed') return null;

  if (hasNoSpeech)
    return (
      <Banner
        inset={false}
        tone="neutral"
        icon={VolumeX}
        title="No speech found"
        message="No minutes were used. You can still play this recording and write your own notes."
      />
    );
  if (note.durationMs > MAX_PROCESSABLE_DURATION_MS) {
    return (
      <Banner
        inset={false}
        tone="warning"
        icon={Clock}
        title="Too long to process"
        message="AI notes work on recordings of up to 4 hours. You can still play this one and write your own notes."
      />
    );
  }
  return (
    <View role="group" aria-label="AI processing">
      {status === 'local' || status === 'failed' ? (
        <ProcessingForm key={note.id} note={note} />
      ) : (
        <ProcessingProgress note={note} status={status} />
      )}
    </View>
  );
}
