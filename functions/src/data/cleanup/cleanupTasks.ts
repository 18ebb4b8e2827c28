import {
  type CollectionName,
  getDependentCollections,
  getPrivateScope,
  getWriter,
  isCollectionName,
  type Scope,
} from '@cuemark/domain';
import type { DocumentReference, DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';
import { removeAnswersBySource } from '../assistant/history';
import { getIndexReference } from '../assistant/indexEntries';
import type { ServerContext } from '../common/context';
import { logFailure } from '../common/logFailure';
import {
  addSyncStamp,
  createTombstone,
  getScopeCollection,
  isLiveRecord,
  isRemovedRecord,
  readPages,
  TOMBSTONE_FIELDS,
} from '../common/records';
import { removeStoredFile } from '../ledgers/storageQuota';
import { resolveRemoteUrl } from '../media/mediaRecords';

export const CLEANUP_TASKS = 'cleanupTasks';
export const MEDIA_COLLECTIONS = ['notes', 'attachments'];

/** What remains to be removed after a record became a tombstone. Stored until it has succeeded. */
export interface CleanupTask {
  /** `userId` is the record's owner. */
  scope: Scope;
  collection: CollectionName;
  recordId: string;
  remoteUrl: string | null;
}

export interface StoredCleanupTask {
  reference: DocumentReference;
  task: CleanupTask;
}

/** Transcript pages are large, and a deleted document counts towards the size of its commit. */
const PAGE_SIZE = 50;
/** The fields that a cleanup reads. */
const FIELD_MASK = [...TOMBSTONE_FIELDS, 'isTombstone', 'movedTo', 'mergedInto', 'remoteUrl'];

interface Dependent {
  transaction: Transaction;
  snapshot: DocumentSnapshot;
  /** The removed record's document, which no longer exists once the tombstone has expired. */
  tombstone: DocumentSnapshot;
}

/** Changes the live documents of `query` while `parent` is removed: another device's edit can restore it at any time. */
async function changeDependents(
  context: ServerContext,
  parent: DocumentReference,
  query: Query,
  stageChange: (dependent: Dependent) => StoredCleanupTask | null,
): Promise<void> {
  for await (const page of readPages(query.select('isTombstone'), PAGE_SIZE)) {
    const references = page.filter(isLiveRecord).map(({ ref }) => ref);
    if (references.length === 0) continue;
    const tasks = await context.firestore.runTransaction(async (transaction) => {
      const [tombstone, ...snapshots] = await transaction.getAll(parent, ...references, {
        fieldMask: FIELD_MASK,
      });
      if (!tombstone || !isRemovedRecord(tombstone)) return [];
      return snapshots
        .filter(isLiveRecord)
        .flatMap((snapshot) => stageChange({ transaction, snapshot, tombstone }) ?? []);
    });
    for (const task of tasks) await runCleanupTask(context, task);
  }
}

/** The device that wrote such a child restores its parent with the next push. */
function isWrittenAfterRemoval({ snapshot, tombstone }: Dependent): boolean {
  return !!snapshot.updateTime && !!tombstone.updateTime && snapshot.updateTime > tombstone.updateTime;
}

/** Returns false when it kept a child that was written after the removal. */
async function removeDependents(
  context: ServerContext,
  { scope, collection, recordId }: CleanupTask,
  parent: DocumentReference,
): Promise<boolean> {
  const { firestore } = context;
  const privateScope = getPrivateScope(scope.userId);
  let isComplete = true;
  const findBy = (name: string, field: string, location: Scope) =>
    getScopeCollection(firestore, location, name).where(field, '==', recordId);
  const findDependents = (location: Scope) =>
    getDependentCollections(collection).map((child) => findBy(child.collection, child.field, location));

  function stageDependentRemoval(dependent: Dependent, location: Scope): StoredCleanupTask | null {
    const { transaction, snapshot } = dependent;
    const name = snapshot.ref.parent.id;
    if (!isCollectionName(name)) transaction.delete(snapshot.ref);
    else if (getWriter(name, location.orgId) === 'owner' && isWrittenAfterRemoval(dependent))
      isComplete = false;
    else return stageRemoval(transaction, snapshot, location, name);
    return null;
  }
  const removeAll = (location: Scope, queries: Query[]) =>
    Promise.all(
      queries.map((query) =>
        changeDependents(context, parent, query, (dependent) => stageDependentRemoval(dependent, location)),
      ),
    );

  await removeAnswersBySource(firestore, [parent.path]);
  await removeAll(scope, findDependents(scope));

  if (collection === 'notes') {
    await removeAll(privateScope, [
      // A child that was pushed while its note moved has stayed in the owner's private workspace.
      ...(scope.orgId === null ? [] : findDependents(privateScope)),
      findBy('suggestionDecisions', 'noteId', privateScope),
      // A running job still has to return its credits.
      findBy('jobs', 'id', privateScope).where('status', 'in', ['processed', 'failed']),
    ]);
  } else if (collection === 'attachments') {
    await getScopeCollection(firestore, scope, 'attachmentTexts').doc(recordId).delete();
    await getIndexReference(firestore, scope, collection, recordId).delete();
  } else if (collection === 'clients') {
    await changeDependents(context, parent, findBy('notes', 'clientId', scope), stageNoteLink);
  }
  return isComplete;
}

/** The note of a removed client is linked to the client that it was merged into, or to none. */
function stageNoteLink({ transaction, snapshot, tombstone }: Dependent): null {
  if (snapshot.get('clientId') === tombstone.id)
    transaction.update(
      snapshot.ref,
      addSyncStamp({ clientId: (tombstone.get('mergedInto') as unknown) ?? null }),
    );
  return null;
}

/** Replaces a record with its tombstone. Pass the result to `runCleanupTask` after the commit. */
export function stageRemoval(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  scope: Scope,
  collection: CollectionName,
): StoredCleanupTask | null {
  transaction.set(snapshot.ref, createTombstone({ ...snapshot.data(), id: snapshot.id }));
  const hasMedia = MEDIA_COLLECTIONS.includes(collection);
  if (!hasMedia && getDependentCollections(collection).length === 0) return null;
  const task = {
    scope,
    collection,
    recordId: snapshot.id,
    remoteUrl: hasMedia ? resolveRemoteUrl(snapshot) : null,
  };
  const reference = snapshot.ref.firestore.collection(CLEANUP_TASKS).doc();
  transaction.create(reference, task);
  return { reference, task };
}

/** Never rejects: a failed or incomplete task stays stored, and the daily purge runs it again. */
export async function runCleanupTask(
  context: ServerContext,
  { reference, task }: StoredCleanupTask,
): Promise<void> {
  try {
    const current = await getScopeCollection(context.firestore, task.scope, task.collection)
      .doc(task.recordId)
      .get();
    // An edit from another device can have restored the record since.
    const isRestored = !isRemovedRecord(current);
    if (task.remoteUrl !== null && !(isRestored && resolveRemoteUrl(current) === task.remoteUrl)) {
      await removeStoredFile(context, task.remoteUrl);
    }
    if (isRestored || (await removeDependents(context, task, current.ref))) await reference.delete();
  } catch (error) {
    logFailure('runCleanupTask', error, { jobId: reference.id, recordId: task.recordId });
  }
}
