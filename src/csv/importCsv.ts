import { createId, type FieldScope } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import { assertWithinLimit, MAX_TABLE_FILE_BYTES } from '../tables';
import type { FileStore, PickedFile } from '../types';
import { splitIntoBatches } from '../utils/splitIntoBatches';
import { COLLECTION_BY_SCOPE } from './csvTarget';
import type { ImportPlan } from './planImport';

export const CSV_CACHE_DIRECTORY = 'cache/csv';
const WRITE_BATCH_SIZE = 1000;

function assertSizeWithinLimit(sizeBytes: number): void {
  assertWithinLimit('sizeBytes', sizeBytes, MAX_TABLE_FILE_BYTES);
}

export async function readPickedCsv(files: FileStore, { uri, sizeBytes }: PickedFile): Promise<Uint8Array> {
  assertSizeWithinLimit(sizeBytes);
  const path = `${CSV_CACHE_DIRECTORY}/${createId()}.csv`;
  try {
    await files.copyFromUri(uri, path);
    // Some document providers report no size.
    assertSizeWithinLimit((await files.getSize(path)) ?? 0);
    return await files.readBytes(path);
  } finally {
    await files.removePath(path);
  }
}

/** After a failure, the batches that were written count as duplicates when the file is imported again. */
export async function applyImportPlan(
  database: LocalDatabase,
  scope: FieldScope,
  { records }: ImportPlan,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  let writtenCount = 0;
  for (const batch of splitIntoBatches(records, WRITE_BATCH_SIZE)) {
    await database.runTransaction((transaction) => {
      for (const record of batch) transaction.create(COLLECTION_BY_SCOPE[scope], record);
    });
    writtenCount += batch.length;
    onProgress?.(writtenCount / records.length);
  }
}
