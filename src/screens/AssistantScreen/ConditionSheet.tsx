import {
  type Condition,
  findQueryField,
  getFieldOptions,
  getOperators,
  isOrderedField,
  type QueryContext,
  type QueryTable,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { createConditionFormSchema, getComparisonOptions, getConditionFormInput } from '../../assistant';
import {
  Button,
  FormDateField,
  FormMultiSelectField,
  FormSelectField,
  FormSheet,
  FormTagField,
  FormTextField,
  SelectField,
  Stack,
  useAsyncAction,
} from '../../components';

/** More options are typed, with suggestions. */
const MAX_CHIP_COUNT = 12;

interface ConditionSheetProps {
  visible: boolean;
  context: QueryContext;
  table: QueryTable;
  /** Undefined for a new one. */
  condition: Condition | undefined;
  /** Null removes the condition. */
  onSave: (condition: Condition | null) => Promise<void>;
  onClose: () => void;
}

export function ConditionSheet({ visible, context, table, condition, onSave, onClose }: ConditionSheetProps) {
  const form = useForm({
    resolver: zodResolver(createConditionFormSchema(table, context.currency)),
    defaultValues: getConditionFormInput(findQueryField(table, condition?.field), condition),
  });
  const { control, reset } = form;
  const { errors } = useFormState({ control });
  const [fieldKey, comparison] = useWatch({ control, name: ['field', 'comparison'] });
  const field = findQueryField(table, fieldKey);
  const options = useMemo(
    () =>
      field && field.type !== 'text' && !isOrderedField(field) ? getFieldOptions(context, table, field) : [],
    [context, table, field],
  );
  const [removeCondition, isRemoving] = useAsyncAction(() => onSave(null).then(onClose));

  function renderValues() {
    if (!field || comparison.endsWith('has_value')) return null;
    if (!isOrderedField(field)) {
      return options.length > 0 && options.length <= MAX_CHIP_COUNT ? (
        <FormMultiSelectField
          control={control}
          name="values"
          label="Any of"
          options={options.map((value) => ({ value, label: value }))}
        />
      ) : (
        <FormTagField key={field.key} control={control} name="values" label="Any of" suggestions={options} />
      );
    }
    const labels = comparison.endsWith('between')
      ? ['From', 'To']
      : [field.type === 'date' ? 'Date' : 'Value'];
    return labels.map((label, index) => {
      const props = { control, label, name: index === 0 ? 'firstBound' : 'secondBound' } as const;
      return field.type === 'date' ? (
        <FormDateField key={index} {...props} />
      ) : (
        <FormTextField key={index} {...props} inputMode="decimal" />
      );
    });
  }

  return (
    <FormSheet
      visible={visible}
      title={condition ? 'Change condition' : 'Add condition'}
      form={form}
      onSave={onSave}
      onClose={onClose}
    >
      <Stack gap="lg">
        <SelectField
          label="Field"
          options={table.fields
            .filter((other) => getOperators(other).length > 0)
            .map(({ key, label }) => ({ value: key, label }))}
          value={fieldKey}
          error={errors.field?.message}
          onChange={(key) =>
            reset(getConditionFormInput(findQueryField(table, key)), { keepDefaultValues: true })
          }
        />
        {field && (
          <FormSelectField
            control={control}
            name="comparison"
            label="Comparison"
            options={getComparisonOptions(field, comparison)}
          />
        )}
        {renderValues()}
        {condition && (
          <Button variant="text" label="Remove condition" busy={isRemoving} onPress={removeCondition} />
        )}
      </Stack>
    </FormSheet>
  );
}
