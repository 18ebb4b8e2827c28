import { createTamagui, TamaguiProvider } from '@tamagui/core';
import { Toast } from '@tamagui/toast';
import { memo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion, useTheme } from '../../theme';
import type { UiAdapters } from '../../types';
import { useHasOverlay } from '../Overlay';
import { ToastItem } from './ToastItem';
import { useToastLayout } from './toastLayout';

// Tamagui supplies only toast behaviour here, so its configuration holds no design tokens.
function createToastConfig(animations: UiAdapters['toastAnimations']) {
  return createTamagui({
    animations,
    themes: { light: {} },
    tokens: { color: {}, radius: {}, size: {}, space: {}, zIndex: {} },
  });
}

export const ToastHost = memo(function ToastHost({
  animations,
}: {
  animations: UiAdapters['toastAnimations'];
}) {
  const { sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [config] = useState(() => createToastConfig(animations));
  const areaTop = useToastLayout(
    ({ toast, areaBottom }) => areaBottom && areaBottom - (toast?.height ?? sizes.touchTarget) - spacing.sm,
  );
  // A sheet or a dialog hides the screen's toast area, and has no control at the top.
  const hasOverlay = useHasOverlay();
  const offset = {
    top: (!hasOverlay && areaTop) || insets.top + spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
  };

  return (
    <TamaguiProvider config={config} defaultTheme="light">
      <Toast position="top-center" visibleToasts={1} reducedMotion={isMotionReduced}>
        <Toast.Viewport portalToRoot={false} offset={offset} role="region">
          <Toast.List renderItem={(itemProps) => <ToastItem {...itemProps} />} />
        </Toast.Viewport>
      </Toast>
    </TamaguiProvider>
  );
});
