import fc from 'fast-check';
import { MemoryTable } from '../../../src/storage/MemoryTable';

const createRows = (rowCount: number) =>
  Array.from({ length: rowCount }, (_, index) => ({ id: `r${index}` }));

afterEach(() => jest.restoreAllMocks());

test('lookups before and during a preload return the rows of the loaded table', async () => {
  // Ends the time slice after every batch.
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
  const id = fc.nat(700).map((index) => `r${index}`);
  const change = fc
    .tuple(id, fc.option(fc.string()))
    .map(([id, text]) => ({ id, row: text === null ? null : { id, text } }));
  const lookupIds = fc.array(id, { maxLength: 14, size: 'max' });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(600),
      fc.array(change),
      lookupIds,
      lookupIds,
      async (rowCount, changes, earlyIds, laterIds) => {
        const rows = createRows(rowCount);
        const expectedRowById = new Map(rows.map((row) => [row.id, row]));
        for (const { id, row } of changes) {
          if (row) expectedRowById.set(id, row);
          else expectedRowById.delete(id);
        }
        const table = new MemoryTable({ rows, changes, prepareRow: (row) => ({ ...row }) });
        const foundRows = earlyIds.map((id) => table.get(id));
        const preload = table.preload();
        foundRows.push(...laterIds.map((id) => table.get(id)));
        await preload;

        expect(table.getAll()).toEqual([...expectedRowById.values()]);
        [...earlyIds, ...laterIds].forEach((id, index) => expect(foundRows[index]).toBe(table.get(id)));
      },
    ),
    { seed: 1, numRuns: 100 },
  );
});
