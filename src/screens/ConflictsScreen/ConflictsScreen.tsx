import CloudCheck from 'lucide-react-native/icons/cloud-check';
import pluralize from 'pluralize';
import { EmptyState, Header, Screen, Text } from '../../components';
import { useLocalRows } from '../../hooks/useRecords';
import { SYNC_CONFLICTS } from '../../sync';
import type { ScreenProps } from '../../types';
import { ConflictCard } from './ConflictCard';

const MAX_CARD_COUNT = 20;

export function ConflictsScreen({ navigation, route }: ScreenProps<'Conflicts'>) {
  const recordId = route.params?.recordId;
  const conflicts = useLocalRows(SYNC_CONFLICTS).filter((row) => !recordId || row.recordId === recordId);
  const header = (
    <Header
      title="Choose what to keep"
      caption={conflicts.length > 0 ? pluralize('change', conflicts.length, true) : undefined}
      onBack={navigation.goBack}
    />
  );

  if (conflicts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CloudCheck}
          title="Nothing left to choose"
          message="When two devices change the same detail, both versions wait here."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll header={header}>
      <Text color="textSecondary">
        These were changed here and on another device before the two had synced. Both versions are kept until
        you choose.
      </Text>
      {conflicts.slice(0, MAX_CARD_COUNT).map((syncConflict) => (
        <ConflictCard key={syncConflict.id} syncConflict={syncConflict} />
      ))}
    </Screen>
  );
}
