import { Button, Card, Stack, Text, Thumbnail, useSyncSummary } from '../../components';
import { useServices } from '../../hooks/useServices';

export function SyncSummary() {
  const { sync } = useServices();
  const { icon, tone, title, message, canRetry } = useSyncSummary();
  return (
    <Card>
      <Stack gap="sm" align="center">
        <Thumbnail icon={icon} tone={tone} shape="circle" />
        <Text variant="headline" align="center" role="heading" aria-live="polite">
          {title}
        </Text>
        <Text variant="supporting" color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {canRetry && <Button label="Try now" variant="tinted" onPress={() => sync.syncNow()} />}
    </Card>
  );
}
