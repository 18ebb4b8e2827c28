import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { PAIRED_DEVICES, type PairedDevice } from '../../bluetooth';
import {
  BluetoothBanner,
  DeviceCard,
  Header,
  Screen,
  Text,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { useLocalRows } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';
import { runInBackground } from '../../utils/logError';
import { NearbyDevices } from './NearbyDevices';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>) {
  const { devices } = useServices();
  const confirm = useConfirm();
  const pairedDevices = useLocalRows(PAIRED_DEVICES);

  useFocusEffect(
    useCallback(() => {
      runInBackground('Starting device discovery', devices.startDiscovery());
      return () => devices.stopDiscovery();
    }, [devices]),
  );

  const [unpairDevice] = useAsyncAction(async (device: PairedDevice) => {
    const isConfirmed = await confirm({
      title: `Forget ${device.name}?`,
      message: 'Your notes stay. New recordings stay on the device until you pair it again.',
      confirmLabel: 'Forget device',
      destructive: true,
    });
    if (isConfirmed) await devices.unpairDevice(device.id);
  });

  return (
    <Screen
      scroll
      header={<Header title="Devices" caption="Recorder cards and watches" onBack={navigation.goBack} />}
    >
      <BluetoothBanner />
      {pairedDevices.map((device) => (
        <DeviceCard key={device.id} device={device} onForget={() => unpairDevice(device)} />
      ))}
      <NearbyDevices pairedDevices={pairedDevices} />
      <Text variant="supporting" color="textTertiary">
        While Cuemark is open, recordings from a paired device arrive as private notes. Each is removed from
        the device only after its copy has been checked and saved.
      </Text>
    </Screen>
  );
}
