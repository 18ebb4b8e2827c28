import { AppError } from '@cuemark/domain';
import { parse, type ParseResult, Parser } from 'papaparse';
import { TimeSlicer } from '../utils/TimeSlicer';
import { assertRowLength, type ProgressListener, RowCollector, type TableRow } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 50;

/**
 * Chooses the delimiter that splits the most rows, and the most to one width. Papa Parse's own detection
 * expects every row to have that width, which a title above the headings breaks.
 */
function detectDelimiter(sample: string): string {
  let best = { delimiter: ',', score: 0, width: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT, skipEmptyLines: true });
    const widths = data.map((cells) => cells.length).filter((width) => width > 1);
    for (const width of new Set(widths)) {
      const score = widths.length + widths.filter((otherWidth) => otherWidth === width).length;
      if ((score - best.score || width - best.width) > 0) best = { delimiter, score, width };
    }
  }
  return best.delimiter;
}

/** Excel can save a million rows of bare delimiters below the data. */
function findContentEnd(text: string, delimiter: string): number {
  const delimiterCode = delimiter.charCodeAt(0);
  let endIndex = text.length;
  for (let index = text.length - 1; index >= 0; index--) {
    const code = text.charCodeAt(index);
    if (code > 0x20 && code !== delimiterCode) break;
    if (code === 0x0a || code === 0x0d) endIndex = index;
  }
  return endIndex;
}

/** Parses chunk by chunk, so that a file past a limit is refused before the rest of it becomes cells. */
export async function readCsv(text: string, onProgress?: ProgressListener): Promise<TableRow[]> {
  const delimiter = detectDelimiter(text.slice(0, CHUNK_LENGTH));
  const contentEnd = findContentEnd(text, delimiter);
  const collector = new RowCollector();
  const slicer = new TimeSlicer();
  let rowCount = 0;
  let partialRow = '';
  for (let offset = 0; offset < contentEnd;) {
    const chunkLength = CHUNK_LENGTH + Number(text[offset + CHUNK_LENGTH] === '\n');
    const endIndex = Math.min(contentEnd, offset + chunkLength);
    const chunk = partialRow + text.slice(offset, endIndex).replace(/\r\n?/g, '\n');
    const parser = new Parser({ delimiter, newline: '\n' });
    const { data, errors, meta } = parser.parse(chunk, 0, endIndex < contentEnd) as ParseResult<string[]>;
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error) {
      const rowNumber = rowCount + (error.row ?? 0) + 1;
      throw new AppError(
        'csv_malformed',
        `${error.code} in row ${rowNumber}`,
        `Row ${rowNumber} has a quotation mark that isn't closed properly. Fix it and try again.`,
      );
    }
    for (const cells of data) collector.addRow(++rowCount, cells);
    partialRow = endIndex < contentEnd ? chunk.slice(meta.cursor) : '';
    assertRowLength(rowCount + 1, partialRow.length);
    offset = endIndex;
    onProgress?.(offset / contentEnd);
    await slicer.yieldIfDue();
  }
  return collector.rows;
}
