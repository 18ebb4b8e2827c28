import {
  type AccessChange,
  type ClientAssignment,
  type ClientReader,
  getAccessChangesPath,
  isClientReplicated,
} from '@cuemark/domain';
import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { addSyncStamp } from '../common/records';

/** A transaction or a write batch. */
interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData): unknown;
}

interface ClientReassignment extends AccessChange {
  before: ClientAssignment;
  after: ClientAssignment;
  /** At least the previous assignee, the managers and the admins. */
  members: readonly ClientReader[];
}

/**
 * Tells each member whose devices replicate `before` but not `after` to evict the client. Call it in the
 * commit that changes the assignment. New readers need no record, as the client enters their feed.
 * Returns the ids of those members.
 */
export function recordAccessChanges(
  firestore: Firestore,
  writer: DocumentWriter,
  { orgId, clientId, before, after, members }: ClientReassignment,
): string[] {
  const userIds = members
    .filter((member) => isClientReplicated(member, before) && !isClientReplicated(member, after))
    .map(({ userId }) => userId);
  for (const userId of userIds) {
    const reference = firestore.doc(`${getAccessChangesPath(userId)}/${orgId}_${clientId}`);
    writer.set(reference, addSyncStamp({ orgId, clientId } satisfies AccessChange));
  }
  return userIds;
}
