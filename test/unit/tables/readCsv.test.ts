import fc from 'fast-check';
import { unparse } from 'papaparse';
import { readCsv } from '../../../src/tables/readCsv';
import { MAX_TABLE_FILE_BYTES, RowCollector } from '../../../src/tables/table';
import { decodeText } from '../../../src/utils/decodeText';

/** Counts the characters and cells that are parsed before a 20 MB file of `unit` is refused. */
async function measureRefusal(prefix: string, unit: string) {
  const text = `${prefix}${unit.repeat(MAX_TABLE_FILE_BYTES / unit.length)}x`;
  const work = { characterCount: 0, cellCount: 0 };
  const { addRow } = RowCollector.prototype;
  RowCollector.prototype.addRow = function (rowNumber, cells) {
    work.cellCount += cells.length;
    addRow.call(this, rowNumber, cells);
  };
  const error = await readCsv(text, (fraction) => (work.characterCount = fraction * text.length)).catch(
    (cause) => cause,
  );
  RowCollector.prototype.addRow = addRow;
  expect(error.code).toMatch(/^table_(too_large|row_too_long)$/);
  return work;
}

const delimiterArbitrary = fc.constantFrom(',', ';', '\t', '|');
const newlineArbitrary = fc.constantFrom('\n', '\r\n', '\r');

test.each([
  ['many rows', (cell, delimiter, newline) => ['', cell + delimiter + newline], 1_500_000, 500_000],
  ['many blank lines', (cell, _, newline) => [cell, newline], 500_000, 250_000],
  ['many columns', (cell, delimiter) => ['', cell + delimiter], 200_000, 0],
  [
    'many wide rows',
    (cell, delimiter, newline) => ['', `${(cell + delimiter).repeat(900)}x${newline}`],
    0,
    1000,
  ],
  ['one huge cell', (cell, _, newline) => [`Name${newline}`, `x${cell}`], 200_000, 1],
  [
    'one unclosed cell',
    (_, delimiter, newline) => [`Name${newline}"`, `""${delimiter}${newline}`],
    200_000,
    1,
  ],
])('refuses 20 MB of %s after bounded work', async (_, createShape, maxCharacterCount, maxCellCount) => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('', 'a', '"a"', 'é'),
      delimiterArbitrary,
      newlineArbitrary,
      async (...parts) => {
        const { characterCount, cellCount } = await measureRefusal(...createShape(...parts));
        expect(characterCount).toBeLessThanOrEqual(maxCharacterCount);
        expect(cellCount).toBeLessThanOrEqual(maxCellCount);
      },
    ),
    { seed: 1, numRuns: 6 },
  );
});

test('refuses a file whose rows and columns are within their limits at the cell limit', async () => {
  expect((await measureRefusal('', `${','.repeat(399)}a\n`)).cellCount).toBe(4_000_400);
});

test('ignores a million blank rows below the data', async () => {
  expect(await readCsv(`Name,Phone\nZoë,1\n${',\r\n'.repeat(1_000_000)}`)).toHaveLength(2);
});

test('reads any rows back across chunk boundaries', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'a",;\n é') }).map((text) => `x${text}x`);
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(cell, cell),
      delimiterArbitrary,
      newlineArbitrary,
      async (cells, delimiter, newline) => {
        const rows = Array.from({ length: 8000 }, (_, index) => [String(index), ...cells]);
        const expectedRows = [['A', 'B', 'C'], ...rows];
        const actualRows = await readCsv(unparse(expectedRows, { delimiter, newline }));
        expect(JSON.stringify(actualRows.map((row) => row.cells))).toBe(JSON.stringify(expectedRows));
        expect(actualRows.at(-1).rowNumber).toBe(8001);
      },
    ),
    { seed: 1, numRuns: 10 },
  );
});

describe('decodeText', () => {
  const text = 'Łucja, 林 😀';
  test.each([
    ['UTF-8', Buffer.from(text)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${text}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ])('reads %s', (_, bytes) => expect(decodeText(new Uint8Array(bytes))).toBe(text));

  test('names the encoding as the cause of a refusal', () => {
    expect(() => decodeText(new Uint8Array(Buffer.from('Zoë Li', 'latin1')))).toThrow(
      expect.objectContaining({ userMessage: expect.stringContaining('encoding') }),
    );
  });
});
