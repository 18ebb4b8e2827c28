import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LoadingState, OverlayProvider, Screen } from './src/components';
import { useObservable } from './src/hooks/useObservable';
import { ServicesContext } from './src/hooks/useServices';
import { SessionContext } from './src/hooks/useSession';
import { RootNavigator } from './src/navigation';
import { OpenFailureScreen } from './src/screens/OpenFailureScreen';
import { type AppRuntime, getAppRuntime } from './src/services/appRuntime';
import { fontAssets, ThemeProvider, useTheme } from './src/theme';
import type { AppDependencies } from './src/types';
import { runInBackground } from './src/utils/logError';

function ThemedStatusBar() {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

function SessionContent({ session }: Pick<AppRuntime, 'session'>) {
  const state = useObservable(session.store, (sessionState) => sessionState);
  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (state.status === 'failed')
    return (
      <OpenFailureScreen
        error={state.error}
        onRetry={() => session.reopenAccount()}
        onContinue={() => session.openFallbackAccount()}
      />
    );
  if (state.status === 'loading') {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <SessionContext value={session}>
      <ServicesContext value={state.services}>
        <OverlayProvider uiAdapters={state.services.dependencies.ui}>
          <View testID={`account-${state.services.database.ownerId}`} style={StyleSheet.absoluteFill}>
            <RootNavigator />
          </View>
        </OverlayProvider>
      </ServicesContext>
    </SessionContext>
  );
}

function ThemedApp({ preferences, session, queryClient }: AppRuntime) {
  const appearance = useObservable(preferences, (state) => state.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <QueryClientProvider client={queryClient}>
        <SessionContent session={session} />
      </QueryClientProvider>
      <ThemedStatusBar />
    </ThemeProvider>
  );
}

export function App({ dependencies }: { dependencies: AppDependencies }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  // Held in state, which survives when Fast Refresh evaluates the runtime's module again.
  const [pendingRuntime] = useState(() => getAppRuntime(dependencies));
  useEffect(() => runInBackground('App start', pendingRuntime.then(setRuntime)), [pendingRuntime]);

  const isReady = runtime !== null && (areFontsLoaded || fontError !== null);
  return <SafeAreaProvider>{isReady && <ThemedApp {...runtime} />}</SafeAreaProvider>;
}
