import { COLLECTION_NAMES, getWriter, LOCAL_OWNER_ID, type SyncRecord } from '@cuemark/domain';
import {
  createAccountFileStore,
  createQueueEntry,
  DATABASE_DIRECTORY,
  FALLBACK_ACCOUNT_ID,
  getAccountDirectory,
  type LocalDatabase,
  type ReplicaTransaction,
  SYNC_QUEUE,
} from '../storage';
import { mergeAndStoreConflicts } from '../sync';
import type { Clock, FileStore } from '../types';
import { openAccountDatabase } from './openAccountDatabase';

/** Present from the moment the account holds all records and files until the local directory is removed. */
const MARKER_NAME = 'adopted';
/** The database is copied by record, and the cache is derived. */
const SKIPPED_NAMES = [DATABASE_DIRECTORY, 'cache'];

async function moveDirectory(files: FileStore, source: string, destination: string): Promise<void> {
  for (const { name, isDirectory } of await files.listDirectory(source)) {
    const [sourcePath, destinationPath] = [`${source}/${name}`, `${destination}/${name}`];
    if (SKIPPED_NAMES.includes(name)) continue;
    if (isDirectory) await moveDirectory(files, sourcePath, destinationPath);
    else if ((await files.getSize(destinationPath)) === null)
      await files.moveFile(sourcePath, destinationPath);
  }
}

function copyRows(source: LocalDatabase, transaction: ReplicaTransaction, ownerId: string): void {
  for (const name of COLLECTION_NAMES.filter((candidate) => getWriter(candidate, null) === 'owner')) {
    for (const localRecord of source.getTable(name).getAll()) {
      const record: SyncRecord = {
        ...localRecord,
        ownerId,
        ...('authorId' in localRecord && { authorId: ownerId }),
      };
      const existing = transaction.getRecord(name, record.id) ?? null;
      const entry = createQueueEntry(name, existing ?? record, existing);
      transaction.setRecord(
        name,
        record.id,
        existing ? mergeAndStoreConflicts(transaction, name, null, record, existing) : record,
      );
      if (ownerId !== LOCAL_OWNER_ID && !transaction.getLocal(SYNC_QUEUE, entry.id))
        transaction.setLocal(SYNC_QUEUE, entry);
    }
  }
  for (const table of source.listLocalTables()) {
    for (const row of source.getLocalTable(table).getAll()) transaction.setLocal(table, row);
  }
}

async function adoptDirectory(
  files: FileStore,
  sourceId: string,
  database: LocalDatabase,
  clock: Clock,
): Promise<void> {
  const directory = getAccountDirectory(sourceId);
  const names = (await files.listDirectory(directory)).map(({ name }) => name);
  if (names.length === 0) return;
  const localFiles = createAccountFileStore(files, sourceId);
  if (!names.includes(MARKER_NAME)) {
    const source = await openAccountDatabase({ files: localFiles, ownerId: LOCAL_OWNER_ID, clock });
    await moveDirectory(files, directory, getAccountDirectory(database.ownerId));
    await database.runReplicaTransaction((transaction) => copyRows(source, transaction, database.ownerId));
    await localFiles.writeFile(MARKER_NAME, '');
  }
  for (const name of names) if (name !== MARKER_NAME) await localFiles.removePath(name);
  await files.removePath(directory);
}

/**
 * Moves local-only records, local tables and files into the account of `database`. Every step can be
 * repeated, and each start as that account calls this before any service runs, so a crash only delays it.
 */
export async function adoptLocalData(files: FileStore, database: LocalDatabase, clock: Clock): Promise<void> {
  for (const sourceId of [LOCAL_OWNER_ID, FALLBACK_ACCOUNT_ID])
    if (sourceId !== database.ownerId) await adoptDirectory(files, sourceId, database, clock);
}
