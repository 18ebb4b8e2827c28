import {
  assertWithinLimit,
  createTableError,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  readCsv,
  type TableRow,
} from '../tables';
import { decodeText } from '../utils/decodeText';
import { type CsvColumn, inferColumnMapping } from './csvColumns';
import { unescapeTextCell } from './textCells';

export type CsvRow = TableRow;

export interface CsvTable {
  headings: string[];
  rows: CsvRow[];
}

/** The header is the first row with the most known headings or, failing that, the most cells. */
function findHeaderIndex(rows: readonly TableRow[], columns: readonly CsvColumn[]): number {
  let best = { rowIndex: 0, knownCount: 0, filledCount: 0 };
  rows.slice(0, HEADER_SEARCH_ROW_COUNT).forEach(({ cells }, rowIndex) => {
    const filledCells = cells.filter(Boolean);
    const knownCount = inferColumnMapping(filledCells, columns).filter(Boolean).length;
    // A lone known word can be a title, so width decides unless both rows have several cells.
    const knownDifference =
      Math.min(filledCells.length, best.filledCount) > 1 ? knownCount - best.knownCount : 0;
    if ((knownDifference || filledCells.length - best.filledCount) > 0)
      best = { rowIndex, knownCount, filledCount: filledCells.length };
  });
  return best.rowIndex;
}

/** Skips titles above the header, blank rows and repeated headers. */
export async function parseCsvTable(content: Uint8Array, columns: readonly CsvColumn[]): Promise<CsvTable> {
  const allRows = await readCsv(decodeText(content));
  const [header, ...bodyRows] = allRows
    .slice(findHeaderIndex(allRows, columns))
    .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(unescapeTextCell) }));
  const headings = header?.cells ?? [];
  const rows = bodyRows.filter(({ cells }) => cells.some((cell, index) => cell && cell !== headings[index]));
  assertWithinLimit('rowCount', rows.length, MAX_ROW_COUNT);
  if (rows.length === 0) throw createTableError('table_empty', 'no rows follow the header row');
  return { headings, rows };
}
