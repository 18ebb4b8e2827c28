import { Pressable } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Action } from '../types';
import { useStyles } from './FloatingButton.styles';

export function FloatingButton({ icon, label, onPress }: Required<Action>) {
  const styles = useStyles();
  // A label in large text would cover the list's full width.
  const hasLabel = !useIsLargeText();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, hasLabel && styles.labelledButton, pressed && styles.pressed]}
    >
      <Icon icon={icon} size={hasLabel ? 22 : 32} color="textOnFill" />
      {hasLabel && (
        <Text variant="button" color="textOnFill">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
