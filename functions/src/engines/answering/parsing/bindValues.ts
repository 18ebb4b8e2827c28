// Each step attaches one kind of token to a field. A token that no step binds is reported as not understood.
import {
  type AmountMention,
  createCondition,
  findQueryField,
  getFieldValues,
  isNumericField,
  isOrderedField,
  type Operator,
  parseMoney,
  type QueryContext,
  type QueryField,
  type QueryTable,
  type RecordQuery,
  sumBy,
} from '@cuemark/domain';
import Decimal from 'decimal.js';
import { type Period, resolvePeriod } from './periods';
import type { Token } from './tokenize';

export interface ParserState {
  context: QueryContext;
  table: QueryTable;
  today: string;
  /** The folded question. */
  text: string;
  tokens: Token[];
  hints: QueryField[];
  /** The fields in the conditions of the query that a follow-up continues. */
  previousFields: QueryField[];
  query: RecordQuery;
}

const APPROXIMATION_FACTORS = [0.9, 1.1];
/** A smaller number without a currency is money only in a comparison. */
const MIN_UNMARKED_AMOUNT = 1000;
const PAST_TENSE_PATTERN = /\b(?:did|didn't|had|ha(?:ve|s)n't|been|ago|since|yesterday|last)\b/;
const OPERATOR_BY_RELATION = {
  under: 'under',
  up_to: 'at_most',
  over: 'over',
  at_least: 'at_least',
  around: 'between',
  between: 'between',
} as const;

/** The candidate that most of the question's words accompany. A name, and then the tense, settle a tie. */
export function selectField(
  { tokens, hints, text }: ParserState,
  candidates: readonly QueryField[],
): QueryField | undefined {
  const getSupport = (field: QueryField) =>
    sumBy(
      tokens,
      ({ fields, namedFields }) =>
        4 * Number(fields.includes(field)) + 2 * Number(namedFields.includes(field)),
    ) +
    3 * Number(field.tense === 'past' && PAST_TENSE_PATTERN.test(text)) +
    Number(hints.includes(field));
  return [...candidates].sort((left, right) => getSupport(right) - getSupport(left))[0];
}

export const getConditionField = ({ table }: ParserState, token?: Token) =>
  findQueryField(table, token?.condition?.field);

export function bindCondition(token: Token, { key }: QueryField, operator: Operator, values: string[] = []) {
  token.condition = createCondition(key, { operator, values });
}

/** The token after `index`, unless a filler or a comma separates them. */
const getAdjacentToken = (tokens: Token[], index: number) =>
  tokens[index + 1]?.prefix ? undefined : tokens[index + 1];

/** The first token that stands for the records themselves: "clients", "who", "houses" or a name. */
export function findHead(state: ParserState): Token | undefined {
  return state.tokens.find((token) => {
    const field = getConditionField(state, token);
    return (
      token.role === 'noun' ||
      token.role === 'pronoun' ||
      (field?.key === 'name' && !token.condition?.isNegated) ||
      (field?.isKind && !token.period) ||
      token.namedFields.some(({ isKind, tense }) => isKind && tense)
    );
  });
}

export function bindNames(state: ParserState): void {
  const { tokens, hints, previousFields, text } = state;
  for (const token of tokens) {
    const head = findHead(state);
    const followsHead = head !== undefined && tokens.indexOf(head) < tokens.indexOf(token);
    const candidates = [...(token.namesByField?.keys() ?? [])].filter((field) => {
      // "Flats near the canal" does not name Canal View.
      if (!field.relation)
        return !(
          followsHead &&
          head.condition?.field !== field.key &&
          state.query.entity === 'product' &&
          !token.text.includes(' ') &&
          !token.prefix.includes('than')
        );
      const isMentioned =
        tokens.some(({ fields }) => fields.includes(field)) || (followsHead && hints.includes(field));
      return (isMentioned || previousFields.includes(field)) && !PAST_TENSE_PATTERN.test(text);
    });
    const field = selectField(state, candidates);
    if (field) token.condition = createCondition(field.key, { values: token.namesByField?.get(field) });
  }
}

