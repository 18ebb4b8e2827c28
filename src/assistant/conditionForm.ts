import {
  type Condition,
  conditionSchema,
  createNameListInputSchema,
  findQueryField,
  formatDecimalInput,
  getOperatorLabel,
  getOperators,
  isNumericField,
  isOrderedField,
  MAX_CONDITION_VALUE_COUNT,
  parseDecimal,
  parseMoney,
  type ParseResult,
  type QueryField,
  type QueryTable,
} from '@cuemark/domain';
import { z } from 'zod';
import { capitalize } from '../utils/capitalize';

type Comparison = Pick<Condition, 'operator' | 'isNegated'>;

const NEGATION_PREFIX = 'not_';

const encodeComparison = ({ operator, isNegated }: Comparison) =>
  (isNegated ? NEGATION_PREFIX : '') + operator;

/** "Not under" is offered only when it is `currentValue`, since "At least" says the same. */
export function getComparisonOptions(field: QueryField, currentValue: string) {
  return getOperators(field)
    .flatMap((operator) => [false, true].map((isNegated) => ({ operator, isNegated })))
    .map((comparison) => ({
      value: encodeComparison(comparison),
      label: capitalize(getOperatorLabel(field, comparison)),
    }))
    .filter(({ value, label }) => value === currentValue || !label.startsWith('Not '));
}

/** A figure or a date is typed in `firstBound` and `secondBound`; anything else is chosen in `values`. */
export function getConditionFormInput(field?: QueryField, condition?: Condition) {
  const values = condition?.values ?? [];
  const [firstBound = '', secondBound = ''] =
    field && isOrderedField(field) ? values.map(formatDecimalInput) : [];
  return {
    field: field?.key ?? '',
    comparison: condition ? encodeComparison(condition) : ((field && getOperators(field)[0]) ?? ''),
    values,
    firstBound: firstBound as string | null,
    secondBound: secondBound as string | null,
  };
}

function parseBound(field: QueryField, text: string | null, currency: string): ParseResult<string> {
  if (!text?.trim())
    return { kind: 'invalid', message: isNumericField(field) ? 'Enter a number.' : 'Choose a date.' };
  if (field.type === 'date') return { kind: 'parsed', value: text };
  return field.type === 'money' ? parseMoney(text, currency) : parseDecimal(text);
}

export function createConditionFormSchema(table: QueryTable, currency: string) {
  return z
    .object({
      field: z.string(),
      comparison: z.string(),
      values: createNameListInputSchema(MAX_CONDITION_VALUE_COUNT),
      firstBound: z.string().nullable(),
      secondBound: z.string().nullable(),
    })
    .transform((input, context): Condition => {
      function rejectInput(name: keyof typeof input, message: string) {
        context.addIssue({ code: 'custom', path: [name], message });
        return z.NEVER;
      }
      const field = findQueryField(table, input.field);
      if (!field) return rejectInput('field', 'Choose a field.');
      const operator = conditionSchema.shape.operator.parse(input.comparison.replace(NEGATION_PREFIX, ''));
      const condition = { field: field.key, operator, isNegated: input.comparison !== operator };
      if (operator === 'has_value') return { ...condition, values: [] };
      if (!isOrderedField(field))
        return input.values.length > 0
          ? { ...condition, values: input.values }
          : rejectInput('values', 'Add at least one.');

      const names =
        operator === 'between' ? (['firstBound', 'secondBound'] as const) : (['firstBound'] as const);
      const values = names.map((name) => {
        const result = parseBound(field, input[name], currency);
        return result.kind === 'parsed' ? result.value : rejectInput(name, result.message);
      });
      return { ...condition, values };
    });
}
