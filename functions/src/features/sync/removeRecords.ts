import {
  clientSchema,
  createCommonError,
  getChildCollections,
  getVersionKey,
  getWriter,
  isScopeDocument,
  type RemovalResult,
  type RemoveRecordsInput,
  type Scope,
} from '@cuemark/domain';
import type { DocumentData, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { getScopeCollection, isLiveRecord, parseRecord } from '../../data/common/records';
import { runCleanupTask, stageRemoval, type StoredCleanupTask } from '../../data/cleanup/cleanupTasks';
import { prepareClientArchive } from '../../data/organizations/clientArchive';
import { requireMembership } from '../../data/organizations/membership';
import type { RemovalHook } from '../hooks';

/** The ids among `records` that have a child in a version that the caller had not seen. */
async function findParentsOfUnseenChildren(
  firestore: Firestore,
  transaction: Transaction,
  scope: Scope,
  { collection, records }: RemoveRecordsInput,
): Promise<string[]> {
  const children = getChildCollections(collection).filter(
    (child) => getWriter(child.collection, scope.orgId) === 'owner',
  );
  const checks = records.flatMap(({ id, childVersions }) =>
    (childVersions ? children : []).map(async (child) => {
      const query = getScopeCollection(firestore, scope, child.collection).where(child.field, '==', id);
      const { docs } = await transaction.get(query.select('updatedAt', 'isTombstone'));
      const seenVersions = new Set(childVersions);
      const isSeen = docs
        .filter(isLiveRecord)
        .every((snapshot) => seenVersions.has(getVersionKey({ ...snapshot.data(), id: snapshot.id })));
      return isSeen ? [] : [id];
    }),
  );
  return (await Promise.all(checks)).flat();
}

/** Null unless `snapshot` is an organisation's client. */
async function prepareArchive(
  context: ServerContext,
  transaction: Transaction,
  { userId, orgId }: Scope,
  snapshot: DocumentSnapshot,
) {
  if (orgId === null || snapshot.ref.parent.id !== 'clients') return null;
  const client = parseRecord(clientSchema, snapshot);
  return client && prepareClientArchive(context, transaction, { userId, orgId }, client);
}

/** Idempotent. Removes the caller's own records with their media and dependents. */
export async function removeRecords(
  context: ServerContext,
  userId: string,
  input: RemoveRecordsInput,
  hooks: readonly RemovalHook[] = [],
): Promise<{ results: RemovalResult[] }> {
  const { firestore } = context;
  const { collection, orgId, records } = input;
  const scope = { userId, orgId };
  const refusal = createCommonError(
    'permission_denied',
    `userId ${userId} cannot remove ${collection} in orgId ${orgId}`,
  );
  if (getWriter(collection, orgId) !== 'owner' || isScopeDocument(collection)) throw refusal;
  const removalById = new Map(records.map((removal) => [removal.id, removal]));
  const references = [...removalById.keys()].map((id) =>
    getScopeCollection(firestore, scope, collection).doc(id),
  );

  const { results, tasks, removed, retainedIds } = await firestore.runTransaction(async (transaction) => {
    if (orgId !== null) await requireMembership(firestore, { orgId, userId }, 'member', transaction);
    const editedParentIds = await findParentsOfUnseenChildren(firestore, transaction, scope, input);
    const tasks: (StoredCleanupTask | null)[] = [];
    const removed: DocumentData[] = [];
    const retainedIds: string[] = [];
    const snapshots = await transaction.getAll(...references);
    const archives = await Promise.all(
      snapshots.map((snapshot) => prepareArchive(context, transaction, scope, snapshot)),
    );
    const results = snapshots.map((snapshot, index): RemovalResult => {
      const { id } = snapshot;
      const { updatedAt, mergedInto } = removalById.get(id) ?? {};
      const data = snapshot.data();
      if (data?.movedTo !== undefined) return { id, outcome: 'edited' };
      if (data && isLiveRecord(snapshot)) {
        if (data.ownerId !== userId)
          return { id, outcome: 'refused', code: refusal.code, userMessage: refusal.userMessage };
        if (data.updatedAt !== updatedAt || editedParentIds.includes(id)) return { id, outcome: 'edited' };
        const archive = archives[index];
        if (archive?.canAssigneeDelete === false) {
          retainedIds.push(id);
          // A released client leaves the caller's devices too.
          return { id, outcome: 'removed' };
        }
        archive?.stageArchive();
        tasks.push(stageRemoval(transaction, snapshot, scope, collection));
        // Only `mergeClients` redirects an organisation's client.
        if (mergedInto && orgId === null) transaction.update(snapshot.ref, { mergedInto });
      }
      if (data?.ownerId === userId) removed.push(data);
      return { id, outcome: 'removed' };
    });
    return { results, tasks, removed, retainedIds };
  });

  await Promise.all(tasks.filter((task) => task !== null).map((task) => runCleanupTask(context, task)));
  for (const runHook of hooks) await runHook({ scope, collection, records: removed, retainedIds });
  return { results };
}
