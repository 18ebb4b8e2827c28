import { memo } from 'react';
import { View } from 'react-native';
import { useIsLargeText, TONE_TOKENS, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { IconComponent } from '../types';
import { useStyles } from './Badge.styles';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** Has no background; for a state that most rows are in. */
  quiet?: boolean;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon, quiet = false }: BadgeProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { tones } = useTheme();
  const color = quiet ? 'textTertiary' : TONE_TOKENS[tone].foreground;
  return (
    <View style={styles.container}>
      <View style={[styles.badge, quiet ? styles.quiet : { backgroundColor: tones[tone].background }]}>
        {icon && <Icon icon={icon} size={12} color={color} />}
        <Text variant="caption" color={color} numberOfLines={isLargeText ? 2 : 1} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});
