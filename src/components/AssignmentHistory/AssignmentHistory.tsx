import type { Assignment, Client } from '@cuemark/domain';
import { useMemberName } from '../../hooks/useMemberName';
import { useOrganizationQuery } from '../../hooks/useOrganizationQueries';
import { describeAssignment } from '../../organizations';
import { formatDateTime } from '../../utils/format';
import { DetailItem } from '../DetailItem';
import { PagedGroup } from '../PagedGroup';
import { QueryStatusItem } from '../QueryStatusItem';

function AssignmentRow({ orgId, entry }: { orgId: string; entry: Assignment }) {
  const assigneeName = useMemberName(orgId, entry.assigneeId) ?? 'you';
  const actorName = useMemberName(orgId, entry.actorId) ?? 'you';
  const hasOtherActor = entry.actorId !== null && entry.actorId !== entry.assigneeId;
  return (
    <DetailItem
      label={formatDateTime(entry.at) + (hasOtherActor ? ` · by ${actorName}` : '')}
      value={
        entry.isRestoration
          ? 'Restored to the pool'
          : describeAssignment(entry.kind, entry.assigneeId && assigneeName)
      }
    />
  );
}

export function AssignmentHistory({ orgId, client }: { orgId: string; client: Client }) {
  const query = useOrganizationQuery(['assignments', orgId, client.id, client.reassignedAt], (api) =>
    api.readAssignments(orgId, client.id),
  );
  if (query.data?.length === 0) return null;
  return (
    <PagedGroup
      title="Assignment history"
      items={query.data ?? []}
      renderItem={(entry) => <AssignmentRow key={entry.id} orgId={orgId} entry={entry} />}
    >
      {!query.data && <QueryStatusItem query={query} />}
    </PagedGroup>
  );
}
