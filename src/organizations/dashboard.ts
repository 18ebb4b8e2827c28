import {
  type CalendarDate,
  getResourceUsePercent,
  groupBy,
  isFollowUpOverdue,
  type Membership,
  MINUTE_MS,
  type Note,
  type PoolRules,
  type Priority,
  sumBy,
} from '@cuemark/domain';
import type { ClientSummary } from '../clients';
import { compareText } from '../utils/compareText';

export type PriorityGroups = Record<Priority, ClientSummary[]>;

export interface MemberWorkload {
  member: Membership;
  clients: ClientSummary[];
  resourceUsePercent: number;
  recordingMinutes: number;
  /** The clients that the member's recordings are linked to. */
  recordedClientIds: string[];
}

export interface Dashboard {
  clientsByRisk: PriorityGroups;
  /** The highest risk first, which is also the order of priority; then the longest overdue. */
  overdueClients: ClientSummary[];
  overdueByPriority: PriorityGroups;
  /** The highest client count first. */
  workloads: MemberWorkload[];
}

interface DashboardInput {
  orgId: string;
  /** The members of the manager's subtree, and their clients. */
  members: readonly Membership[];
  clients: readonly ClientSummary[];
  /** Only this organisation's notes outside the trash count, and none that a former member recorded. */
  notes: readonly Note[];
  rules: PoolRules;
  today: CalendarDate;
}

function groupByPriority(clients: readonly ClientSummary[]): PriorityGroups {
  const groups: PriorityGroups = { high: [], medium: [], low: [] };
  for (const summary of clients) groups[summary.risk.priority].push(summary);
  return groups;
}

export function buildDashboard({ orgId, members, clients, notes, rules, today }: DashboardInput): Dashboard {
  const overdueClients = clients
    .filter(({ client }) => isFollowUpOverdue(client, today))
    .sort(
      (left, right) =>
        right.risk.riskScore - left.risk.riskScore ||
        compareText(left.client.nextFollowUpAt ?? '', right.client.nextFollowUpAt ?? ''),
    );
  const clientsByAssigneeId = groupBy(clients, ({ client }) => client.assigneeId);
  const recordingsByOwnerId = groupBy(
    notes.filter(
      (note) => note.orgId === orgId && note.deletedAt === null && note.durationMs > 0 && !note.isHandedOver,
    ),
    ({ ownerId }) => ownerId,
  );
  const workloads = members.map((member): MemberWorkload => {
    const assignedClients = clientsByAssigneeId.get(member.userId) ?? [];
    const recordings = recordingsByOwnerId.get(member.userId) ?? [];
    return {
      member,
      clients: assignedClients,
      resourceUsePercent: getResourceUsePercent(assignedClients.length, rules),
      recordingMinutes: Math.ceil(sumBy(recordings, ({ durationMs }) => durationMs) / MINUTE_MS),
      recordedClientIds: recordings.flatMap(({ clientId }) => clientId ?? []),
    };
  });
  return {
    clientsByRisk: groupByPriority(clients),
    overdueClients,
    overdueByPriority: groupByPriority(overdueClients),
    workloads: workloads.sort((left, right) => right.clients.length - left.clients.length),
  };
}
