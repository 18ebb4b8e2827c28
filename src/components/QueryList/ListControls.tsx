import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type Dispatch, type SetStateAction, useState } from 'react';
import { View } from 'react-native';
import { getOptions } from '../../utils/getOptions';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { SectionHeading } from '../SectionHeading';
import { Stack } from '../Stack';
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

/** The search field of a list, and a sheet that filters and sorts it. */
export function ListControls<Filter extends string, SortOrder extends string>({
  noun,
  filterLabels,
  sortLabels,
  query,
  onQueryChange,
}: ListControlsProps<Filter, SortOrder>) {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <View style={styles.searchRow}>
      <View style={styles.search}>
        <SearchField
          label={`Search ${noun}`}
          value={query.text}
          onChangeText={(text) => onQueryChange({ ...query, text })}
        />
      </View>
      <IconButton
        icon={SlidersHorizontal}
        label="Filter and sort"
        color={query.filter === 'all' ? undefined : 'accent'}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title="Filter and sort"
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <Stack gap="xs">
          <SectionHeading title="Show" />
          <ChipGroup<Filter>
            label="Show"
            options={getOptions(filterLabels)}
            value={query.filter}
            onChange={(filter: Filter) => onQueryChange({ ...query, filter })}
          />
        </Stack>
        <Stack gap="xs">
          <SectionHeading title="Sort by" />
          <ChipGroup<SortOrder>
            label="Sort by"
            options={getOptions(sortLabels)}
            value={query.sortOrder}
            onChange={(sortOrder: SortOrder) => onQueryChange({ ...query, sortOrder })}
          />
        </Stack>
      </BottomSheet>
    </View>
  );
}
