import { ScrollView, View } from 'react-native';
import { Chip } from '../Chip';
import type { Option } from '../types';
import { useStyles } from './ChipGroup.styles';

interface CommonProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  /** Renders one horizontally scrolling row with its own gutter instead of wrapping. */
  scroll?: boolean;
  disabled?: boolean;
}

interface SingleSelectProps<Value extends string> extends CommonProps<Value> {
  multiple?: false;
  value: Value | null;
  onChange: (value: NoInfer<Value>) => void;
}

interface MultiSelectProps<Value extends string> extends CommonProps<Value> {
  multiple: true;
  value: readonly Value[];
  onChange: (values: NoInfer<Value>[]) => void;
}

export function ChipGroup<Value extends string>(props: SingleSelectProps<Value> | MultiSelectProps<Value>) {
  const { label, options, scroll = false, disabled, multiple } = props;
  const styles = useStyles();
  const isSelected = (value: Value) => (props.multiple ? props.value.includes(value) : props.value === value);

  function selectOption(value: Value) {
    if (!props.multiple) props.onChange(value);
    else if (isSelected(value))
      props.onChange(props.value.filter((selectedValue) => selectedValue !== value));
    else props.onChange([...props.value, value]);
  }

  const group = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, scroll ? styles.singleRow : styles.wrapped]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          selected={isSelected(option.value)}
          disabled={disabled}
          onPress={() => selectOption(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}
