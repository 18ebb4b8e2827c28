import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { DateField, type DateFieldProps } from '../DateField';
import { MultiSelectField, type MultiSelectFieldProps } from '../MultiSelectField';
import { SelectField, type SelectFieldProps } from '../SelectField';
import { TagField, type TagFieldProps } from '../TagField';
import { TextField, type TextFieldProps } from '../TextField';

type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** The error of an array field is a sparse array when the invalid value is one of its entries. */
function getFirstMessage(error: FieldError | (FieldError | undefined)[] | undefined): string | undefined {
  return (Array.isArray(error) ? error.find(Boolean) : error)?.message;
}

function useFieldBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return { ref, value, onChange, error: getFirstMessage(fieldState.error) };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>) {
  const { value, onChange, ...binding } = useFieldBinding(control, name);
  return <TextField {...props} {...binding} value={String(value ?? '')} onChangeText={onChange} />;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  clearable = false,
  ...props
}: BoundProps<SelectFieldProps<string>, Values, Output>) {
  const { value, ...binding } = useFieldBinding(control, name);
  return (
    <SelectField<string> {...props} {...binding} clearable={clearable} value={value ? String(value) : null} />
  );
}

export function FormMultiSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<MultiSelectFieldProps<string>, Values, Output>) {
  const { value, ...binding } = useFieldBinding(control, name);
  return <MultiSelectField<string> {...props} {...binding} value={Array.isArray(value) ? value : []} />;
}

export function FormTagField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TagFieldProps, Values, Output>) {
  const { value, ...binding } = useFieldBinding(control, name);
  return <TagField {...props} {...binding} value={Array.isArray(value) ? value : []} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>) {
  const { value, ...binding } = useFieldBinding(control, name);
  return <DateField {...props} {...binding} value={value ? String(value) : null} />;
}
