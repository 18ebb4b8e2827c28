import { findOutput } from '@cuemark/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Banner } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';

interface RegenerationBannerProps extends AnalysisProps {
  isRegenerating: boolean;
  onRegenerate: () => void;
}

function describeFailure({
  note,
  outputs,
  hasNotes,
  isEditable,
  isLoading,
  isUnavailable,
}: AnalysisProps['analysis']) {
  if (!isEditable) return null;
  if (findOutput(outputs, 'summary')?.content.isFallback)
    return 'These are basic notes: the AI service failed';
  const isMissing = note.status === 'processed' && !hasNotes && !isLoading && !isUnavailable;
  if (!isMissing) return null;
  return note.audio ? "The AI notes couldn't be written" : 'Turn this transcript into AI notes';
}

export function RegenerationBanner({ analysis, isRegenerating, onRegenerate }: RegenerationBannerProps) {
  const isOnline = useIsOnline();
  const [isDismissed, setIsDismissed] = useState(false);
  const { note, isEditable, outputs, hasNotes } = analysis;
  const isNewTranscript = !note.audio && !hasNotes;
  const problem =
    describeFailure(analysis) ??
    (findOutput(outputs, 'summary')?.isOutdated && 'The AI notes are out of date');
  if (!problem && isDismissed) setIsDismissed(false);
  const title = isRegenerating ? 'Updating the AI notes…' : !isDismissed && problem;
  if (!title) return null;
  const ownerMessage = isOnline
    ? 'It uses no minutes.'
    : `Go online to ${isNewTranscript ? 'write' : 'regenerate'} them.`;
  return (
    <Banner
      icon={isNewTranscript ? Sparkles : RefreshCw}
      title={title}
      tone={isNewTranscript ? 'accent' : 'warning'}
      message={isEditable ? ownerMessage : 'The note changed after they were written.'}
      action={
        isEditable && isOnline
          ? {
              label: isNewTranscript ? 'Write notes' : 'Regenerate',
              busy: isRegenerating,
              onPress: onRegenerate,
            }
          : undefined
      }
      onClose={isRegenerating ? undefined : () => setIsDismissed(true)}
    />
  );
}
