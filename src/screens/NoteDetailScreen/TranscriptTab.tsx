import type { Note } from '@cuemark/domain';
import Captions from 'lucide-react-native/icons/captions';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { LoadingState, MinorEmptyState, ScrollContainer } from '../../components';
import { ProcessingPanel } from '../../components/ProcessingPanel';
import { useTranscript } from '../../hooks/useTranscript';
import { useStyles } from './NoteDetailScreen.styles';
import { TranscriptList } from './TranscriptList';

export function TranscriptTab({ note }: { note: Note }) {
  const styles = useStyles();
  const { segments, isLoading, isUnavailable } = useTranscript(note);
  if (segments.length > 0) return <TranscriptList note={note} segments={segments} />;
  if (isLoading) return <LoadingState label="Loading transcript" />;
  if (isUnavailable)
    return (
      <MinorEmptyState
        icon={CloudOff}
        message="This transcript isn't on this device yet. Go online to download it."
      />
    );
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      <ProcessingPanel note={note} />
      <MinorEmptyState
        icon={Captions}
        message="The transcript appears here once this recording is processed."
      />
    </ScrollContainer>
  );
}
