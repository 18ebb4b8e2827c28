export const MAX_CHANGE_COUNT = 250;

/** Applied in order, the splices turn the previous list into the new one. */
export interface ListSplice<Item> {
  startIndex: number;
  removedItems: readonly Item[];
  addedItems: readonly Item[];
}

/** Compares distinct items by identity. Null when over `MAX_CHANGE_COUNT` were removed or added. */
export function diffLists<Item extends object>(
  previousItems: readonly Item[],
  items: readonly Item[],
): ListSplice<Item>[] | null {
  const splices: ListSplice<Item>[] = [];
  const previousCount = previousItems.length;
  let changeCount = 0;
  for (let previousIndex = 0, index = 0; ;) {
    for (; previousIndex < previousCount && previousItems[previousIndex] === items[index]; index++)
      previousIndex++;
    if (previousIndex === previousCount && index === items.length) return splices;
    const removedItems: Item[] = [];
    let endIndex = -1;
    for (; previousIndex < previousCount; previousIndex++) {
      const previousItem = previousItems[previousIndex] as Item;
      endIndex = items.indexOf(previousItem, index);
      if (endIndex !== -1) break;
      if (changeCount + removedItems.push(previousItem) > MAX_CHANGE_COUNT) return null;
    }
    const addedItems = items.slice(index, endIndex === -1 ? undefined : endIndex);
    changeCount += removedItems.length + addedItems.length;
    if (changeCount > MAX_CHANGE_COUNT) return null;
    splices.push({ startIndex: index, removedItems, addedItems });
    index += addedItems.length;
  }
}
