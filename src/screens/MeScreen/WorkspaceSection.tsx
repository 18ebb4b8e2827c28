import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { SettingsItem, WorkspaceGroup } from '../../components';
import { useRecords } from '../../hooks/useRecords';

export function WorkspaceSection() {
  const navigation = useNavigation();
  const hasOrganization = useRecords('organizationLinks').length > 0;
  return (
    <WorkspaceGroup>
      <SettingsItem
        icon={Users}
        title="Organisations"
        description={
          hasOrganization ? 'Create, join or leave a team' : 'Create a team or join one with a code'
        }
        onPress={() => navigation.navigate('Organizations')}
      />
    </WorkspaceGroup>
  );
}
