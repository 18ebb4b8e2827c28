import { useState } from 'react';
import { formatCount } from '../../clients';
import { ActionSheet, PagedGroup, SettingsItem } from '../../components';
import type { OptionValue } from '../../recordFiles';
import { shortenText } from './describeImport';

const INITIAL_VALUE_COUNT = 12;
const NOTES_OPTION = { value: null, label: 'Notes only' };

interface OptionValueGroupProps {
  values: readonly OptionValue[];
  onChange: (id: string, value: string | null) => void;
}

/** Lets the user say once, for all its rows, which option a word of the file means. */
export function OptionValueGroup({ values, onChange }: OptionValueGroupProps) {
  const [selection, setSelection] = useState({ id: '', isOpen: false });
  if (values.length === 0) return null;
  const selectedValue = values.find(({ id }) => id === selection.id);
  return (
    <>
      <PagedGroup
        title="What the file's words mean"
        footnote="The original wording is always kept in the extra notes."
        initialCount={INITIAL_VALUE_COUNT}
        items={[...values].sort(
          (left, right) =>
            Number(left.hasSynonym) - Number(right.hasSynonym) || right.rowCount - left.rowCount,
        )}
        renderItem={({ id, text, field, value, rowCount }) => (
          <SettingsItem
            key={id}
            title={shortenText(text)}
            description={`${field.label} · ${formatCount(rowCount, 'row')}`}
            value={(field.options.find((option) => option.value === value) ?? NOTES_OPTION).label}
            onPress={() => setSelection({ id, isOpen: true })}
          />
        )}
      />
      <ActionSheet
        visible={selection.isOpen}
        title={shortenText(selectedValue?.text ?? '')}
        onClose={() => setSelection({ ...selection, isOpen: false })}
        actions={[...(selectedValue?.field.options ?? []), NOTES_OPTION].map(({ value, label }) => ({
          label,
          selected: value === selectedValue?.value,
          onPress: () => onChange(selection.id, value),
        }))}
      />
    </>
  );
}
