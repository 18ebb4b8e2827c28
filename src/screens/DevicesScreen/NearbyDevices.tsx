import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { DEVICE_KIND_LABELS, type DeviceKind, type PairedDevice } from '../../bluetooth';
import { ActionSheet, Button, SettingsGroup, SettingsItem, useAsyncAction } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import type { BluetoothPeripheral } from '../../types';

const getDisplayName = (peripheral: BluetoothPeripheral | null) => peripheral?.name || 'Unnamed device';

export function NearbyDevices({ pairedDevices }: { pairedDevices: readonly PairedDevice[] }) {
  const { devices } = useServices();
  const isBluetoothOn = useObservable(devices.store, (state) => state.bluetooth === 'on');
  const discovered = useObservable(devices.store, (state) => state.discovered);
  const hasScanFailed = useObservable(devices.store, (state) => state.hasScanFailed);
  const [selected, setSelected] = useState<BluetoothPeripheral | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [restartScan] = useAsyncAction(() => devices.startDiscovery());
  const [pairDevice, isPairing] = useAsyncAction(async (kind: DeviceKind) => {
    if (selected) await devices.pairDevice(selected, kind);
  });
  if (!isBluetoothOn) return null;

  function selectPeripheral(peripheral: BluetoothPeripheral) {
    setSelected(peripheral);
    setIsSheetVisible(true);
  }

  return (
    <>
      <SettingsGroup title="Nearby">
        {discovered
          .filter(({ id }) => !pairedDevices.some((device) => device.id === id))
          .map((peripheral) => (
            <SettingsItem
              key={peripheral.id}
              icon={Bluetooth}
              title={getDisplayName(peripheral)}
              trailing={
                <Button
                  label="Pair"
                  aria-label={`Pair ${getDisplayName(peripheral)}`}
                  variant="tinted"
                  size="small"
                  busy={isPairing && selected?.id === peripheral.id}
                  disabled={isPairing && selected?.id !== peripheral.id}
                  onPress={() => selectPeripheral(peripheral)}
                />
              }
            />
          ))}
        {hasScanFailed ? (
          <SettingsItem
            icon={RotateCw}
            title="Search again"
            description="The search stopped. Older Android phones also need Location turned on."
            onPress={restartScan}
          />
        ) : (
          <SettingsItem
            title="Looking for devices"
            description="Turn your card on, or open the recording app on your watch."
            busy
          />
        )}
      </SettingsGroup>
      <ActionSheet
        visible={isSheetVisible}
        title={`Pair ${getDisplayName(selected)} as`}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          { label: DEVICE_KIND_LABELS.card, icon: CreditCard, onPress: () => pairDevice('card') },
          { label: DEVICE_KIND_LABELS.watch, icon: Watch, onPress: () => pairDevice('watch') },
        ]}
      />
    </>
  );
}
