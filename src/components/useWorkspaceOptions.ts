import Building2 from 'lucide-react-native/icons/building-2';
import Lock from 'lucide-react-native/icons/lock';
import { useRecords } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import { useWorkspace, useWorkspaceById } from '../hooks/useWorkspace';
import { getOrganizationWorkspace } from '../workspaces';
import type { SheetAction } from './ActionSheet';

const ROLE_DESCRIPTIONS = {
  member: "You're a member",
  manager: "You're a manager",
  admin: "You're an admin",
};

/** One option per workspace: the private one first, then the user's organisations by name. */
export function useWorkspaceOptions(): SheetAction[] {
  const { preferences } = useServices();
  const { orgId: selectedOrgId, userId } = useWorkspace();
  const privateWorkspace = useWorkspaceById(null);
  const links = useRecords('organizationLinks');
  const organizationWorkspaces = useRecords('organizations')
    .flatMap((organization) => {
      const link = links.find(({ id }) => id === organization.id);
      return link ? getOrganizationWorkspace(userId, organization, link) : [];
    })
    .sort((left, right) => left.name.localeCompare(right.name));
  return [privateWorkspace, ...organizationWorkspaces].map(({ orgId, name, role }) => ({
    icon: role ? Building2 : Lock,
    label: name,
    description: role ? ROLE_DESCRIPTIONS[role] : 'Only you can see it',
    selected: orgId === selectedOrgId,
    onPress: () => preferences.setState({ selectedOrgId: orgId }),
  }));
}
