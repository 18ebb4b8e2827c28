import {
  type CollectionName,
  getDependentCollections,
  getPrivateScope,
  getRecordPath,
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

export async function removeMedia(context: ServerContext, snapshots: DocumentSnapshot[]): Promise<void> {
  for (const snapshot of snapshots.filter(isLiveRecord)) {
    if (MEDIA_COLLECTIONS.includes(snapshot.ref.parent.id))
      await removeStoredFile(context, resolveRemoteUrl(snapshot));
  }
}

/** Media goes first, so that an interruption leaves the document that names it. */
async function removeDocuments(context: ServerContext, query: Query): Promise<void> {
  // Transcript pages are large.
  for await (const page of readPages(query, 50)) {
    await removeMedia(context, page);
    const batch = context.firestore.batch();
    for (const snapshot of page.filter(isLiveRecord)) {
      if (isCollectionName(snapshot.ref.parent.id))
        batch.set(snapshot.ref, createTombstone({ ...snapshot.data(), id: snapshot.id }));
      else batch.delete(snapshot.ref);
    }
    await batch.commit();
  }
}

/** The notes of a removed client are linked to `mergedInto`. */
async function removeDependents(
  context: ServerContext,
  { scope, collection, recordId }: CleanupTask,
  mergedInto: unknown = null,
): Promise<void> {
  const { firestore } = context;
  const privateScope = getPrivateScope(scope.userId);
  const findBy = (name: string, field: string, location: Scope = scope) =>
    getScopeCollection(firestore, location, name).where(field, '==', recordId);
  const findDependents = (location: Scope) =>
    getDependentCollections(collection).map((child) => findBy(child.collection, child.field, location));
  const removeAll = (queries: Query[]) =>
    Promise.all(queries.map((query) => removeDocuments(context, query)));

  await removeAnswersBySource(firestore, [getRecordPath(scope, collection, recordId)]);
  await removeAll(findDependents(scope));

  if (collection === 'notes') {
    await removeAll([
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
    for await (const page of readPages(findBy('notes', 'clientId').select('isTombstone'))) {
      await Promise.all(
        page.filter(isLiveRecord).map(({ ref }) => ref.update(addSyncStamp({ clientId: mergedInto }))),
      );
    }
  }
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

/** Never rejects: a failed task stays stored, and the daily purge runs it again. */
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
    if (!isRestored) await removeDependents(context, task, current.get('mergedInto'));
    await reference.delete();
  } catch (error) {
    logFailure('runCleanupTask', error, { jobId: reference.id, recordId: task.recordId });
  }
}
