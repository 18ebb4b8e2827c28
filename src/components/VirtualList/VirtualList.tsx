import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';

/** Rows this far outside the viewport are rendered too, and every new query renders them all again. */
const DRAW_DISTANCE = 150;

export function VirtualList<Item>(listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return <FlashList drawDistance={DRAW_DISTANCE} keyboardShouldPersistTaps="handled" {...listProps} />;
}
