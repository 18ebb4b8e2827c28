import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useReducedMotion } from '../../theme';
import { Text } from '../Text';
import { useStyles } from './ScrollableTabs.styles';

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
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <TouchableRipple
              key={tab.value}
              role="tab"
              aria-label={tab.count ? `${tab.label}, ${tab.count}` : tab.label}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              onLayout={(event) => storeCenter(tab.value, event.nativeEvent.layout)}
            >
              <View style={styles.tab}>
                <Text variant="rowTitle" color={color}>
                  {tab.label}
                </Text>
                {tab.count ? (
                  <Text variant="mono" color={color}>
                    {tab.count}
                  </Text>
                ) : null}
                {isSelected && <View style={styles.indicator} />}
              </View>
            </TouchableRipple>
          );
        })}
      </View>
    </ScrollView>
  );
}
