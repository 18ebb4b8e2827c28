import {
  COLLECTION_NAMES,
  type CollectionName,
  getPurgeStatePath,
  groupBy,
  isScopeDocument,
  TOMBSTONE_RETENTION_MS,
  toMicroseconds,
  TRASH_RETENTION_MS,
} from '@cuemark/domain';
import { type DocumentReference, type DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { getSyncedAt } from '../../data/common/records';
import { processEach, type Sweep } from '../../data/common/sweep';
import { uploadGrantSweep } from '../../data/media/uploadGrants';
import {
  CLEANUP_TASKS,
  type CleanupTask,
  runCleanupTask,
  stageRemoval,
} from '../../data/cleanup/cleanupTasks';

/** Counts from the server's last write, because `deletedAt` comes from a device's clock, which can be wrong. */
function isExpiredNote(note: DocumentSnapshot, now: number): boolean {
  return (
    typeof note.get('deletedAt') === 'number' && getSyncedAt(note).toMillis() <= now - TRASH_RETENTION_MS
  );
}

const trashSweep: Sweep = {
  name: 'trash',
  orderField: 'deletedAt',
  batchSize: 50,
  createQuery: (firestore) => firestore.collectionGroup('notes').where('deletedAt', '>=', 0),
  filter: { fields: ['syncedAt'], isDue: isExpiredNote },
  processBatch: processEach(async (context, reference) => {
    const task = await context.firestore.runTransaction(async (transaction) => {
      const note = await transaction.get(reference);
      if (!isExpiredNote(note, context.now())) return null;
      const scope = { userId: note.get('ownerId') as string, orgId: note.get('orgId') as string | null };
      return stageRemoval(transaction, note, scope, 'notes');
    });
    if (task) await runCleanupTask(context, task);
  }),
};

const cleanupTaskSweep: Sweep = {
  name: CLEANUP_TASKS,
  batchSize: 50,
  createQuery: (firestore) => firestore.collection(CLEANUP_TASKS),
  processBatch: processEach(async (context, reference) => {
    const task = (await reference.get()).data() as CleanupTask | undefined;
    if (task) await runCleanupTask(context, { reference, task });
  }),
};

function isExpiredTombstone(snapshot: DocumentSnapshot, now: number): boolean {
  const removedAt: unknown = snapshot.get('removedAt');
  return removedAt instanceof Timestamp && removedAt.toMillis() <= now - TOMBSTONE_RETENTION_MS;
}

/** The same commit raises the workspace's purge state, which tells a returning device to download again. */
function deleteTombstones(
  { firestore, now }: ServerContext,
  collection: CollectionName,
  scopePath: string,
  references: DocumentReference[],
): Promise<void> {
  const stateReference = firestore.doc(getPurgeStatePath(scopePath));
  return firestore.runTransaction(async (transaction) => {
    const [state, ...snapshots] = await transaction.getAll(stateReference, ...references);
    const tombstones = snapshots.filter((snapshot) => isExpiredTombstone(snapshot, now()));
    if (tombstones.length === 0) return;
    const stamps = tombstones.map((tombstone) => toMicroseconds(getSyncedAt(tombstone)));
    for (const { ref } of tombstones) transaction.delete(ref);
    transaction.set(
      stateReference,
      { [collection]: Math.max(Number(state?.get(collection) ?? 0), ...stamps) },
      { merge: true },
    );
  });
}

function createTombstoneSweep(collection: CollectionName): Sweep {
  return {
    name: `tombstones/${collection}`,
    orderField: 'removedAt',
    batchSize: 200,
    createQuery: (firestore, now) =>
      firestore
        .collectionGroup(collection)
        .where('removedAt', '<=', Timestamp.fromMillis(now - TOMBSTONE_RETENTION_MS)),
    async processBatch(context, references) {
      for (const [scopePath, group] of groupBy(references, ({ parent }) => parent.parent?.path ?? ''))
        await deleteTombstones(context, collection, scopePath, group);
    },
  };
}

export const PURGE_SWEEPS: Sweep[] = [
  trashSweep,
  cleanupTaskSweep,
  uploadGrantSweep,
  ...COLLECTION_NAMES.filter((name) => !isScopeDocument(name)).map(createTombstoneSweep),
];
