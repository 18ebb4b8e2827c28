import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from '../components';
import { NotificationSchedulerContext } from '../hooks/useSubscription';
import { logError } from '../utils/logError';
import { createScreenScheduler } from './createScreenScheduler';

interface ScreenLayoutProps extends PropsWithChildren {
  route: { name: string };
  navigation: { canGoBack(): boolean; goBack(): void };
}

/**
 * Defers a hidden screen's updates, and confines a rendering error to its screen. Services, and so a recording,
 * are outside the React tree.
 */
export function ScreenLayout({ route, navigation, children }: ScreenLayoutProps) {
  // `canGoBack` reads the navigator's current state.
  'use no memo';
  const isFocused = useIsFocused();
  const [scheduler] = useState(createScreenScheduler);
  useLayoutEffect(() => scheduler.setIsFocused(isFocused), [scheduler, isFocused]);
  return (
    <ErrorBoundary
      onError={(error) => logError(`Rendering ${route.name}`, error)}
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      <NotificationSchedulerContext value={scheduler.scheduleNotification}>
        {children}
      </NotificationSchedulerContext>
    </ErrorBoundary>
  );
}
