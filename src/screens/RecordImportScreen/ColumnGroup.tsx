import { useState } from 'react';
import { ActionSheet, type Option, PagedGroup, SettingsItem } from '../../components';
import {
  canAddField,
  type ColumnMapping,
  NEW_FIELD_TYPES,
  NOTES_KEY,
  type RecordTarget,
  type Sheet,
} from '../../recordFiles';
import { shortenText } from './describeImport';

const INITIAL_COLUMN_COUNT = 25;
const OMITTED_OPTION = { value: '', label: 'Leave out' };
const NEW_FIELD_OPTIONS = [...NEW_FIELD_TYPES].map(([key, type]) => ({
  value: String(key),
  label: `New ${type} field`,
}));

interface ColumnGroupProps {
  sheet: Sheet;
  target: RecordTarget;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** A row for each column of the file that has a value, which opens the choice of its field. */
export function ColumnGroup({ sheet, target, mapping, onChange }: ColumnGroupProps) {
  const [selection, setSelection] = useState({ columnIndex: 0, isOpen: false });
  const { columnIndex } = selection;
  const fieldOptions = target.fields.map(({ key, label }) => ({ value: key, label }));
  const getOptions = (canAdd: boolean): Option[] => [
    ...fieldOptions.filter(({ value }) => value === NOTES_KEY),
    ...(canAdd ? NEW_FIELD_OPTIONS : []),
    OMITTED_OPTION,
    ...fieldOptions.filter(({ value }) => value !== NOTES_KEY),
  ];
  const labelByKey = new Map(getOptions(true).map(({ value, label }) => [value, label]));
  return (
    <>
      <PagedGroup
        title="Where each column goes"
        initialCount={INITIAL_COLUMN_COUNT}
        items={sheet.examples.flatMap(([example], index) => (example ? { example, index } : []))}
        renderItem={({ example, index }) => (
          <SettingsItem
            key={index}
            title={shortenText(sheet.headings[index] ?? '')}
            description={shortenText(example)}
            value={labelByKey.get(mapping[index] ?? '')}
            onPress={() => setSelection({ columnIndex: index, isOpen: true })}
          />
        )}
      />
      <ActionSheet
        visible={selection.isOpen}
        title={shortenText(sheet.headings[columnIndex] ?? '')}
        onClose={() => setSelection({ columnIndex, isOpen: false })}
        actions={getOptions(canAddField(sheet, columnIndex, target)).map(({ value, label }) => ({
          label,
          selected: value === (mapping[columnIndex] ?? ''),
          onPress: () => onChange(mapping.map((key, index) => (index === columnIndex ? value || null : key))),
        }))}
      />
    </>
  );
}
