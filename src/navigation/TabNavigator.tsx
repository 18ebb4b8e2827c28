import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReminderNavigation } from '../hooks/useReminderNavigation';
import { useServerCapabilities } from '../hooks/useServerCapabilities';
import { useServices } from '../hooks/useServices';
import type { TabParamList } from '../types';
import { PreloadedTab } from './PreloadedTab';
import { routes } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';
import { TAB_NAMES } from './tabs';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useReminderNavigation();
  // Stores the report before it is needed offline. Without an account, only a screen that shows it asks.
  useServerCapabilities({ shouldRefresh: useServices().account !== null });
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={({ children, ...props }) => (
        <ScreenLayout {...props}>
          <PreloadedTab tabIndex={TAB_NAMES.indexOf(props.route.name)}>{children}</PreloadedTab>
        </ScreenLayout>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} getComponent={routes[name]} />
      ))}
    </Tabs.Navigator>
  );
}
