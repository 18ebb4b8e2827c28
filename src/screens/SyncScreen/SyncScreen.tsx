import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ConflictBanner, EmptyState, Header, Screen, SyncNotices, Text } from '../../components';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';
import { RefusedChanges } from './RefusedChanges';
import { SyncSummary } from './SyncSummary';
import { WaitingChanges } from './WaitingChanges';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { account } = useServices();
  const header = <Header title="Sync" caption={account?.email} onBack={navigation.goBack} />;

  if (!account) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CloudOff}
          title="Only on this device"
          message="Sign in to keep your notes, clients and products on all your devices."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll header={header}>
      <SyncSummary />
      <ConflictBanner />
      <SyncNotices inset={false} />
      <RefusedChanges />
      <WaitingChanges />
      <Text variant="supporting" color="textTertiary">
        Everything is saved on this device first. Recordings and files leave it only when you process them
        with AI or share them with an organisation.
      </Text>
    </Screen>
  );
}
