import { Pressable, View } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import type { ColorToken } from '../../theme';
import { Icon } from '../Icon';
import type { Action } from '../types';
import { useStyles } from './IconButton.styles';

const GLYPH_COLORS = { plain: 'textPrimary', tinted: 'accent', filled: 'textOnFill' } as const;

export interface IconButtonProps extends Required<Action> {
  variant?: keyof typeof GLYPH_COLORS;
  /** Diameter of the visible circle; the touch target is never below 48 dp. */
  size?: number;
  color?: ColorToken;
  solid?: boolean;
  selected?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 40,
  color,
  solid,
  selected = false,
  disabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  const handlePress = useStableCallback(() => onPress());
  const activeVariant = selected ? 'tinted' : variant;
  const glyphSize = Math.round(size * (variant === 'plain' ? 0.55 : 0.45));
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.circle,
            { width: size, height: size },
            pressed && styles.pressed,
            activeVariant !== 'plain' && styles[activeVariant],
            disabled && styles.disabled,
          ]}
        >
          <Icon icon={icon} size={glyphSize} color={color ?? GLYPH_COLORS[activeVariant]} solid={solid} />
        </View>
      )}
    </Pressable>
  );
}
