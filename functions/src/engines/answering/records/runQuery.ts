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

const toSortValue = (field: QueryField, value: string) =>
  isNumericField(field) ? Number(value) : foldText(value);

function createValueTest(field: QueryField, { operator, values }: Condition): (value: string) => boolean {
  if (operator === 'mentions') return (text) => values.some((phrase) => mentionsPhrase(text, phrase));
  const operands = values.map((value) => toSortValue(field, value));
  const [first = '', last = first] = operands;
  const test: (value: string | number) => boolean = {
    is: (value: string | number) => operands.includes(value),
    under: (value: string | number) => value < first,
    at_most: (value: string | number) => value <= first,
    over: (value: string | number) => value > first,
    at_least: (value: string | number) => value >= first,
    between: (value: string | number) =>
      (value >= first && value <= last) || (value >= last && value <= first),
    has_value: () => true,
  }[operator];
  return (value) => test(toSortValue(field, value));
}

/** Returns a function that pairs a row with each record that `condition` names. */
function createPairing({ clients, products }: QueryContext, { relation }: QueryField, { values }: Condition) {
  const selectNamed = <Row extends { name: string }>(rows: readonly Row[]) =>
    rows.filter(({ name }) => values.includes(name));
  const namedClients = relation?.entity === 'client' ? selectNamed(clients) : [];
  const namedProducts = relation?.entity === 'product' ? selectNamed(products) : [];
  return (row: QueryRow): [Client, Product][] => [
    ...namedClients.map((client): [Client, Product] => [client, row as Product]),
    ...namedProducts.map((product): [Client, Product] => [row as Client, product]),
  ];
}

function createFilter(context: QueryContext, field: QueryField, condition: Condition) {
  const getPairs = createPairing(context, field, condition);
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

/** Rows without a value come last, or are left out under a `limit`. */
function sortRows(
  rows: readonly QueryRow[],
  getValue: (row: QueryRow) => SortValue,
  isDescending: boolean,
  limit?: number | null,
) {
  const compareValues = (left: SortValue, right: SortValue) => {
    if (left === undefined || right === undefined)
      return Number(left === undefined) - Number(right === undefined);
    return (Number(left > right) - Number(left < right)) * (isDescending ? -1 : 1);
  };
  const entries = rows
    .map((row) => ({ row, value: getValue(row) }))
    .sort((left, right) => compareValues(left.value, right.value));
  return entries
    .filter(
      ({ value }) => !limit || (value !== undefined && compareValues(value, entries[limit - 1]?.value) <= 0),
    )
    .map(({ row }) => row);
}

/** `query` must be valid. Without a sort, rows are in the order of their match or of the first figure or date compared. */
export function runQuery(context: QueryContext, query: RecordQuery): QueryResult {
  const table = createQueryTable(context, query.entity);
  const filters = query.conditions.flatMap((condition) => {
    const field = findQueryField(table, condition.field);
    return field ? createFilter(context, field, condition) : [];
  });
  let rows: QueryRow[] = [];
  for (const row of table.rows) {
    const [failedFilter, otherFailedFilter] = filters.filter(({ testRow }) => !testRow(row));
    if (!otherFailedFilter) (failedFilter?.rows ?? rows).push(row);
  }

  const relationFilter = filters.find(({ field }) => field.relation);
  const maskValues = getValueMask(context.fieldDefs, context);
  const findMatch = (row: QueryRow) =>
    relationFilter
      ?.getPairs(row)
      .map(([client, product]) => scoreMatch(maskValues(client), maskValues(product)))
      .sort((left, right) => right.score - left.score)[0];
  const sortByField = (field: QueryField, isDescending: boolean, limit?: number | null) => {
    const sortField = findQueryField(table, field.sortKey) ?? field;
    const getValue = (row: QueryRow) =>
      getFieldValues(sortField, row)
        .slice(0, 1)
        .map((value) => toSortValue(sortField, value))[0];
    return sortRows(rows, getValue, isDescending, limit);
  };
  // Each sort is stable, so an earlier one settles the ties of the next.
  rows = sortRows(
    rows,
    (row) => ('name' in row ? foldText(row.name) : 'startMs' in row ? row.startMs : 0),
    false,
  );
  rows = sortRows(rows, (row) => ('name' in row ? 0 : row.createdAt), query.sort?.isDescending ?? true);
  const sortField = findQueryField(table, query.sort?.field);
  const impliedField = [...filters.map(({ field }) => field), findQueryField(table, 'dueDate')].find(
    (field) => field && (field.sortKey ?? isOrderedField(field)),
  );
  if (query.sort && sortField) {
    const { isDescending, limit } = query.sort;
    // Two notes of one day do not tie for "my last meeting".
    rows = sortByField(sortField, isDescending, limit).slice(
      0,
      query.entity === 'note' && limit ? limit : undefined,
    );
  } else if (relationFilter) rows = sortRows(rows, (row) => findMatch(row)?.score, true);
  else if (impliedField)
    rows = sortByField(impliedField, impliedField.tense === 'past' || Boolean(impliedField.sortKey));
  return { table, rows, exclusions: filters, findMatch };
}
