import { Button, Card, SectionHeading, Stack, Text, useAsyncAction, useConfirm } from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useLocalRows } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { type QueueEntry, SYNC_QUEUE } from '../../storage';
import { describeChange } from '../../sync';

const MAX_CARD_COUNT = 20;

function RefusedChange({ entry }: { entry: QueueEntry }) {
  const { sync } = useServices();
  const confirm = useConfirm();
  const { title, text, summary } = describeChange(useDatabaseReader(), entry);
  const [retryChange] = useAsyncAction(() => sync.retryChanges([entry.id]));
  const [discardChange] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: entry.base
        ? `“${title}” goes back to its last synced version. This can't be undone.`
        : `“${title}” exists only on this device and will be deleted. This can't be undone.`,
      confirmLabel: 'Discard change',
      destructive: true,
    });
    if (isConfirmed) await sync.discardChange(entry.id);
  });

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </Stack>
      {text && text !== title ? <Text selectable>{text}</Text> : null}
      <Text variant="supporting" color="error">
        {entry.refusal?.userMessage}
      </Text>
      <Stack direction="row" gap="sm" justify="flex-end" wrap>
        <Button label="Discard" aria-label={`Discard ${title}`} variant="text" onPress={discardChange} />
        <Button label="Retry" aria-label={`Retry ${title}`} variant="tinted" onPress={retryChange} />
      </Stack>
    </Card>
  );
}

export function RefusedChanges() {
  const { sync } = useServices();
  const entries = useLocalRows(SYNC_QUEUE).filter(({ refusal }) => refusal);
  const [retryAll] = useAsyncAction(() => sync.retryChanges(entries.map(({ id }) => id)));
  if (entries.length === 0) return null;
  return (
    <Stack gap="sm">
      <SectionHeading
        title="Refused"
        action={entries.length > 1 ? { label: 'Retry all', onPress: retryAll } : undefined}
      />
      {entries.slice(0, MAX_CARD_COUNT).map((entry) => (
        <RefusedChange key={entry.id} entry={entry} />
      ))}
      {entries.length > MAX_CARD_COUNT && (
        <Text variant="supporting" color="textTertiary">
          And {entries.length - MAX_CARD_COUNT} more
        </Text>
      )}
    </Stack>
  );
}
