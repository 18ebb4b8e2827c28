import { SCENARIO_LABELS } from '@cuemark/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Icon, SettingsGroup, SettingsItem } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useRecord } from '../../hooks/useRecords';
import { NoteDetails } from './NoteDetails';

/** A processed note opens with its details as one row. */
export function FoldedDetails({ analysis: { note, isEditable } }: AnalysisProps) {
  const client = useRecord('clients', note.clientId);
  const [isFolded, setIsFolded] = useState(note.outputsVersion > 0);
  if (!isFolded) return <NoteDetails note={note} isEditable={isEditable} />;
  return (
    <SettingsGroup>
      <SettingsItem
        title="Details"
        description={[SCENARIO_LABELS[note.scenario], client?.name ?? [], note.tags].flat().join(' · ')}
        chevron={false}
        onPress={() => setIsFolded(false)}
      >
        <Icon icon={ChevronDown} size={18} color="textTertiary" />
      </SettingsItem>
    </SettingsGroup>
  );
}
