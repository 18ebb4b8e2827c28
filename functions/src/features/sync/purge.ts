import {
  COLLECTION_NAMES,
  type CollectionName,
  getPurgeStatePath,
  isScopeDocument,
  TOMBSTONE_RETENTION_MS,
  toMicroseconds,
  TRASH_RETENTION_MS,
} from '@cuemark/domain';
import { type DocumentReference, type DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { getSyncedAt, readPages } from '../../data/common/records';
import { removeOrphanedUploads } from '../../data/media/uploadGrants';
import {
  CLEANUP_TASKS,
  type CleanupTask,
  runCleanupTask,
  stageRemoval,
} from '../../data/cleanup/cleanupTasks';

/** Counts from the server's last write, because `deletedAt` comes from a device's clock, which can be wrong. */
function isExpired(note: DocumentSnapshot, now: number): boolean {
  return (
    typeof note.get('deletedAt') === 'number' && getSyncedAt(note).toMillis() <= now - TRASH_RETENTION_MS
  );
}

async function purgeTrash(context: ServerContext): Promise<void> {
  const { firestore } = context;
  const trash = firestore
    .collectionGroup('notes')
    .where('deletedAt', '>=', 0)
    .select('deletedAt', 'syncedAt');
  for await (const page of readPages(trash)) {
    for (const { ref } of page.filter((note) => isExpired(note, context.now()))) {
      const task = await firestore.runTransaction(async (transaction) => {
        const note = await transaction.get(ref);
        if (!isExpired(note, context.now())) return null;
        const scope = { userId: note.get('ownerId') as string, orgId: note.get('orgId') as string | null };
        return stageRemoval(transaction, note, scope, 'notes');
      });
      if (task) await runCleanupTask(context, task);
    }
  }
}

/** The same commit raises the workspace's purge state, which tells a returning device to download again. */
function deleteTombstones(
  { firestore }: ServerContext,
  collection: CollectionName,
  scopePath: string,
  references: DocumentReference[],
): Promise<void> {
  const stateReference = firestore.doc(getPurgeStatePath(scopePath));
  return firestore.runTransaction(async (transaction) => {
    const [state, ...snapshots] = await transaction.getAll(stateReference, ...references);
    const tombstones = snapshots.filter((snapshot) => snapshot.get('isTombstone') === true);
    const stamps = tombstones.map((tombstone) => toMicroseconds(getSyncedAt(tombstone)));
    for (const { ref } of tombstones) transaction.delete(ref);
    transaction.set(
      stateReference,
      { [collection]: Math.max(Number(state?.get(collection) ?? 0), ...stamps) },
      { merge: true },
    );
  });
}

async function purgeTombstones(context: ServerContext, collection: CollectionName): Promise<void> {
  const cutoff = Timestamp.fromMillis(context.now() - TOMBSTONE_RETENTION_MS);
  for await (const page of readPages(
    context.firestore.collectionGroup(collection).where('removedAt', '<=', cutoff),
  )) {
    const references = page.map(({ ref }) => ref);
    const getScopePath = ({ parent }: DocumentReference) => parent.parent?.path ?? '';
    for (const scopePath of new Set(references.map(getScopePath))) {
      await deleteTombstones(
        context,
        collection,
        scopePath,
        references.filter((reference) => getScopePath(reference) === scopePath),
      );
    }
  }
}

/** Paged, and safe to run twice. */
export async function purgeExpiredRecords(context: ServerContext): Promise<void> {
  for await (const page of readPages(context.firestore.collection(CLEANUP_TASKS))) {
    for (const snapshot of page)
      await runCleanupTask(context, { reference: snapshot.ref, task: snapshot.data() as CleanupTask });
  }
  for (const collection of COLLECTION_NAMES.filter((name) => !isScopeDocument(name)))
    await purgeTombstones(context, collection);
  await purgeTrash(context);
  await removeOrphanedUploads(context);
}
