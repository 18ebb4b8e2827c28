import {
  clientSchema,
  type ClientStatus,
  computeRisk,
  createRiskContext,
  getChildCollections,
  getMembershipId,
  getOrganizationPath,
  MAX_ASSIGNMENT_BATCH_SIZE,
  type Note,
  splitIntoBatches,
} from '@cuemark/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { removeInaccessibleAnswers } from '../../data/assistant/history';
import { removeWorkspace } from '../../data/cleanup/removeWorkspace';
import type { ServerContext } from '../../data/common/context';
import { logFailure } from '../../data/common/logFailure';
import { addSyncStamp, parseRecords } from '../../data/common/records';
import { runCleanupTask, stageRemoval, type StoredCleanupTask } from '../../data/cleanup/cleanupTasks';
import {
  queryAssignedClients,
  readAssignee,
  readClients,
  readSupervisors,
  stageReassignment,
} from './assignments';
import { findMember, type OrganizationSession, readUnits, runAsServer } from './session';

export const HANDOVERS = 'handovers';
/** Firestore's limit of values in an `in` filter. */
const PARENT_PAGE_SIZE = 30;
const TOMBSTONE_PAGE_SIZE = 500;
const RANK_BY_STATUS: Record<ClientStatus, number> = { lead: 0, active: 0, won: 1, lost: 2 };

/** Records that change their owner together with their children, which only the parent's owner may write. */
const CHANGES_BY_PARENT_NAME = { products: {}, notes: { isHandedOver: true } satisfies Partial<Note> };

/** What remains to be done after a membership ended. Stored until it has succeeded. */
export interface Handover {
  orgId: string;
  memberId: string;
  actorId: string;
  /** Receives the products and notes, and the clients up to the claim limit. */
  successorId: string | null;
  /** The member was the last one, so the organisation's data is deleted. */
  deletesOrganization: boolean;
}

export function getHandoverReference(firestore: Firestore, { orgId, memberId }: Handover): DocumentReference {
  return firestore.collection(HANDOVERS).doc(getMembershipId(orgId, memberId));
}

/** Open clients come first, and among them those at the highest risk. */
async function readRankedClientIds(session: OrganizationSession, memberId: string): Promise<string[]> {
  const riskContext = createRiskContext(session.organization, session.now);
  return parseRecords(clientSchema, await queryAssignedClients(session, memberId).get())
    .map((client) => ({
      id: client.id,
      rank: RANK_BY_STATUS[client.status],
      ...computeRisk(client, riskContext),
    }))
    .sort((left, right) => left.rank - right.rank || right.riskScore - left.riskScore)
    .map(({ id }) => id);
}

async function handOverClients(
  session: OrganizationSession,
  { memberId, actorId, successorId }: Handover,
  clientIds: readonly string[],
): Promise<void> {
  const clients = (await readClients(session, clientIds)).filter(({ assigneeId }) => assigneeId === memberId);
  const supervisors = await readSupervisors(session);
  const member = successorId === null ? null : await findMember(session, successorId);
  const successor = member && (await readAssignee(session, member, await readUnits(session)));
  clients.forEach((client, index) => {
    const assignee = successor && index < successor.remainingCapacity ? successor : null;
    stageReassignment(session, client, { assignee, supervisors, kind: 'handed_over', actorId });
  });
}

async function readNewOwnerId(
  session: OrganizationSession,
  { actorId, successorId }: Handover,
): Promise<string> {
  return (await findMember(session, successorId ?? actorId))?.userId ?? session.organization.ownerId;
}

