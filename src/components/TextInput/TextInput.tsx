import { startTransition, useState, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme';
import { useStyles } from './TextInput.styles';

/** A themed text input with no border or label; the parent draws the focus indicator. */
export function TextInput({
  value,
  onChangeText,
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<NativeTextInput> }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  // Inside a portal, `value` arrives one commit after the keystroke. Without `pendingText` the native
  // input would revert to the stale value for that commit and lose its cursor position.
  const [pendingText, setPendingText] = useState<string | null>(null);

  function changeText(text: string) {
    setPendingText(text);
    onChangeText?.(text);
    startTransition(() => setPendingText(null));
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
