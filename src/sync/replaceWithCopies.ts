import {
  COLLECTION_NAMES,
  getWriter,
  isEditableField,
  mediaFileSchema,
  type SyncRecord,
} from '@cuemark/domain';
import {
  createQueueEntry,
  getMediaPath,
  getResultsDirectory,
  type LocalDatabase,
  PENDING_RESULTS,
  type RecordWriter,
  type ReplicaTransaction,
  RESULT_VERSIONS,
  SYNC_QUEUE,
} from '../storage';
import type { FileStore } from '../types';
import type { PrivateCopy } from './privateCopies';
import { listIdChanges } from './replaceIds';
import type { SyncContext } from './syncContext';

export function getMediaFile(record: SyncRecord) {
  return mediaFileSchema.safeParse(record.audio ?? record).data;
}

async function copyFile(files: FileStore, sourcePath: string, destinationPath: string): Promise<void> {
  if ((await files.getSize(sourcePath)) === null) return;
  await files.removePath(destinationPath);
  await files.copyFromUri(await files.getUri(sourcePath), destinationPath);
}

/** Copies the media file, and the results that only this device has. */
async function copyRecordFiles(
  { database, files }: SyncContext,
  { record, sourceId }: PrivateCopy,
): Promise<void> {
  if (sourceId === null) return;
  const file = getMediaFile(record);
  if (file) await copyFile(files, getMediaPath(sourceId, file), getMediaPath(record.id, file));
  if (!database.getLocalTable(PENDING_RESULTS).get(sourceId)) return;
  const sourceDirectory = getResultsDirectory(sourceId);
  for (const { name } of await files.listDirectory(sourceDirectory))
    await copyFile(files, `${sourceDirectory}/${name}`, `${getResultsDirectory(record.id)}/${name}`);
}

function storeCopy(transaction: ReplicaTransaction, { collection, record, sourceId }: PrivateCopy): void {
  const { id } = record;
  transaction.setRecord(collection, id, record);
  transaction.setLocal(SYNC_QUEUE, createQueueEntry(collection, record, null));
  if (sourceId === null) return;
  const pendingResults = transaction.getLocal(PENDING_RESULTS, sourceId);
  const versions = transaction.getLocal(RESULT_VERSIONS, sourceId);
  if (!pendingResults || !versions) return;
  transaction.removeLocal(PENDING_RESULTS, sourceId);
  transaction.setLocal(PENDING_RESULTS, { ...pendingResults, id });
  transaction.setLocal(RESULT_VERSIONS, { ...versions, id });
}

/** A private record's link to a source that has left the device follows its copy. */
function redirectLinks(
  database: LocalDatabase,
  transaction: ReplicaTransaction,
  copies: readonly PrivateCopy[],
): void {
  const copyIdById = new Map(
    copies
      .filter(({ collection, sourceId }) => sourceId !== null && !transaction.getRecord(collection, sourceId))
      .map(({ record, sourceId }) => [sourceId, record.id]),
  );
  if (copyIdById.size === 0) return;
  const writer: RecordWriter = transaction;
  for (const collection of COLLECTION_NAMES.filter((name) => getWriter(name, null) === 'owner')) {
    for (const { id } of database.getTable(collection).getAll()) {
      const record = transaction.getRecord(collection, id);
      if (record?.orgId !== null) continue;
      const changes = listIdChanges(record, copyIdById).filter(([field]) =>
        isEditableField(collection, field),
      );
      if (changes.length > 0) writer.update(collection, id, Object.fromEntries(changes));
    }
  }
}

/** Runs `removeSources` in the transaction that stores the result of `planCopies`. */
export async function replaceWithCopies(
  context: SyncContext,
  planCopies: () => PrivateCopy[],
  removeSources: (transaction: ReplicaTransaction, newCopies: readonly PrivateCopy[]) => void,
): Promise<void> {
  const preparedCopyIds = new Set<string>();
  const isPrepared = ({ record }: PrivateCopy) => preparedCopyIds.has(record.id);
  let isReplaced = false;
  // A record that is saved while the files are being copied causes another round.
  while (!isReplaced) {
    for (const copy of planCopies()) {
      if (!isPrepared(copy)) await copyRecordFiles(context, copy);
      preparedCopyIds.add(copy.record.id);
    }
    await context.database.runReplicaTransaction((transaction) => {
      const copies = planCopies();
      isReplaced = copies.every(isPrepared);
      if (!isReplaced) return;
      const newCopies = copies.filter(
        ({ collection, record }) => !transaction.getRecord(collection, record.id),
      );
      for (const copy of newCopies) storeCopy(transaction, copy);
      removeSources(transaction, newCopies);
      redirectLinks(context.database, transaction, copies);
    });
  }
}
