import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components';
import { logError } from '../utils/logError';

interface ScreenLayoutProps {
  route: { name: string };
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

/** Confines a rendering error to its screen; services, and so a recording, are outside the React tree. */
export function renderScreenLayout({ route, navigation, children }: ScreenLayoutProps) {
  return (
    <ErrorBoundary
      onError={(error) => logError(`Rendering ${route.name}`, error)}
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {children}
    </ErrorBoundary>
  );
}
