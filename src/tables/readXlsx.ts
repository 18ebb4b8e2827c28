import { sumBy } from '@cuemark/domain';
import { decode } from 'saxen';
import type { ZipEntry, ZipReader } from '../archive';
import { TimeSlicer } from '../utils/TimeSlicer';
import { readXmlEntry, removePrefix, type XmlVisitor } from './readXmlEntry';
import { createNumberFormatter, DATE_1904_OFFSET, getBuiltInFormat } from './spreadsheetNumbers';
import {
  assertWithinLimit,
  createTableError,
  MAX_COLUMN_COUNT,
  MAX_READ_CELL_COUNT,
  type ProgressListener,
  RowCollector,
  type Table,
} from './table';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
/** Excel's own limit is 65,490. */
const MAX_STYLE_COUNT = 65_536;
const MAX_FORMAT_LENGTH = 500;

type VisitEntry = (entry: ZipEntry | undefined, visitor: XmlVisitor) => Promise<void>;

interface CellContext {
  sharedStrings: string[];
  /** By style index. */
  numberFormatters: ((value: number) => string)[];
}

/** Joins the runs of a rich text, without its phonetic guides. */
class TextRuns {
  private text = '';
  private lastRunIndex = 0;

  closeElement(name: string, text: string): void {
    if (name === 'rPh') this.text = this.text.slice(0, this.lastRunIndex);
    if (name !== 't' && name !== 'v') return;
    this.lastRunIndex = this.text.length;
    this.text += text;
  }

  takeText(): string {
    const { text } = this;
    this.text = '';
    if (!/_x|\r/.test(text)) return text;
    return text
      .replace(/_x([\dA-F]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
      .replace(/\r+\n?/g, '\n');
  }
}

async function readWorkbook(entryByName: Map<string, ZipEntry>, visitEntry: VisitEntry) {
  const entryById = new Map<string | undefined, ZipEntry | undefined>();
  await visitEntry(entryByName.get('xl/_rels/workbook.xml.rels'), {
    onOpen(_, getAttributes) {
      const { Id: id, Target: target = '' } = getAttributes();
      entryById.set(
        id,
        entryByName.get((target.startsWith('/') ? target.slice(1) : `xl/${target}`).toLowerCase()),
      );
    },
  });
  const nameBySheet = new Map<ZipEntry, string>();
  let dateOffset = 0;
  await visitEntry(entryByName.get('xl/workbook.xml'), {
    onOpen(name, getAttributes) {
      const attributes = getAttributes();
      if (name === 'workbookPr' && /^(?:1|true)$/.test(attributes.date1904 ?? ''))
        dateOffset = DATE_1904_OFFSET;
      if (name !== 'sheet' || /hidden/i.test(attributes.state ?? '')) return;
      const entry = entryById.get(
        Object.entries(attributes).find(([key]) => removePrefix(key) === 'id')?.[1],
      );
      if (!entry) throw createTableError('table_damaged', `sheetId ${attributes.sheetId} has no entry`);
      nameBySheet.set(entry, decode(attributes.name ?? ''));
    },
  });
  return { nameBySheet, dateOffset };
}

function createStyleVisitor({ numberFormatters }: CellContext, dateOffset: number): XmlVisitor {
  const patternById = new Map<string, string>();
  let isInCellStyles = false;
  return {
    onOpen(name, getAttributes) {
      const { numFmtId = '0', formatCode = '' } = getAttributes();
      if (name === 'numFmt' && formatCode.length <= MAX_FORMAT_LENGTH)
        patternById.set(numFmtId, decode(formatCode));
      if (name === 'cellXfs') isInCellStyles = true;
      if (name !== 'xf' || !isInCellStyles) return;
      const pattern = patternById.get(numFmtId) ?? getBuiltInFormat(Number(numFmtId));
      assertWithinLimit(
        'styleCount',
        numberFormatters.push(createNumberFormatter(pattern, dateOffset)),
        MAX_STYLE_COUNT,
      );
    },
    onClose(name) {
      if (name === 'cellXfs') isInCellStyles = false;
    },
  };
}

function createStringVisitor({ sharedStrings }: CellContext): XmlVisitor {
  const runs = new TextRuns();
  return {
    onClose: (name, text) =>
      name === 'si'
        ? assertWithinLimit('stringCount', sharedStrings.push(runs.takeText()), MAX_READ_CELL_COUNT)
        : runs.closeElement(name, text),
  };
}

/** `AB12` gives 27. */
function getColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) > 64; index++)
    columnNumber = columnNumber * 26 + (reference.charCodeAt(index) & 31);
  return columnNumber - 1;
}

