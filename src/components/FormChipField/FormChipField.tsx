import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { getOptions } from '../../utils/getOptions';
import { ChipGroup } from '../ChipGroup';
import { Field } from '../Field';

interface FormChipFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** The label of each value. */
  optionLabels: Record<string, string>;
  hint?: string;
  disabled?: boolean;
}

/** A choice among a few values, one of which is always selected. */
export function FormChipField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  optionLabels,
  hint,
  disabled,
}: FormChipFieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <Field label={label} hint={hint}>
      <ChipGroup<string>
        label={label}
        options={getOptions(optionLabels)}
        value={String(field.value)}
        onChange={field.onChange}
        disabled={disabled}
      />
    </Field>
  );
}
