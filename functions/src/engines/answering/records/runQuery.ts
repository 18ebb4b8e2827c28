import {
  type Client,
  type Condition,
  createQueryTable,
  findQueryField,
  foldText,
  getFieldValues,
  isNumericField,
  isOrderedField,
  type Match,
  mentionsPhrase,
  type Product,
  type QueryContext,
  type QueryField,
  type QueryRow,
  type QueryTable,
  type RecordQuery,
  getValueMask,
  scoreMatch,
} from '@cuemark/domain';

export interface QueryResult {
  table: QueryTable;
  /** In the order in which they are listed. */
  rows: QueryRow[];
  /** Each condition with the records that meet all the others and not this one. */
  exclusions: { field: QueryField; condition: Condition; rows: QueryRow[] }[];
  /** The row's best match among the records that a relation names. */
  findMatch(row: QueryRow): Match | undefined;
}

type SortValue = string | number | undefined;

export const isLookup = ({ conditions }: RecordQuery) =>
  conditions.some(({ field, isNegated }) => field === 'name' && !isNegated);
export const selectsContent = ({ entity, select }: RecordQuery) => entity === 'note' && select.length > 0;

const toSortValue = (field: QueryField, value: string) =>
  isNumericField(field) ? Number(value) : foldText(value);

function createValueTest(field: QueryField, { operator, values }: Condition): (value: string) => boolean {
  if (operator === 'mentions') return (text) => values.some((phrase) => mentionsPhrase(text, phrase));
  const operands = values.map((value) => toSortValue(field, value));
  const [first = '', last = first] = operands;
  const tests: Record<typeof operator, (value: string | number) => boolean> = {
    is: (value) => operands.includes(value),
    under: (value) => value < first,
    at_most: (value) => value <= first,
    over: (value) => value > first,
    at_least: (value) => value >= first,
    between: (value) => (value >= first && value <= last) || (value >= last && value <= first),
    has_value: () => true,
  };
  return (value) => tests[operator](toSortValue(field, value));
}

function createFilter(context: QueryContext, field: QueryField, condition: Condition) {
  const records = field.relation ? context[`${field.relation.entity}s`] : [];
  const namedRecords = records.filter(({ name }) => condition.values.includes(name));
  const getPairs = (row: QueryRow) =>
    namedRecords.map((record) => ('needs' in record ? [record, row] : [row, record]) as [Client, Product]);
  const testValue = createValueTest(field, condition);
  // A product without a price is not "not over 400k".
  const requiresValue = isNumericField(field) && condition.operator !== 'has_value';
  function testRow(row: QueryRow): boolean {
    const values = getFieldValues(field, row);
    const isMet = values.some(testValue) || getPairs(row).some((pair) => field.relation?.isRelated(...pair));
    return isMet !== condition.isNegated && (values.length > 0 || !requiresValue);
  }
  return { field, condition, getPairs, testRow, rows: [] as QueryRow[] };
}

/** A missing value comes last in both directions. */
function compareValues(left: SortValue, right: SortValue, isDescending = false): number {
  if (left === undefined || right === undefined)
    return Number(left === undefined) - Number(right === undefined);
  return (Number(left > right) - Number(left < right)) * (isDescending ? -1 : 1);
}

/** Settles a tie by name, or else by the time of recording. */
function compareRows(left: QueryRow, right: QueryRow, isNewestFirst = true): number {
  if ('name' in left && 'name' in right) return compareValues(foldText(left.name), foldText(right.name));
  const offsetMs = 'startMs' in left && 'startMs' in right ? left.startMs - right.startMs : 0;
  return compareValues(left.createdAt, right.createdAt, isNewestFirst) || offsetMs;
}

/** The query must be valid. Without a sort, rows are in the order of their match or of the first figure or date compared. */
export function runQuery(context: QueryContext, { entity, conditions, sort }: RecordQuery): QueryResult {
  const table = createQueryTable(context, entity);
  const filters = conditions.flatMap((condition) => {
    const field = findQueryField(table, condition.field);
    return field ? createFilter(context, field, condition) : [];
  });
  const matchingRows: QueryRow[] = [];
  for (const row of table.rows) {
    const [failedFilter, otherFailedFilter] = filters.filter(({ testRow }) => !testRow(row));
    if (!otherFailedFilter) (failedFilter?.rows ?? matchingRows).push(row);
  }

  const relationFilter = filters.find(({ field }) => field.relation);
  const maskValues = getValueMask(context.fieldDefs, context);
  const findMatch = (row: QueryRow) =>
    relationFilter
      ?.getPairs(row)
      .map(([client, product]) => scoreMatch(maskValues(client), maskValues(product)))
      .sort((left, right) => right.score - left.score)[0];
  const impliedField = [...filters.map(({ field }) => field), findQueryField(table, 'dueDate')].find(
    (field) => field && !relationFilter && (field.sortKey ?? isOrderedField(field)),
  );
  const field = findQueryField(table, sort?.field) ?? impliedField;
  const sortField = findQueryField(table, field?.sortKey) ?? field;
  const isDescending = sort?.isDescending ?? (!field || field.tense === 'past' || field !== sortField);
  const getValue = (row: QueryRow) =>
    sortField
      ? getFieldValues(sortField, row).map((value) => toSortValue(sortField, value))[0]
      : findMatch(row)?.score;
  const entries = matchingRows
    .sort((left, right) => compareRows(left, right, sort?.isDescending))
    .map((row) => ({ row, value: getValue(row) }))
    .sort((left, right) => compareValues(left.value, right.value, isDescending));
  const rows = entries.flatMap(({ row, value }, index) => {
    if (!sort?.limit) return row;
    // Two notes of one day do not tie for "my last meeting".
    const isTied = entity !== 'note' && value === entries[sort.limit - 1]?.value;
    return value !== undefined && (index < sort.limit || isTied) ? row : [];
  });
  return { table, rows, exclusions: filters, findMatch };
}
