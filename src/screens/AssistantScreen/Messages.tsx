import type { AssistantMessage, AssistantSelection } from '@cuemark/domain';
import { useCallback, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { areSourcesAvailable, REPLICATED_SOURCE_COLLECTIONS } from '../../assistant';
import { Card, Spinner, Stack, Text } from '../../components';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../utils/format';
import { AnswerLine } from './AnswerLine';
import { useStyles } from './AssistantScreen.styles';
import { useSelectionLabel } from './useSelection';

function useAreSourcesAvailable(sourceIds: readonly string[]): boolean {
  const { database } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = REPLICATED_SOURCE_COLLECTIONS.map((name) =>
        database.getTable(name).subscribe(listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [database],
  );
  return useSyncExternalStore(subscribe, () => areSourcesAvailable(database, sourceIds));
}

export function QuestionMessage({
  text,
  selection,
  at,
}: {
  text: string;
  selection: AssistantSelection;
  at?: number;
}) {
  const styles = useStyles();
  const label = useSelectionLabel(selection);
  return (
    <Stack gap="xs" align="flex-end" style={styles.message}>
      <Text variant="caption" color="textTertiary" numberOfLines={1}>
        {at === undefined ? label : `${label} · ${formatDateTime(at)}`}
      </Text>
      <View style={styles.question}>
        <Text selectable>{text}</Text>
      </View>
    </Stack>
  );
}

export function AnswerMessage({ message: { text, citations, sourceIds } }: { message: AssistantMessage }) {
  const styles = useStyles();
  const isAvailable = useAreSourcesAvailable(sourceIds);
  return (
    <View role="article" aria-label="Answer" style={styles.message}>
      <Card>
        {isAvailable ? (
          <View style={styles.answerLines}>
            {text.split('\n').map((line, index) => (
              <AnswerLine
                key={index}
                text={line}
                citations={citations.filter(({ lineIndex }) => lineIndex === index)}
              />
            ))}
          </View>
        ) : (
          <Text color="textSecondary">
            This answer is hidden because one of its sources is no longer available.
          </Text>
        )}
      </Card>
    </View>
  );
}

export function PendingAnswer({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <Card>
        {text ? (
          <Text variant="prose">{text}</Text>
        ) : (
          <Stack direction="row" align="center" gap="md">
            <Spinner label="Answering" />
            <Text color="textSecondary">Looking for the answer…</Text>
          </Stack>
        )}
      </Card>
    </View>
  );
}
