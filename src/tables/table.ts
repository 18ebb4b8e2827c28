import { AppError, defineErrors } from '@cuemark/domain';

export const TABLE_CACHE_DIRECTORY = 'cache/csv';
export const MAX_TABLE_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;
export const MAX_COLUMN_COUNT = 500;
/** In characters. */
const MAX_ROW_LENGTH = 100_000;
/** The headings are expected among this many leading rows. */
export const HEADER_SEARCH_ROW_COUNT = 20;
/** These two include blank rows and cells, which cost time although they are not kept. */
const MAX_READ_ROW_COUNT = 4 * MAX_ROW_COUNT;
export const MAX_READ_CELL_COUNT = 4_000_000;
/** In characters. A workbook can repeat one long text in every cell at no cost. */
const MAX_TEXT_LENGTH = 50_000_000;

export const createTableError = defineErrors({
  table_too_large:
    'This file is too large. Import up to 20 MB, 50,000 rows, 500 columns and 4 million cells at a time.',
  workbook_too_large: 'This workbook holds over 100 MB of data. Save just the sheet you need, or split it.',
  table_empty: 'This file needs a row of headings with at least one row below it.',
  table_damaged: 'This file is damaged. Export or save it again.',
  table_unsupported:
    "This kind of file can't be read. Save it as CSV, or as an Excel workbook (.xlsx) without a password.",
});

export interface TableRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

/** The rows of one sheet that are not blank, including titles and headings. */
export interface Table {
  name: string;
  /** Set when the format defines them, so that no row is the header. */
  headings?: string[];
  rows: TableRow[];
  /** Whether a stray delimiter can shift the cells of a row. */
  isDelimited: boolean;
}

/** A workbook's records are more likely there than on its cover or summary. */
export function findLongestTableIndex(tables: readonly Table[]): number {
  const rowCounts = tables.map(({ rows }) => rows.length);
  return rowCounts.indexOf(Math.max(...rowCounts));
}

export type ProgressListener = (fraction: number) => void;

export function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw createTableError('table_too_large', `${name} ${value} exceeds ${limit}`);
}

export function assertRowLength(rowNumber: number, rowLength: number): void {
  if (rowLength <= MAX_ROW_LENGTH) return;
  throw new AppError(
    'table_row_too_long',
    `rowLength ${rowLength} of row ${rowNumber} exceeds ${MAX_ROW_LENGTH}`,
    `Row ${rowNumber} has over 100,000 characters. Shorten it, or look for a quotation mark that isn't closed.`,
  );
}

/** Collects a reader's rows, and throws at the first one that passes a limit. */
export class RowCollector {
  readonly rows: TableRow[] = [];
  private readRowCount = 0;
  private readCellCount = 0;
  private textLength = 0;

  /** Takes ownership of `cells`. */
  addRow(rowNumber: number, cells: string[]): void {
    assertWithinLimit('readRowCount', ++this.readRowCount, MAX_READ_ROW_COUNT);
    assertWithinLimit('readCellCount', (this.readCellCount += cells.length), MAX_READ_CELL_COUNT);
    let columnCount = 0;
    let rowLength = 0;
    for (let index = 0; index < cells.length; index++) {
      rowLength += cells[index]?.length ?? 0;
      if ((cells[index] = cells[index]?.trim() ?? '')) columnCount = index + 1;
    }
    assertRowLength(rowNumber, rowLength);
    assertWithinLimit('textLength', (this.textLength += rowLength), MAX_TEXT_LENGTH);
    if (columnCount === 0) return;
    assertWithinLimit('columnCount', columnCount, MAX_COLUMN_COUNT);
    cells.length = Math.min(cells.length, MAX_COLUMN_COUNT);
    assertWithinLimit(
      'rowCount',
      this.rows.push({ rowNumber, cells }),
      MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT,
    );
  }
}
