import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wifi from 'lucide-react-native/icons/wifi';
import { SettingsGroup, SettingsItem, SettingsSwitch } from '../../components';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { SyncItem } from './SyncItem';

export function DataSection() {
  const navigation = useNavigation();
  const { account, preferences } = useServices();
  const uploadsOnWifiOnly = usePreference('uploadsOnWifiOnly');

  return (
    <SettingsGroup title="Your data">
      {account && <SyncItem />}
      {account && (
        <SettingsSwitch
          icon={Wifi}
          title="Upload on Wi-Fi only"
          description="Also for AI and your team's files"
          value={uploadsOnWifiOnly}
          onChange={(value) => preferences.setState({ uploadsOnWifiOnly: value })}
        />
      )}
      <SettingsItem
        icon={HardDrive}
        title="Storage"
        description="See what takes up space, and free some"
        onPress={() => navigation.navigate('Storage')}
      />
      <SettingsItem
        icon={Trash2}
        title="Trash"
        description="Deleted notes are kept for 30 days"
        onPress={() => navigation.navigate('Trash')}
      />
    </SettingsGroup>
  );
}
