import fc from 'fast-check';
import { SNAPSHOT_ROW_SEPARATOR } from '../../../src/storage/fileFormat';
import { MemoryTable } from '../../../src/storage/MemoryTable';
import { SnapshotReader } from '../../../src/storage/SnapshotReader';

/** Long enough for several batches, with the row separator in text. */
const createRows = (rowCount: number) =>
  Array.from({ length: rowCount }, (_, index) => ({
    id: `r${index}`,
    text: `},\n{"id":"r${index + 2}"`.padEnd(5000),
  }));

function createTable(rows, changes = [], separator = SNAPSHOT_ROW_SEPARATOR) {
  const text = `[${rows.map((row) => JSON.stringify(row)).join(separator)}]`;
  return new MemoryTable({ snapshot: new SnapshotReader('rows', text), changes });
}

afterEach(() => jest.restoreAllMocks());

test('lookups before and during a preload return the rows of the loaded table', async () => {
  // Ends the time slice after every batch.
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
  const id = fc.nat(70).map((index) => `r${index}`);
  const change = fc
    .tuple(id, fc.option(fc.string()))
    .map(([id, text]) => ({ id, row: text === null ? null : { id, text } }));
  const separator = fc.constantFrom(SNAPSHOT_ROW_SEPARATOR, ',');
  const lookupIds = fc.array(id, { maxLength: 14, size: 'max' });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(60),
      fc.array(change),
      separator,
      lookupIds,
      lookupIds,
      async (rowCount, changes, separator, earlyIds, laterIds) => {
        const rows = createRows(rowCount);
        const expectedRowById = new Map(rows.map((row) => [row.id, row]));
        for (const { id, row } of changes) {
          if (row) expectedRowById.set(id, row);
          else expectedRowById.delete(id);
        }
        const table = createTable(rows, changes, separator);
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

test('invalid JSON in a later batch fails every query instead of hiding rows', () => {
  const text = `[${createRows(60)
    .map((row) => JSON.stringify(row))
    .join(SNAPSHOT_ROW_SEPARATOR)}?]`;
  const table = new MemoryTable({ snapshot: new SnapshotReader('rows', text), changes: [] });
  for (const query of [() => table.getAll(), () => table.getAll(), () => table.setRow('r0', null)])
    expect(query).toThrow('not valid JSON');
});
