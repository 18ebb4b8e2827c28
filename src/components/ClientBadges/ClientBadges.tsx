import { type Client, getClientStage, isOpenClient, type Priority } from '@cuemark/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemberName } from '../../hooks/useMemberName';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import type { Tone } from '../../theme';
import { Badge } from '../Badge';
import { Stack } from '../Stack';

const RISK_BADGES: Record<Priority, { label: string; tone: Tone }> = {
  high: { label: 'High risk', tone: 'error' },
  medium: { label: 'Medium risk', tone: 'warning' },
  low: { label: 'Low risk', tone: 'success' },
};

/** Stage, risk and, for a teammate's client, the assignee. */
export function ClientBadges({ client, priority }: { client: Client; priority: Priority }) {
  const assigneeName = useMemberName(client.orgId, client.assigneeId);
  const { stages } = useWorkspaceById(client.orgId);
  return (
    <Stack direction="row" gap="xs" wrap>
      <Badge
        label={getClientStage(client, stages).name}
        tone={client.status === 'active' ? 'accent' : 'neutral'}
      />
      {isOpenClient(client) && <Badge {...RISK_BADGES[priority]} />}
      {assigneeName ? <Badge label={assigneeName} icon={UserRound} /> : null}
    </Stack>
  );
}
