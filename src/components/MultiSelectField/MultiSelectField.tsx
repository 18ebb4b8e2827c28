import { ChipGroup } from '../ChipGroup';
import { Field, type FieldProps } from '../Field';
import type { Option } from '../types';

export interface MultiSelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (values: NoInfer<Value>[]) => void;
}

export function MultiSelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: MultiSelectFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipGroup<Value>
        multiple
        label={fieldProps.label}
        disabled={fieldProps.disabled}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
