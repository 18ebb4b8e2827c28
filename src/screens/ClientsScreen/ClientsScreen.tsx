import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { RecordListScreen } from '../../components/RecordListScreen';
import { SyncNotices } from '../../components/SyncNotices';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useClients } from '../../hooks/useWorkspaceRecords';
import { ClientBrowser } from './ClientBrowser';

export function ClientsScreen() {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const clients = useClients(workspace.orgId);
  return (
    <RecordListScreen
      scope="client"
      noun="client"
      icon={Users}
      recordCount={clients.length}
      emptyMessage="Add a client, record a visit, and keep every need and follow-up in one place."
      topContent={<SyncNotices />}
      onAdd={() => navigation.navigate('ClientForm')}
    >
      <ClientBrowser key={`${workspace.userId}/${workspace.orgId}`} clients={clients} workspace={workspace} />
    </RecordListScreen>
  );
}
