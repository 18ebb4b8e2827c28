import { useNavigation } from '@react-navigation/native';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import { DEVICE_KIND_LABELS, type DeviceLink, DISCONNECTED_LINK, type PairedDevice } from '../../bluetooth';
import { useObservable } from '../../hooks/useObservable';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { formatDateTime } from '../../utils/format';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { OptionCard } from '../OptionCard';
import { ProgressBar } from '../Progress';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useAsyncAction } from '../useAsyncAction';

function describeLink(
  { isConnected, progress, failures }: DeviceLink,
  { lastTransfer }: PairedDevice,
): string {
  if (progress) {
    const position = `recording ${progress.fileIndex + 1} of ${progress.fileCount} · ${Math.floor(progress.fraction * 100)}%`;
    return `${isConnected ? 'Copying' : 'Waiting to continue'} ${position}`;
  }
  if (!isConnected) return 'Turn it on and keep it nearby. Its recordings are copied as soon as it connects.';
  if (failures.length > 0) return 'Some recordings are still on the device.';
  return lastTransfer
    ? `Up to date. Last copied ${formatDateTime(lastTransfer.at)}.`
    : 'No recordings to copy yet.';
}

/** A paired device with its connection, transfer progress and failures. */
export function DeviceCard({ device, onForget }: { device: PairedDevice; onForget?: () => void }) {
  const navigation = useNavigation();
  const { devices } = useServices();
  const link = useObservable(devices.store, (state) => state.linkByDeviceId[device.id] ?? DISCONNECTED_LINK);
  const isBluetoothOn = useObservable(devices.store, (state) => state.bluetooth === 'on');
  const latestNote = useRecord('notes', device.lastTransfer?.noteId);
  const [checkDevice, isChecking] = useAsyncAction(() => devices.retryTransfers(device.id));

  return (
    <OptionCard title={device.name} tagline={DEVICE_KIND_LABELS[device.kind]} active={link.isConnected}>
      <Stack gap="sm" align="flex-start">
        {link.isConnected ? (
          <Badge label="Connected" tone="success" icon={BluetoothConnected} />
        ) : (
          <Badge label="Not connected" icon={BluetoothSearching} />
        )}
        <Text variant="supporting" color="textSecondary">
          {describeLink(link, device)}
        </Text>
      </Stack>
      {link.progress && (
        <ProgressBar label={`Copying from ${device.name}`} progress={link.progress.fraction} />
      )}
      {link.error !== null && (
        <Banner tone="error" title="Copying stopped" message={getErrorMessage(link.error)} inset={false} />
      )}
      {link.failures.map(({ fileName, error }, index) => (
        <Banner
          key={index}
          tone="warning"
          title={`${fileName} wasn't copied`}
          message={getErrorMessage(error)}
          inset={false}
        />
      ))}
      <Stack direction="row" gap="sm" wrap>
        {latestNote?.deletedAt === null && (
          <Button
            label="Latest note"
            variant="tinted"
            size="small"
            onPress={() => navigation.navigate('NoteDetail', { noteId: latestNote.id })}
          />
        )}
        {isBluetoothOn && !link.progress && (
          <Button label="Check now" variant="outlined" size="small" busy={isChecking} onPress={checkDevice} />
        )}
        {onForget && <Button label="Forget" variant="outlined" size="small" onPress={onForget} />}
      </Stack>
    </OptionCard>
  );
}
