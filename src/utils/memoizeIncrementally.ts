import { diffLists, type ListSplice, MAX_CHANGE_COUNT } from './diffLists';

/** Lists that share a first or last item, such as a table and its selections, each keep a state. */
const MAX_STATE_COUNT = 3;

export interface ListChange<Item> {
  items: readonly Item[];
  splices: readonly ListSplice<Item>[];
  /** A moved item is also in `addedItems`. */
  removedItems: readonly Item[];
  addedItems: readonly Item[];
}

/**
 * Memoizes a function of an immutable list of distinct, immutable items. For a new version of an earlier list,
 * recognised by its first or last item, it calls `updateResult`: an unchanged item then costs one comparison.
 */
export function memoizeIncrementally<Item extends object, Result>(
  computeResult: (items: readonly Item[]) => Result,
  updateResult: (previousResult: Result, change: ListChange<Item>) => Result,
): (items: readonly Item[]) => Result {
  type State = { items: readonly Item[]; result: Result };
  /** The most recently used first. */
  const statesByEndItem = new WeakMap<Item, State[]>();

  function updateState(state: State, items: readonly Item[]): boolean {
    const lengthDifference = Math.abs(state.items.length - items.length);
    if (lengthDifference > Math.min(MAX_CHANGE_COUNT, items.length)) return false;
    const splices = state.items === items ? [] : diffLists(state.items, items);
    if (!splices) return false;
    if (splices.length > 0) {
      const removedItems = splices.flatMap((splice) => splice.removedItems);
      const addedItems = splices.flatMap((splice) => splice.addedItems);
      state.result = updateResult(state.result, { items, splices, removedItems, addedItems });
    }
    state.items = items;
    return true;
  }

  return (items) => {
    const [firstItem, lastItem] = [items[0], items.at(-1)];
    if (!firstItem || !lastItem) return computeResult(items);
    const states = statesByEndItem.get(firstItem) ?? statesByEndItem.get(lastItem) ?? [];
    const stateIndex = states.findIndex((state) => updateState(state, items));
    const [state = { items, result: computeResult(items) }] =
      stateIndex === -1 ? [] : states.splice(stateIndex, 1);
    states.unshift(state);
    states.splice(MAX_STATE_COUNT);
    statesByEndItem.set(firstItem, states).set(lastItem, states);
    return state.result;
  };
}
