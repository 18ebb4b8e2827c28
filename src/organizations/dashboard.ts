import {
  type CalendarDate,
  type FigureContext,
  FigureTally,
  getResourceUsePercent,
  groupBy,
  isFollowUpOverdue,
  type Membership,
  type MemberSummary,
  memoizeByRecord,
  MINUTE_MS,
  type Note,
  type PoolRules,
  sumBy,
} from '@cuemark/domain';
import { type ClientSummary, tallyClients } from '../clients';
import { compareText } from '../utils/compareText';

type TallyByMemberId = ReadonlyMap<string | null, FigureTally>;

export interface MemberWorkload {
  member: Membership;
  tally: FigureTally;
  clientCount: number;
  resourceUsePercent: number;
  recordings: Note[];
  recordingMinutes: number;
}

export interface Dashboard {
  tally: FigureTally;
  /** The highest client count first. */
  workloads: MemberWorkload[];
}

interface DashboardInput {
  orgId: string;
  /** The members of the manager's subtree, and the figures of their clients. */
  members: readonly Membership[];
  tallyByMemberId: TallyByMemberId;
  /** Only this organisation's notes outside the trash count, and none that a former member recorded. */
  notes: readonly Note[];
  rules: PoolRules;
}

const getTallyCache = memoizeByRecord(
  (_context: FigureContext) => new Map<string | null, { clients: ClientSummary[]; tally: FigureTally }>(),
);

function getAssigneeTally(assigneeId: string | null, clients: ClientSummary[], context: FigureContext) {
  const cache = getTallyCache(context);
  const entry = cache.get(assigneeId);
  if (
    entry?.clients.length === clients.length &&
    entry.clients.every((item, index) => item === clients[index])
  )
    return entry.tally;
  const tally = tallyClients(clients, context);
  cache.set(assigneeId, { clients, tally });
  return tally;
}

/** With the same `context`, only an assignee whose clients have changed is counted again. */
export function tallyByAssignee(clients: readonly ClientSummary[], context: FigureContext): TallyByMemberId {
  const groups = [...groupBy(clients, ({ client }) => client.assigneeId)];
  return new Map(groups.map(([id, group]) => [id, getAssigneeTally(id, group, context)]));
}

export function tallySummaries(summaries: readonly MemberSummary[]): TallyByMemberId {
  return new Map(summaries.map(({ userId, figures }) => [userId, new FigureTally().addFigures(figures)]));
}

export function getRecordingMinutes(recordings: readonly Note[]): number {
  return Math.ceil(sumBy(recordings, ({ durationMs }) => durationMs) / MINUTE_MS);
}

/** The highest risk first, which is also the order of priority; then the longest overdue. */
export function getOverdueClients(clients: readonly ClientSummary[], today: CalendarDate): ClientSummary[] {
  return clients
    .filter(({ client }) => isFollowUpOverdue(client, today))
    .sort(
      (left, right) =>
        right.risk.riskScore - left.risk.riskScore ||
        compareText(left.client.nextFollowUpAt ?? '', right.client.nextFollowUpAt ?? ''),
    );
}

export function buildDashboard({ orgId, members, tallyByMemberId, notes, rules }: DashboardInput): Dashboard {
  const recordingsByOwnerId = groupBy(
    notes.filter(
      (note) => note.orgId === orgId && note.deletedAt === null && note.durationMs > 0 && !note.isHandedOver,
    ),
    ({ ownerId }) => ownerId,
  );
  const workloads = members.map((member): MemberWorkload => {
    const tally = tallyByMemberId.get(member.userId) ?? new FigureTally();
    const clientCount = tally.getFigure('all').count;
    const recordings = recordingsByOwnerId.get(member.userId) ?? [];
    return {
      member,
      tally,
      clientCount,
      resourceUsePercent: getResourceUsePercent(clientCount, rules),
      recordings,
      recordingMinutes: getRecordingMinutes(recordings),
    };
  });
  const teamTally = new FigureTally();
  for (const tally of tallyByMemberId.values()) teamTally.addFigures(tally.listFigures());
  return {
    tally: teamTally,
    workloads: workloads.sort((left, right) => right.clientCount - left.clientCount),
  };
}

/** The highest open value first. */
export function sortWorkloadsByValue(workloads: readonly MemberWorkload[]): MemberWorkload[] {
  const getOpenValue = ({ tally }: MemberWorkload) => Number(tally.getFigure('open').value);
  return [...workloads].sort((left, right) => getOpenValue(right) - getOpenValue(left));
}
