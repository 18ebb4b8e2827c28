import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { getOptions } from '../../utils/getOptions';
import { ChipGroup } from '../ChipGroup';
import { MinorEmptyState } from '../EmptyState';
import { VirtualList } from '../VirtualList';
import { ListControls, type ListLabels, type ListQuery } from './ListControls';
import { useStyles } from './QueryList.styles';

interface QueryListProps<Item, Filter extends string, SortOrder extends string> extends ListLabels<
  Filter | 'all',
  SortOrder | 'name'
> {
  findItems: (query: ListQuery<Filter | 'all', SortOrder | 'name'>) => readonly Item[];
  getKey: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  /** Shown above the items while there is neither a search nor a filter. */
  unfilteredHeader?: ReactElement;
  onSearchingChange?: (isSearching: boolean) => void;
}

/** The results of a query, below its controls. With memoized props, a keystroke is shown before its results. */
export function QueryList<Item, Filter extends string, SortOrder extends string>({
  findItems,
  getKey,
  renderItem,
  unfilteredHeader,
  onSearchingChange,
  ...labels
}: QueryListProps<Item, Filter, SortOrder>) {
  const { noun, filterLabels } = labels;
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [query, setQuery] = useState<Parameters<typeof findItems>[0]>({
    text: '',
    filter: 'all',
    sortOrder: 'name',
  });
  const deferredQuery = useDeferredValue(query);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onSearchingChange?.(deferredQuery.text !== '');
  }, [deferredQuery, onSearchingChange]);

  const list = useMemo(
    () => (
      <VirtualList
        ref={listRef}
        data={findItems(deferredQuery)}
        keyExtractor={getKey}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            <ChipGroup<Filter | 'all'>
              label="Filter"
              options={getOptions(filterLabels)}
              value={deferredQuery.filter}
              onChange={(filter: Filter | 'all') => setQuery((current) => ({ ...current, filter }))}
              scroll
            />
            {!deferredQuery.text && deferredQuery.filter === 'all' && unfilteredHeader}
          </>
        }
        ListEmptyComponent={
          <MinorEmptyState
            icon={SearchX}
            message={`No ${noun} found.`}
            action={{
              label: `Show all ${noun}`,
              onPress: () => setQuery({ ...deferredQuery, text: '', filter: 'all' }),
            }}
          />
        }
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    ),
    [findItems, getKey, renderItem, unfilteredHeader, deferredQuery, noun, filterLabels, styles],
  );

  return (
    <>
      <ListControls {...labels} query={query} onQueryChange={setQuery} />
      {list}
    </>
  );
}
