import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme, type Tone } from '../../theme';
import { Touchable } from '../Touchable';
import { useStyles } from './Card.styles';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  tone?: Tone;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ tone, style, ...touchableProps }: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const toneStyle = tone && { backgroundColor: tones[tone].background, borderColor: tones[tone].background };
  return (
    <Touchable {...touchableProps} style={[styles.card, toneStyle, style]} contentStyle={styles.content} />
  );
}
