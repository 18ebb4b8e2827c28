import {
  findQueryField,
  formatQueryValue,
  getActiveFields,
  getFieldValues,
  getMatchReasons,
  needsChecking,
  type Note,
  type QueryField,
  type QueryRow,
  type RecordQuery,
  sortFollowUpsNewestFirst,
} from '@cuemark/domain';
import { formatList, removeEndPunctuation, truncateAtWord } from '../../analysis/text/formatting';
import { type AnswerLine, createRecordLine } from '../answer';
import { citeNote, citePassage, citeRecord, getSourceId, quotePassage } from '../evidence';
import type { Knowledge } from '../knowledge';
import { isLookup, type QueryResult, selectsContent } from './runQuery';

const MAX_VALUE_LENGTH = 240;
const MAX_SUMMARY_LINE_COUNT = 5;
const OVERVIEW_KEYS = ['needs', 'description', 'availability', 'nextFollowUpAt'];

export function formatFieldValue(field: QueryField, row: QueryRow, currency: string): string {
  const formatValue = (value: string) => formatQueryValue(field, value, currency);
  return field.formatValue?.(row) ?? getFieldValues(field, row).map(formatValue).join(', ');
}

/** A lookup shows what was asked for, or else an overview. A list shows what its conditions do not already state. */
function getShownKeys(knowledge: Knowledge, query: RecordQuery, listedKeys: readonly string[]) {
  const { entity, conditions, sort, aggregate, select } = query;
  if (selectsContent(query) || (isLookup(query) && select.length > 0)) return select;
  if (isLookup(query) && conditions.length === 1 && (entity === 'client' || entity === 'product')) {
    const customKeys = getActiveFields(knowledge.fieldDefs, knowledge, entity).map(({ key }) => key);
    return [...listedKeys, ...OVERVIEW_KEYS, ...customKeys];
  }
  const openConditions = conditions.filter(
    ({ field, operator, values, isNegated }) =>
      !['name', 'text', 'title', 'scenario'].includes(field) &&
      (operator !== 'is' || values.length > 1 || isNegated),
  );
  const queriedKeys = [...openConditions, sort, aggregate].flatMap((part) => part?.field ?? []);
  return [...listedKeys, ...queriedKeys, ...select];
}

async function describeContent(
  { sources }: Knowledge,
  note: Note,
  { key, label }: QueryField,
  noteCount: number,
): Promise<AnswerLine[]> {
  const source = sources.find(({ target }) => target.kind === 'note' && target.noteId === note.id);
  const passages = (await source?.readPassages()) ?? [];
  const outputs = passages.filter(({ kind }) => kind === key);
  // A note that has no summary is represented by its beginning.
  const selectedPassages = key === 'summary' && outputs.length === 0 ? passages.slice(0, 1) : outputs;
  const step =
    key === 'summary'
      ? Math.max(1, selectedPassages.length / Math.ceil(MAX_SUMMARY_LINE_COUNT / noteCount))
      : 1;
  const lines = selectedPassages
    .filter((_, index) => index % step < 1)
    .map((passage) => quotePassage(citeNote(note), passage));
  const speakers =
    key === 'speakers' && formatList([...new Set(passages.flatMap(({ speaker }) => speaker || []))]);
  return lines.length > 0 || (noteCount > 1 && !speakers)
    ? lines
    : [createRecordLine(citeNote(note), [speakers || `No ${label.toLowerCase()} found`])];
}

/** The lines of `rows`, which are a page of `result`. */
export async function describeRows(
  knowledge: Knowledge,
  query: RecordQuery,
  result: QueryResult,
  rows: readonly QueryRow[],
): Promise<AnswerLine[]> {
  const { currency, notes, followUps } = knowledge;
  const { table, findMatch } = result;
  const keys = [...new Set(getShownKeys(knowledge, query, table.listedKeys))];
  const fields = keys.flatMap((key) => findQueryField(table, key) ?? []);

  function describeField(field: QueryField, row: QueryRow): string[] {
    const match = field.relation && findMatch(row);
    if (match)
      return [
        `${Math.round(match.score * 100)}% match`,
        ...getMatchReasons(match, currency).map(({ text }) => text),
      ];
    const isSelected = query.select.includes(field.key);
    const value =
      truncateAtWord(formatFieldValue(field, row, currency), MAX_VALUE_LENGTH) ||
      (isSelected ? 'none saved' : '');
    const needsLabel = isSelected || field.tense === 'deadline' || !table.listedKeys.includes(field.key);
    return value && field.type !== 'content' ? [needsLabel ? `${field.label}: ${value}` : value] : [];
  }

  async function describeRow(row: QueryRow): Promise<AnswerLine[]> {
    const relationFields = table.fields.filter(
      ({ key, relation }) =>
        relation && !keys.includes(key) && query.conditions.some(({ field }) => field === key),
    );
    const details = [...relationFields.slice(0, 1), ...fields].flatMap((field) => describeField(field, row));
    if ('name' in row) {
      const evidence = citeRecord(row);
      const [followUp] = query.select.includes('lastFollowUpAt')
        ? sortFollowUpsNewestFirst(followUps.filter(({ clientId }) => clientId === row.id))
        : [];
      if (followUp) {
        evidence.sourceIds.push(getSourceId('followUps', followUp));
        details.push(truncateAtWord(followUp.summary, MAX_VALUE_LENGTH));
      }
      return [createRecordLine(evidence, details)];
    }
    if ('body' in row) {
      const contentLines = await Promise.all(
        fields
          .filter(({ type }) => type === 'content')
          .map((field) => describeContent(knowledge, row, field, rows.length)),
      );
      return [
        ...(details.length > 0 ? [createRecordLine(citeNote(row), details)] : []),
        ...contentLines.flat(),
      ];
    }
    const evidence = notes
      .filter(({ id }) => id === row.noteId)
      .map((note) =>
        citePassage(citeNote(note), { startMs: row.startMs, sourceId: getSourceId('todos', row) }),
      );
    if (needsChecking(row)) details.push('Check this');
    return [{ text: [removeEndPunctuation(row.text), ...details].join(' · '), evidence }];
  }
  return (await Promise.all(rows.map(describeRow))).flat();
}
