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

test('lists and indexes follow any changes between reads, and leave earlier results unchanged', async () => {
  const changeArbitrary = fc.tuple(fc.nat(80), fc.option(fc.nat(2), { freq: 3 }));
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(changeArbitrary, { maxLength: 120, size: 'max' })), async (steps) => {
      const table = new MemoryTable({ rows: [], changes: [], prepareRow: (row) => row });
      await table.preload('key');
      const expectedRowById = new Map();
      for (const changes of steps) {
        const [previousRows, expectedPreviousRows] = [table.getAll(), [...expectedRowById.values()]];
        for (const [index, key] of changes) {
          const id = `r${index}`;
          if (key === null) expectedRowById.delete(id);
          else expectedRowById.set(id, { id, key });
          table.setRow(id, expectedRowById.get(id) ?? null);
        }
        const expectedRows = [...expectedRowById.values()];
        expect([table.getAll(), previousRows]).toEqual([expectedRows, expectedPreviousRows]);
        const listIndexes = (rows) => rows.map((row) => expectedRows.indexOf(row)).sort();
        for (const key of [0, 1, 2].slice(changes.length % 3))
          expect(listIndexes(table.findBy('key', key))).toEqual(
            listIndexes(expectedRows.filter((row) => row.key === key)),
          );
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
