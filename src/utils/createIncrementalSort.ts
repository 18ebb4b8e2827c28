import { type ListChange, memoizeIncrementally } from './memoizeIncrementally';

/** Added to an index, it gives every index the same digit count. */
const INDEX_OFFSET = 1e8;
const INDEX_LENGTH = String(INDEX_OFFSET).length;

const numberView = new DataView(new ArrayBuffer(8));

/** Four code units that sort as the numbers do. */
export function toSortKey(value: number): string {
  // Adding 0 turns -0 into 0.
  numberView.setFloat64(0, value + 0);
  const mask = value < 0 ? 0xffff : 0;
  return String.fromCharCode(
    numberView.getUint16(0) ^ (mask | 0x8000),
    numberView.getUint16(2) ^ mask,
    numberView.getUint16(4) ^ mask,
    numberView.getUint16(6) ^ mask,
  );
}

/** A stable sort without a comparator, which an engine without a JIT would interpret for each comparison. */
export function sortByKey<Item>(items: readonly Item[], getSortKey: (item: Item) => string): Item[] {
  return items
    .map((item, index) => `${getSortKey(item)}\0${INDEX_OFFSET + index}`)
    .sort()
    .map((key) => items[Number(key.slice(-INDEX_LENGTH)) - INDEX_OFFSET] as Item);
}

function sortChangedItems<Item>(
  previousItems: readonly Item[],
  { items, removedItems, addedItems }: ListChange<Item>,
  getSortKey: (item: Item) => string,
): Item[] {
  const sortedItems = previousItems.slice();
  for (const item of removedItems) sortedItems.splice(sortedItems.indexOf(item), 1);
  for (const item of addedItems) {
    const key = getSortKey(item);
    let lowIndex = 0;
    let highIndex = sortedItems.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >> 1;
      const middleItem = sortedItems[middleIndex] as Item;
      const middleKey = getSortKey(middleItem);
      if (middleKey === key ? items.indexOf(middleItem) < items.indexOf(item) : middleKey < key)
        lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    sortedItems.splice(lowIndex, 0, item);
  }
  return sortedItems;
}

/** Creates a stable sort by the code units of `getSortKey`, which moves only the items that changed. */
export function createIncrementalSort<Item extends object>(
  getSortKey: (item: Item) => string,
): (items: readonly Item[]) => readonly Item[] {
  return memoizeIncrementally(
    (items: readonly Item[]) => sortByKey(items, getSortKey),
    (sortedItems, change) => sortChangedItems(sortedItems, change, getSortKey),
  );
}
