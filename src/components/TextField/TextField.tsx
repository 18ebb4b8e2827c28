import { useRef, useState, type ReactNode } from 'react';
import type { TextInput as NativeTextInput, TextInputProps } from 'react-native';
import { Field, FieldBox, type FieldProps } from '../Field';
import { TextInput } from '../TextInput';
import { useStyles } from './TextField.styles';

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Rendered inside the border, after the input. `children` are rendered below the border. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  required,
  disabled,
  ref,
  trailing,
  children,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      ref={ref}
      label={label}
      error={error}
      hint={hint}
      required={required}
      onFocusRequest={() => inputRef.current?.focus()}
    >
      <FieldBox error={error} disabled={disabled} focused={isFocused}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={disabled}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </FieldBox>
      {children}
    </Field>
  );
}
