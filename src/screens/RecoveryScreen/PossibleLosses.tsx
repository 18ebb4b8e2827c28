import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { SettingsGroup, SettingsItem, useSyncSummary } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';

function DownloadItem() {
  const navigation = useNavigation();
  const isComplete = useObservable(useServices().sync.store, ({ pullStatus }) => pullStatus === 'current');
  return (
    <SettingsItem
      icon={useSyncSummary().icon}
      title={isComplete ? 'Restored from your account' : 'Restoring from your account'}
      description={
        isComplete
          ? "Everything that had synced is back. Only changes that hadn't synced can be missing."
          : 'Everything that had synced returns while you are online. Your recordings and files are still on this phone.'
      }
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

export function PossibleLosses({ labels }: { labels: readonly string[] }) {
  const navigation = useNavigation();
  const { account } = useServices();
  return (
    <>
      <SettingsGroup title="May be missing">
        {labels.map((label) => (
          <SettingsItem key={label} icon={TriangleAlert} title={label} />
        ))}
      </SettingsGroup>
      <SettingsGroup>
        {account ? (
          <DownloadItem />
        ) : (
          <SettingsItem
            icon={CloudUpload}
            title="Sign in to keep a backup"
            description="With an account, Cuemark can download again whatever is damaged."
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </SettingsGroup>
    </>
  );
}
