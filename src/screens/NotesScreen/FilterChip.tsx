import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Chip } from '../../components';

interface FilterChipProps {
  label: string;
  /** Null while the filter is off. */
  selectedLabel: string | null;
  renderSheet: (sheetProps: { visible: boolean; title: string; onClose: () => void }) => ReactNode;
}

export function FilterChip({ label, selectedLabel, renderSheet }: FilterChipProps) {
  const [visible, setVisible] = useState(false);
  const title = `Filter by ${label.toLowerCase()}`;
  return (
    <>
      <Chip
        role="button"
        label={selectedLabel ?? label}
        aria-label={selectedLabel ? `${title}: ${selectedLabel}` : title}
        selected={selectedLabel !== null}
        trailingIcon={ChevronDown}
        onPress={() => setVisible(true)}
      />
      {renderSheet({ visible, title, onClose: () => setVisible(false) })}
    </>
  );
}
