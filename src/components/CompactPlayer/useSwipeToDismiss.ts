import { useMemo } from 'react';
import { Animated, PanResponder } from 'react-native';

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 96;

export function useSwipeToDismiss(onDismiss: () => void) {
  return useMemo(() => {
    const translateX = new Animated.Value(0);
    const resetPosition = () =>
      Animated.spring(translateX, { toValue: 0, bounciness: 0, useNativeDriver: false }).start();
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(ACTIVATION_DISTANCE, Math.abs(dy)),
      onPanResponderMove: (_event, { dx }) => translateX.setValue(dx),
      onPanResponderRelease: (_event, { dx }) =>
        Math.abs(dx) > DISMISS_DISTANCE ? onDismiss() : resetPosition(),
      onPanResponderTerminate: resetPosition,
    });
    return { panHandlers, translateX };
  }, [onDismiss]);
}
