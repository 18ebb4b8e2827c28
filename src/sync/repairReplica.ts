import { COLLECTION_NAMES, getWriter, LOCAL_OWNER_ID, type SyncRecord } from '@cuemark/domain';
import {
  createQueueEntry,
  DAMAGE_REPORTS,
  type DamageReport,
  LOCAL_TABLE_PREFIX,
  type LocalDatabase,
  type ReplicaTransaction,
  SYNC_QUEUE,
} from '../storage';
import { FEED_CURSORS } from './syncTables';

/** An entry whose record is lost would be pushed as a removal, and one with an outdated record as an edit. */
function restoreQueuedRecords(database: LocalDatabase, transaction: ReplicaTransaction): void {
  for (const { id, collection, recordId, base, sent } of database.getLocalTable(SYNC_QUEUE).getAll()) {
    const record = transaction.getRecord(collection, recordId);
    const queuedRecord = sent?.record ?? base;
    if (!record && !queuedRecord) transaction.removeLocal(SYNC_QUEUE, id);
    else if (!record || (record.updatedAt ?? 0) < (queuedRecord?.updatedAt ?? 0))
      transaction.setRecord(collection, recordId, queuedRecord);
  }
}

/** The download would overwrite or remove an unsynced record whose entry is lost. */
function enqueueUnverifiedRecords(
  database: LocalDatabase,
  transaction: ReplicaTransaction,
  report: DamageReport,
): void {
  const isQueueIncomplete = report.incompleteTableNames.includes(LOCAL_TABLE_PREFIX + SYNC_QUEUE.name);
  const unverifiedRowKeys = new Set(report.unverifiedRowKeys);
  for (const name of COLLECTION_NAMES) {
    const records: readonly SyncRecord[] = database.getTable(name).getAll();
    for (const record of records) {
      const entry = createQueueEntry(name, record, null);
      const isWritable = record.ownerId === database.ownerId && getWriter(name, entry.orgId) === 'owner';
      const isUnverified = isQueueIncomplete || unverifiedRowKeys.has(`${name}/${record.id}`);
      if (isWritable && isUnverified && !transaction.getLocal(SYNC_QUEUE, entry.id))
        transaction.setLocal(SYNC_QUEUE, entry);
    }
  }
}

/** Makes a salvaged database safe to sync, and has every feed downloaded again. Call it before sync starts. */
export async function repairReplica(database: LocalDatabase): Promise<void> {
  for (const report of database.getLocalTable(DAMAGE_REPORTS).findBy('needsReplicaRepair', true)) {
    await database.runReplicaTransaction((transaction) => {
      transaction.setLocal(DAMAGE_REPORTS, { ...report, unverifiedRowKeys: [], needsReplicaRepair: false });
      if (database.ownerId === LOCAL_OWNER_ID) return;
      restoreQueuedRecords(database, transaction);
      enqueueUnverifiedRecords(database, transaction, report);
      for (const { id } of database.getLocalTable(FEED_CURSORS).getAll())
        transaction.removeLocal(FEED_CURSORS, id);
    });
  }
}
