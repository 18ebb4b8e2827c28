import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { useReducedMotion } from '../../theme';
import type { GlyphProps } from '../types';
import { useStyles } from './NoteRow.styles';

const CYCLE_DURATION_MS = 1100;
const KEYFRAME_OFFSETS = [0, 0.25, 0.5, 0.75, 1];
const SCALES_BY_BAR = [
  [0.5, 1, 0.4, 0.8, 0.5],
  [1, 0.4, 0.9, 0.5, 1],
  [0.7, 0.5, 1, 0.35, 0.7],
];

export function PlayingBars({ size, color }: GlyphProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isAnimated = !useReducedMotion() && isFocused;
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isAnimated) return;
    progress.setValue(0);
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: CYCLE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress, isAnimated]);

  return (
    <View style={[styles.bars, { width: size, height: size }]}>
      {SCALES_BY_BAR.map((outputRange, index) => {
        const scaleY = progress.interpolate({ inputRange: KEYFRAME_OFFSETS, outputRange });
        return (
          <Animated.View
            key={index}
            style={[styles.bar, { backgroundColor: color, transform: [{ scaleY }] }]}
          />
        );
      })}
    </View>
  );
}
