import {
  calendarDateSchema,
  type Condition,
  conditionSchema,
  createCondition,
  createQueryTable,
  findQueryField,
  foldText,
  getFieldOptions,
  getOperators,
  isNameField,
  isNumericField,
  isOrderedField,
  MAX_CONDITION_COUNT,
  parseDecimal,
  parseMoney,
  type QueryContext,
  type QueryField,
  type RecordQuery,
} from '@cuemark/domain';
import { findNameMentions, splitQuestion } from './names';

/** A search is for products that can still be offered and for to-dos that are open, unless it says otherwise. */
export function addDefaultCondition(context: QueryContext, query: RecordQuery): RecordQuery {
  const { defaultCondition } = createQueryTable(context, query.entity);
  const keys = [...query.select, ...query.conditions.map(({ field }) => field)];
  if (!defaultCondition || keys.includes('name') || keys.includes(defaultCondition.field)) return query;
  return {
    ...query,
    conditions: [...query.conditions, createCondition(defaultCondition.field, defaultCondition)],
  };
}

/** The values that `value` stands for; none when `field` cannot have it. */
function resolveValue(
  { currency }: QueryContext,
  field: QueryField,
  options: readonly string[],
  value: string,
): string[] {
  if (field.type === 'text') return [value];
  if (field.type === 'date') return calendarDateSchema.safeParse(value).success ? [value] : [];
  if (isNumericField(field)) {
    const result = field.type === 'money' ? parseMoney(value, currency, '.') : parseDecimal(value, '.');
    return result.kind === 'parsed' ? [result.value] : [];
  }
  const equalOptions = options.filter((option) => foldText(option) === foldText(value));
  if (equalOptions.length > 0 || !isNameField(field)) return equalOptions;
  const { words } = splitQuestion(value);
  return findNameMentions(words, options).flatMap(({ wordCount, names }) =>
    wordCount >= words.filter(({ text }) => text !== 'the').length ? names : [],
  );
}

/** Checks a query from a language model or a device against the workspace's fields. What is invalid is reported. */
export function validateQuery(
  context: QueryContext,
  query: RecordQuery,
): { query: RecordQuery; unknownPhrases: string[] } {
  const table = createQueryTable(context, query.entity);
  const unknownPhrases: string[] = [];
  function isValidField(key: string, isAllowed: (field: QueryField) => unknown = () => true): boolean {
    const field = findQueryField(table, key);
    if (!field || !isAllowed(field)) unknownPhrases.push(field?.label ?? key);
    return Boolean(field && isAllowed(field));
  }

  function validateCondition(condition: Condition): Condition[] {
    const field = findQueryField(table, condition.field);
    const [defaultOperator = 'is'] = field ? getOperators(field) : [];
    const isList = condition.operator === 'is' || condition.operator === 'mentions';
    const operator = isList ? defaultOperator : condition.operator;
    if (!isValidField(condition.field, (candidate) => getOperators(candidate).includes(operator)) || !field)
      return [];
    if (operator === 'has_value') return [{ ...condition, values: [] }];

    const options =
      field.type === 'text' || isOrderedField(field) ? [] : getFieldOptions(context, table, field);
    const valueLists = condition.values.map((value) => resolveValue(context, field, options, value));
    const invalidValues = condition.values.filter((_, index) => valueLists[index]?.length === 0);
    const hasValueCount = isList
      ? valueLists.length > 0
      : valueLists.length === (operator === 'between' ? 2 : 1);
    const resolvedCondition = { ...condition, operator, values: [...new Set(valueLists.flat())] };
    const isWellFormed = hasValueCount && conditionSchema.safeParse(resolvedCondition).success;
    unknownPhrases.push(...(isWellFormed ? invalidValues : [field.label]));
    return isWellFormed && invalidValues.length === 0 ? [resolvedCondition] : [];
  }

  const { entity, conditions, sort, aggregate, select } = query;
  return {
    query: {
      entity,
      conditions: conditions
        .flatMap(validateCondition)
        .filter(({ field }, index) => isValidField(field, () => index < MAX_CONDITION_COUNT)),
      sort: sort && isValidField(sort.field, (field) => field.getValue) ? sort : null,
      aggregate: aggregate && isValidField(aggregate.field, isNumericField) ? aggregate : null,
      select: [...new Set(select)].filter((key, index) =>
        isValidField(key, () => index < MAX_CONDITION_COUNT),
      ),
    },
    unknownPhrases,
  };
}
