import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {
  Button,
  Card,
  EmptyState,
  Header,
  PagedGroup,
  Screen,
  Stack,
  Text,
  Thumbnail,
  useAsyncAction,
} from '../../components';
import { useDamagedFiles, useRecovery } from '../../hooks/useRecovery';
import { useServices } from '../../hooks/useServices';
import { dismissRecovery } from '../../recovery';
import type { ScreenProps } from '../../types';
import { DamagedFiles } from './DamagedFiles';
import { PossibleLosses } from './PossibleLosses';
import { RecoveredNoteItem } from './RecoveredNoteItem';

export function RecoveryScreen({ navigation }: ScreenProps<'Recovery'>) {
  const { database } = useServices();
  const { summary, possibleLosses, recoveredNotes } = useRecovery();
  const { data: damagedFiles, isPending, refetch } = useDamagedFiles();
  const [finishReview, isFinishing] = useAsyncAction(async () => {
    await dismissRecovery(database);
    navigation.goBack();
  });
  const header = <Header title="Recovery" onBack={navigation.goBack} />;

  if (!summary && !damagedFiles && !isPending) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={LifeBuoy}
          title="Nothing to review"
          message="Cuemark checks its data each time it opens, and tells you when it has repaired something."
        />
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      header={header}
      footer={summary && <Button size="large" label="Done" busy={isFinishing} onPress={finishReview} />}
    >
      {summary && (
        <Card>
          <Stack gap="sm" align="center">
            <Thumbnail icon={LifeBuoy} tone={summary.tone} shape="circle" />
            <Text variant="headline" align="center" role="heading">
              {summary.title}
            </Text>
            <Text variant="supporting" color="textSecondary" align="center">
              {`A file on this phone was damaged, which can happen when it switches off suddenly. ${summary.message}`}
            </Text>
          </Stack>
        </Card>
      )}
      {possibleLosses.length > 0 && <PossibleLosses labels={possibleLosses} />}
      {recoveredNotes.length > 0 && (
        <PagedGroup
          title="Recovered"
          footnote="These files had lost their notes, so they are now in new ones."
          items={recoveredNotes}
          renderItem={(note) => <RecoveredNoteItem key={note.id} note={note} />}
        />
      )}
      {damagedFiles && <DamagedFiles {...damagedFiles} onDeleted={() => void refetch()} />}
    </Screen>
  );
}
