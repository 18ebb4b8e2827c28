import { Toast, type ToastItemRenderProps } from '@tamagui/toast';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { MAX_DOCKED_FONT_SCALE, useIsLargeText, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Action } from '../types';
import { useStyles } from './ToastItem.styles';
import { useToastLayout } from './toastLayout';

export function ToastItem({ toast, index, handleClose }: ToastItemRenderProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isError = toast.type === 'error';
  const action = toast.data?.action as Action | undefined;
  const [height, setHeight] = useState(useTheme().sizes.touchTarget);
  const { id } = toast;

  useEffect(() => {
    useToastLayout.setState({ toast: { id, height } });
    return () => useToastLayout.setState((layout) => (layout.toast?.id === id ? { toast: null } : layout));
  }, [id, height]);

  function runAction() {
    handleClose();
    action?.onPress();
  }

  // Absolute positioning collapses Tamagui's wrapper, so a toast without an action intercepts no touches.
  return (
    <Toast.Item
      toast={toast}
      index={index}
      position="absolute"
      left={0}
      right={0}
      alignItems="center"
      pointerEvents={action ? 'box-none' : 'none'}
    >
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.toast, isError && styles.error]}
      >
        {!isLargeText && <Icon icon={isError ? CircleAlert : CircleCheck} size={18} color="textOnFill" />}
        <Text
          variant="rowTitle"
          color="textOnFill"
          maxFontSizeMultiplier={MAX_DOCKED_FONT_SCALE}
          style={styles.message}
        >
          {typeof toast.title === 'function' ? toast.title() : toast.title}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={runAction}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Text
              variant="button"
              color="textOnFill"
              maxFontSizeMultiplier={MAX_DOCKED_FONT_SCALE}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Toast.Item>
  );
}
