import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, useMemo, useState } from 'react';
import { readSignInDraft } from '../account';
import { usePreference } from '../hooks/usePreference';
import { useServices } from '../hooks/useServices';
import { createNavigationTheme, useReducedMotion, useTheme } from '../theme';
import type { StackParamList } from '../types';
import { AccountErasureDialog } from './AccountErasureDialog';
import { BackupConsentDialog } from './BackupConsentDialog';
import { BlockedPlaybackPrompt } from './BlockedPlaybackPrompt';
import { ConflictPrompt } from './ConflictPrompt';
import { EndedSessionDialog } from './EndedSessionDialog';
import { linkingConfig } from './linking';
import { navigationRef } from './navigationRef';
import { routes } from './routes';
import type { StackRouteName } from './routes/routeTable';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';
import { TAB_ICONS } from './tabs';

const Stack = createNativeStackNavigator<StackParamList>();
const STACK_ROUTE_NAMES = Object.keys(routes).filter((name) => !(name in TAB_ICONS)) as StackRouteName[];
const DOCUMENT_TITLE = { enabled: false };
// From iOS 26 the back swipe starts anywhere by default, and would cancel a drag on the scrubber.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Counts the accounts that were left. Sign-in keeps the open screens; sign-out must drop their state. */
function useSignOutCount(userId: string | undefined): number {
  const [state, setState] = useState({ userId, signOutCount: 0 });
  if (state.userId !== userId)
    setState({ userId, signOutCount: state.signOutCount + (state.userId ? 1 : 0) });
  return state.signOutCount;
}

export function RootNavigator() {
  const { account, dependencies, preferences } = useServices();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const signOutCount = useSignOutCount(account?.userId);
  const hasCompletedFirstRun = usePreference('hasCompletedFirstRun');
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useMemo(
    () => ({
      prefixes: [dependencies.system.createAppLink('')],
      config: linkingConfig,
      ...(signOutCount > 0 && { getInitialURL: () => null }),
    }),
    [dependencies, signOutCount],
  );

  function resumeSignIn() {
    if (!account && readSignInDraft(preferences.getState(), dependencies.clock.now()).pendingCode)
      navigationRef.navigate('SignIn');
  }

  return (
    <NavigationContainer
      key={signOutCount}
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={resumeSignIn}
    >
      <Stack.Navigator
        initialRouteName={hasCompletedFirstRun ? 'Tabs' : 'Welcome'}
        screenOptions={{ ...SCREEN_OPTIONS, animation: isMotionReduced ? 'fade' : 'default' }}
        screenLayout={(props) => <ScreenLayout {...props} />}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTE_NAMES.map((name) => (
          // `RouteTable` has already matched each screen's props to its route.
          <Stack.Screen key={name} name={name} getComponent={routes[name] as () => ComponentType} />
        ))}
      </Stack.Navigator>
      <AccountErasureDialog />
      <EndedSessionDialog />
      <BackupConsentDialog />
      <BlockedPlaybackPrompt />
      <ConflictPrompt />
    </NavigationContainer>
  );
}
