import type { Client } from '@cuemark/domain';
import fc from 'fast-check';
import { parse } from 'papaparse';
import { formatCsv, getRecordTarget } from '../../../src/recordFiles';
import { createTestClient, createTestProduct, TEST_WORKSPACE } from '../../support/clientRecords';
import { createImportHarness } from '../../support/importHarness';

let harness;
beforeEach(async () => {
  harness = await createImportHarness();
});

describe('export', () => {
  const exportClients = (records: Client[]) =>
    formatCsv({ ...getRecordTarget(harness.database, TEST_WORKSPACE, 'client'), records });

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
      ...getRecordTarget(harness.database, TEST_WORKSPACE, 'product'),
      records: [product],
    });
    expect((await harness.planFile(content, 'product')).records).toEqual([
      { ...product, id: expect.any(String) },
    ]);
  });

  test('imports any client back unchanged', async () => {
    const text = fc
      .string({ unit: fc.constantFrom(...'a0=+-@\'",;|\n\t é李'), minLength: 1 })
      .filter((value) => value === value.trim());
    const fields = fc.record({
      name: fc.oneof(text, fc.constantFrom('Total', 'N/A')),
      company: fc.option(text),
      needs: text,
      preferredAreas: fc.subarray(['Portland, OR', 'Frankfurt/Main', '10115']),
      notes: text,
      phone: fc.constantFrom('+1 202 555 0143', '007', null),
    });
    await fc.assert(
      fc.asyncProperty(fields, async (values) => {
        const client = createTestClient(values);
        expect((await harness.planFile(await exportClients([client]))).records).toEqual([
          { ...client, id: expect.any(String) },
        ]);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});
