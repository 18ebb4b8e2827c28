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
  getQueueEntryId,
  type LocalDatabase,
  type LocalTableDefinition,
  SYNC_QUEUE,
  type WriteTransaction,
} from '../storage';
import type { Unsubscribe } from '../types';
import { runInBackground } from '../utils/logError';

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
function isConflictOpen(database: LocalDatabase, { collection, recordId, conflict }: SyncConflict): boolean {
  const record: SyncRecord | undefined = database.getTable(collection).get(recordId);
  if (!record) return false;
  if (conflict.kind === 'text') return String(record[conflict.field]).includes(conflict.merged);
  const base = database.getLocalTable(SYNC_QUEUE).get(getQueueEntryId(collection, recordId))?.base ?? record;
  const value = getRemoteValue(conflict, record);
  return !dequal(value, conflict.local) && dequal(value, getRemoteValue(conflict, base));
}

export function startConflictCleanup(database: LocalDatabase): Unsubscribe[] {
  function removeSettledConflicts(collection: CollectionName): void {
    const settledConflicts = database
      .getLocalTable(SYNC_CONFLICTS)
      .findBy('collection', collection)
      .filter((conflict) => !isConflictOpen(database, conflict));
    if (settledConflicts.length === 0) return;
    runInBackground(
      'Conflict cleanup',
      database.runTransaction((transaction) => {
        for (const { id } of settledConflicts) transaction.removeLocal(SYNC_CONFLICTS, id);
      }),
    );
  }
  return COLLECTION_NAMES.map((name) =>
    database.getTable(name).subscribe(() => removeSettledConflicts(name)),
  );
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
