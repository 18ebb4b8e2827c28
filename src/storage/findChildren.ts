import { type CollectionName, getChildCollections, type SyncRecord } from '@cuemark/domain';
import type { Table } from './localDatabase';

/** The stored records whose parent is `parentId` of the collection `parent`. */
export function findChildren(
  database: { getTable(name: CollectionName): unknown },
  parent: CollectionName,
  parentId: string,
): { collection: CollectionName; record: SyncRecord }[] {
  return getChildCollections(parent).flatMap(({ collection, field }) =>
    (database.getTable(collection) as Table<SyncRecord>)
      .findBy(field, parentId)
      .map((record) => ({ collection, record })),
  );
}
