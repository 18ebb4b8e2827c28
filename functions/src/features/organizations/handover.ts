import {
  clientSchema,
  getChildCollections,
  getMembershipId,
  getOrganizationPath,
  MAX_ASSIGNMENT_BATCH_SIZE,
  type Note,
} from '@cuemark/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { removeInaccessibleAnswers } from '../../data/assistant/history';
import type { ServerContext } from '../../data/common/context';
import { logFailure } from '../../data/common/logFailure';
import { addSyncStamp, parseRecords, readPages } from '../../data/common/records';
import { MEDIA_COLLECTIONS, removeMedia } from '../../data/cleanup/cleanupTasks';
import { queryAssignedClients, readAssignee, readSupervisors, stageReassignment } from './assignments';
import { getOrganizationCollection } from '../../data/organizations/membership';
import { findMember, type OrganizationSession, readUnits, runAsServer } from './session';

export const HANDOVERS = 'handovers';
/** Firestore's limit of values in an `in` filter. */
const PARENT_PAGE_SIZE = 30;
const TOMBSTONE_PAGE_SIZE = 500;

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

/** Returns whether clients may remain. */
async function handOverClientPage(
  session: OrganizationSession,
  { memberId, actorId, successorId }: Handover,
): Promise<boolean> {
  const query = queryAssignedClients(session, memberId).limit(MAX_ASSIGNMENT_BATCH_SIZE);
  const clients = parseRecords(clientSchema, await session.transaction.get(query));
  const supervisors = await readSupervisors(session);
  const member = successorId === null ? null : await findMember(session, successorId);
  const successor = member && (await readAssignee(session, member, await readUnits(session)));
  clients.forEach((client, index) => {
    const assignee = successor && index < successor.remainingCapacity ? successor : null;
    stageReassignment(session, client, { assignee, supervisors, kind: 'handed_over', actorId });
  });
  return clients.length === MAX_ASSIGNMENT_BATCH_SIZE;
}

async function readNewOwnerId(
  session: OrganizationSession,
  { actorId, successorId }: Handover,
): Promise<string> {
  return (await findMember(session, successorId ?? actorId))?.userId ?? session.organization.ownerId;
}

/** Returns whether records of `name` may remain. */
async function handOverParentPage(
  session: OrganizationSession,
  handover: Handover,
  name: keyof typeof CHANGES_BY_PARENT_NAME,
): Promise<boolean> {
  const { transaction } = session;
  const changes = CHANGES_BY_PARENT_NAME[name];
  const query = session
    .getCollection(name)
    .where('ownerId', '==', handover.memberId)
    .where('workspace', '==', 'org');
  const { docs: parents } = await transaction.get(query.limit(PARENT_PAGE_SIZE).select());
  if (parents.length === 0) return false;
  const parentIds = parents.map(({ id }) => id);
  const childSnapshots = await Promise.all(
    getChildCollections(name).map(({ collection, field }) =>
      transaction.get(session.getCollection(collection).where(field, 'in', parentIds).select('ownerId')),
    ),
  );
  const ownerId = await readNewOwnerId(session, handover);
  for (const { ref } of parents) transaction.update(ref, addSyncStamp({ ...changes, ownerId }));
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

const HANDOVER_STEPS: (typeof handOverClientPage)[] = [
  handOverClientPage,
  (session, handover) => handOverParentPage(session, handover, 'products'),
  (session, handover) => handOverParentPage(session, handover, 'notes'),
  handOverCorrectionTombstonePage,
];

async function handOverRecords(context: ServerContext, handover: Handover): Promise<void> {
  for (const handOverPage of HANDOVER_STEPS) {
    let hasNextPage = true;
    while (hasNextPage) {
      hasNextPage = await runAsServer(context, handover.orgId, async (session) => {
        const hasRejoined = (await findMember(session, handover.memberId)) !== null;
        return !hasRejoined && handOverPage(session, handover);
      });
    }
  }
}

async function removeOrganizationData(context: ServerContext, orgId: string): Promise<void> {
  const { firestore } = context;
  for (const name of MEDIA_COLLECTIONS) {
    const records = getOrganizationCollection(firestore, orgId, name).select('remoteUrl', 'isTombstone');
    for await (const page of readPages(records)) await removeMedia(context, page);
  }
  await firestore.recursiveDelete(firestore.doc(getOrganizationPath(orgId)));
}

/** Never rejects: a failed handover stays stored, and the daily job runs it again. */
export async function runHandover(context: ServerContext, handover: Handover): Promise<void> {
  try {
    await removeInaccessibleAnswers(context.firestore, { orgId: handover.orgId, userId: handover.memberId });
    if (handover.deletesOrganization) await removeOrganizationData(context, handover.orgId);
    else await handOverRecords(context, handover);
    await getHandoverReference(context.firestore, handover).delete();
  } catch (error) {
    logFailure('runHandover', error, { orgId: handover.orgId, userId: handover.memberId });
  }
}
