import type { FieldValue } from '@cuemark/domain';
import { truncateText } from '../utils/truncateText';
import type { CsvColumn } from './csvColumns';
import { parseCell, type ValueFormats } from './parseCell';

const MAX_QUOTED_CELL_LENGTH = 40;
const MISSING_VALUE_PATTERN = /^(?:[-–—]|#?n\/a|null)$/i;
const TOTAL_PATTERN = /^(?:(?:grand |sub)?totals?|sum):?$/i;
/** Columns that share one of these fields are joined; for other fields the first value is taken. */
const JOIN_SEPARATORS: Record<string, string> = {
  name: ' ',
  needs: '\n',
  description: '\n',
  preferredAreas: ';',
};

/** A field with the indexes of the file's columns that are mapped to it. */
export interface MappedColumn {
  column: CsvColumn;
  cellIndexes: number[];
}

export interface RowProblem {
  /** User-facing. */
  reason: string;
  /** The format that the user can choose to resolve it. */
  ambiguousFormat?: keyof ValueFormats;
}

export interface RowInputs {
  standardInputs: Record<string, FieldValue>;
  dynamicInputs: Record<string, FieldValue>;
}

export function getCellText(cells: readonly string[], { column, cellIndexes }: MappedColumn): string {
  const isFreeText = column.type === 'text' && column.key !== 'phone' && column.key !== 'email';
  const texts = cellIndexes
    .map((index) => cells[index] ?? '')
    .filter((text) => text && (isFreeText || !MISSING_VALUE_PATTERN.test(text)));
  const separator = JOIN_SEPARATORS[column.key];
  return separator ? texts.join(separator) : (texts[0] ?? '');
}

export function formatCellProblem(label: string, cell: string, message: string): string {
  return cell ? `${label} "${truncateText(cell, MAX_QUOTED_CELL_LENGTH)}": ${message}` : message;
}

function findShapeProblem(cells: readonly string[], headingCount: number): string | null {
  if (cells.slice(headingCount).some(Boolean))
    return 'This row has more cells than there are headings. Put quotation marks around values that contain a comma.';
  if (TOTAL_PATTERN.test(cells[0] ?? '') && !/\p{L}{4}/u.test(cells.slice(1).join(' ')))
    return 'This looks like a row of totals.';
  return cells.length === 1 && headingCount > 1 ? `This row has 1 cell instead of ${headingCount}.` : null;
}

export function readRow(
  cells: readonly string[],
  headingCount: number,
  mappedColumns: readonly MappedColumn[],
  currency: string,
  formats: ValueFormats,
): RowInputs | RowProblem {
  const shapeProblem = findShapeProblem(cells, headingCount);
  if (shapeProblem) return { reason: shapeProblem };

  const inputs: RowInputs = { standardInputs: {}, dynamicInputs: {} };
  for (const mappedColumn of mappedColumns) {
    const { column } = mappedColumn;
    const cell = getCellText(cells, mappedColumn);
    if (!cell) continue;
    const result = parseCell(cell, column, currency, formats);
    if (result.kind !== 'parsed') {
      const reason = formatCellProblem(column.label, cell, result.message);
      return result.kind === 'invalid'
        ? { reason }
        : { reason, ambiguousFormat: column.type === 'date' ? 'dateOrder' : 'decimalSeparator' };
    }
    Object.assign(inputs[column.isDynamic ? 'dynamicInputs' : 'standardInputs'], result.value);
  }
  return inputs;
}