function createSheetVisitor(
  { sharedStrings, numberFormatters }: CellContext,
  collector: RowCollector,
): XmlVisitor {
  const formatGeneralNumber = createNumberFormatter('General', 0);
  const runs = new TextRuns();
  let rowNumber = 0;
  let cells: string[] = [];
  let columnIndex = -1;
  let attributes: Record<string, string> = {};

  function formatCell(value: string): string {
    const { t: type = 'n', s: styleIndex = 0 } = attributes;
    if (type === 's') return sharedStrings[Number(value)] ?? '';
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n'
      ? (numberFormatters[Number(styleIndex)] ?? formatGeneralNumber)(Number(value))
      : value;
  }

  return {
    onOpen(name, getAttributes) {
      if (name === 'c') {
        attributes = getAttributes();
        columnIndex = attributes.r ? getColumnIndex(attributes.r) : columnIndex + 1;
      } else if (name === 'row') {
        rowNumber = Math.max(rowNumber + 1, Number(getAttributes().r) || 0);
        cells = [];
        columnIndex = -1;
      }
    },
    onClose(name, text) {
      if (name === 'row') return collector.addRow(rowNumber, cells);
      if (name !== 'c') return runs.closeElement(name, text);
      const value = runs.takeText();
      if (!value) return;
      assertWithinLimit('columnCount', columnIndex + 1, MAX_COLUMN_COUNT);
      cells[columnIndex] = formatCell(value);
    },
  };
}

/** Streams each visible sheet; the workbook libraries parse a whole file in one blocking call. A formula gives its saved result. */
export async function readXlsx(zip: ZipReader, onProgress?: ProgressListener): Promise<Table[]> {
  const entries = (await zip.listEntries()).filter(({ name }) => /\.(?:xml|rels)$/i.test(name));
  const entryByName = new Map(entries.map((entry) => [entry.name.toLowerCase(), entry]));
  if (!entryByName.has('xl/workbook.xml'))
    throw createTableError('table_unsupported', 'The archive has no xl/workbook.xml');
  const unpackedBytes = sumBy(entries, ({ sizeBytes }) => sizeBytes);
  if (unpackedBytes > MAX_UNPACKED_BYTES)
    throw createTableError(
      'workbook_too_large',
      `unpackedBytes ${unpackedBytes} exceeds ${MAX_UNPACKED_BYTES}`,
    );

  const slicer = new TimeSlicer();
  let readBytes = 0;
  const visitEntry: VisitEntry = async (entry, visitor) => {
    if (!entry) return;
    await readXmlEntry(zip, entry, visitor, (byteCount) => {
      onProgress?.((readBytes += byteCount) / unpackedBytes);
      return slicer.yieldIfDue();
    });
  };

  const { nameBySheet, dateOffset } = await readWorkbook(entryByName, visitEntry);
  const context: CellContext = { sharedStrings: [], numberFormatters: [] };
  await visitEntry(entryByName.get('xl/styles.xml'), createStyleVisitor(context, dateOffset));
  await visitEntry(entryByName.get('xl/sharedstrings.xml'), createStringVisitor(context));
  const collector = new RowCollector();
  const tables: Table[] = [];
  for (const [entry, name] of nameBySheet) {
    await visitEntry(entry, createSheetVisitor(context, collector));
    tables.push({ name, rows: collector.rows.splice(0), isDelimited: false });
  }
  return tables;
}
