import { type CollectionName, type CollectionRecord, LOCAL_OWNER_ID } from '@cuemark/domain';
import { type LocalDatabase, type LocalDatabaseOptions, openLocalDatabase } from '../../src/storage';
import { MemoryFileStore } from './MemoryFileStore';

/** The real database on in-memory files. Pass the same `files` again to simulate a restart. */
export function createTestDatabase(options: Partial<LocalDatabaseOptions> = {}): Promise<LocalDatabase> {
  return openLocalDatabase({
    files: new MemoryFileStore(),
    ownerId: LOCAL_OWNER_ID,
    clock: Date,
    ...options,
  });
}

/** Stores records as a pull does, which allows server-written collections and other owners. */
export function storePulledRecords<Name extends CollectionName>(
  database: LocalDatabase,
  name: Name,
  records: readonly CollectionRecord<Name>[],
): Promise<void> {
  return database.runReplicaTransaction((transaction) => {
    for (const record of records) transaction.setRecord(name, record.id, record);
  });
}
