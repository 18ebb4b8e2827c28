import { hasMinimumRole } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Lock from 'lucide-react-native/icons/lock';
import Network from 'lucide-react-native/icons/network';
import type { PropsWithChildren } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspace, useWorkspaceById } from '../../hooks/useWorkspace';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsItem } from '../SettingsItem';

const ROLE_DESCRIPTIONS = {
  member: "You're a member",
  manager: "You're a manager",
  admin: "You're an admin",
};

function WorkspaceOption({ orgId, selected }: { orgId: string | null; selected: boolean }) {
  const { preferences } = useServices();
  const { name, role } = useWorkspaceById(orgId);
  return (
    <SettingsItem
      icon={role ? Building2 : Lock}
      title={name}
      description={role ? ROLE_DESCRIPTIONS[role] : 'Only you can see it'}
      selected={selected}
      onPress={() => preferences.setState({ selectedOrgId: orgId })}
    />
  );
}

/** The workspace switch with the selected organisation's management screens. `children` follow them. */
export function WorkspaceGroup({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const links = useRecords('organizationLinks');
  const orgIds = useRecords('organizations')
    .filter((organization) => links.some((link) => link.id === organization.id))
    .sort((left, right) => left.name.localeCompare(right.name))
    .map((organization) => organization.id);
  const canManage = hasMinimumRole(workspace, 'manager');

  return (
    <SettingsGroup title="Workspace">
      {[null, ...orgIds].map((orgId) => (
        <WorkspaceOption key={orgId ?? 'private'} orgId={orgId} selected={orgId === workspace.orgId} />
      ))}
      {canManage && (
        <SettingsItem
          icon={ChartColumn}
          title="Manager dashboard"
          description="Client risk, overdue follow-ups and workload"
          onPress={() => navigation.navigate('Dashboard')}
        />
      )}
      {canManage && (
        <SettingsItem
          icon={Network}
          title="Organisation admin"
          description="Units, members, invitations and pool rules"
          onPress={() => navigation.navigate('OrganizationAdmin')}
        />
      )}
      {children}
    </SettingsGroup>
  );
}
