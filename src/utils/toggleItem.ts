/** Removes `item`, or appends it while there are fewer than `maxCount`. */
export function toggleItem<Item>(items: readonly Item[], item: Item, maxCount: number): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item].slice(0, maxCount);
}
