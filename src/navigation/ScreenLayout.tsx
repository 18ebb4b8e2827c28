import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from '../components';
import { UpdateQueueContext } from '../hooks/useSubscription';
import { logError } from '../utils/logError';
import { UpdateQueue } from '../utils/UpdateQueue';

/** Longer than a screen transition. A hidden screen still updates, because a back swipe reveals it. */
const HIDDEN_UPDATE_DELAY_MS = 600;

interface ScreenLayoutProps extends PropsWithChildren {
  route: { name: string };
  navigation: { canGoBack(): boolean; goBack(): void };
}

/**
 * Defers a screen's updates while it is hidden, and confines a rendering error to it. Services, and so a
 * recording, are outside the React tree.
 */
export function ScreenLayout({ route, navigation, children }: ScreenLayoutProps) {
  const isFocused = useIsFocused();
  const [updateQueue] = useState(() => new UpdateQueue(HIDDEN_UPDATE_DELAY_MS));
  useLayoutEffect(() => updateQueue.setDeferring(!isFocused), [updateQueue, isFocused]);
  return (
    <ErrorBoundary
      onError={(error) => logError(`Rendering ${route.name}`, error)}
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      <UpdateQueueContext value={updateQueue}>{children}</UpdateQueueContext>
    </ErrorBoundary>
  );
}
