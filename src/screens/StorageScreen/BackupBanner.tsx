import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import pluralize from 'pluralize';
import { Banner } from '../../components';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { useServices } from '../../hooks/useServices';
import { formatFileSize } from '../../utils/format';

export function BackupBanner() {
  const navigation = useNavigation();
  const { account, dependencies } = useServices();
  const status = useBackupStatus();
  if (!status?.pendingCount || !dependencies.backend) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      inset={false}
      title={`${pluralize('file', status.pendingCount, true)} not backed up`}
      message={`This phone holds the only copy of ${formatFileSize(status.pendingBytes)}.`}
      action={{
        label: account ? 'Open backup' : 'Sign in to back up',
        onPress: () => navigation.navigate(account ? 'Sync' : 'SignIn'),
      }}
    />
  );
}
