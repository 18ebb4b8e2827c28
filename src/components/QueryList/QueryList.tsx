import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useEffect, useRef } from 'react';
import { MinorEmptyState } from '../EmptyState';
import { ListControls, type ListControlsProps } from './ListControls';
import { useStyles } from './QueryList.styles';

interface QueryListProps<Item, Filter extends string, SortOrder extends string> extends ListControlsProps<
  Filter | 'all',
  SortOrder
> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown above the items while there is neither a search nor a filter. */
  unfilteredHeader?: ReactElement;
}

/** The results of a query, below its controls. */
export function QueryList<Item, Filter extends string, SortOrder extends string>({
  items,
  getKey,
  renderItem,
  unfilteredHeader,
  ...controlProps
}: QueryListProps<Item, Filter, SortOrder>) {
  const { noun, query, onQueryChange } = controlProps;
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <>
      <ListControls {...controlProps} />
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={!query.text && query.filter === 'all' ? unfilteredHeader : null}
        ListEmptyComponent={
          <MinorEmptyState
            icon={SearchX}
            message={`No ${noun} found.`}
            action={{
              label: `Show all ${noun}`,
              onPress: () => onQueryChange({ ...query, text: '', filter: 'all' }),
            }}
          />
        }
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
