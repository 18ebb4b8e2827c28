import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { RecordListScreen, ScrollableTabs, SyncNotices } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useClients } from '../../hooks/useWorkspaceRecords';
import { ClientBrowser } from './ClientBrowser';
import { PoolBrowser } from './PoolBrowser';

const ORGANIZATION_TABS = [
  { value: 'assigned', label: 'Assigned' },
  { value: 'pool', label: 'Pool' },
] as const;

export function ClientsScreen() {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const clients = useClients(workspace.orgId);
  const organization = useRecord('organizations', workspace.orgId);
  const [tab, setTab] = useState<'assigned' | 'pool'>('assigned');
  const isPoolVisible = organization !== undefined && tab === 'pool';
  const workspaceKey = `${workspace.userId}/${workspace.orgId}`;
  return (
    <RecordListScreen
      scope="client"
      noun="client"
      icon={Users}
      recordCount={clients.length}
      emptyMessage="Add a client, record a visit, and keep every need and follow-up in one place."
      isEmpty={clients.length === 0 && !isPoolVisible}
      actions={[
        { icon: SquareKanban, label: 'Pipeline', onPress: () => navigation.navigate('Pipeline') },
        { icon: CalendarDays, label: 'Agenda', onPress: () => navigation.navigate('Agenda') },
      ]}
      topContent={
        <>
          {organization && <ScrollableTabs tabs={ORGANIZATION_TABS} value={tab} onChange={setTab} />}
          <SyncNotices />
        </>
      }
      onAdd={() => navigation.navigate('ClientForm')}
    >
      {isPoolVisible ? (
        <PoolBrowser key={workspaceKey} organization={organization} />
      ) : (
        <ClientBrowser key={workspaceKey} clients={clients} workspace={workspace} />
      )}
    </RecordListScreen>
  );
}
