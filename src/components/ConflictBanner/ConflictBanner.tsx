import { useNavigation } from '@react-navigation/native';
import Split from 'lucide-react-native/icons/split';
import pluralize from 'pluralize';
import { useLocalRows } from '../../hooks/useRecords';
import { SYNC_CONFLICTS } from '../../sync';
import { Banner } from '../Banner';

/** Leads to the unresolved conflicts of `recordId`, or of every record. Renders nothing without any. */
export function ConflictBanner({ recordId, inset = false }: { recordId?: string; inset?: boolean }) {
  const navigation = useNavigation();
  const conflicts = useLocalRows(SYNC_CONFLICTS).filter((row) => !recordId || row.recordId === recordId);
  if (conflicts.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={Split}
      inset={inset}
      title="Changed on two devices"
      message={`Choose what to keep for ${pluralize('change', conflicts.length, true)}.`}
      action={{ label: 'Choose', onPress: () => navigation.navigate('Conflicts', { recordId }) }}
    />
  );
}
