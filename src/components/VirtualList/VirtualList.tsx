import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useState } from 'react';

/** Rows this far outside the viewport are rendered too, and every new query renders them all again. */
const DRAW_DISTANCE = 150;
/** FlashList lays out all of its items after each change, so it gets this many, doubled near their end. */
const INITIAL_ITEM_COUNT = 100;
/** In viewport heights. */
const END_REACHED_THRESHOLD = 3;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  data: readonly Item[];
  /** `Infinity` for a list that scrolls to an index. */
  initialItemCount?: number;
}

/**
 * FlashList changes its layout while it renders, so after an interrupted transition it would render indexes
 * that its data lacks. It therefore receives only props that have been committed.
 */
export function VirtualList<Item>(listProps: VirtualListProps<Item>) {
  const [{ data, initialItemCount, ...committedProps }, setCommittedProps] = useState(listProps);
  const [itemCount, setItemCount] = useState(initialItemCount ?? INITIAL_ITEM_COUNT);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The synchronous render is the purpose.
  useLayoutEffect(() => setCommittedProps(listProps), [listProps]);
  const isTruncated = data.length > itemCount;
  const items = isTruncated ? data.slice(0, itemCount) : data;
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      {...committedProps}
      {...(isTruncated && {
        onEndReached: () => setItemCount(2 * itemCount),
        onEndReachedThreshold: END_REACHED_THRESHOLD,
      })}
      data={items}
    />
  );
}
