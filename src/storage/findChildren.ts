import { type CollectionName, getChildCollections, type SyncRecord } from '@cuemark/domain';
import type { Table } from './localDatabase';

interface TableSource {
  getTable(name: CollectionName): unknown;
}

/** The stored records whose parent is `parentId` of the collection `parent`. */
export function findChildren(
  database: TableSource,
  parent: CollectionName,
  parentId: string,
): { collection: CollectionName; record: SyncRecord }[] {
  return getChildCollections(parent).flatMap(({ collection, field }) =>
    (database.getTable(collection) as Table<SyncRecord>)
      .findBy(field, parentId)
      .map((record) => ({ collection, record })),
  );
}

/** The deletion of a private client unlinks its notes and removes its other records. */
export const CLIENT_HISTORY_COLLECTIONS: readonly CollectionName[] = [
  'notes',
  'followUps',
  'suggestionDecisions',
];

/** What undoes the removal of `record`, or its unlinking, for which a note's id suffices. */
export function toHistoryRecord(collection: CollectionName, record: SyncRecord) {
  return { collection, record: collection === 'notes' ? { id: record.id } : record };
}

export function findClientHistory(database: TableSource, clientId: string) {
  return CLIENT_HISTORY_COLLECTIONS.flatMap((collection) =>
    (database.getTable(collection) as Table<SyncRecord>)
      .findBy('clientId', clientId)
      .map((record) => toHistoryRecord(collection, record)),
  );
}
