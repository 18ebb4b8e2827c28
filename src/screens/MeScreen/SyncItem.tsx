import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import pluralize from 'pluralize';
import { SettingsItem } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import type { SyncState } from '../../sync';

function describeSyncState({ waitingCount, refusedCount, pullStatus }: SyncState, isOnline: boolean): string {
  if (refusedCount > 0) return `${pluralize('change', refusedCount, true)} couldn't be synced`;
  if (waitingCount > 0) return `${pluralize('change', waitingCount, true)} waiting`;
  if (!isOnline) return 'Offline';
  if (pullStatus === 'failed') return "Can't reach the server";
  return pullStatus === 'pulling' ? 'Syncing…' : 'Up to date';
}

export function SyncItem() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const description = useObservable(useServices().sync.store, (state) => describeSyncState(state, isOnline));
  return (
    <SettingsItem
      icon={RefreshCw}
      title="Sync"
      description={description}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
