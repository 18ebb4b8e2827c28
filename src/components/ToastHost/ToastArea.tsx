import { type PropsWithChildren, useCallback, useEffect, useRef } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme';
import { useIsOwnerFocused } from '../Overlay';
import { useToastLayout } from './toastLayout';

const FILL: ViewStyle = { flex: 1 };

/** Shortens `children` by the height of a toast, so that it covers none of them and moves no docked control. */
export function ToastArea({ children }: PropsWithChildren) {
  const { spacing } = useTheme();
  const toastHeight = useToastLayout(({ toast }) => toast?.height ?? 0);
  const areaRef = useRef<View>(null);
  const hasToast = useIsOwnerFocused(toastHeight > 0);

  const reportBottom = useCallback(() => {
    if (hasToast)
      areaRef.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
        useToastLayout.setState({ areaBottom: pageY + height }),
      );
  }, [hasToast]);
  useEffect(reportBottom, [reportBottom]);

  return (
    <View
      ref={areaRef}
      onLayout={reportBottom}
      style={[FILL, hasToast && { paddingBottom: toastHeight + 2 * spacing.sm }]}
    >
      <View style={FILL}>{children}</View>
    </View>
  );
}
