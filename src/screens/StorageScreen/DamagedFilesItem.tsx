import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { SettingsGroup, SettingsItem } from '../../components';
import { useDamagedFiles } from '../../hooks/useRecovery';
import { formatFileSize } from '../../utils/format';

export function DamagedFilesItem() {
  const navigation = useNavigation();
  const { data: damagedFiles } = useDamagedFiles();
  if (!damagedFiles) return null;
  return (
    <SettingsGroup>
      <SettingsItem
        icon={LifeBuoy}
        title="Damaged files"
        value={formatFileSize(damagedFiles.sizeBytes)}
        onPress={() => navigation.navigate('Recovery')}
      />
    </SettingsGroup>
  );
}
