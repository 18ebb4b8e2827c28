import {
  clientSchema,
  getMembershipId,
  getOrganizationPath,
  MAX_ASSIGNMENT_BATCH_SIZE,
} from '@cuemark/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { removeInaccessibleAnswers } from '../assistant/history';
import type { ServerContext } from '../common/context';
import { addSyncStamp, isLiveRecord, parseRecords, readPages } from '../common/records';
import { MEDIA_COLLECTIONS, removeMedia } from '../sync/cleanupTasks';
import { queryAssignedClients, readAssignee, readSupervisors, stageReassignment } from './assignments';
import { getOrganizationCollection } from './membership';
import { findMember, type OrganizationSession, readUnits, runAsServer } from './session';

export const HANDOVERS = 'handovers';
/** Firestore's limit of values in an `in` filter. */
const PRODUCT_PAGE_SIZE = 30;

/** What remains to be done after a membership ended. Stored until it has succeeded. */
export interface Handover {
  orgId: string;
  memberId: string;
  actorId: string;
  /** Receives the products, and the clients up to the claim limit. */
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

/** Returns whether products may remain. */
async function handOverProductPage(
  session: OrganizationSession,
  { memberId, actorId, successorId }: Handover,
): Promise<boolean> {
  const { transaction, organization } = session;
  const ownProducts = session
    .getCollection('products')
    .where('ownerId', '==', memberId)
    .where('workspace', '==', 'org');
  const { docs: products } = await transaction.get(ownProducts.limit(PRODUCT_PAGE_SIZE).select());
  if (products.length === 0) return false;
  const { docs: attachments } = await transaction.get(
    session.getCollection('attachments').where(
      'productId',
      'in',
      products.map(({ id }) => id),
    ),
  );
  const ownerId = (await findMember(session, successorId ?? actorId))?.userId ?? organization.ownerId;
  for (const { ref } of [...products, ...attachments].filter(isLiveRecord)) {
    transaction.update(ref, addSyncStamp({ ownerId }));
  }
  return products.length === PRODUCT_PAGE_SIZE;
}

async function handOverRecords(context: ServerContext, handover: Handover): Promise<void> {
  for (const handOverPage of [handOverClientPage, handOverProductPage]) {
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
    console.error(`Handover of memberId ${handover.memberId} in orgId ${handover.orgId} failed:`, error);
  }
}
