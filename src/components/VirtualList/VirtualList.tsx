import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useLayoutEffect, useState } from 'react';

/** Rows this far outside the viewport are rendered too, and every new query renders them all again. */
const DRAW_DISTANCE = 150;

/**
 * FlashList changes its layout while it renders, so after an interrupted transition it would render indexes
 * that its data lacks. It therefore receives only props that have been committed.
 */
export function VirtualList<Item>(listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const [committedProps, setCommittedProps] = useState(listProps);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The synchronous render is the purpose.
  useLayoutEffect(() => setCommittedProps(listProps), [listProps]);
  return <FlashList drawDistance={DRAW_DISTANCE} keyboardShouldPersistTaps="handled" {...committedProps} />;
}