/** The field of "the highest budget", "most overdue", "costs least" or "the cheapest", but none for "the biggest garden". */
function findOrderField(state: ParserState, index: number): QueryField | undefined {
  const { tokens, table } = state;
  const { fields: ownFields = [] } = tokens[index]?.order ?? {};
  const isSortable = (field?: QueryField): field is QueryField =>
    Boolean(
      field &&
      (ownFields[0]?.type === 'money' ? ownFields.includes(field) : (field.sortKey ?? isOrderedField(field))),
    );
  const next = getAdjacentToken(tokens, index);
  const nextField = getConditionField(state, next);
  const adjacentField = selectField(state, [...(next?.fields ?? []), nextField].filter(isSortable));
  if (
    adjacentField ||
    (next && !next.role && !next.amount && !next.period && (!nextField || nextField.isMultiple))
  )
    return adjacentField;
  const isOrderable = (field: QueryField) =>
    isSortable(field) && (ownFields.length === 0 || ownFields.includes(field));
  return (
    selectField(state, tokens.flatMap(({ fields }) => fields).filter(isOrderable)) ??
    ownFields.findLast((field) => table.rows.some((row) => getFieldValues(field, row).length > 0)) ??
    ownFields[0]
  );
}

/** "Cheaper than 12 Mill Lane" and "longer than 30 minutes". */
function bindComparison(
  { table }: ParserState,
  field: QueryField,
  isDescending: boolean,
  operand?: Token,
): boolean {
  const names = operand?.condition?.field === 'name' ? operand.condition.values : [];
  const values = operand?.amount
    ? [operand.amount.value]
    : table.rows.flatMap((row) =>
        'name' in row && names.includes(row.name) ? getFieldValues(field, row) : [],
      );
  if (!operand || values.length === 0 || !isNumericField(field)) return false;
  const bound = Decimal[isDescending ? 'max' : 'min'](...values).toFixed();
  bindCondition(operand, field, isDescending ? 'over' : 'under', [bound]);
  return true;
}

