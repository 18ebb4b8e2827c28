import { addFieldDefaults } from '@cuemark/domain';
import { LOCAL_TABLE_PREFIX } from './localTableNames';
import { type QueueEntry, SYNC_QUEUE } from './syncQueue';

const QUEUE_TABLE_NAME = LOCAL_TABLE_PREFIX + SYNC_QUEUE.name;

/** A default that only the table's record had would count as an edit, and overwrite the server's value. */
function addQueueEntryDefaults(entry: QueueEntry): QueueEntry {
  const { collection, base, sent } = entry;
  return {
    ...entry,
    base: base && addFieldDefaults(collection, base),
    sent: sent && { ...sent, record: addFieldDefaults(collection, sent.record) },
  };
}

/** The result gives a stored row the fields that were added after the release that wrote it. */
export function createRowUpgrade(tableName: string): (row: { id: string }) => { id: string } {
  return tableName === QUEUE_TABLE_NAME
    ? (row) => addQueueEntryDefaults(row as QueueEntry)
    : (row) => addFieldDefaults(tableName, row);
}
