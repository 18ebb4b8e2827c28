import { memoizeIncrementally } from './memoizeIncrementally';

const NO_VALUES: readonly never[] = [];

/** Maps only the items that changed, and omits null values. The result keeps its identity until a value changes. */
export function createIncrementalMap<Item extends object, Value extends object | string>(
  mapItem: (item: Item) => Value | null,
): (items: readonly Item[]) => readonly Value[] {
  const createResult = (valueByIndex: (Value | null)[]) => {
    const values = (valueByIndex.includes(null) ? valueByIndex.filter(Boolean) : valueByIndex) as Value[];
    return { valueByIndex, values: values.length > 0 ? values : NO_VALUES };
  };
  const mapItems = memoizeIncrementally(
    (items: readonly Item[]) => createResult(items.map(mapItem)),
    (previous, { splices }) => {
      const valueByIndex = previous.valueByIndex.slice();
      let hasChanges = false;
      for (const { startIndex, removedItems, addedItems } of splices) {
        const addedValues = addedItems.map(mapItem);
        const oldValues = valueByIndex
          .splice(startIndex, removedItems.length, ...addedValues)
          .filter(Boolean);
        const newValues = addedValues.filter(Boolean);
        hasChanges ||=
          oldValues.length !== newValues.length ||
          oldValues.some((value, index) => value !== newValues[index]);
      }
      return hasChanges ? createResult(valueByIndex) : { valueByIndex, values: previous.values };
    },
  );
  return (items) => mapItems(items).values;
}

/** Tests only the items that changed. */
export function createIncrementalFilter<Item extends object>(predicate: (item: Item) => boolean) {
  return createIncrementalMap((item: Item) => (predicate(item) ? item : null));
}

/**
 * Lists each item under each of its keys, and regroups only the items that changed, which then come last in their
 * groups. The groups are immutable, but the next call can modify the map.
 */
export function createIncrementalGrouping<Item extends object, Key>(
  getKeys: (item: Item) => readonly Key[],
): (items: readonly Item[]) => ReadonlyMap<Key, readonly Item[]> {
  function groupItems(items: readonly Item[]) {
    const groups = new Map<Key, Item[]>();
    items.forEach((item) =>
      getKeys(item).forEach((key) => {
        const group = groups.get(key);
        if (!group) groups.set(key, [item]);
        else if (group.at(-1) !== item) group.push(item);
      }),
    );
    return groups;
  }
  return memoizeIncrementally(groupItems, (groups, { removedItems, addedItems }) => {
    for (const [key, items] of groupItems(removedItems)) {
      const group = groups.get(key)?.filter((item) => !items.includes(item)) ?? [];
      if (group.length > 0) groups.set(key, group);
      else groups.delete(key);
    }
    for (const [key, items] of groupItems(addedItems))
      groups.set(key, groups.get(key)?.concat(items) ?? items);
    return groups;
  });
}

/** Records by id. The next call can modify the map. */
export function createIncrementalIndex<Row extends { id: string }>(): (
  rows: readonly Row[],
) => ReadonlyMap<string | null, Row> {
  function addRows(rowById: Map<string, Row>, rows: readonly Row[]) {
    rows.forEach((row) => rowById.set(row.id, row));
    return rowById;
  }
  return memoizeIncrementally(
    (rows: readonly Row[]) => addRows(new Map(), rows),
    (rowById, { removedItems, addedItems }) => {
      for (const { id } of removedItems) rowById.delete(id);
      return addRows(rowById, addedItems);
    },
  );
}
