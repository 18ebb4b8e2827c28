import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expoAddressBook } from '../../../src/platform/expoAddressBook';
import { createContactTable } from '../../../src/tables';
import { createWorkbook } from '../../support/createWorkbook';
import { contactsState } from '../../support/expoContactsDouble';
import { createImportHarness, readTestTables } from '../../support/importHarness';

jest.mock('expo-contacts', () => jest.requireActual('../../support/expoContactsDouble'));

const readCells = async (content) => (await readTestTables(content))[0].rows.map(({ cells }) => cells);
const WORKBOOK = createWorkbook({ Clients: [['Name'], ['Zoë']] });

describe('XLSX', () => {
  test.each([
    [{ value: 46421, format: 14 }, '2027-02-03'],
    [{ value: 46421.5, format: '[$-409]d-mmm;@' }, '2027-02-03 12:00'],
    [{ value: 350000, format: '"£"#,##0' }, '350000'],
    [{ value: 7700900123, format: '00000 000000' }, '07700 900123'],
    [{ value: 2025550143, format: '[<=9999999]###\\-####;\\(###\\)\\ ###\\-####' }, '(202) 555-0143'],
    [{ value: 0.25, format: '0%' }, '25%'],
    [{ value: 5, format: '[unclosed' }, '5'],
    [0.1 + 0.2, '0.3'],
    [1.234, '1.2340'],
    [{ type: 'n', xml: '<f>A1*2</f><v>14</v>' }, '14'],
    [{ type: 'b', xml: '<v>1</v>' }, 'TRUE'],
    [
      {
        type: 'inlineStr',
        xml: '<is><r><t>山</t></r><r><t> </t></r><r><t>田</t></r><rPh><t>ヤマダ</t></rPh></is>',
      },
      '山 田',
    ],
    ['a_x000D_\nb & c', 'a\nb & c'],
  ])('reads %j as %j', async (cell, expectedText) => {
    expect((await readCells(createWorkbook({ A: [['Name'], [null, cell]] })))[1]).toEqual(['', expectedText]);
  });

  test('reads the 1904 date system', async () => {
    const workbook = createWorkbook({ A: [['Date'], [{ value: 44959, format: 14 }]] }, { date1904: true });
    expect((await readCells(workbook))[1]).toEqual(['2027-02-03']);
  });

  test('offers each visible sheet that has rows', async () => {
    const rows = [['Name'], ['Zoë']];
    const tables = await readTestTables(
      createWorkbook({ Cover: [['2027']], Hidden: rows, 'A & B': rows, C: rows }),
    );
    expect(tables.map(({ name }) => name)).toEqual(['A & B', 'C']);
  });

  test('reads any text back', async () => {
    const cell = fc.string({ unit: fc.constantFrom(...'a<>&"\' \né李😀') }).map((text) => `x${text}x`);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.array(cell, { minLength: 1, maxLength: 30 }), { minLength: 2 }),
        async (rows) => {
          expect(await readCells(createWorkbook({ A: rows }))).toEqual(rows);
        },
      ),
      { seed: 1, numRuns: 40 },
    );
  });

  test('gives a damaged workbook its rows or a message', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 4, max: WORKBOOK.length - 1 }),
        fc.boolean(),
        async (offset, isCut) => {
          const bytes = isCut ? WORKBOOK.slice(0, offset) : WORKBOOK.with(offset, WORKBOOK[offset] ^ 0xff);
          const result = await readCells(bytes).catch((error) => error);
          if (!result.userMessage) expect(result).toEqual([['Name'], ['Zoë']]);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });

  test('refuses by the declared size, before inflating', async () => {
    const bytes = Buffer.from(WORKBOOK);
    bytes.writeUInt32LE(2 ** 31, bytes.lastIndexOf('PK\x01\x02') + 24);
    await expect(readCells(bytes)).rejects.toMatchObject({ code: 'workbook_too_large' });
  });
});

test.each([
  ['table_empty', 'Name,Phone\n'],
  ['csv_malformed', 'Name,Phone\n"A,1\nB,2'],
  ['text_encoding_unsupported', Buffer.from('Name\nZoë', 'latin1')],
  ['table_too_large', Buffer.alloc(21 * 1024 * 1024)],
  ['table_too_large', createWorkbook({ A: [['Name'], ['x'.repeat(2_000_000)]] })],
  ['table_too_large', createWorkbook({ A: [Array(501).fill(1)] })],
  ['table_too_large', createWorkbook({ A: Array(600).fill(['x'.repeat(90_000)]) })],
  ['table_damaged', zipSync({ ...unzipSync(WORKBOOK), 'xl/styles.xml': Buffer.from('<a><b></a>') })],
  ['table_unsupported', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['table_unsupported', zipSync({ 'content.xml': Buffer.from('<a/>') })],
  ['vcard_malformed', 'BEGIN:VCARD\nVERSION:3.0\nFN:Zo'],
])('refuses a file with %s (%#)', async (code, content) => {
  await expect(readCells(content)).rejects.toMatchObject({ code });
});

test.each([
  [
    '2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Li;Zo=C3=\r\n=AB;;;\r\nTEL;CELL;PREF:555-0100\r\nTEL;WORK:555-0101\r\nPHOTO;ENCODING=BASE64;JPEG:AA\r\n A=\r\n\r\nORG:Li, Son;Sales',
  ],
  [
    '3.0',
    'FN:Zoë\n  Li\nitem1.TEL;type=pref:555-0100\nitem1.X-ABLabel:Boat\nTEL:555-0101\nNOTE:\nORG:Li\\, Son;Sales',
  ],
  [
    '4.0',
    'FN:Zoë Li\nTEL;VALUE=uri;TYPE="cell,voice":tel:555-0100\nTEL;VALUE=uri:tel:555-0101\nORG:Li\\, Son;Sales',
  ],
])('reads vCard %s', async (version, properties) => {
  const { planFile } = await createImportHarness();
  expect(
    (await planFile(`BEGIN:VCARD\r\nVERSION:${version}\r\n${properties}\r\nEND:VCARD\r\n`)).records,
  ).toMatchObject([
    {
      name: 'Zoë Li',
      phone: '555-0100',
      otherPhones: ['555-0101'],
      company: 'Li, Son',
      notes: 'Department: Sales',
    },
  ]);
});

test("reads the phone's contacts only with the permission", async () => {
  contactsState.contacts = [
    {
      id: '1',
      fullName: 'Zoë Li',
      phones: [{ number: '555-0100' }, {}],
      addresses: [{ street: '3 Dock Rd', city: 'Hull' }],
    },
  ];
  expect(createContactTable(await expoAddressBook.readContacts())).toMatchObject({
    headings: ['Name', 'Phone', 'Address'],
    rows: [{ cells: ['Zoë Li', '555-0100', '3 Dock Rd, Hull'] }],
  });
  contactsState.isAllowed = false;
  expect(await expoAddressBook.readContacts()).toBeNull();
});
