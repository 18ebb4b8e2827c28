import {
  assertWithinLimit,
  HEADER_SEARCH_ROW_COUNT,
  MAX_ROW_COUNT,
  type Table,
  type TableRow,
} from '../tables';
import { mapInSlices } from '../utils/mapInSlices';
import { truncateText } from '../utils/truncateText';
import { createHeadingMatcher } from './headings';
import type { RecordTarget } from './recordTarget';
import { unescapeTextCell } from './textCells';

/** The `headerIndex` of a table whose first row is already a record. */
export const NO_HEADER_INDEX = -1;
const MAX_HEADING_LENGTH = 200;
const EXAMPLE_COUNT = 20;
/** An e-mail address, or a cell of digits that is longer than a year. */
const DATA_CELL_PATTERN = /\S@\S|^[^\p{L}\d]*\d[^\p{L}]{4,}$/u;

/** A table divided into its headings and the rows of its records. */
export interface Sheet {
  /** Never empty: a column without one is called by its number. */
  headings: string[];
  /** The first values of each column. */
  examples: string[][];
  rows: TableRow[];
  isDelimited: boolean;
}

/**
 * Titles are narrower than the headings below them. So a row of known headings is the header only if it is wider than
 * every row above it or holds nothing else, which a record that says "Customer" is not. Otherwise the first wide row is.
 */
export function findHeaderIndex(table: Table, target: RecordTarget): number {
  if (table.headings) return NO_HEADER_INDEX;
  const matchHeading = createHeadingMatcher(target);
  let maxWidth = 0;
  const candidates = table.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells: allCells }, index) => {
    const cells = allCells.filter(Boolean).map((cell) => cell.slice(0, MAX_HEADING_LENGTH));
    const isWidest = cells.length > maxWidth;
    maxWidth = Math.max(maxWidth, cells.length);
    const hasData = cells.some((cell) => DATA_CELL_PATTERN.test(cell));
    return { index, width: cells.length, isWidest, hasData, knownCount: cells.filter(matchHeading).length };
  });
  const [knownRow] = candidates
    .filter(
      ({ knownCount, width, isWidest, hasData }) =>
        knownCount === width || (isWidest && knownCount > Number(hasData)),
    )
    .filter(
      ({ index, width }) =>
        width > 1 || (maxWidth === 1 && /name$/i.test(table.rows[index]?.cells.join('') ?? '')),
    )
    .sort((left, right) => right.knownCount - left.knownCount || right.width - left.width);
  if (knownRow) return knownRow.index;
  const wideRow = candidates.find(({ width }) => width > maxWidth / 2);
  return wideRow && !wideRow.hasData ? wideRow.index : NO_HEADER_INDEX;
}

/** Shopify writes a product's own columns only in the row of its first variant. */
function createVariantFiller(headings: readonly string[]): (cells: string[]) => void {
  const findIndexes = (pattern: RegExp) =>
    headings.flatMap((heading, index) => (pattern.test(heading) ? index : []));
  const [handleIndex] = findIndexes(/^(?:url )?handle$/i);
  const variantIndexes = findIndexes(/^(?:option1 value|(?:variant )?(?:sku|price))$/i);
  const sharedIndexes = findIndexes(
    /^(?:title|body \(html\)|description|vendor|type|product category|tags|status)$/i,
  );
  let firstCells: string[] = [];
  return (cells) => {
    if (handleIndex === undefined || !cells[handleIndex]) return;
    if (cells[handleIndex] !== firstCells[handleIndex]) firstCells = cells;
    else if (variantIndexes.some((index) => cells[index]))
      for (const index of sharedIndexes) cells[index] ||= firstCells[index] ?? '';
  };
}

/** Leaves out the rows above the header, and repetitions of it. */
export async function createSheet(table: Table, headerIndex: number): Promise<Sheet> {
  const headerCells = table.headings ?? table.rows[headerIndex]?.cells.map(unescapeTextCell) ?? [];
  const isDelimited = table.isDelimited && headerIndex !== NO_HEADER_INDEX;
  const fillVariant = createVariantFiller(headerCells);
  const examples: string[][] = [];
  const rows: TableRow[] = [];
  await mapInSlices(table.rows.slice(headerIndex + 1), ({ rowNumber, cells: escapedCells }) => {
    const cells = escapedCells.map(unescapeTextCell);
    if (headerCells.length > 1 && headerCells.every((heading, index) => heading === (cells[index] ?? '')))
      return;
    fillVariant(cells);
    rows.push({ rowNumber, cells });
    cells.forEach((cell, index) => {
      if (cell && (examples[index] ??= []).length < EXAMPLE_COUNT) examples[index].push(cell);
    });
  });
  assertWithinLimit('rowCount', rows.length, MAX_ROW_COUNT);
  const columnCount = isDelimited ? headerCells.length : Math.max(headerCells.length, examples.length);
  const headings = Array.from(
    { length: columnCount },
    (_, index) =>
      truncateText(headerCells[index] ?? '', MAX_HEADING_LENGTH).replace(/\s+/g, ' ') ||
      `Column ${index + 1}`,
  );
  return { headings, examples: headings.map((_, index) => examples[index] ?? []), rows, isDelimited };
}
