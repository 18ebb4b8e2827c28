import { groupBy } from '@cuemark/domain';

/** Highest first; equal scores keep their order. Takes linear time when there are few distinct scores. */
export function sortByScore<Item>(items: readonly Item[], getScore: (item: Item) => number): Item[] {
  const sortedItems: Item[] = [];
  for (const [, group] of [...groupBy(items, getScore)].sort(([left], [right]) => right - left))
    for (const item of group) sortedItems.push(item);
  return sortedItems;
}