export function bindOrder(state: ParserState): void {
  const { tokens, query, text } = state;
  tokens.forEach((token, index) => {
    const field = token.order && findOrderField(state, index);
    if (!token.order || !field) return;
    const { isComparative, isDescending } = token.order;
    if (isComparative || query.sort) {
      const operand = tokens.slice(index).find(({ prefix }) => prefix.includes('than'));
      token.isBound = isComparative
        ? bindComparison(state, field, isDescending, operand)
        : token.text === 'first';
      return;
    }
    const [previous, next, afterNext] = [tokens[index - 1], tokens[index + 1], tokens[index + 2]];
    const counter = [
      token.prefix === '' && previous,
      !afterNext?.namedFields.some(isNumericField) && next?.prefix === '' && next,
    ].find(
      (other) => other && /^[1-9]\d?$/.test(other.amount?.relation === 'exactly' ? other.amount.value : ''),
    );
    if (counter) counter.isBound = true;
    const isList =
      token.text.endsWith(' by') ||
      (/s$/.test(findHead(state)?.text ?? '') && !/\b(?:is|has|was|of)\b|'s\b/.test(text));
    const isOverdue = next?.condition?.operator === 'under';
    query.sort = {
      field: field.key,
      isDescending: isDescending !== isOverdue,
      limit: counter ? Number(counter.amount?.value) : isList ? null : 1,
    };
    token.isBound = true;
  });
}

export function bindAggregate(state: ParserState): void {
  const { tokens, query } = state;
  const field = selectField(state, tokens.flatMap(({ fields }) => fields).filter(isNumericField));
  const token = tokens.find(({ role }) => role === 'total' || role === 'average');
  if (!token || !field) return;
  query.aggregate = { operation: token.role === 'total' ? 'total' : 'average', field: field.key };
  token.isBound = true;
}

function getOperands({ relation, value, lowerValue }: AmountMention): string[] {
  if (relation === 'around')
    return APPROXIMATION_FACTORS.map((factor) => Decimal.mul(value, factor).toFixed());
  return lowerValue === null ? [value] : [lowerValue, value];
}

/** A figure belongs to its unit ("3 bedrooms"), to the field before it ("a floor area over 90") or else to the money field. */
function findAmountField(
  { tokens, table, context, previousFields }: ParserState,
  index: number,
  amount: AmountMention,
) {
  const { currencyMarker, value, relation, text } = amount;
  const [previous, next] = [tokens[index - 1], getAdjacentToken(tokens, index)];
  const moneyFields = table.fields.filter(({ type }) => type === 'money');
  const moneyField =
    moneyFields.find((field) => [previous, next].some((token) => token?.fields.includes(field))) ??
    moneyFields[0];
  if (currencyMarker) {
    const isForeign =
      /\p{Sc}/u.test(currencyMarker) && parseMoney(`${currencyMarker}1`, context.currency).kind !== 'parsed';
    return isForeign ? undefined : moneyField;
  }
  const unitField = next?.namedFields.find(isNumericField);
  if (
    unitField ||
    (next && !next.role && (!next.condition || next.namesByField) && !next.amount && !next.period)
  )
    return unitField;
  const isUnit = previous?.prefix === '' && tokens[index - 2]?.amount;
  const previousField = isUnit
    ? undefined
    : (previous?.namedFields[0] ?? previous?.fields.find(isNumericField));
  if (previousField?.type === 'text' || /^(?:from )?(?:19|20)\d\d$|^\d{9}/.test(text))
    return previous?.fields.find(isNumericField);
  if (previousField && isNumericField(previousField)) return previousField;
  if (Number(value) >= MIN_UNMARKED_AMOUNT) return moneyField;
  return previousFields.find(isNumericField) ?? (relation === 'exactly' ? undefined : moneyField);
}

export function bindAmounts(state: ParserState): void {
  state.tokens.forEach((token, index, tokens) => {
    if (!token.amount || token.isBound || token.condition) return;
    const field = findAmountField(state, index, token.amount);
    token.isBound = token.text === 'one';
    if (!field) return;
    const isExact =
      token.prefix.endsWith('exactly ') || tokens.some(({ namedFields }) => namedFields.includes(field));
    const { relation } = token.amount;
    const operator =
      relation === 'exactly' ? (!isExact && field.impliedOperator) || 'is' : OPERATOR_BY_RELATION[relation];
    bindCondition(token, field, operator, getOperands(token.amount));
    // In "under 5 in stock", the figure replaces the preset.
    if (tokens[index + 1]?.namedFields.includes(field)) delete tokens[index + 1]?.condition;
  });
}

/** A period belongs to the nearest word that accompanies a date field. */
export function bindPeriods(state: ParserState): void {
  const { tokens, today, table, previousFields } = state;
  const selectDates = (fields: readonly (QueryField | undefined)[]) =>
    fields.filter((field): field is QueryField => field?.type === 'date');
  // An option can also accompany a date: "won last month".
  const getDateFields = (token: Token) => {
    const field = getConditionField(state, token);
    return selectDates(field && field.type !== 'option' ? [field] : token.fields);
  };
  tokens.forEach((token, index) => {
    if (!token.period || token.isBound) return;
    const getDistance = (other: Token) => Math.abs(tokens.indexOf(other) - index);
    const [anchor] = tokens
      .filter((other) => getDateFields(other).length > 0)
      .sort((left, right) => getDistance(left) - getDistance(right));
    const defaultFields = table.fields.some(({ key }) => key === 'name')
      ? previousFields
      : [...previousFields, ...table.fields];
    const field = selectField(state, anchor ? getDateFields(anchor) : selectDates(defaultFields));
    if (!field) return;
    // "Overdue by 10 days" is "due at least 10 days ago".
    const isDelay =
      token.period.count &&
      !anchor?.period &&
      anchor?.condition?.operator === 'under' &&
      !/\bor\b/.test(state.text);
    if (isDelay) delete anchor.condition;
    if (isDelay) anchor.isBound = true;
    const period = isDelay
      ? { ...token.period, comparison: token.period.comparison ?? 'at least', ago: 'ago' }
      : token.period;
    const resolveDates = (bound: Period) => resolvePeriod(bound, today, field.tense === 'past');
    token.condition = createCondition(field.key, resolveDates(period));
    const next = tokens[index + 1];
    if (!next?.period || !(period.preposition === 'between' || next.period.preposition === 'to')) return;
    const [startDate = ''] = token.condition.values;
    const endDate = resolveDates(next.period).values.at(-1) ?? '';
    next.isBound = startDate <= endDate;
    bindCondition(token, field, 'between', [startDate, next.isBound ? endDate : startDate]);
  });
}
