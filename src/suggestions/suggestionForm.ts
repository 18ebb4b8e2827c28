import {
  CLIENT_FIELD_LABELS,
  createFieldInputsSchema,
  CUSTOM_FIELD_PREFIX,
  decodeBudget,
  encodeBudget,
  type FieldSpec,
  type FieldValue,
  formatBudget,
  getFieldInputs,
  MAX_NAME_LENGTH,
  parseMoneyRange,
  type ParseResult,
} from '@cuemark/domain';
import { z } from 'zod';
import type { Suggestion } from './createSuggestions';

const STANDARD_FIELDS: Record<string, Pick<FieldSpec, 'label' | 'type'>> = {
  budget: { label: 'Budget', type: 'text' },
  preferredAreas: { label: 'Preferred area', type: 'text' },
  needs: { label: CLIENT_FIELD_LABELS.needs, type: 'text' },
  nextFollowUpAt: { label: CLIENT_FIELD_LABELS.nextFollowUpAt, type: 'date' },
  followUp: { label: 'Summary', type: 'text' },
};

function formatInput({ fieldKey, value }: Suggestion, currency: string): FieldValue {
  if (fieldKey === 'budget') return formatBudget(decodeBudget(String(value)), currency) ?? '';
  return fieldKey === 'needs' ? [value].flat().join(', ') : value;
}

function parseInput(fieldKey: string, input: FieldValue, currency: string): ParseResult<FieldValue> {
  if (fieldKey === 'preferredAreas' && input.length > MAX_NAME_LENGTH)
    return { kind: 'invalid', message: `Use at most ${MAX_NAME_LENGTH} characters.` };
  if (fieldKey !== 'budget') return { kind: 'parsed', value: input };
  const range = parseMoneyRange(String(input), currency);
  if (range.kind !== 'parsed') return range;
  return {
    kind: 'parsed',
    value: encodeBudget({ budgetMin: range.value.minimum, budgetMax: range.value.maximum }),
  };
}

/** A form with the one field `value`, for editing `suggestion`. Null for a removal, which has nothing to edit. */
export function createSuggestionForm(suggestion: Suggestion, fields: readonly FieldSpec[], currency: string) {
  const { fieldKey } = suggestion;
  const definition =
    STANDARD_FIELDS[fieldKey] ?? fields.find(({ key }) => CUSTOM_FIELD_PREFIX + key === fieldKey);
  if (!definition) return null;
  const field: FieldSpec = { options: [], ...definition, key: 'value', required: true };
  const schema = createFieldInputsSchema([field]).transform(({ value }, context) => {
    const result = parseInput(fieldKey, value ?? '', currency);
    if (result.kind === 'parsed') return { ...suggestion, value: result.value };
    context.addIssue({ code: 'custom', message: result.message, path: ['value'] });
    return z.NEVER;
  });
  return {
    field,
    schema,
    defaultValues: getFieldInputs([field], { value: formatInput(suggestion, currency) }),
  };
}

export type SuggestionForm = NonNullable<ReturnType<typeof createSuggestionForm>>;
