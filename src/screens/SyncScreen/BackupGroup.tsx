import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import Signal from 'lucide-react-native/icons/signal';
import { formatLimitStatus } from '../../billing';
import { BackupSwitch, SettingsGroup, SettingsItem, SettingsSwitch } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { useStorageStatus } from '../../hooks/useUsage';
import { formatFileSize } from '../../utils/format';

export function BackupGroup() {
  const navigation = useNavigation();
  const { preferences } = useServices();
  const { isBackupEnabled, backsUpOnCellular, uploadsOnWifiOnly } = useObservable(
    preferences,
    (state) => state,
  );
  const storageStatus = useStorageStatus(null);
  return (
    <SettingsGroup
      title="Backup"
      footnote="Text always syncs. To keep one note's files on this phone only, open its Overview. Turning backup off deletes nothing."
    >
      <BackupSwitch />
      {isBackupEnabled && (
        <SettingsSwitch
          icon={Signal}
          title="Use mobile data too"
          value={backsUpOnCellular && !uploadsOnWifiOnly}
          onChange={(value) =>
            preferences.setState({ backsUpOnCellular: value, uploadsOnWifiOnly: uploadsOnWifiOnly && !value })
          }
        />
      )}
      <SettingsItem
        icon={Cloud}
        title="Cloud storage"
        description={`${formatLimitStatus(storageStatus, formatFileSize)} used`}
        onPress={() => navigation.navigate('Usage')}
      />
    </SettingsGroup>
  );
}
