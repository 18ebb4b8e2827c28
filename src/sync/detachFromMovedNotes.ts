import { findChildren, type LocalDatabase, type RecordWriter, SYNC_QUEUE } from '../storage';
import { MOVED_RECORDS } from './applyVersion';
import { copyPrivateRecords, getQueueEntry, type StoredRecord } from './privateCopies';
import { replaceWithCopies } from './replaceWithCopies';
import type { SyncContext } from './syncContext';
import { REPLICATED_ORGANIZATIONS } from './syncTables';

/** Each private note that was created under a moved id, with its children. Skips one with an unanswered push. */
function findCollidingNotes(database: LocalDatabase): StoredRecord[][] {
  return database
    .getLocalTable(SYNC_QUEUE)
    .findBy('collection', 'notes')
    .flatMap(({ collection, recordId, base }) => {
      const record = database.getTable('notes').get(recordId);
      if (base || record?.orgId !== null || !database.getLocalTable(MOVED_RECORDS).get(recordId)) return [];
      const children = findChildren(database, collection, recordId).filter(
        (child) => child.record.orgId === null,
      );
      return [[{ collection, record }, ...children]];
    })
    .filter(
      (items) =>
        !items.some(({ collection, record }) => getQueueEntry(database, collection, record.id)?.sent),
    );
}

/** Gives new ids to a note that was restored before this device learned of its move, so that it stays private. */
export async function detachFromMovedNotes(context: SyncContext): Promise<void> {
  const { database } = context;
  if (findCollidingNotes(database).length === 0) return;
  await replaceWithCopies(
    context,
    () => findCollidingNotes(database).flatMap((items) => copyPrivateRecords(database, items)),
    (transaction) => {
      const writer: RecordWriter = transaction;
      for (const { collection, record } of findCollidingNotes(database).flat()) {
        const entry = getQueueEntry(database, collection, record.id);
        if (
          entry?.sharedRecord?.orgId &&
          transaction.getLocal(REPLICATED_ORGANIZATIONS, entry.sharedRecord.orgId)
        ) {
          transaction.setRecord(collection, record.id, entry.sharedRecord);
          transaction.removeLocal(SYNC_QUEUE, entry.id);
        } else writer.remove(collection, record.id);
      }
    },
  );
}
