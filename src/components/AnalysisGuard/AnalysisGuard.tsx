import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useHasNoSpeech } from '../../hooks/useHasNoSpeech';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useTheme } from '../../theme';
import { MinorEmptyState } from '../EmptyState';
import { LoadingState } from '../LoadingState';
import { ProcessingPanel } from '../ProcessingPanel';
import { ScrollContainer } from '../ScrollContainer';
import type { IconComponent } from '../types';

export interface AnalysisGuardProps extends AnalysisProps {
  icon: IconComponent;
  unprocessedMessage: string;
  /** Shown above `unprocessedMessage`. */
  unprocessedContent?: ReactNode;
  /** False when `children` need only the transcript, which arrives before the notes. */
  needsNotes?: boolean;
}

/** Renders `children` once the note's transcript and outputs are loaded, and otherwise says why they are not. */
export function AnalysisGuard({
  analysis,
  icon,
  unprocessedMessage,
  unprocessedContent,
  needsNotes = true,
  children,
}: PropsWithChildren<AnalysisGuardProps>) {
  const { spacing } = useTheme();
  const { note, isEditable } = analysis;
  const hasNoSpeech = useHasNoSpeech(note);
  const hasResults = needsNotes ? analysis.hasNotes : note.transcriptVersion > 0;
  const isReady = hasResults && !analysis.isLoading && !analysis.isUnavailable;
  // Outputs that load after the transcript must not unmount `children`, which can hold unsaved text.
  const [readyNoteId, setReadyNoteId] = useState(isReady ? note.id : null);
  if (isReady && readyNoteId !== note.id) setReadyNoteId(note.id);
  if (hasResults && readyNoteId === note.id) return children;
  if (analysis.isUnavailable)
    return (
      <MinorEmptyState
        icon={CloudOff}
        message="These AI notes aren't on this device yet. Go online to download them."
      />
    );
  if (analysis.isLoading) return <LoadingState label="Loading AI notes" />;
  if (note.status === 'processed')
    return (
      <MinorEmptyState
        icon={icon}
        message={
          note.audio
            ? "The AI notes couldn't be written. The transcript has everything that was said."
            : 'This appears once AI notes are written from the transcript.'
        }
      />
    );
  return (
    <ScrollContainer contentStyle={{ padding: spacing.lg, gap: spacing.lg }}>
      <ProcessingPanel note={note} />
      {unprocessedContent}
      {!hasNoSpeech && (
        <MinorEmptyState
          icon={icon}
          message={isEditable ? unprocessedMessage : "Its author hasn't processed this recording yet."}
        />
      )}
    </ScrollContainer>
  );
}
