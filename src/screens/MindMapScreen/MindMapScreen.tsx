import Network from 'lucide-react-native/icons/network';
import { lazy, Suspense } from 'react';
import { AnalysisScreen, LoadingState, MindMapGuard } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import type { ScreenProps } from '../../types';

// Only the canvas needs the gesture library, which the app's start must not evaluate.
const MindMapCanvas = lazy(async () => ({ default: (await import('./MindMapCanvas')).MindMapCanvas }));

function MindMapContent({ analysis }: AnalysisProps) {
  return (
    <Suspense fallback={<LoadingState label="Loading the mind map" />}>
      <MindMapGuard analysis={analysis} Content={MindMapCanvas} />
    </Suspense>
  );
}

export function MindMapScreen({ route }: ScreenProps<'MindMap'>) {
  return (
    <AnalysisScreen
      noteId={route.params.noteId}
      title="Mind map"
      icon={Network}
      unprocessedMessage="Process this recording to see its mind map."
      Content={MindMapContent}
    />
  );
}
