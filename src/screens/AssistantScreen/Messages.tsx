import type { AssistantMessage, AssistantSelection, RecordQuery } from '@cuemark/domain';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import { areSourcesAvailable } from '../../assistant';
import { Button, Card, Spinner, Stack, Text, useAsyncAction } from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { formatDateTime } from '../../utils/format';
import { AnswerLines } from './AnswerLines';
import { useStyles } from './AssistantScreen.styles';
import { QueryChips } from './QueryChips';
import { useEditQuery } from './useEditQuery';
import { useSelectionLabel } from './useSelection';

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

function PartialSearchButton({ message, query }: { message: AssistantMessage; query: RecordQuery }) {
  const styles = useStyles();
  const [runQuery, isRunning] = useAsyncAction(useEditQuery(message, query));
  const label = `Search without ${message.unknownPhrases.length === 1 ? 'it' : 'them'}`;
  return (
    <Button
      variant="outlined"
      size="small"
      label={label}
      busy={isRunning}
      onPress={() => runQuery()}
      style={styles.answerAction}
    />
  );
}

export function AnswerMessage({ message, onReport }: { message: AssistantMessage; onReport: () => void }) {
  const styles = useStyles();
  const isAvailable = areSourcesAvailable(useDatabaseReader(), message.sourceIds);
  const { query, unknownPhrases } = message;
  return (
    <View
      role="article"
      aria-label="Answer"
      style={query && isAvailable ? styles.answerWithChips : styles.message}
    >
      {query && isAvailable && <QueryChips message={message} query={query} />}
      <Card>
        {isAvailable ? (
          <View style={styles.answerLines}>
            <AnswerLines message={message} />
            {query && unknownPhrases.length > 0 && <PartialSearchButton message={message} query={query} />}
          </View>
        ) : (
          <Text color="textSecondary">
            This answer is hidden because one of its sources is no longer available.
          </Text>
        )}
      </Card>
      {isAvailable && (
        <Stack align="flex-end">
          <Button variant="text" size="small" icon={Flag} label="Report" onPress={onReport} />
        </Stack>
      )}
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
