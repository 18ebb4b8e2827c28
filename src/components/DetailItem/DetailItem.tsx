import type { ReactNode } from 'react';
import { View } from 'react-native';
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
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" color="textTertiary">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}
