import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ConflictBanner, EmptyState, Header, Screen, SyncNotices } from '../../components';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';
import { BackupGroup } from './BackupGroup';
import { RefusedChanges } from './RefusedChanges';
import { SyncSummary } from './SyncSummary';
import { WaitingChanges } from './WaitingChanges';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { account } = useServices();
  const header = <Header title="Sync and backup" caption={account?.email} onBack={navigation.goBack} />;

  if (!account) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={CloudOff}
          title="Only on this device"
          message="Sign in to back up your recordings, notes and clients, and have them on all your devices."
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
      <BackupGroup />
      <WaitingChanges />
    </Screen>
  );
}
