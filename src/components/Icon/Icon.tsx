import { memo } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorToken } from '../../theme';
import type { IconComponent } from '../types';

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorToken;
  solid?: boolean;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 24,
  color = 'textSecondary',
  solid = false,
}: IconProps) {
  const { colors, iconStrokeWidth } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={solid ? colors[color] : 'none'}
        strokeWidth={iconStrokeWidth}
      />
    </View>
  );
});
