import type { Client, FieldScope } from '@cuemark/domain';
import fc from 'fast-check';
import { parse } from 'papaparse';
import {
  applyImportPlan,
  formatCsv,
  getCsvTarget,
  inferColumnMapping,
  type ImportOptions,
  parseCsvTable,
  planImport,
  readPickedCsv,
} from '../../../src/csv';
import type { LocalDatabase } from '../../../src/storage';
import { createTestClient, createTestProduct, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';

let database: LocalDatabase;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function planFile(
  content: string | Uint8Array,
  scope: FieldScope = 'client',
  options: Partial<ImportOptions> = {},
) {
  const target = getCsvTarget(database, TEST_WORKSPACE, scope);
  const table = await parseCsvTable(Buffer.from(content), target.columns);
  return planImport(table, target, {
    mapping: inferColumnMapping(table.headings, target.columns),
    now: TEST_NOW,
    ...options,
  });
}

describe('import', () => {
  test.each([
    ['commas', 'Name,Phone,Budget\nZoë Li,07700 900123,350000\n'],
    ['semicolons and a decimal comma', 'Name;Phone;Budget\r\nZoë Li;07700 900123;350.000,00'],
    ['a byte order mark and a separator line', '\ufeffsep=;\nName;Phone;Budget\nZoë Li;07700 900123;350k'],
    [
      'a title, blank rows and a repeated header',
      'Clients, January\n\nName\tPhone\tBudget\n\t\t\nZoë Li\t07700 900123\t350k\nName\tPhone\tBudget',
    ],
    ['other headings', 'First name,Last name,MOBILE,Max. budget (USD)\rZoë,Li,="07700 900123","$350,000"'],
  ])('reads a file with %s', async (_, content) => {
    expect(await planFile(content)).toMatchObject({
      records: [{ name: 'Zoë Li', phone: '07700 900123', budgetMax: '350000' }],
      rejectedRows: [],
    });
  });

  test.each([
    ['300-400,000', '300000', '400000'],
    ['300 to 400 thousand', '300000', '400000'],
    ['1,2-1,5m', '1200000', '1500000'],
    ['800-1.2m', '800000', '1200000'],
    ['500-2k', '500', '2000'],
    ['500-1,000', '500', '1000'],
    ['between $300k and $400k', '300000', '400000'],
    ['350k+', '350000', null],
    ['<400k', null, '400000'],
    ['up to 400k', null, '400000'],
  ])('reads the budget "%s"', async (cell, budgetMin, budgetMax) => {
    expect((await planFile(`Name;Budget\nZoë;${cell}`)).records).toMatchObject([{ budgetMin, budgetMax }]);
  });

  test('reads a date in words', async () => {
    const { records } = await planFile('Name;Next follow-up\nZoë;5th of May 2027');
    expect(records).toMatchObject([{ nextFollowUpAt: '2027-05-05' }]);
  });

  test('splits a budget range, and applies a user-selected mapping', async () => {
    const { records } = await planFile('Kunde,Rahmen\nZoë,300-400k', 'client', {
      mapping: ['name', 'budget'],
    });
    expect(records).toMatchObject([{ name: 'Zoë', budgetMin: '300000', budgetMax: '400000' }]);
  });

  test('gives each rejected row its number and reason', async () => {
    const { records, rejectedRows } = await planFile(
      'Name,Status,Budget\nA,hot,\n,Lead,\n\nB,,lots\nC,,350,000\nD,won,n/a\nTotal,,9',
    );
    expect(records).toMatchObject([{ name: 'D', status: 'won', budgetMax: null }]);
    expect(rejectedRows.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`)).toEqual([
      '2 Status "hot": Use one of: Lead, Active, Won, Lost.',
      '3 Enter a name.',
      expect.stringContaining('5 Budget "lots"'),
      expect.stringContaining('6 This row has more cells'),
      '8 This looks like a row of totals.',
    ]);
  });

  test.each([
    ['Budget', '350.000', '1.200,50', { decimalSeparator: ',' }, { budgetMax: '350000' }],
    [
      'Next follow-up',
      '01/02/2027',
      '31/01/2027',
      { dateOrder: 'day_first' },
      { nextFollowUpAt: '2027-02-01' },
    ],
  ] as const)(
    'resolves an ambiguous %s only from another row or a choice',
    async (heading, cell, evidence, formats, expectedFields) => {
      const content = `Name;${heading}\nA;${cell}`;
      expect((await planFile(content)).rejectedRows).toMatchObject([
        { ambiguousFormat: Object.keys(formats)[0] },
      ]);
      expect((await planFile(content, 'client', { formats })).records[0]).toMatchObject(expectedFields);
      expect((await planFile(`${content}\nB;${evidence}`)).records[0]).toMatchObject(expectedFields);
    },
  );

  test('finds duplicates by normalised phone or e-mail, in this workspace and in the file', async () => {
    await storePulledRecords(database, 'clients', [
      createTestClient({ phone: '+44 7700 900123', email: 'maya@example.com' }),
      createTestClient({ phone: '202 555 0143' }, { ...TEST_WORKSPACE, orgId: 'org' }),
    ]);
    const { duplicateRows } = await planFile(
      'Name,Phone,Email\nA,07700-900123,\nB,,MAYA@example.com\nC,(202) 555-0143,\nD,+1 202 555 0143,',
    );
    expect(duplicateRows.map(({ reason }) => reason)).toEqual([
      'Same phone number as Maya Chen.',
      'Same e-mail address as Maya Chen.',
      'Same phone number as C in row 4.',
    ]);
  });

  test.each([
    ['client', 'Name,Phone\nA,555 0100\nB,'],
    ['product', 'Name,Price\nFlat,100\nFlat,200'],
  ] as const)('adds no %s the second time', async (scope, content) => {
    await applyImportPlan(database, scope, await planFile(content, scope));
    expect(getCsvTarget(database, TEST_WORKSPACE, scope).records).toHaveLength(2);
    expect((await planFile(content, scope)).records).toEqual([]);
  });

  test.each([
    ['table_empty', 'Name,Phone\n'],
    ['csv_malformed', 'Name,Phone\n"A,1\nB,2'],
    ['text_encoding_unsupported', Buffer.from('Name\nZoë', 'latin1')],
    ['table_too_large', `Name\n${'A\n'.repeat(50_001)}`],
  ])('refuses a file with %s', async (code, content) => {
    await expect(planFile(content)).rejects.toMatchObject({ code });
  });

  test('refuses an oversized file before copying it', async () => {
    const file = { uri: 'memory:missing', fileName: 'large.csv', mime: null, sizeBytes: 21 * 1024 * 1024 };
    await expect(readPickedCsv(new MemoryFileStore(), file)).rejects.toMatchObject({
      code: 'table_too_large',
    });
  });
});

describe('export', () => {
  const exportClients = (records: Client[]) =>
    formatCsv({ ...getCsvTarget(database, TEST_WORKSPACE, 'client'), records });

  test('marks cells that a spreadsheet would evaluate or convert', async () => {
    const content = await exportClients([
      createTestClient({ name: '=1+1', phone: '0123 456', company: '@home', needs: 'MAR-01' }),
    ]);
    expect(parse(content, { header: true }).data[0]).toMatchObject({
      Name: "'=1+1",
      Phone: "'0123 456",
      Company: "'@home",
      Needs: "'MAR-01",
    });
  });

  test('imports a product back unchanged', async () => {
    const product = createTestProduct({
      area: 'Old Town',
      price: '1.234',
      availability: 'sold',
      attributes: { features: ['Garden', 'Lift'], floorArea: '-0.5', availableFrom: '2027-02-01' },
    });
    const content = await formatCsv({
      ...getCsvTarget(database, TEST_WORKSPACE, 'product'),
      records: [product],
    });
    expect((await planFile(content, 'product')).records).toEqual([{ ...product, id: expect.any(String) }]);
  });

  test('imports any client back unchanged', async () => {
    const text = fc
      .string({ unit: fc.constantFrom(...'a0=+-@\'",;|\n\t é李'), minLength: 1 })
      .filter((value) => value === value.trim());
    const fields = fc.record({
      name: fc.oneof(text, fc.constantFrom('Total', 'N/A')),
      company: fc.option(text),
      needs: text,
      preferredAreas: fc.subarray(['Portland, OR', '10115']),
      phone: fc.constantFrom('+1 202 555 0143', '007', null),
    });
    await fc.assert(
      fc.asyncProperty(fields, async (values) => {
        const client = createTestClient(values);
        expect((await planFile(await exportClients([client]))).records).toEqual([
          { ...client, id: expect.any(String) },
        ]);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});
