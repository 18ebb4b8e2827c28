import { hasMinimumRole } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import {
  AssignmentHistory,
  AssignSheet,
  Banner,
  SettingsGroup,
  SettingsItem,
  useReleaseClients,
} from '../../components';
import { useMemberName } from '../../hooks/useMemberName';
import { useOrganization } from '../../hooks/useOrganization';
import { useReleaseWarnings } from '../../hooks/useReleaseWarnings';
import { formatReleaseWarning } from '../../organizations';
import type { ClientSectionProps } from './types';

export function ReleaseWarningBanner({ client, workspace }: ClientSectionProps) {
  const warning = useReleaseWarnings(workspace, client.assigneeId).find(
    (item) => item.client.id === client.id,
  );
  if (!warning) return null;
  return (
    <Banner
      inset={false}
      tone="warning"
      icon={Hourglass}
      title={formatReleaseWarning(warning)}
      message="Add a follow-up to keep this client."
    />
  );
}

export function useReleaseAndLeave(orgId: string) {
  const navigation = useNavigation();
  return useReleaseClients(orgId, () => {
    if (navigation.isFocused()) navigation.goBack();
  });
}

export function AssignmentSection({ client, orgId }: Pick<ClientSectionProps, 'client'> & { orgId: string }) {
  const view = useOrganization(orgId);
  const assigneeName = useMemberName(orgId, client.assigneeId) ?? 'You';
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [releaseClients, isReleasing] = useReleaseAndLeave(orgId);
  // A new client has no assignee until the server has stored it.
  if (!view || client.assigneeId === null) return null;
  const canAssign = hasMinimumRole(view.actor, 'manager');
  return (
    <>
      <SettingsGroup title="Assignment">
        <SettingsItem
          icon={UserRound}
          title="Assigned to"
          description={assigneeName}
          onPress={canAssign ? () => setIsSheetVisible(true) : undefined}
        />
        <SettingsItem
          icon={Inbox}
          title="Release to pool"
          busy={isReleasing}
          onPress={() => releaseClients([client])}
        />
      </SettingsGroup>
      <AssignmentHistory orgId={orgId} client={client} />
      {canAssign && (
        <AssignSheet
          visible={isSheetVisible}
          view={view}
          clients={[client]}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
