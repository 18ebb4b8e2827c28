import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Text } from '../Text';
import { useStyles } from './DetailItem.styles';

interface DetailItemProps {
  label: string;
  value: string;
  trailing?: ReactNode;
}

/** A read-only field inside a `SettingsGroup`. */
export function DetailItem({ label, value, trailing }: DetailItemProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="group" aria-label={label} style={isLargeText ? styles.column : styles.row}>
      <View style={!isLargeText && styles.texts}>
        <Text variant="caption" color="textTertiary">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </View>
      {trailing ? (
        <View style={[styles.trailing, !isLargeText && styles.inlineTrailing]}>{trailing}</View>
      ) : null}
    </View>
  );
}
