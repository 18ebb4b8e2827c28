import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useIsLargeText } from '../../theme';
import { Icon } from '../Icon';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import type { Action } from '../types';
import { useStyles } from './Button.styles';

const CONTENT_COLORS = {
  filled: 'textOnFill',
  tinted: 'accent',
  outlined: 'textPrimary',
  destructive: 'textOnFill',
  text: 'accent',
} as const;

const CONTENT_SIZES = {
  small: { iconSize: 16, textVariant: 'label' },
  medium: { iconSize: 20, textVariant: 'button' },
  large: { iconSize: 22, textVariant: 'title' },
} as const;

export interface ButtonProps extends Action {
  variant?: keyof typeof CONTENT_COLORS;
  size?: keyof typeof CONTENT_SIZES;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  size = 'medium',
  busy = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const handlePress = useStableCallback(() => onPress());
  const isLargeText = useIsLargeText();
  const color = CONTENT_COLORS[variant];
  const { iconSize, textVariant } = CONTENT_SIZES[size];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={handlePress}
      style={[styles.target, style]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.container,
            styles[size],
            styles[variant],
            isLargeText && styles.narrowPadding,
            pressed && styles.pressed,
            pressed && variant === 'text' && styles.tinted,
            disabled && styles.disabled,
          ]}
        >
          {busy ? (
            <Spinner label="Working" size={iconSize} color={color} />
          ) : (
            icon && !isLargeText && <Icon icon={icon} size={iconSize} color={color} />
          )}
          <Text variant={textVariant} color={color} align="center" style={styles.label}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
