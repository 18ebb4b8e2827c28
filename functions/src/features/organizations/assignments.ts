import {
  type Assignment,
  assignmentSchema,
  type Client,
  type ClientAssignment,
  type ClientReader,
  clientSchema,
  createId,
  getPoolIndexFields,
  getRemainingCapacity,
  getUnitPath,
  type Membership,
  type OrgUnit,
} from '@cuemark/domain';
import type { Query } from 'firebase-admin/firestore';
import { addSyncStamp, parseRecord, parseRecords } from '../../data/common/records';
import { recordAccessChanges } from '../../data/organizations/accessChanges';
import { type OrganizationSession, readMembersWithRoles } from './session';

/** A member as the receiver of clients. */
export interface Assignee {
  userId: string;
  unitPath: string[];
  remainingCapacity: number;
}

export function queryAssignedClients(session: OrganizationSession, userId: string): Query {
  // Tombstones keep `assigneeId` and lack `workspace`.
  return session.getCollection('clients').where('assigneeId', '==', userId).where('workspace', '==', 'org');
}

/** Counting in the transaction serialises concurrent assignments to one member. */
export async function readAssignee(
  session: OrganizationSession,
  { userId, unitId }: Membership,
  units: readonly OrgUnit[],
): Promise<Assignee> {
  const { count } = (await session.transaction.get(queryAssignedClients(session, userId).count())).data();
  return {
    userId,
    unitPath: getUnitPath(units, unitId),
    remainingCapacity: getRemainingCapacity(count, session.organization),
  };
}

/** Omits the clients that do not exist. */
export async function readClients(
  session: OrganizationSession,
  clientIds: readonly string[],
): Promise<Client[]> {
  const references = [...new Set(clientIds)].map((id) => session.getCollection('clients').doc(id));
  const snapshots = await session.transaction.getAll(...references);
  return snapshots.flatMap((snapshot) => parseRecord(clientSchema, snapshot) ?? []);
}

export async function readHistory(session: OrganizationSession, clientId: string): Promise<Assignment[]> {
  const query = session.getCollection('assignments').where('clientId', '==', clientId);
  return parseRecords(assignmentSchema, await session.transaction.get(query));
}

export function readSupervisors(session: OrganizationSession): Promise<Membership[]> {
  return readMembersWithRoles(session, ['manager', 'admin']);
}

/** A null `assignee` is the pool. */
export function getAssignmentFields(client: Client, assignee: Assignee | null) {
  const assigneeId = assignee?.userId ?? null;
  return {
    ownerId: assigneeId,
    assigneeId,
    unitPath: assignee?.unitPath ?? [],
    inPool: assignee === null,
    ...getPoolIndexFields(client, assignee === null),
  };
}

export function stageHistoryEntry(session: OrganizationSession, fields: Omit<Assignment, 'id' | 'at'>): void {
  const entry: Assignment = { ...fields, id: createId(), at: session.now };
  session.transaction.create(session.getCollection('assignments').doc(entry.id), entry);
}

export function stageAccessChanges(
  session: OrganizationSession,
  before: Client,
  after: ClientAssignment,
  supervisors: readonly ClientReader[],
): void {
  const { id: clientId, assigneeId, unitPath } = before;
  const readers = [...supervisors];
  if (assigneeId !== null && !readers.some(({ userId }) => userId === assigneeId)) {
    readers.push({ userId: assigneeId, role: 'member', unitId: unitPath.at(-1) ?? '' });
  }
  const change = { orgId: session.organization.id, clientId, before, after, members: readers };
  for (const userId of recordAccessChanges(session.firestore, session.transaction, change))
    session.restrictedUserIds.add(userId);
}

interface Reassignment extends Pick<Assignment, 'kind' | 'actorId'> {
  assignee: Assignee | null;
  supervisors: readonly ClientReader[];
  reassignedAt?: number;
}

/** Writes the client, its history and the access changes. Checks neither permission nor capacity. */
export function stageReassignment(
  session: OrganizationSession,
  client: Client,
  { assignee, supervisors, kind, actorId, reassignedAt = session.now }: Reassignment,
): void {
  const { id: clientId, assigneeId: previousAssigneeId } = client;
  const fields = getAssignmentFields(client, assignee);
  session.transaction.update(
    session.getCollection('clients').doc(clientId),
    // Includes the fields that `parseRecord` repaired, because devices skip a malformed document.
    addSyncStamp({ ...client, ...fields, reassignedAt }),
  );
  stageHistoryEntry(session, {
    clientId,
    kind,
    actorId,
    previousAssigneeId,
    assigneeId: fields.assigneeId,
    heldSince: client.reassignedAt ?? client.createdAt,
  });
  stageAccessChanges(session, client, fields, supervisors);
}
