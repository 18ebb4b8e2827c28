import { Dialog } from '../components';
import { usePreference } from '../hooks/usePreference';
import { useServices } from '../hooks/useServices';
import { useStorageStatus } from '../hooks/useUsage';
import { formatFileSize } from '../utils/format';

/** Asks once on a device whose sign-in did not offer backup. */
export function BackupConsentDialog() {
  const { account, preferences } = useServices();
  const { limit } = useStorageStatus(null);
  const isUndecided = usePreference('isBackupEnabled') === null;
  const declineBackup = () => preferences.setState({ isBackupEnabled: false });
  return (
    <Dialog
      visible={account !== null && isUndecided}
      title="Back up your recordings?"
      message={`Until now, your recordings, photos and documents stayed on this phone unless you used AI on them or shared them. Cuemark can copy them to your account on Wi-Fi, so they're safe if you lose it. They stay private, and ${formatFileSize(limit)} is included.\n\nYou can change this in Me, under Sync and backup.`}
      actions={[
        { label: 'Back up on Wi-Fi', onPress: () => preferences.setState({ isBackupEnabled: true }) },
        { label: 'Keep on this phone', variant: 'outlined', onPress: declineBackup },
      ]}
      onClose={declineBackup}
    />
  );
}
