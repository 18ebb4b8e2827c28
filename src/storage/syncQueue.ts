import type { CollectionName, SyncRecord } from '@cuemark/domain';
import type { LocalTableDefinition } from './localDatabase';

export interface Refusal {
  code: string;
  userMessage: string;
}

/** Marks a record as changed on this device. The change is the difference between `base` and the table. */
export interface QueueEntry {
  id: string;
  collection: CollectionName;
  recordId: string;
  orgId: string | null;
  /** The server's version that the change started from; null for a creation. */
  base: SyncRecord | null;
  /** A push whose outcome is unknown. It is repeated unchanged until the server answers. */
  sent: { writeId: string; record: SyncRecord } | null;
  refusal: Refusal | null;
  /** Set when a child was added or changed, which counts as an edit against the record's removal. */
  hasChildEdits?: boolean;
  /** Set by a removal: the `getVersionKey` of each child that the record had. */
  childVersions?: string[];
  /** For a private client: its records that were removed or unlinked since this change was queued. */
  detachedRecords?: { collection: CollectionName; record: SyncRecord }[];
  /** For a private client: the server removed it, and its history is queued to return with it. */
  isHistoryQueued?: boolean;
  /** For a private creation: an organisation's record with the same id, stored once the creation has a new one. */
  sharedRecord?: SyncRecord | null;
}

export const SYNC_QUEUE: LocalTableDefinition<QueueEntry> = { name: 'syncQueue' };

export function getQueueEntryId(collection: CollectionName, recordId: string): string {
  return `${collection}/${recordId}`;
}

export function createQueueEntry(
  collection: CollectionName,
  record: SyncRecord,
  base: SyncRecord | null,
): QueueEntry {
  const { id: recordId, orgId = null } = record;
  return {
    id: getQueueEntryId(collection, recordId),
    collection,
    recordId,
    orgId,
    base,
    sent: null,
    refusal: null,
  };
}
