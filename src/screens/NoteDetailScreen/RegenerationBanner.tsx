import { findOutput } from '@cuemark/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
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
  return isMissing ? "The AI notes couldn't be written" : null;
}

export function RegenerationBanner({ analysis, isRegenerating, onRegenerate }: RegenerationBannerProps) {
  const isOnline = useIsOnline();
  // A dismissal lasts until the note changes.
  const [dismissedSegments, setDismissedSegments] = useState<unknown>();
  const failure = describeFailure(analysis);
  const isOutdated = analysis.isEditable && findOutput(analysis.outputs, 'summary')?.isOutdated;
  if (!isRegenerating && ((!isOutdated && !failure) || dismissedSegments === analysis.segments)) return null;
  return (
    <Banner
      icon={RefreshCw}
      title={isRegenerating ? 'Updating the AI notes…' : (failure ?? 'The AI notes are out of date')}
      tone={failure ? 'warning' : 'accent'}
      message={isOnline ? 'Regenerating uses no minutes.' : 'Go online to regenerate them.'}
      action={isOnline ? { label: 'Regenerate', busy: isRegenerating, onPress: onRegenerate } : undefined}
      onClose={isRegenerating ? undefined : () => setDismissedSegments(analysis.segments)}
    />
  );
}
