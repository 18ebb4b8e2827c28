import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Watch from 'lucide-react-native/icons/watch';
import { type DeviceKind, PAIRED_DEVICES } from '../../bluetooth';
import { BluetoothBanner, Button, DeviceCard, EmptyState, Text } from '../../components';
import { useLocalRows } from '../../hooks/useRecords';

const CONTENT = {
  card: {
    icon: CreditCard,
    title: 'No recorder card yet',
    pairLabel: 'Pair a card',
    message: 'Record with the button on your card. Each recording arrives as a note when the card is nearby.',
  },
  watch: {
    icon: Watch,
    title: 'No watch yet',
    pairLabel: 'Pair a watch',
    message:
      'Record in a compatible app on your watch. Each recording arrives as a note when the watch is nearby.',
  },
};

export function DeviceSource({ kind }: { kind: DeviceKind }) {
  const navigation = useNavigation();
  const pairedDevices = useLocalRows(PAIRED_DEVICES).filter((device) => device.kind === kind);
  const { pairLabel, ...content } = CONTENT[kind];
  const openDevices = () => navigation.navigate('Devices');
  if (pairedDevices.length === 0)
    return <EmptyState {...content} action={{ label: pairLabel, onPress: openDevices }} />;

  return (
    <>
      <BluetoothBanner />
      <Text color="textSecondary">{content.message}</Text>
      {pairedDevices.map((device) => (
        <DeviceCard key={device.id} device={device} />
      ))}
      <Button label="Manage devices" variant="outlined" onPress={openDevices} />
    </>
  );
}
