import type { Client, SuggestionDecision } from '@cuemark/domain';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { useActiveFields } from '../../hooks/useWorkspaceRecords';
import { decideSuggestion, describeSuggestion, type Suggestion } from '../../suggestions';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { TimestampChip } from '../TimestampChip';
import { useAsyncAction } from '../useAsyncAction';
import { useStyles } from './SuggestionList.styles';

export function SuggestionRow({ suggestion, client }: { suggestion: Suggestion; client: Client }) {
  const styles = useStyles();
  const { database, dependencies, player } = useServices();
  const workspace = useWorkspaceById(client.orgId);
  const fields = useActiveFields(workspace, 'client');
  const { label, valueText, replacedText } = describeSuggestion(
    suggestion,
    client,
    fields,
    workspace.currency,
  );
  const [saveDecision] = useAsyncAction((decision: SuggestionDecision['decision']) =>
    decideSuggestion(database, workspace, suggestion, decision, dependencies.clock.now()),
  );

  return (
    <View role="group" aria-label={`Suggestion: ${label}`} style={styles.row}>
      <View>
        <Text variant="caption" color="accent">
          {label}
        </Text>
        <Text variant={suggestion.fieldKey === 'followUp' ? 'body' : 'contentTitle'}>{valueText}</Text>
        {replacedText ? (
          <Text variant="supporting" color="textTertiary">
            Replaces: {replacedText}
          </Text>
        ) : null}
      </View>
      {!valueText.includes(suggestion.quote) && (
        <Text variant="supporting" color="textSecondary" numberOfLines={4} style={styles.quote}>
          “{suggestion.quote}”
        </Text>
      )}
      <Stack direction="row" gap="sm" justify="space-between" wrap>
        <TimestampChip
          offsetMs={suggestion.startMs}
          onPress={(offsetMs) => player.playAt(suggestion.noteId, offsetMs)}
        />
        <Stack direction="row" gap="xs">
          <Button label="Dismiss" variant="text" size="small" onPress={() => saveDecision('dismissed')} />
          <Button label="Accept" variant="tinted" size="small" onPress={() => saveDecision('accepted')} />
        </Stack>
      </Stack>
    </View>
  );
}
