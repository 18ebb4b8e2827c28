import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';
import { useAsyncAction } from '../useAsyncAction';

const MESSAGES = {
  off: { title: 'Bluetooth is off', message: 'Turn it on to copy recordings from your card or watch.' },
  denied: {
    title: 'Bluetooth access is off',
    message: 'Cuemark needs it to find your card or watch and copy its recordings.',
  },
  unsupported: {
    title: "Bluetooth isn't available",
    message: "This phone can't connect to a card or watch. You can still import audio files.",
  },
};

/** Explains why Bluetooth cannot be used; null when it can. */
export function BluetoothBanner() {
  const { devices, dependencies } = useServices();
  const bluetooth = useObservable(devices.store, (state) => state.bluetooth);
  const [openSettings] = useAsyncAction(() => dependencies.system.openSettings());
  if (bluetooth === 'on' || bluetooth === 'unknown') return null;
  return (
    <Banner
      {...MESSAGES[bluetooth]}
      tone="warning"
      icon={BluetoothOff}
      action={bluetooth === 'denied' ? { label: 'Open settings', onPress: openSettings } : undefined}
      inset={false}
    />
  );
}
