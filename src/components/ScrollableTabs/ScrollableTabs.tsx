import { useCallback, useEffect, useRef } from 'react';
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStableCallback } from '../../hooks/useStableCallback';
import { MAX_DOCKED_FONT_SCALE, useReducedMotion } from '../../theme';
import { Text } from '../Text';
import { useStyles } from './ScrollableTabs.styles';

interface TabProps {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

function Tab({ label, count, isSelected, onPress, onLayout }: TabProps) {
  const styles = useStyles();
  const handlePress = useStableCallback(onPress);
  const handleLayout = useStableCallback(onLayout);
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <TouchableRipple
      role="tab"
      aria-label={count ? `${label}, ${count}` : label}
      aria-selected={isSelected}
      onPress={handlePress}
      onLayout={handleLayout}
    >
      <View style={styles.tab}>
        <Text variant="rowTitle" color={color} maxFontSizeMultiplier={MAX_DOCKED_FONT_SCALE}>
          {label}
        </Text>
        {count ? (
          <Text variant="mono" color={color} maxFontSizeMultiplier={MAX_DOCKED_FONT_SCALE}>
            {count}
          </Text>
        ) : null}
        {isSelected && <View style={styles.indicator} />}
      </View>
    </TouchableRipple>
  );
}

interface ScrollableTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function ScrollableTabs<Value extends string>({ tabs, value, onChange }: ScrollableTabsProps<Value>) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const centerByTabRef = useRef(new Map<Value, number>());

  const scrollToSelectedTab = useCallback(() => {
    const selectedCenter = centerByTabRef.current.get(value);
    if (selectedCenter === undefined) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - windowWidth / 2),
      animated: !isMotionReduced,
    });
  }, [value, windowWidth, isMotionReduced]);
  useEffect(scrollToSelectedTab, [scrollToSelectedTab]);

  function storeCenter(tabValue: Value, { x, width }: LayoutRectangle) {
    centerByTabRef.current.set(tabValue, x + width / 2);
    if (tabValue === value) scrollToSelectedTab();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="tablist" style={styles.list}>
        {tabs.map((tab) => (
          <Tab
            key={tab.value}
            label={tab.label}
            count={tab.count}
            isSelected={tab.value === value}
            onPress={() => onChange(tab.value)}
            onLayout={(event) => storeCenter(tab.value, event.nativeEvent.layout)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
