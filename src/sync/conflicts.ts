import {
  COLLECTION_NAMES,
  type CollectionName,
  deriveId,
  getConflictResolution,
  type MergeConflict,
  mergeRecords,
  type SyncRecord,
} from '@cuemark/domain';
import { dequal } from 'dequal';
import {
  findChildren,
  getQueueEntryId,
  type LocalDatabase,
  type LocalTableDefinition,
  type ReplicaTransaction,
  SYNC_QUEUE,
  type WriteTransaction,
} from '../storage';
import type { Unsubscribe } from '../types';
import { runInBackground } from '../utils/logError';
import type { RecordLocation } from './remoteVersion';

/** Holds this device's side of a conflict until the user has chosen. */
export interface SyncConflict {
  id: string;
  collection: CollectionName;
  recordId: string;
  conflict: MergeConflict;
}
export const SYNC_CONFLICTS: LocalTableDefinition<SyncConflict> = { name: 'syncConflicts' };

export type ConflictChoice = 'local' | 'remote' | 'both';

/** `mergeRecords`, with its conflicts stored in `transaction`. */
export function mergeAndStoreConflicts(
  transaction: WriteTransaction,
  collection: CollectionName,
  base: SyncRecord | null,
  local: SyncRecord,
  remote: SyncRecord,
): SyncRecord {
  return mergeRecords(collection, base, local, remote, (conflict) => {
    const id = deriveId(collection, local.id, JSON.stringify(conflict));
    transaction.setLocal(SYNC_CONFLICTS, { id, collection, recordId: local.id, conflict });
  });
}

/** The part of `record` that competes with `conflict.local`. */
export function getRemoteValue(conflict: MergeConflict, record: SyncRecord): unknown {
  if (conflict.kind === 'text') return conflict.remote;
  if (conflict.kind === 'entry') return (record[conflict.field] as Record<string, unknown>)[conflict.key];
  return Object.fromEntries(Object.keys(conflict.local).map((field) => [field, record[field]]));
}

/** False once the record is gone, or an edit has settled the conflict. */
function isConflictOpen(
  transaction: ReplicaTransaction,
  { collection, recordId, conflict }: SyncConflict,
): boolean {
  const record = transaction.getRecord(collection, recordId);
  if (!record) return false;
  if (conflict.kind === 'text') return String(record[conflict.field]).includes(conflict.merged);
  const base = transaction.getLocal(SYNC_QUEUE, getQueueEntryId(collection, recordId))?.base ?? record;
  const value = getRemoteValue(conflict, record);
  return !dequal(value, conflict.local) && dequal(value, getRemoteValue(conflict, base));
}

export function startConflictCleanup(database: LocalDatabase): Unsubscribe[] {
  function removeSettledConflicts(collection: CollectionName): void {
    const conflicts = database.getLocalTable(SYNC_CONFLICTS).findBy('collection', collection);
    if (conflicts.length === 0) return;
    runInBackground(
      'Conflict cleanup',
      database.runReplicaTransaction((transaction) => {
        for (const conflict of conflicts) {
          if (!isConflictOpen(transaction, conflict)) transaction.removeLocal(SYNC_CONFLICTS, conflict.id);
        }
      }),
    );
  }
  return COLLECTION_NAMES.map((name) =>
    database.getTable(name).subscribe(() => removeSettledConflicts(name)),
  );
}

/**
 * Turns this device's side of each open conflict in `orgId` back into a queued edit, which outlasts a removal or
 * an eviction.
 */
export function requeueConflicts(
  { ownerId }: LocalDatabase,
  transaction: ReplicaTransaction,
  orgId: string | null,
  rows: readonly SyncConflict[],
): void {
  for (const row of rows) {
    const { collection, recordId, conflict } = row;
    const record = transaction.getRecord(collection, recordId);
    if (record?.ownerId !== ownerId || record.orgId !== orgId) continue;
    // The record already holds both sides of a text conflict.
    if (conflict.kind === 'text' || !isConflictOpen(transaction, row)) continue;
    transaction.update(collection, recordId, getConflictResolution(conflict, record, 'local'));
    transaction.removeLocal(SYNC_CONFLICTS, row.id);
  }
}

/** `requeueConflicts` for `root` and its children. */
export function requeueRecordConflicts(
  database: LocalDatabase,
  transaction: ReplicaTransaction,
  root: RecordLocation,
): void {
  const findConflicts = (collection: CollectionName, recordId: string) =>
    transaction
      .findLocalBy(SYNC_CONFLICTS, 'recordId', recordId)
      .filter((row) => row.collection === collection);
  const children = findChildren(database, root.collection, root.recordId);
  requeueConflicts(database, transaction, root.orgId, [
    ...findConflicts(root.collection, root.recordId),
    ...children.flatMap(({ collection, record }) => findConflicts(collection, record.id)),
  ]);
}

export function resolveConflict(
  database: LocalDatabase,
  { id, collection, recordId, conflict }: SyncConflict,
  choice: ConflictChoice,
): Promise<void> {
  return database.runTransaction((transaction) => {
    const record = database.getTable(collection).get(recordId);
    if (record && choice !== 'both')
      transaction.update(collection, recordId, getConflictResolution(conflict, record, choice));
    transaction.removeLocal(SYNC_CONFLICTS, id);
  });
}
