import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from '../components';
import { logError } from '../utils/logError';

interface ScreenLayoutProps extends PropsWithChildren {
  route: { name: string };
  navigation: { canGoBack(): boolean; goBack(): void };
}

/** Confines a rendering error to its screen. Services, and so a recording, are outside the React tree. */
export function ScreenLayout({ route, navigation, children }: ScreenLayoutProps) {
  return (
    <ErrorBoundary
      onError={(error) => logError(`Rendering ${route.name}`, error)}
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {children}
    </ErrorBoundary>
  );
}
