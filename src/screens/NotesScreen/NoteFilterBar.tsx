import { type Note, SCENARIO_LABELS, scenarioSchema } from '@cuemark/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { ActionSheet, Chip, ChipGroup, type Option } from '../../components';
import { listTags, type NoteFilter } from '../../notes';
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
  const [isVisible, setIsVisible] = useState(false);
  const title = `Filter by ${label.toLowerCase()}`;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;
  const actions = [{ value: null, label: `Any ${label.toLowerCase()}` }, ...options].map((option) => ({
    label: option.label,
    selected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <>
      <Chip
        role="button"
        label={selectedLabel ?? label}
        aria-label={selectedLabel ? `${title}: ${selectedLabel}` : title}
        selected={value !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet visible={isVisible} title={title} onClose={() => setIsVisible(false)} actions={actions} />
    </>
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
