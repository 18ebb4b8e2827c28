import { useNavigation } from '@react-navigation/native';
import { Button, Card, Stack, Text, Thumbnail, useSyncSummary } from '../../components';
import { useServices } from '../../hooks/useServices';

export function SyncSummary() {
  const navigation = useNavigation();
  const { sync, automaticUploads } = useServices();
  const { icon, tone, title, message, action } = useSyncSummary();

  function retryNow() {
    sync.syncNow();
    automaticUploads.retryUploads();
  }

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
      {action === 'retry' && <Button label="Try now" variant="tinted" onPress={retryNow} />}
      {action === 'upgrade' && (
        <Button label="See plans" variant="tinted" onPress={() => navigation.navigate('Paywall')} />
      )}
    </Card>
  );
}
