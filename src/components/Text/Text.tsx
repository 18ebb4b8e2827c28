import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALES, type ColorToken, type TextVariant } from '../../theme';
import { useColorStyles, useStyles } from './Text.styles';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'textPrimary', align, style, ...textProps }: TextProps) {
  const styles = useStyles();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[styles.text, styles[variant], colorStyles[color], align && styles[align], style]}
    />
  );
}
