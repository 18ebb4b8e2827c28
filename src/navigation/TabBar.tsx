import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import { memo, useCallback } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent, MediaBars, Text } from '../components';
import { useWorkspace } from '../hooks/useWorkspace';
import { useStyles } from './TabBar.styles';
import { TAB_ICONS, type TabName } from './tabs';

/** The five labels fill a window this wide at the default text size, and grow only with the spare width. */
const MIN_WINDOW_WIDTH = 320;

type TabRoute = BottomTabBarProps['state']['routes'][number];

interface TabButtonProps {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  route: TabRoute;
  onPress: (route: TabRoute) => void;
}

const TabButton = memo(function TabButton({ label, icon, isSelected, route, onPress }: TabButtonProps) {
  const styles = useStyles();
  const maxLabelScale = Math.max(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={() => onPress(route)}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View collapsable={false} style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} size={22} color={color} />
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={maxLabelScale}>
        {label}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { templateId } = useWorkspace();
  const selectTab = useCallback(
    ({ key, name, params }: TabRoute) => {
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name, params);
    },
    [navigation],
  );
  return (
    <View>
      <MediaBars />
      <View role="tablist" aria-label="Sections" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const { key, name } = route;
          const showsProperties = name === 'Products' && templateId === 'real_estate';
          return (
            <TabButton
              key={key}
              label={showsProperties ? 'Properties' : name}
              icon={showsProperties ? House : TAB_ICONS[name as TabName]}
              isSelected={state.index === index}
              route={route}
              onPress={selectTab}
            />
          );
        })}
      </View>
    </View>
  );
}
