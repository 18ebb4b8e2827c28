import { type ClientValue, CUSTOM_FIELD_PREFIX, decodeBudget, encodeBudget, mergeBudgets } from '../clients';
import { groupBy } from '../common';
import type { FieldSpec } from '../fields';
import { foldText } from '../language';

const MAX_NEED_COUNT = 30;
/** Any other option of their fields takes precedence: a buyer often has to sell first. */
const FALLBACK_OPTIONS = ['Sell', 'Mortgage'];

/** One budget, area, need, option or date, with its evidence. */
export interface SettledValue extends ClientValue {
  value: string;
  isAffirmed: boolean;
}

/** `statements` are in spoken order. A list keeps every value that still stands, and any other field the last one. */
export function selectValues(
  statements: readonly SettledValue[],
  fields: readonly FieldSpec[],
): ClientValue[] {
  const getKey = ({ fieldKey, value }: SettledValue) => `${fieldKey}=${foldText(value)}`;
  const lastByKey = new Map(statements.map((statement) => [getKey(statement), statement]));
  const settledValues = statements.filter((statement) => lastByKey.get(getKey(statement)) === statement);
  const getValues = (key: string, isAffirmed = true) =>
    settledValues.filter((settled) => settled.fieldKey === key && settled.isAffirmed === isAffirmed);
  const budgets = getValues('budget');
  const budget = budgets.map(({ value }) => decodeBudget(value)).reduce(mergeBudgets, decodeBudget(''));
  const areas = getValues('preferredAreas');
  const needs = getValues('needs')
    .slice(0, MAX_NEED_COUNT)
    .filter((need) => !areas.some(({ value }) => foldText(value) === need.value));
  return [
    ...budgets.slice(-1).map((lastBudget) => ({ ...lastBudget, value: encodeBudget(budget) })),
    ...areas,
    ...getValues('preferredAreas', false).map((area) => ({ ...area, fieldKey: 'excludedArea' })),
    ...[...groupBy(needs, ({ quote }) => quote).values()].flatMap((group) =>
      group.slice(0, 1).map((need) => ({ ...need, value: group.map(({ value }) => value) })),
    ),
    ...fields.flatMap<ClientValue>(({ key, type }) => {
      const values = getValues(CUSTOM_FIELD_PREFIX + key);
      if (type === 'multiselect') return values.map((option) => ({ ...option, value: [option.value] }));
      const preferredValues = values.filter(({ value }) => !FALLBACK_OPTIONS.includes(value));
      return (preferredValues.length > 0 ? preferredValues : values).slice(-1);
    }),
    ...getValues('nextFollowUpAt').slice(-1),
  ].map(({ fieldKey, value, quote, startMs }) => ({ fieldKey, value, quote, startMs }));
}
