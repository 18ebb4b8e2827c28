import { createContext, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALES, type ColorToken, type TextVariant } from '../../theme';
import { useColorStyles, useStyles } from './Text.styles';

/** The largest font scale of every `Text` inside the provider. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'textPrimary', align, style, ...textProps }: TextProps) {
  const styles = useStyles();
  const colorStyles = useColorStyles();
  const maxFontScale = useContext(MaxFontScaleContext) ?? MAX_FONT_SCALES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[styles.text, styles[variant], colorStyles[color], align && styles[align], style]}
    />
  );
}
