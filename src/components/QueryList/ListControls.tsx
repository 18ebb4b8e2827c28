import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type Dispatch, type SetStateAction, useMemo, useState } from 'react';
import { View } from 'react-native';
import { getOptions } from '../../utils/getOptions';
import { ActionSheet } from '../ActionSheet';
import { ChipGroup } from '../ChipGroup';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { useStyles } from './QueryList.styles';

export interface ListQuery<Filter, SortOrder> {
  text: string;
  filter: Filter;
  sortOrder: SortOrder;
}

export interface ListLabels<Filter extends string, SortOrder extends string> {
  /** Plural and in lower case. */
  noun: string;
  filterLabels: Record<Filter, string>;
  sortLabels: Record<SortOrder, string>;
}

interface ListControlsProps<Filter extends string, SortOrder extends string> extends ListLabels<
  Filter,
  SortOrder
> {
  query: ListQuery<Filter, SortOrder>;
  onQueryChange: Dispatch<SetStateAction<ListQuery<Filter, SortOrder>>>;
}

/** Search, sort and filter above a list. */
export function ListControls<Filter extends string, SortOrder extends string>({
  noun,
  filterLabels,
  sortLabels,
  query,
  onQueryChange,
}: ListControlsProps<Filter, SortOrder>) {
  const styles = useStyles();
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const filterChips = useMemo(
    () => (
      <ChipGroup<Filter>
        label="Filter"
        options={getOptions(filterLabels)}
        value={query.filter}
        onChange={(filter: Filter) => onQueryChange((current) => ({ ...current, filter }))}
        scroll
      />
    ),
    [filterLabels, query.filter, onQueryChange],
  );
  return (
    <View style={styles.container}>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            label={`Search ${noun}`}
            value={query.text}
            onChangeText={(text) => onQueryChange({ ...query, text })}
          />
        </View>
        <IconButton icon={ArrowUpDown} label="Sort" onPress={() => setIsSortSheetVisible(true)} />
      </View>
      {filterChips}
      <ActionSheet
        visible={isSortSheetVisible}
        title="Sort by"
        onClose={() => setIsSortSheetVisible(false)}
        actions={getOptions(sortLabels).map(({ value, label }) => ({
          label,
          selected: value === query.sortOrder,
          onPress: () => onQueryChange({ ...query, sortOrder: value }),
        }))}
      />
    </View>
  );
}
