import { strToU8, zipSync } from 'fflate';

const NAMESPACES =
  'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"';
const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** A shared string, a number, a number with a format's code or built-in id, or a cell's own type and XML. */
type Cell =
  string | number | { value: number; format: string | number } | { type: string; xml: string } | null;

const escapeXml = (text: string) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
const getColumnName = (index: number) =>
  (index >= 26 ? getColumnName(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

function internValue<Value>(indexByValue: Map<Value, number>, value: Value): number {
  if (!indexByValue.has(value)) indexByValue.set(value, indexByValue.size);
  return indexByValue.get(value);
}

/** Writes an XLSX file with the parts that Excel writes. A sheet named Hidden is hidden. */
export function createWorkbook(rowsBySheet: Record<string, Cell[][]>, { date1904 = false } = {}): Uint8Array {
  const strings = new Map<string, number>();
  const formats = new Map<string | number, number>([[0, 0]]);
  function formatCell(cell: Cell, reference: string): string {
    if (cell === null) return '';
    if (typeof cell === 'string') return `<c r="${reference}" t="s"><v>${internValue(strings, cell)}</v></c>`;
    if (cell.xml) return `<c r="${reference}" t="${cell.type}">${cell.xml}</c>`;
    return `<c r="${reference}" s="${internValue(formats, cell.format ?? 0)}"><v>${cell.value ?? cell}</v></c>`;
  }
  const joinItems = (items, formatItem) => [...items].map(formatItem).join('');
  const formatRow = (cells: Cell[], rowIndex: number) =>
    `<row r="${rowIndex + 1}">${joinItems(cells, (cell, index) => formatCell(cell, getColumnName(index) + (rowIndex + 1)))}</row>`;
  const names = Object.keys(rowsBySheet);
  const parts = names.map((name, index) => [
    `worksheets/sheet${index + 1}.xml`,
    'worksheet',
    `<worksheet ${NAMESPACES}><sheetData>${joinItems(rowsBySheet[name], formatRow)}</sheetData></worksheet>`,
  ]);
  const formatCodes = joinItems(formats.keys(), (format, index) =>
    typeof format === 'string' ? `<numFmt numFmtId="${164 + index}" formatCode="${escapeXml(format)}"/>` : '',
  );
  const styles = joinItems(
    formats.keys(),
    (format, index) => `<xf numFmtId="${typeof format === 'string' ? 164 + index : format}"/>`,
  );
  const sheets = joinItems(
    names,
    (name, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" state="${name === 'Hidden' ? 'hidden' : 'visible'}" r:id="rId${index}"/>`,
  );
  parts.push(
    [
      'sharedStrings.xml',
      'sharedStrings',
      `<sst ${NAMESPACES}>${joinItems(strings.keys(), (text) => `<si><t xml:space="preserve">${escapeXml(text)}</t></si>`)}</sst>`,
    ],
    [
      'styles.xml',
      'styles',
      `<styleSheet ${NAMESPACES}><numFmts>${formatCodes}</numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs>${styles}</cellXfs></styleSheet>`,
    ],
  );
  const formatRelationships = (items) =>
    `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${joinItems(items, ([path, type], index) => `<Relationship Id="rId${index}" Type="${RELATIONSHIP_TYPE}/${type}" Target="${path}"/>`)}</Relationships>`;
  const overrides = joinItems(
    [...parts, ['workbook.xml', 'sheet.main']],
    ([path, type]) => `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE}.${type}+xml"/>`,
  );
  const entries = [
    [
      '[Content_Types].xml',
      `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">${overrides}</Types>`,
    ],
    ['_rels/.rels', formatRelationships([['xl/workbook.xml', 'officeDocument']])],
    ['xl/_rels/workbook.xml.rels', formatRelationships(parts)],
    [
      'xl/workbook.xml',
      `<workbook ${NAMESPACES}><workbookPr date1904="${date1904}"/><sheets>${sheets}</sheets></workbook>`,
    ],
    ...parts.map(([path, , xml]) => [`xl/${path}`, xml]),
  ];
  return zipSync(
    Object.fromEntries(
      entries.map(([path, xml]) => [path, strToU8(`<?xml version="1.0" encoding="UTF-8"?>\r\n${xml}`)]),
    ),
    { level: 1, mtime: new Date(2027, 0, 7) },
  );
}
