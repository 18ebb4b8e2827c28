import type { Client, SuggestionDecision } from '@cuemark/domain';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import { useActiveFields } from '../../hooks/useWorkspaceRecords';
import {
  createSuggestionForm,
  decideSuggestion,
  describeSuggestion,
  type Suggestion,
} from '../../suggestions';
import { NoteTimestampChip } from '../AiItems';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useAsyncAction } from '../useAsyncAction';
import { SuggestionEditSheet } from './SuggestionEditSheet';
import { useStyles } from './SuggestionList.styles';

export function SuggestionRow({ suggestion, client }: { suggestion: Suggestion; client: Client }) {
  const styles = useStyles();
  const { database, dependencies } = useServices();
  const workspace = useWorkspaceById(client.orgId);
  const fields = useActiveFields(workspace, 'client');
  const { label, valueText, replacedText } = describeSuggestion(
    suggestion,
    client,
    fields,
    workspace.currency,
  );
  const form = useMemo(
    () => createSuggestionForm(suggestion, fields, workspace.currency),
    [suggestion, fields, workspace.currency],
  );
  const [isEditing, setIsEditing] = useState(false);
  const storeDecision = (decision: SuggestionDecision['decision'], decidedSuggestion = suggestion) =>
    decideSuggestion(database, workspace, decidedSuggestion, decision, dependencies.clock.now());
  const [saveDecision] = useAsyncAction(storeDecision);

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
        <NoteTimestampChip noteId={suggestion.noteId} startMs={suggestion.startMs} />
        <Stack direction="row" gap="xs" wrap>
          <Button label="Dismiss" variant="text" size="small" onPress={() => saveDecision('dismissed')} />
          {form && <Button label="Edit" variant="text" size="small" onPress={() => setIsEditing(true)} />}
          <Button label="Accept" variant="tinted" size="small" onPress={() => saveDecision('accepted')} />
        </Stack>
      </Stack>
      {form && (
        <SuggestionEditSheet
          {...form}
          visible={isEditing}
          suggestion={suggestion}
          onAccept={(editedSuggestion) => storeDecision('accepted', editedSuggestion)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}
