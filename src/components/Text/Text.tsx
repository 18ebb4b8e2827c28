import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { createStyles, MAX_FONT_SCALES, useTheme, type ColorToken, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

const useVariantStyles = createStyles((theme) => theme.typography);

export function Text({ variant = 'body', color = 'textPrimary', align, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const variantStyles = useVariantStyles();
  // With `minWidth: 0`, a long word wraps inside a flex row in browsers as it does on phones.
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[variantStyles[variant], { color: colors[color], textAlign: align, minWidth: 0 }, style]}
    />
  );
}
