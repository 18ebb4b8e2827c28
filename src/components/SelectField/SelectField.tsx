import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Field, FieldBox, type FieldProps } from '../Field';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { Option } from '../types';
import { useStyles } from './SelectField.styles';

const EMPTY_VALUE = '';

export type SelectFieldProps<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null;
  placeholder?: string;
} & (
    | { clearable?: false; onChange: (value: NoInfer<Value>) => void }
    | { clearable: boolean; onChange: (value: NoInfer<Value> | null) => void }
  );

/** On iOS the picker is a wheel that expands below the box; elsewhere it is a transparent menu anchor over it. */
export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { label, error, disabled = false, options, value, placeholder = 'Choose…', clearable } = props;
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);
  const displayText = selectedOption?.label ?? placeholder;

  function selectValue(pickerValue: string) {
    const option = options.find((candidate) => candidate.value === pickerValue);
    if (option) props.onChange(option.value);
    else if (props.clearable) props.onChange(null);
  }

  function toggleWheel() {
    Keyboard.dismiss();
    setIsActive(!isActive);
  }

  const display = (
    <View aria-hidden style={styles.display}>
      <Text color={selectedOption ? 'textPrimary' : 'textTertiary'} style={styles.fill}>
        {displayText}
      </Text>
      <Icon icon={ChevronDown} size={18} />
    </View>
  );
  const picker = (
    <Picker<string>
      aria-label={label}
      aria-invalid={Boolean(error)}
      accessibilityLabel={label}
      mode="dropdown"
      enabled={!disabled}
      selectedValue={selectedOption?.value ?? EMPTY_VALUE}
      onValueChange={selectValue}
      onFocus={() => setIsActive(true)}
      onBlur={() => setIsActive(false)}
      itemStyle={styles.wheelItem}
      style={!isWheel && [StyleSheet.absoluteFill, styles.menuAnchor]}
    >
      {(clearable || !selectedOption) && (
        <Picker.Item value={EMPTY_VALUE} label={selectedOption ? 'None' : placeholder} />
      )}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  return (
    <Field {...props}>
      <FieldBox error={error} disabled={disabled} focused={isActive}>
        <Touchable
          aria-label={label}
          aria-valuetext={displayText}
          aria-expanded={isActive}
          disabled={disabled}
          onPress={isWheel ? toggleWheel : undefined}
          style={styles.fill}
        >
          {display}
        </Touchable>
        {!isWheel && picker}
      </FieldBox>
      {isWheel && isActive && picker}
    </Field>
  );
}
