import type { FieldSpec, FieldValues as StoredValues } from '@cuemark/domain';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormDateField, FormMultiSelectField, FormSelectField, FormTextField } from '../FormFields';

interface DynamicFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  fields: readonly FieldSpec[];
  getFieldName: (key: string) => FieldPath<Values>;
  /** A stored choice stays selectable after its option is removed from the definition. */
  storedValues?: StoredValues;
}

export function DynamicFields<Values extends FieldValues, Output>({
  control,
  fields,
  getFieldName,
  storedValues,
}: DynamicFieldsProps<Values, Output>) {
  return fields.map(({ key, label, type, required, options: definedOptions }) => {
    const props = { control, name: getFieldName(key), label, required };
    const options = [...new Set(definedOptions.concat(storedValues?.[key] ?? []))].map((value) => ({
      value,
      label: value,
    }));
    switch (type) {
      case 'text':
        return <FormTextField key={key} {...props} />;
      case 'number':
        return <FormTextField key={key} {...props} keyboardType="decimal-pad" />;
      case 'date':
        return <FormDateField key={key} {...props} />;
      case 'select':
        return <FormSelectField key={key} {...props} options={options} clearable />;
      case 'multiselect':
        return <FormMultiSelectField key={key} {...props} options={options} />;
    }
  });
}
