import { type ComponentProps, type ReactElement, useState } from 'react';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsItem } from '../SettingsItem';

const INITIAL_ITEM_COUNT = 3;
const PAGE_SIZE = 25;

interface PagedGroupProps<Item> extends ComponentProps<typeof SettingsGroup> {
  items: readonly Item[];
  initialCount?: number;
  /** Must set `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** A `SettingsGroup` that shows its first items and adds more on request. `children` follow the items. */
export function PagedGroup<Item>({
  items,
  initialCount = INITIAL_ITEM_COUNT,
  renderItem,
  children,
  ...groupProps
}: PagedGroupProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return (
    <SettingsGroup {...groupProps}>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <SettingsItem
          title={`Show ${Math.min(hiddenCount, PAGE_SIZE)} more`}
          chevron={false}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {children}
    </SettingsGroup>
  );
}
