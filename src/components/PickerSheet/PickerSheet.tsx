import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '../BottomSheet';
import { MinorEmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { VirtualList } from '../VirtualList';
import { useStyles } from './PickerSheet.styles';

interface PickerListProps<Item> {
  searchLabel: string;
  /** Shown when there are no items even without a query. */
  emptyMessage: string;
  /** Called only while the sheet is open. */
  findItems: (query: string) => readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

interface PickerSheetProps<Item> extends PickerListProps<Item> {
  visible: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
}

function PickerList<Item extends { id: string }>({
  searchLabel,
  emptyMessage,
  findItems,
  renderItem,
}: PickerListProps<Item>) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(() => findItems(deferredQuery), [findItems, deferredQuery]);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <VirtualList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderItem(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <MinorEmptyState
            icon={Search}
            message={deferredQuery ? 'Nothing found. Try fewer words.' : emptyMessage}
          />
        }
      />
    </>
  );
}

/** A sheet with a searchable list. */
export function PickerSheet<Item extends { id: string }>({
  visible,
  title,
  onClose,
  footer,
  ...listProps
}: PickerSheetProps<Item>) {
  return (
    <BottomSheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={footer}
      scroll={false}
      padded={false}
    >
      <PickerList {...listProps} />
    </BottomSheet>
  );
}
