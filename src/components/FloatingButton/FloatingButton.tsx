import { Pressable } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Action } from '../types';
import { useStyles } from './FloatingButton.styles';

export function FloatingButton({ icon, label, onPress }: Required<Action>) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon icon={icon} size={22} color="textOnFill" />
      <Text variant="button" color="textOnFill">
        {label}
      </Text>
    </Pressable>
  );
}
