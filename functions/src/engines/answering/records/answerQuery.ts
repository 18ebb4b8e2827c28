import {
  findQueryField,
  formatQueryValue,
  getFieldValues,
  isNameField,
  type RecordQuery,
  toCalendarDate,
} from '@cuemark/domain';
import Decimal from 'decimal.js';
import { formatList } from '../../analysis/text/formatting';
import { createTextLine, type Findings } from '../answer';
import { citeRecord } from '../evidence';
import { createQueryContext, type Knowledge } from '../knowledge';
import { describeRows } from './describeRows';
import { isLookup, type QueryResult, runQuery, selectsContent } from './runQuery';
import { validateQuery } from './validateQuery';

const RECORD_PAGE_SIZE = 8;
const SUMMARY_PAGE_SIZE = 5;

const formatCount = (count: number, { table: { noun } }: QueryResult) =>
  `${count} ${count === 1 ? noun.singular : noun.plural}`;

function formatAggregate({ aggregate }: RecordQuery, result: QueryResult, currency: string): string | null {
  const field = findQueryField(result.table, aggregate?.field);
  if (!aggregate || !field) return null;
  const values = result.rows
    .flatMap((row) => getFieldValues(field, row).slice(0, 1))
    .filter((value) => !Number.isNaN(Number(value)));
  if (values.length === 0) return null;
  const total = values.reduce((sum, value) => sum.add(value), new Decimal(0));
  const divisor = aggregate.operation === 'average' ? values.length : 1;
  const value = total.div(divisor).toDecimalPlaces(2).toFixed();
  return `The ${aggregate.operation} ${field.label.toLowerCase()} of ${formatCount(values.length, result)} is ${formatQueryValue(field, value, currency)}:`;
}

function formatHeading(query: RecordQuery, result: QueryResult): string | null {
  const { length: rowCount } = result.rows;
  const { plural } = result.table.noun;
  if (rowCount === 0)
    return query.conditions.length > 0 || query.sort ? `No ${plural} match.` : `There are no ${plural}.`;
  return query.sort?.limit || isLookup(query) || selectsContent(query)
    ? null
    : `${formatCount(rowCount, result)}:`;
}

/** Mentions the records that the user may expect: the overdue ones beside today's, and those with an empty field. */
function describeExclusions(result: QueryResult, today: string): string[] {
  return result.exclusions.flatMap(({ field, condition: { operator, values, isNegated }, rows }) => {
    const rowValues = rows.map((row) => getFieldValues(field, row)[0]);
    const isDueNow =
      field.tense === 'deadline' &&
      (values.includes(today) ||
        (operator === 'between' && today > (values[0] ?? '') && today < (values[1] ?? '')));
    const isCompared = ['number', 'money', 'option'].includes(field.type) && operator !== 'has_value';
    const { length: count } = rowValues.filter((value) =>
      value === undefined ? isCompared : isDueNow && value < today,
    );
    if (isNegated || count === 0) return [];
    return isDueNow
      ? `Also overdue: ${formatCount(count, result)}.`
      : `“${field.label}” is empty for ${formatCount(count, result)}.`;
  });
}

/** A query with a part that is not understood is not run, because a dropped condition would give a wrong list. */
export async function answerQuery(
  knowledge: Knowledge,
  request: { query: RecordQuery; unknownPhrases: readonly string[] },
  resultOffset = 0,
): Promise<Findings> {
  const context = await createQueryContext(knowledge, request.query.entity);
  const { query, unknownPhrases: invalidPhrases } = validateQuery(context, request.query);
  const result = runQuery(context, query);
  const names = new Set(
    result.exclusions.flatMap(({ field, condition }) => (isNameField(field) ? condition.values : [])),
  );
  const namedRecords = [...knowledge.clients, ...knowledge.products].filter(({ name }) => names.has(name));
  // The query holds these records' names, so the answer is withdrawn with them.
  const findings = { query, sourceIds: namedRecords.flatMap((record) => citeRecord(record).sourceIds) };

  const unknownPhrases = [...new Set([...request.unknownPhrases, ...invalidPhrases])];
  if (unknownPhrases.length > 0) {
    const text = `I didn't understand ${formatList(unknownPhrases.map((phrase) => `“${phrase}”`))}. Change the conditions, or ask in other words.`;
    return { ...findings, unknownPhrases, lines: [createTextLine(text)] };
  }

  // "Does the loft have a garden?" shows the loft's features either way.
  const failingRows =
    result.rows.length === 0 && query.select.length > 0
      ? namedRecords.filter((record) => result.table.rows.includes(record))
      : [];
  const rows = failingRows.length > 0 ? failingRows : result.rows;
  const pageSize = selectsContent(query) ? SUMMARY_PAGE_SIZE : RECORD_PAGE_SIZE;
  const page = rows.slice(resultOffset, resultOffset + pageSize);
  const lines = await describeRows(knowledge, query, result, page);
  if (resultOffset === 0 && failingRows.length > 0)
    lines.unshift(createTextLine('Not according to what is saved:'));
  else if (resultOffset === 0) {
    const heading = formatAggregate(query, result, knowledge.currency) ?? formatHeading(query, result);
    const remarks = describeExclusions(result, toCalendarDate(knowledge.now, knowledge.timeZone));
    if (heading) lines.unshift(createTextLine(heading));
    lines.push(...remarks.map(createTextLine));
  }
  const resultCount = resultOffset + page.length;
  const selectedFields = query.select.flatMap((key) => findQueryField(result.table, key) ?? []);
  const isIncomplete =
    namedRecords.length > 0 &&
    selectedFields.some(
      (field) => field.getValue && page.every((row) => getFieldValues(field, row).length === 0),
    );
  return {
    ...findings,
    lines,
    resultCount,
    isIncomplete: isIncomplete && resultOffset === 0,
    remainingCount: Math.max(0, rows.length - resultCount),
  };
}
