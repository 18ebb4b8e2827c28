import { createContext, useCallback, useContext, useRef, type PropsWithChildren } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../../theme';

const SCROLL_MARGIN = 24;
/** Covers the error of a position that was estimated from a character index. */
const FRACTION_MARGIN = 80;
const FILL: ViewStyle = { flexGrow: 1 };

const ScrollIntoViewContext = createContext<((target: View, fraction?: number) => void) | null>(null);

/** Returns a function that scrolls the nearest `ScrollContainer` to `fraction` of a descendant's height, or null outside one. */
export function useScrollIntoView() {
  return useContext(ScrollIntoViewContext);
}

export function ScrollContainer({
  contentStyle,
  children,
}: PropsWithChildren<{ contentStyle?: StyleProp<ViewStyle> }>) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollIntoView = useCallback(
    (target: View, fraction = 0) => {
      if (!contentRef.current) return;
      target.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = top - SCROLL_MARGIN + Math.max(0, fraction * height - FRACTION_MARGIN);
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={FILL}
    >
      <View ref={contentRef} collapsable={false} style={[FILL, contentStyle]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
