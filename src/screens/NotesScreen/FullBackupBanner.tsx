import { MAX_MEDIA_SIZE_BYTES } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import pluralize from 'pluralize';
import { useState } from 'react';
import { Banner } from '../../components';
import { useBackupStatus } from '../../hooks/useBackupStatus';
import { useStorageStatus } from '../../hooks/useUsage';

function BlockedFilesBanner() {
  const navigation = useNavigation();
  const status = useBackupStatus();
  const [dismissedCount, setDismissedCount] = useState(0);
  if (status?.blocker !== 'quota' || status.pendingCount <= dismissedCount) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudAlert}
      title="Cloud storage is full"
      message={`${pluralize('file', status.pendingCount, true)} not backed up`}
      action={{ label: 'Review', onPress: () => navigation.navigate('Sync') }}
      onClose={() => setDismissedCount(status.pendingCount)}
    />
  );
}

/** Says that the quota has stopped the backup. Lists no file while any file would fit. */
export function FullBackupBanner() {
  const { used, limit } = useStorageStatus(null);
  return used + MAX_MEDIA_SIZE_BYTES > limit && <BlockedFilesBanner />;
}
