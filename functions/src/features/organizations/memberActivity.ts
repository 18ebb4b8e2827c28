import {
  ACTIVITY_PERIOD_DAYS,
  canManageUnit,
  DAY_MS,
  HOUR_MS,
  membershipSchema,
  orgUnitSchema,
  sumValues,
} from '@cuemark/domain';
import type { CollectionReference, DocumentSnapshot, Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { parseRecords } from '../../data/common/records';
import {
  assertPermitted,
  getOrganizationCollection,
  type MemberScope,
  requireMembership,
} from '../../data/organizations/membership';
import type { OrganizationSession } from './session';

/** One document per member, so that the dashboard's cost does not grow with the number of follow-ups. */
const MEMBER_ACTIVITY = 'memberActivity';

/** A member's follow-up count by hours since the Unix epoch. */
export type FollowUpCounts = Record<string, number>;

const getHourIndex = (timestamp: number) => Math.floor(timestamp / HOUR_MS);
const getFirstHourIndex = (now: number) => getHourIndex(now - ACTIVITY_PERIOD_DAYS * DAY_MS);

/** Drops the hours before the activity period. */
function parseFollowUpCounts(snapshot: DocumentSnapshot, now: number): FollowUpCounts {
  const entries = Object.entries((snapshot.get('followUpCountByHour') ?? {}) as FollowUpCounts);
  return Object.fromEntries(entries.filter(([hourIndex]) => Number(hourIndex) >= getFirstHourIndex(now)));
}

function queryRecentFollowUps(followUps: CollectionReference, authorId: string, now: number): Query {
  return followUps.where('authorId', '==', authorId).where('at', '>=', getFirstHourIndex(now) * HOUR_MS);
}

export function addFollowUpCount(counts: FollowUpCounts, at: number, delta: 1 | -1): void {
  counts[getHourIndex(at)] = (counts[getHourIndex(at)] ?? 0) + delta;
}

export async function readFollowUpCounts(
  session: OrganizationSession,
  userId: string,
): Promise<FollowUpCounts> {
  const snapshot = await session.transaction.get(session.getCollection(MEMBER_ACTIVITY).doc(userId));
  return parseFollowUpCounts(snapshot, session.now);
}

export function stageFollowUpCounts(
  session: OrganizationSession,
  userId: string,
  counts: FollowUpCounts,
): void {
  session.transaction.set(session.getCollection(MEMBER_ACTIVITY).doc(userId), {
    followUpCountByHour: counts,
  });
}

/** Reads, then writes. */
export async function recountFollowUps(session: OrganizationSession, userId: string): Promise<void> {
  const query = queryRecentFollowUps(session.getCollection('followUps'), userId, session.now).select('at');
  const counts: FollowUpCounts = {};
  for (const followUp of (await session.transaction.get(query)).docs) {
    addFollowUpCount(counts, Number(followUp.get('at')), 1);
  }
  stageFollowUpCounts(session, userId, counts);
}

/** Throws `permission_denied` unless the caller is a manager, and manages `memberId` when one is given. */
export async function readManagedMembers(
  { firestore }: ServerContext,
  scope: MemberScope,
  memberId: string | null = null,
) {
  const actor = await requireMembership(firestore, scope, 'manager');
  const readCollection = (name: string) => getOrganizationCollection(firestore, scope.orgId, name).get();
  const [unitSnapshot, memberSnapshot] = await Promise.all([
    readCollection('units'),
    readCollection('memberships'),
  ]);
  const units = parseRecords(orgUnitSchema, unitSnapshot);
  const members = parseRecords(membershipSchema, memberSnapshot);
  const memberIds = new Set(
    members.filter(({ unitId }) => canManageUnit(actor, unitId, units)).map(({ userId }) => userId),
  );
  assertPermitted(!memberId || memberIds.has(memberId), scope, `read the activity of memberId ${memberId}`);
  return { actor, memberIds };
}

export async function countFollowUps(context: ServerContext, userId: string, { orgId }: { orgId: string }) {
  const { memberIds } = await readManagedMembers(context, { orgId, userId });
  const { docs } = await getOrganizationCollection(context.firestore, orgId, MEMBER_ACTIVITY).get();
  const entries = docs
    .filter(({ id }) => memberIds.has(id))
    .map((snapshot) => {
      const counts = Object.values(parseFollowUpCounts(snapshot, context.now()));
      return [snapshot.id, sumValues(counts)] as const;
    });
  return { countByMemberId: Object.fromEntries(entries) };
}

export async function listContactedClients(
  context: ServerContext,
  userId: string,
  { orgId, memberId }: { orgId: string; memberId: string },
) {
  await readManagedMembers(context, { orgId, userId }, memberId);
  const followUps = getOrganizationCollection(context.firestore, orgId, 'followUps');
  const { docs } = await queryRecentFollowUps(followUps, memberId, context.now()).select('clientId').get();
  return { clientIds: [...new Set(docs.map((followUp) => String(followUp.get('clientId'))))] };
}
