import { AppError } from '@cuemark/domain';
import { parse } from 'papaparse';
import { type CsvColumn, inferColumnMapping } from './csvColumns';
import { createCsvError, MAX_CSV_COLUMN_COUNT, MAX_CSV_ROW_COUNT } from './csvErrors';
import { unescapeTextCell } from './textCells';

const DELIMITERS = [',', ';', '\t', '|'];
/** The headings are expected among this many leading rows. */
const HEADER_SEARCH_ROW_COUNT = 20;

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  headings: string[];
  rows: CsvRow[];
}

/**
 * The header is the first row with the most known headings or, failing that, the most cells. Papa Parse's
 * own delimiter detection expects rows of equal width, which a title above the header breaks.
 */
function locateHeader(text: string, columns: readonly CsvColumn[]) {
  let best = { delimiter: ',', rowIndex: 0, knownCount: 0, filledCount: 0 };
  for (const delimiter of DELIMITERS) {
    parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT, fastMode: false }).data.forEach(
      (cells, rowIndex) => {
        const filledCells = cells.slice(0, MAX_CSV_COLUMN_COUNT).filter((cell) => cell.trim());
        const knownCount = inferColumnMapping(filledCells, columns).filter(Boolean).length;
        // A lone known word can be a title, so width decides unless both rows have several cells.
        const knownDifference =
          Math.min(filledCells.length, best.filledCount) > 1 ? knownCount - best.knownCount : 0;
        if ((knownDifference || filledCells.length - best.filledCount) > 0)
          best = { delimiter, rowIndex, knownCount, filledCount: filledCells.length };
      },
    );
  }
  return best;
}

/** Skips titles above the header, blank rows and repeated headers. */
export function parseCsvTable(content: Uint8Array, columns: readonly CsvColumn[]): CsvTable {
  const text = new TextDecoder().decode(content).replace(/\r\n?/g, '\n');
  if (/[\0\ufffd]/.test(text)) throw createCsvError('csv_not_utf8', 'content has NUL or invalid UTF-8 bytes');

  const { delimiter, rowIndex: headerIndex } = locateHeader(text, columns);
  const { data, errors } = parse<string[]>(text, { delimiter });
  const [error] = errors.filter(({ row = 0 }) => row >= headerIndex);
  if (error) {
    const rowNumber = (error.row ?? 0) + 1;
    throw new AppError(
      'csv_malformed',
      `${error.code} in row ${rowNumber}`,
      `Row ${rowNumber} has a quotation mark that isn't closed properly. Fix it and try again.`,
    );
  }

  const readCells = (cells: string[]) => cells.map((cell) => unescapeTextCell(cell.trim()));
  const headings = readCells(data[headerIndex] ?? []);
  const rows: CsvRow[] = [];
  for (let index = headerIndex + 1; index < data.length; index++) {
    const cells = readCells(data[index] ?? []);
    if (cells.some((cell, columnIndex) => cell && cell !== headings[columnIndex]))
      rows.push({ rowNumber: index + 1, cells });
    if (rows.length > MAX_CSV_ROW_COUNT || headings.length > MAX_CSV_COLUMN_COUNT) {
      throw createCsvError(
        'csv_too_large',
        `${data.length} rows of ${headings.length} columns exceed the limits`,
      );
    }
  }
  if (rows.length === 0) throw createCsvError('csv_empty', `no rows follow header row ${headerIndex + 1}`);
  return { headings, rows };
}
