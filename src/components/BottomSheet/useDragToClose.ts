import { useRef, useState } from 'react';
import { Animated, Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

const CLOSE_DISTANCE = 80;

/** Returns responder props that track a downward drag and call `onClose` beyond `CLOSE_DISTANCE` dp. */
export function useDragToClose(onClose: () => void) {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);
  const getDistance = (event: GestureResponderEvent) =>
    Math.max(0, event.nativeEvent.pageY - startYRef.current);

  function resetOffset() {
    Animated.spring(dragOffset, {
      toValue: 0,
      bounciness: 0,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      startYRef.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => dragOffset.setValue(getDistance(event)),
    onResponderRelease: (event) => {
      if (getDistance(event) > CLOSE_DISTANCE) onClose();
      resetOffset();
    },
    onResponderTerminate: resetOffset,
  };
  return { dragOffset, dragHandlers };
}
