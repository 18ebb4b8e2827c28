import { useNavigation } from '@react-navigation/native';
import { SettingsItem, useSyncSummary } from '../../components';

export function SyncItem() {
  const navigation = useNavigation();
  const { icon, title } = useSyncSummary();
  return (
    <SettingsItem
      icon={icon}
      title="Sync and backup"
      description={title}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
