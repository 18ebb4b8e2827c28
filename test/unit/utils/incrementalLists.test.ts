import fc from 'fast-check';
import { createIncrementalSort, toSortKey } from '../../../src/utils/createIncrementalSort';
import {
  createIncrementalFilter,
  createIncrementalGrouping,
  createIncrementalIndex,
  createIncrementalMap,
} from '../../../src/utils/incrementalLists';

const createRows = (rowCount: number) => Array.from({ length: rowCount }, (_, key) => ({ key }));
const joinIds = (rows) => rows.map(({ id }) => id).join();

/** Each version replaces a range of its predecessor with new rows, and can move the first replaced row to the end. */
const versionsArbitrary = fc
  .array(
    fc.tuple(
      fc.nat(100),
      fc.nat(3),
      fc.oneof(
        fc.array(fc.integer({ min: -9, max: 9 }), { maxLength: 300, size: 'max' }),
        fc.array(fc.nat(9), { maxLength: 2 }),
      ),
      fc.boolean(),
    ),
  )
  .map((steps) => {
    const versions = [[]];
    let rowCount = 0;
    for (const [index, removedCount, keys, movesRow] of steps) {
      const rows = [...versions.at(-1)];
      const removedRows = rows.splice(
        index,
        removedCount,
        ...keys.map((key) => ({ id: String(rowCount++), key })),
      );
      versions.push(rows.concat(movesRow ? removedRows.slice(0, 1) : []));
    }
    return versions;
  });

test('incremental results equal complete ones, for versions in any order', () => {
  fc.assert(
    fc.property(versionsArbitrary, (versions) => {
      const sortRows = createIncrementalSort(({ key }) => toSortKey(key));
      const filterRows = createIncrementalFilter(({ key }) => key > 3);
      const groupRows = createIncrementalGrouping(({ key }) => [key, Math.abs(key)]);
      const indexRows = createIncrementalIndex();
      for (const rows of [...versions, ...versions.filter((_, index) => index % 2).reverse()]) {
        const compareIds = (left, right) => left.id - right.id;
        expect(joinIds(sortRows(rows))).toBe(joinIds(rows.toSorted((left, right) => left.key - right.key)));
        expect(joinIds(filterRows(rows))).toBe(joinIds(rows.filter(({ key }) => key > 3)));
        expect(joinIds((groupRows(rows).get(2) ?? []).toSorted(compareIds))).toBe(
          joinIds(rows.filter(({ key }) => Math.abs(key) === 2).sort(compareIds)),
        );
        const rowById = indexRows(rows);
        expect([rowById.size, rows.every((row) => rowById.get(row.id) === row)]).toEqual([rows.length, true]);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each([[[0]], [[999]], [[3, 500, 990]]])(
  'edits at %j of 1,000 rows evaluate only those rows',
  (indexes) => {
    const getSortKey = jest.fn(({ key }) => toSortKey(key));
    const predicate = jest.fn(() => true);
    const [sortRows, filterRows] = [createIncrementalSort(getSortKey), createIncrementalFilter(predicate)];
    const rows = createRows(1000);
    for (const listedRows of [rows, rows.slice(0, 5), rows.slice(-400)]) sortRows(filterRows(listedRows));
    jest.clearAllMocks();
    const editedRows = rows.map((row, index) => (indexes.includes(index) ? { key: -1 } : row));

    expect(sortRows(filterRows(editedRows))[0]).toBe(editedRows[indexes[0]]);
    expect(predicate).toHaveBeenCalledTimes(indexes.length);
    expect(getSortKey.mock.calls.length).toBeLessThanOrEqual(11 * indexes.length);
  },
);

test('a mapped list keeps its identity until a value changes', () => {
  const mapRows = createIncrementalMap(({ key }) => (key < 5 ? `key ${key}` : null));
  const rows = createRows(10);
  const values = mapRows(rows);

  expect(mapRows(rows.with(2, { key: 2 }).with(7, { key: 70 }))).toBe(values);
  expect(mapRows(rows.with(2, { key: 20 }))).toEqual(['key 0', 'key 1', 'key 3', 'key 4']);
});

test('sort keys are ordered as their numbers', () => {
  const numberArbitrary = fc.oneof(fc.double({ noNaN: true }), fc.constantFrom(0, -0, Infinity));
  fc.assert(
    fc.property(
      numberArbitrary,
      numberArbitrary,
      (left, right) => toSortKey(left) < toSortKey(right) === left < right,
    ),
    { seed: 1, numRuns: 1000 },
  );
});
