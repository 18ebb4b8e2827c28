import { Pressable, View } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useIsLargeText } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { Action, IconComponent } from '../types';
import { useStyles } from './Chip.styles';

interface ChipProps extends Action {
  selected?: boolean;
  disabled?: boolean;
  trailingIcon?: IconComponent;
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  selected,
  disabled = false,
  role: customRole,
  'aria-label': accessibleName = label,
}: ChipProps) {
  const styles = useStyles();
  const handlePress = useStableCallback(() => onPress());
  const isLargeText = useIsLargeText();
  const role = customRole ?? (selected === undefined ? 'button' : 'checkbox');
  const color = selected ? 'accent' : 'textSecondary';
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={handlePress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.capsule,
            pressed && styles.pressed,
            selected && styles.selected,
            disabled && styles.disabled,
          ]}
        >
          {icon && <Icon icon={icon} size={15} color={color} />}
          <Text variant="supporting" color={color} numberOfLines={isLargeText ? 3 : 2} style={styles.label}>
            {label}
          </Text>
          {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
        </View>
      )}
    </Pressable>
  );
}
