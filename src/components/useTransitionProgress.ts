import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from '../theme';

/** Animates from 0 towards `targetValue`; with reduced motion the duration is 0. */
export function useTransitionProgress(targetValue: 0 | 1, durationMs: number, onFinish?: () => void) {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const notifyFinish = useEffectEvent(() => onFinish?.());

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start(({ finished }) => {
      if (finished) notifyFinish();
    });
    return () => animation.stop();
  }, [progress, targetValue, durationMs, isMotionReduced]);

  return progress;
}
