import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { View } from 'react-native';
import { getOptions } from '../../utils/getOptions';
import { ActionSheet } from '../ActionSheet';
import { ChipGroup } from '../ChipGroup';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { useStyles } from './QueryList.styles';

interface ListQuery<Filter, SortOrder> {
  text: string;
  filter: Filter;
  sortOrder: SortOrder;
}

export interface ListControlsProps<Filter extends string, SortOrder extends string> {
  /** Plural and in lower case. */
  noun: string;
  filterLabels: Record<Filter, string>;
  sortLabels: Record<SortOrder, string>;
  query: ListQuery<Filter, SortOrder>;
  onQueryChange: (query: ListQuery<Filter, SortOrder>) => void;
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
      <ChipGroup<Filter>
        label="Filter"
        options={getOptions(filterLabels)}
        value={query.filter}
        onChange={(filter: Filter) => onQueryChange({ ...query, filter })}
        scroll
      />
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
