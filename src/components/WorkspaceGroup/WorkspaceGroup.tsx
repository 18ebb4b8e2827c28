import { hasMinimumRole } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Network from 'lucide-react-native/icons/network';
import type { PropsWithChildren } from 'react';
import { useWorkspace } from '../../hooks/useWorkspace';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsItem } from '../SettingsItem';
import { useWorkspaceOptions } from '../useWorkspaceOptions';

/** The workspace switch with the selected organisation's management screens. `children` follow them. */
export function WorkspaceGroup({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const options = useWorkspaceOptions();
  const canManage = hasMinimumRole(workspace, 'manager');

  return (
    <SettingsGroup title="Workspace">
      {options.map(({ label, ...itemProps }, index) => (
        <SettingsItem key={index} title={label} {...itemProps} />
      ))}
      {canManage && (
        <SettingsItem
          icon={ChartColumn}
          title="Manager dashboard"
          description="Pipeline, risk, workload and reports"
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
