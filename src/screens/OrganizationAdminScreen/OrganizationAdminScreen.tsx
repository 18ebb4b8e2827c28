import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Deferred, Header, ManagerGuard, Screen, ScrollableTabs } from '../../components';
import type { OrganizationView } from '../../hooks/useOrganization';
import { DeletedClients } from './DeletedClients';
import { InvitationSection } from './InvitationSection';
import { MemberList } from './MemberList';
import { SettingsSection } from './SettingsSection';
import { UnitTree } from './UnitTree';

const TITLE = 'Organisation admin';

function AdminTabs({ view }: { view: OrganizationView }) {
  const navigation = useNavigation();
  const tabs = [
    { value: 'general', label: 'General' },
    { value: 'members', label: 'Members', count: view.managedMembers.length },
    { value: 'units', label: 'Units', count: view.units.length },
    { value: 'deleted', label: 'Deleted' },
  ] as const;
  const [tab, setTab] = useState<(typeof tabs)[number]['value']>('general');
  return (
    <Screen
      scroll={tab !== 'members'}
      header={
        <>
          <Header title={TITLE} caption={view.organization.name} onBack={() => navigation.goBack()} />
          <ScrollableTabs tabs={tabs} value={tab} onChange={setTab} />
        </>
      }
    >
      {tab === 'general' && <InvitationSection view={view} />}
      {tab === 'general' && (
        <Deferred>
          <SettingsSection view={view} />
        </Deferred>
      )}
      {tab === 'members' && <MemberList view={view} />}
      {tab === 'units' && <UnitTree view={view} />}
      {tab === 'deleted' && <DeletedClients orgId={view.organization.id} />}
    </Screen>
  );
}

export function OrganizationAdminScreen() {
  return <ManagerGuard title={TITLE} screen={AdminTabs} />;
}
