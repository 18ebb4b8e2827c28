import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '../common';
import { formatMoney } from '../fields';
import { isOrderedField, type QueryField } from './queryField';
import type { Condition, Operator } from './recordQuery';

const OPERATOR_LABELS: Record<Operator, string> = {
  is: 'is',
  mentions: 'mentions',
  under: 'under',
  at_most: 'up to',
  over: 'over',
  at_least: 'at least',
  between: 'between',
  has_value: 'any',
};
const DATE_OPERATOR_LABELS = {
  ...OPERATOR_LABELS,
  under: 'before',
  at_most: 'by',
  over: 'after',
  at_least: 'from',
};
const NEGATED_OPERATOR_LABELS: Partial<Record<Operator, string>> = {
  is: 'is not',
  mentions: "doesn't mention",
  has_value: 'none',
};

export function createCondition(field: string, parts: Partial<Condition>): Condition {
  return { field, operator: 'is', values: [], isNegated: false, ...parts };
}

/** The operators that `field` accepts; the first is its default. */
export function getOperators(field: QueryField): Operator[] {
  if (isOrderedField(field)) return ['is', 'under', 'at_most', 'over', 'at_least', 'between', 'has_value'];
  if (field.type === 'content') return [];
  if (field.type === 'relation') return ['is'];
  return [field.type === 'text' ? 'mentions' : 'is', 'has_value'];
}

export function getOperatorLabel(
  { type }: QueryField,
  { operator, isNegated }: Pick<Condition, 'operator' | 'isNegated'>,
): string {
  const label = (type === 'date' ? DATE_OPERATOR_LABELS : OPERATOR_LABELS)[operator];
  return isNegated ? (NEGATED_OPERATOR_LABELS[operator] ?? `not ${label}`) : label;
}

/** `7 Jan 2027`. Answers are stored, so a relative date would become wrong. */
export function formatAbsoluteDate(date: CalendarDate): string {
  const day = parseISO(date);
  return Number.isNaN(day.getTime()) ? date : format(day, 'd MMM yyyy');
}

export function formatQueryValue({ type }: QueryField, value: string, currency: string): string {
  if (type === 'money') return formatMoney(value, currency);
  return type === 'date' ? formatAbsoluteDate(value) : value;
}

/** `Price: under $300,000` or `Area: not Riverside or Old Town`. */
export function describeCondition(field: QueryField, condition: Condition, currency: string): string {
  const { operator, values } = condition;
  const valueList = values
    .map((value) => (operator === 'mentions' ? `“${value}”` : formatQueryValue(field, value, currency)))
    .join(operator === 'between' ? ' and ' : ' or ');
  const operatorLabel = getOperatorLabel(field, condition).replace(/^is ?/, '');
  return [`${field.label}:`, operatorLabel, valueList].filter(Boolean).join(' ');
}
