import type { SyncRecord } from '@cuemark/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, SettingsGroup, SettingsItem, Stack, Text, useAsyncAction } from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import {
  type ConflictChoice,
  describeConflict,
  getRecordLabel,
  getRecordTitle,
  resolveConflict,
  type SyncConflict,
} from '../../sync';

export function ConflictCard({ syncConflict }: { syncConflict: SyncConflict }) {
  const { collection, recordId, conflict } = syncConflict;
  const { database } = useServices();
  const record: SyncRecord | undefined = useRecord(collection, recordId);
  const reader = useDatabaseReader();
  const workspace = useWorkspaceById(record?.orgId ?? null);
  const [choice, setChoice] = useState<ConflictChoice>(conflict.kind === 'text' ? 'both' : 'remote');
  const [keepChoice, isSaving] = useAsyncAction(() => resolveConflict(database, syncConflict, choice));
  if (!record) return null;

  const title = getRecordTitle(collection, record);
  const { label, localText, remoteText } = describeConflict(
    { database: reader, workspace, collection },
    conflict,
    record,
  );
  const bindChoice = (value: ConflictChoice) => ({
    selected: choice === value,
    onPress: () => setChoice(value),
  });
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="contentTitle" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {getRecordLabel(collection)} · {label}
        </Text>
      </Stack>
      <View role="radiogroup" aria-label={`${label} of ${title}`}>
        <SettingsGroup>
          <SettingsItem title={localText} description="This device" {...bindChoice('local')} />
          <SettingsItem
            title={remoteText}
            description={conflict.kind === 'text' ? 'Other device' : 'Other device · shown now'}
            {...bindChoice('remote')}
          />
          {conflict.kind === 'text' && (
            <SettingsItem title="Both versions" description="Shown now" {...bindChoice('both')} />
          )}
        </SettingsGroup>
      </View>
      <Button
        label="Keep selected"
        aria-label={`Keep selected: ${label} of ${title}`}
        variant="tinted"
        busy={isSaving}
        onPress={keepChoice}
      />
    </Card>
  );
}
