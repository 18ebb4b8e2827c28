import { BlurView } from 'expo-blur';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme';
import { useTransitionProgress } from '../useTransitionProgress';
import { useUiAdapters } from '../useUiAdapters';
import { KeyboardDismissal } from './KeyboardDismissal';
import { useStyles } from './Overlay.styles';
import { useIsTopmostOverlay } from './overlayStack';

const BLUR_INTENSITY = 18;

export interface OverlayLayerProps {
  visible: boolean;
  durationMs: number;
  blurred?: boolean;
  layoutStyle: StyleProp<ViewStyle>;
  onClose: () => void;
  /** Called when the exit transition has finished. */
  onExit: () => void;
  renderContent: (progress: Animated.Value) => ReactNode;
}

export function OverlayLayer({
  visible,
  durationMs,
  blurred = false,
  layoutStyle,
  onClose,
  onExit,
  renderContent,
}: OverlayLayerProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmostOverlay(visible);
  const progress = useTransitionProgress(visible ? 1 : 0, durationMs, visible ? undefined : onExit);
  const requestClose = useEffectEvent(onClose);
  const layerRef = useRef<View>(null);
  const uiAdapters = useUiAdapters();

  useEffect(() => {
    if (!isTopmost || !layerRef.current) return;
    return uiAdapters.trapFocus?.(layerRef.current, () => requestClose());
  }, [isTopmost, uiAdapters]);

  useEffect(() => {
    if (!isTopmost || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTopmost]);

  return (
    <View
      ref={layerRef}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.layer, !visible && styles.inactive]}
    >
      <KeyboardDismissal />
      {/* A backdrop blur has no effect inside a view whose opacity is animated. */}
      {blurred && visible && (
        <BlurView
          intensity={BLUR_INTENSITY}
          tint={isDark ? 'dark' : 'default'}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.scrim}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, visible && styles.passThrough, { paddingTop: insets.top }]}
      >
        <View style={[styles.fill, visible && styles.passThrough, layoutStyle]}>
          {renderContent(progress)}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