/** A record in its owner's Trash is removed instead, and adds to `cleanupTasks`. Returns whether records may remain. */
async function handOverParentPage(
  session: OrganizationSession,
  handover: Handover,
  name: keyof typeof CHANGES_BY_PARENT_NAME,
  cleanupTasks: StoredCleanupTask[],
): Promise<boolean> {
  const { transaction } = session;
  const changes = CHANGES_BY_PARENT_NAME[name];
  const query = session
    .getCollection(name)
    .where('ownerId', '==', handover.memberId)
    .where('workspace', '==', 'org');
  const { docs: parents } = await transaction.get(query.limit(PARENT_PAGE_SIZE));
  if (parents.length === 0) return false;
  const parentIds = parents.map(({ id }) => id);
  const childSnapshots = await Promise.all(
    getChildCollections(name).map(({ collection, field }) =>
      transaction.get(session.getCollection(collection).where(field, 'in', parentIds).select('ownerId')),
    ),
  );
  const ownerId = await readNewOwnerId(session, handover);
  for (const parent of parents) {
    if (typeof parent.get('deletedAt') === 'number') {
      const task = stageRemoval(
        transaction,
        parent,
        { userId: handover.memberId, orgId: handover.orgId },
        name,
      );
      if (task) cleanupTasks.push(task);
    } else transaction.update(parent.ref, addSyncStamp({ ...changes, ownerId }));
  }
  for (const child of childSnapshots.flatMap(({ docs }) => docs)) {
    if (child.get('ownerId') === handover.memberId) transaction.update(child.ref, addSyncStamp({ ownerId }));
  }
  return parents.length === PARENT_PAGE_SIZE;
}

/**
 * A correction's id derives from its segment, and only a tombstone's owner can write over it. Returns whether
 * tombstones may remain.
 */
async function handOverCorrectionTombstonePage(
  session: OrganizationSession,
  handover: Handover,
): Promise<boolean> {
  const query = session
    .getCollection('corrections')
    .where('ownerId', '==', handover.memberId)
    .where('isTombstone', '==', true);
  const { docs: tombstones } = await session.transaction.get(query.limit(TOMBSTONE_PAGE_SIZE).select());
  const ownerId = await readNewOwnerId(session, handover);
  for (const { ref } of tombstones) session.transaction.update(ref, { ownerId });
  return tombstones.length === TOMBSTONE_PAGE_SIZE;
}

/** One transaction of a handover. It is repeated while it resolves to true. */
type HandoverStep = (
  session: OrganizationSession,
  cleanupTasks: StoredCleanupTask[],
) => Promise<boolean | void>;

async function handOverRecords(context: ServerContext, handover: Handover): Promise<void> {
  const { orgId, memberId } = handover;

  async function runStep(handOverPage: HandoverStep): Promise<void> {
    const page = await runAsServer(context, orgId, async (session) => {
      const cleanupTasks: StoredCleanupTask[] = [];
      const hasRejoined = (await findMember(session, memberId)) !== null;
      return { cleanupTasks, hasNextPage: !hasRejoined && (await handOverPage(session, cleanupTasks)) };
    });
    await Promise.all(page.cleanupTasks.map((task) => runCleanupTask(context, task)));
    if (page.hasNextPage) await runStep(handOverPage);
  }

  const rankedIds = await runAsServer(context, orgId, (session) => readRankedClientIds(session, memberId));
  for (const clientIds of splitIntoBatches(rankedIds, MAX_ASSIGNMENT_BATCH_SIZE)) {
    await runStep((session) => handOverClients(session, handover, clientIds));
  }
  await runStep((session, tasks) => handOverParentPage(session, handover, 'products', tasks));
  await runStep((session, tasks) => handOverParentPage(session, handover, 'notes', tasks));
  await runStep((session) => handOverCorrectionTombstonePage(session, handover));
}

/** Never rejects: a failed handover stays stored, and the daily job runs it again. */
export async function runHandover(context: ServerContext, handover: Handover): Promise<void> {
  try {
    await removeInaccessibleAnswers(context.firestore, { orgId: handover.orgId, userId: handover.memberId });
    if (handover.deletesOrganization) await removeWorkspace(context, getOrganizationPath(handover.orgId));
    else await handOverRecords(context, handover);
    await getHandoverReference(context.firestore, handover).delete();
  } catch (error) {
    logFailure('runHandover', error, { orgId: handover.orgId, userId: handover.memberId });
  }
}
