import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReminderNavigation } from '../hooks/useReminderNavigation';
import type { TabParamList } from '../types';
import { renderScreenLayout } from './renderScreenLayout';
import { routes } from './routes';
import { TabBar } from './TabBar';
import { TAB_NAMES } from './tabs';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useReminderNavigation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} component={routes[name]} />
      ))}
    </Tabs.Navigator>
  );
}
