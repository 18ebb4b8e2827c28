import { computeSnapshotChecksum, encodeSnapshot } from '../../../src/storage/fileFormat';
import { createTestProduct } from '../../support/clientRecords';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { MemoryFileStore } from '../../support/MemoryFileStore';

test.each([0, 1, 4000, 8001])(
  'the parts of a snapshot of %i rows join to one row per line',
  async (rowCount) => {
    const rows = Array.from({ length: rowCount }, (_, index) => ({ id: `😀${index}` }));
    const parts = await encodeSnapshot(rows);
    expect(await computeSnapshotChecksum(...parts)).toBe(await computeSnapshotChecksum(parts.join('')));
    expect(parts.join('')).toBe(`[${rows.map((row) => JSON.stringify(row)).join(',\n')}]`);
  },
);

test('a snapshot of several parts opens whole', async () => {
  const files = new MemoryFileStore();
  const appendFile = jest.spyOn(files, 'appendFile');
  const database = await createTestDatabase({ files });
  await storePulledRecords(
    database,
    'products',
    Array.from({ length: 4001 }, () => createTestProduct({ name: 'Zoë' })),
  );
  await database.close();
  expect(appendFile.mock.calls.some(([path]) => path.includes('products'))).toBe(true);
  expect((await createTestDatabase({ files })).getTable('products').getAll()).toHaveLength(4001);
});
