import { type Note, SCENARIO_LABELS, scenarioSchema } from '@cuemark/domain';
import { memo, useMemo } from 'react';
import { ScrollView } from 'react-native';
import { ActionSheet, ChipGroup, type Option } from '../../components';
import { listTags, type NoteFilter } from '../../notes';
import { ClientFilter } from './ClientFilter';
import { DateFilter } from './DateFilter';
import { FilterChip } from './FilterChip';
import { useStyles } from './NotesScreen.styles';

const WORKSPACE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'private', label: 'Private' },
  { value: 'org', label: 'Org' },
] as const;
const SCENARIO_OPTIONS = scenarioSchema.options.map((value) => ({ value, label: SCENARIO_LABELS[value] }));

interface FilterMenuProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterMenu<Value extends string>({ label, options, value, onChange }: FilterMenuProps<Value>) {
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;
  const actions = [{ value: null, label: `Any ${label.toLowerCase()}` }, ...options].map((option) => ({
    label: option.label,
    selected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <FilterChip
      label={label}
      selectedLabel={selectedLabel}
      renderSheet={(sheetProps) => <ActionSheet {...sheetProps} actions={actions} />}
    />
  );
}

interface NoteFilterBarProps {
  notes: readonly Note[];
  filter: NoteFilter;
  onChange: (filter: NoteFilter) => void;
  hasOrganization: boolean;
}

export const NoteFilterBar = memo(function NoteFilterBar({
  notes,
  filter,
  onChange,
  hasOrganization,
}: NoteFilterBarProps) {
  const styles = useStyles();
  const tagOptions = useMemo(() => listTags(notes).map((tag) => ({ value: tag, label: tag })), [notes]);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.filterBar}
      contentContainerStyle={styles.filters}
    >
      {hasOrganization && (
        <ChipGroup
          label="Workspace"
          options={WORKSPACE_OPTIONS}
          value={filter.workspace ?? 'all'}
          onChange={(value) => onChange({ ...filter, workspace: value === 'all' ? null : value })}
        />
      )}
      <DateFilter range={filter} onChange={(range) => onChange({ ...filter, ...range })} />
      {(filter.clientId !== null || notes.some(({ clientId }) => clientId !== null)) && (
        <ClientFilter
          notes={notes}
          clientId={filter.clientId}
          onChange={(clientId) => onChange({ ...filter, clientId })}
        />
      )}
      <FilterMenu
        label="Type"
        options={SCENARIO_OPTIONS}
        value={filter.scenario}
        onChange={(scenario) => onChange({ ...filter, scenario })}
      />
      {(tagOptions.length > 0 || filter.tag !== null) && (
        <FilterMenu
          label="Tag"
          options={tagOptions}
          value={filter.tag}
          onChange={(tag) => onChange({ ...filter, tag })}
        />
      )}
    </ScrollView>
  );
});
