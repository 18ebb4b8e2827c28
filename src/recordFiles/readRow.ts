import {
  deduplicateNames,
  type FieldValue,
  type FieldValues,
  foldText,
  isBudgetOrdered,
  MAX_NAME_LENGTH,
  MAX_PREFERRED_AREA_COUNT,
} from '@cuemark/domain';
import { truncateText } from '../utils/truncateText';
import { type MappedColumn, NOTES_KEY } from './columnMapping';
import { type CellContext, type CellResult, parseCell } from './parseCell';
import { getTextSeparator, type RecordField } from './recordFields';
import type { Sheet } from './sheet';

const MAX_QUOTED_CELL_LENGTH = 40;
/** `0/0/00` is Outlook's empty date, and `Default Title` is Shopify's only variant. */
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|#?n\/a|null|\(no value\)|0+[/.-]0+[/.-]0+|default title)$/i;
/** Text fields in which a placeholder would make different products match. */
const IDENTIFYING_KEYS = ['reference', 'sku', 'address', 'variants'];
const TOTAL_PATTERN = /^(?:(?:grand |sub)?totals?|sum):?$/i;

export interface RowValues {
  /** By field key. `phone` and `email` are lists. */
  standardValues: FieldValues;
  dynamicValues: FieldValues;
  /** Texts for the notes: notes of the file's own, and cells that say more than their field took. */
  noteTexts: string[];
  /** The cells of columns without a field, by heading. */
  extraValues: Map<string, string>;
  problems: ({ reason: string } & Pick<CellResult, 'ambiguousFormat'>)[];
}

export const getText = (value: FieldValue | undefined) => (typeof value === 'string' ? value : '');

export const formatNoteLine = (heading: string, text: string) => `${heading}: ${text.replace(/\n+/g, '; ')}`;

/** User-facing; null for a row that can be a record. */
export function findShapeProblem(cells: readonly string[], { headings, isDelimited }: Sheet): string | null {
  if (TOTAL_PATTERN.test(cells[0] ?? '') && !/\p{L}{4}/u.test(cells.slice(1).join(' ')))
    return 'This looks like a row of totals.';
  if (!isDelimited) return null;
  if (cells.slice(headings.length).some(Boolean))
    return 'This row has more cells than there are headings. Put quotation marks around values that contain a comma.';
  return cells.length === 1 && headings.length > 1
    ? `This row has 1 cell instead of ${headings.length}.`
    : null;
}

function isPlaceholder(cell: string, { field, isRecognized }: MappedColumn): boolean {
  const isFreeText =
    field.key === NOTES_KEY
      ? isRecognized
      : field.type === 'text' && !field.isImportOnly && !IDENTIFYING_KEYS.includes(field.key);
  return !isFreeText && PLACEHOLDER_PATTERN.test(cell);
}

/** Returns undefined when the field has no room for `value` beside `currentValue`. */
function combineValues(currentValue: FieldValue | undefined, value: FieldValue, field: RecordField) {
  if (currentValue === undefined || currentValue === value) return value;
  if (Array.isArray(currentValue)) {
    const items = deduplicateNames(currentValue.concat(value));
    return field.type === 'list' && items.length > MAX_PREFERRED_AREA_COUNT ? undefined : items;
  }
  const separator = getTextSeparator(field);
  const text = separator && currentValue + separator + getText(value);
  return text && text.length <= field.maxLength ? text : undefined;
}

/** Replaces the parts of a name with the name. Beside a lone "Surname", "Name" is the given name. */
function joinName(row: RowValues): void {
  const { firstName, middleName, lastName, ...values } = row.standardValues;
  const parts = [firstName, middleName, lastName].map(getText);
  if (!parts.some(Boolean)) return;
  const fullName = getText(values.name);
  const spacedName = ` ${foldText(fullName).replace(/,/g, ' ')} `;
  // Chinese and Japanese names are written without a space.
  const isInName = (part: string) =>
    spacedName.includes(/[a-z]/.test(spacedName) ? ` ${foldText(part)} ` : foldText(part));
  const [first, middle, last] = parts.map((part) => (isInName(part) ? '' : part));
  const isComplete = fullName && firstName && lastName;
  if (isComplete && (first || middle || last))
    row.noteTexts.push(formatNoteLine('Name', parts.filter(Boolean).join(' ')));
  const words = firstName ? [first, middle, fullName, last] : [fullName, middle, last];
  values.name = isComplete ? fullName : truncateText(words.filter(Boolean).join(' '), MAX_NAME_LENGTH);
  row.standardValues = values;
}

function removeReversedBudget(row: RowValues): void {
  const { budgetMin, budgetMax, ...values } = row.standardValues;
  if (isBudgetOrdered({ budgetMin: getText(budgetMin) || null, budgetMax: getText(budgetMax) || null }))
    return;
  row.standardValues = values;
  row.noteTexts.push(formatNoteLine('Budget', `${getText(budgetMin)} to ${getText(budgetMax)}`));
  row.problems.push({ reason: "The maximum budget can't be below the minimum." });
}

/** No cell fails its row: whatever a field cannot take goes to the notes, under its heading. */
export function readRow(
  cells: readonly string[],
  columns: readonly MappedColumn[],
  context: CellContext,
): RowValues {
  const row: RowValues = {
    standardValues: {},
    dynamicValues: {},
    noteTexts: [],
    extraValues: new Map(),
    problems: [],
  };
  for (const column of columns) {
    const { index, heading, field } = column;
    const cell = cells[index];
    if (!cell || isPlaceholder(cell, column)) continue;
    if (field.key === NOTES_KEY) {
      const earlierCell = row.extraValues.get(heading);
      if (column.isRecognized) row.noteTexts.push(cell);
      else row.extraValues.set(heading, earlierCell ? `${earlierCell}\n${cell}` : cell);
      continue;
    }

    const { values, isPartial, problem, ambiguousFormat } = parseCell(cell, column, context);
    const storedValues = field.isDynamic ? row.dynamicValues : row.standardValues;
    let isStored = !isPartial && !problem;
    for (const [key, value] of Object.entries(values)) {
      const combinedValue = combineValues(storedValues[key], value, field);
      if (combinedValue === undefined) isStored = false;
      else storedValues[key] = combinedValue;
    }
    if (!isStored) row.noteTexts.push(formatNoteLine(heading, cell));
    if (problem)
      row.problems.push({
        reason: `${heading} "${truncateText(cell, MAX_QUOTED_CELL_LENGTH)}": ${problem}`,
        ambiguousFormat,
      });
  }
  joinName(row);
  if (row.standardValues.budgetMin) removeReversedBudget(row);
  return row;
}
