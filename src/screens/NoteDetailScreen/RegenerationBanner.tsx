import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { findOutput, resolveUnanalyzedEdit, UNANALYZED_EDITS } from '../../analysis';
import { Banner, useAsyncAction } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useLocalRow } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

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
  const noteId = analysis.note.id;
  const { database } = useServices();
  const isOnline = useIsOnline();
  const unanalyzedEdit = useLocalRow(UNANALYZED_EDITS, noteId);
  const [isFailureDismissed, setFailureDismissed] = useState(false);
  const [dismissBanner] = useAsyncAction(() => {
    setFailureDismissed(true);
    return resolveUnanalyzedEdit(database, noteId);
  });
  const failure = isFailureDismissed ? null : describeFailure(analysis);
  if (!unanalyzedEdit && !failure && !isRegenerating) return null;
  return (
    <Banner
      icon={RefreshCw}
      title={isRegenerating ? 'Updating the AI notes…' : (failure ?? 'Update the AI notes?')}
      tone={failure ? 'warning' : 'accent'}
      message={isOnline ? 'Regenerating uses no minutes.' : 'Go online to regenerate them.'}
      action={isOnline ? { label: 'Regenerate', busy: isRegenerating, onPress: onRegenerate } : undefined}
      onClose={isRegenerating ? undefined : dismissBanner}
    />
  );
}
