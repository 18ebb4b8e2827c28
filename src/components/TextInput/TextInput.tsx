import { useLayoutEffect, useState, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { useStyles } from './TextInput.styles';

interface ThemedInputProps extends TextInputProps {
  ref?: Ref<NativeTextInput>;
  /** Rewrites typed text before it is shown or reported, so that `selection` applies to the result. */
  transformText?: (typedText: string) => string;
}

/** A themed text input with no border or label; the parent draws the focus indicator. */
export function TextInput({ value, onChangeText, transformText, style, ...inputProps }: ThemedInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  // Inside a portal, `value` arrives one commit after the keystroke. Without `pendingText` the native
  // input would revert to the stale value for that commit and lose its cursor position.
  const [pendingText, setPendingText] = useState<string | null>(null);
  // Cleared in the portal's commit. Any later, the next keystroke would edit text that the parent has replaced.
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- The synchronous render is the purpose.
    if (pendingText !== null) setPendingText(null);
  }, [pendingText]);

  function changeText(typedText: string) {
    const text = transformText?.(typedText) ?? typedText;
    setPendingText(text);
    onChangeText?.(text);
  }

  return (
    <NativeTextInput
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      value={pendingText ?? value}
      onChangeText={changeText}
      style={[styles.input, style]}
    />
  );
}
