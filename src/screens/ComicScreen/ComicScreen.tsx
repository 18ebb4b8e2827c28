import { findOutput } from '@cuemark/domain';
import BookImage from 'lucide-react-native/icons/book-image';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { lazy, Suspense, useState } from 'react';
import {
  AnalysisScreen,
  Banner,
  EmptyState,
  LoadingState,
  MinorEmptyState,
  useAsyncAction,
} from '../../components';
import { useEntitlementGate } from '../../hooks/useEntitlementGate';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';

// The viewer imports 250 KB of illustrations, which the app's start must not evaluate.
const ComicViewer = lazy(async () => ({ default: (await import('./ComicViewer')).ComicViewer }));

function ComicContent({ analysis }: AnalysisProps) {
  const { note, outputs, isEditable } = analysis;
  const { outputGeneration } = useServices();
  const isOnline = useIsOnline();
  const { hasComic } = useEntitlements();
  const requireEntitlement = useEntitlementGate();
  const [isTooShort, setIsTooShort] = useState(false);
  const [generateComic, isGenerating] = useAsyncAction(async () => {
    if (!hasComic && !(await outputGeneration.checkComic(note.id))) return setIsTooShort(true);
    const services = await requireEntitlement({ feature: 'comic' });
    await services?.outputGeneration.generateComic(note.id);
  });
  const generateAction = { icon: Sparkles, busy: isGenerating, disabled: !isOnline, onPress: generateComic };
  const comic = findOutput(outputs, 'comic');

  if (comic)
    return (
      <Suspense fallback={<LoadingState label="Drawing the comic" />}>
        {comic.isOutdated && (
          <Banner
            tone="warning"
            title="This comic is out of date"
            message="The note changed after it was made."
            action={isEditable ? { ...generateAction, label: 'Update' } : undefined}
          />
        )}
        <ComicViewer analysis={analysis} comic={comic.content} />
      </Suspense>
    );
  if (isTooShort)
    return (
      <MinorEmptyState
        icon={BookImage}
        title="Too short for a comic"
        message="A comic needs at least four things said. Try a longer recording."
      />
    );
  if (!isEditable)
    return <MinorEmptyState icon={BookImage} message="Its author hasn't made a comic of this note." />;
  const requirement = hasComic ? 'It uses no minutes.' : 'It needs the Comic pack, a one-off purchase.';
  return (
    <EmptyState
      icon={BookImage}
      title="Tell it as a comic"
      message={`The key moments in four to six panels, ready to share. ${isOnline ? requirement : 'Go online to make one.'}`}
      action={{ ...generateAction, label: 'Generate comic' }}
    />
  );
}

export function ComicScreen({ route }: ScreenProps<'Comic'>) {
  return (
    <AnalysisScreen
      noteId={route.params.noteId}
      title="Comic"
      icon={BookImage}
      unprocessedMessage="Process this recording to turn it into a comic."
      Content={ComicContent}
    />
  );
}
