import { createId, createMediaError, MAX_MEDIA_SIZE_BYTES, type MediaFile } from '@cuemark/domain';
import { getMediaPath, type LocalDatabase } from '../storage';
import type { Clock, FileStore, PickedFile } from '../types';
import type { FileFormat } from './fileFormats';
import { createImportError } from './importErrors';
import { isTruncated } from './isTruncated';

const STAGING_DIRECTORY = 'cache/imports';

/** The part of `AccountContext` that importing uses. */
export interface ImportContext {
  files: FileStore;
  database: LocalDatabase;
  dependencies: { clock: Clock };
}

export interface StoredMedia {
  recordId: string;
  kind: FileFormat['kind'];
  file: MediaFile;
  fileName: string;
  durationMs: number;
}

function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_MEDIA_SIZE_BYTES) {
    throw createMediaError('file_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_MEDIA_SIZE_BYTES}`);
  }
}

/** Returns the copied size, which a picker does not always know in advance. */
async function copyPickedFile(files: FileStore, pickedFile: PickedFile, path: string): Promise<number> {
  const availableBytes = await files.getAvailableBytes();
  if (pickedFile.sizeBytes > availableBytes) {
    throw createImportError(
      'import_storage_full',
      `sizeBytes ${pickedFile.sizeBytes} exceeds availableBytes ${availableBytes}`,
    );
  }
  await files.copyFromUri(pickedFile.uri, path).catch((cause: unknown) => {
    throw createImportError('import_unreadable', `copy to ${path} failed`, { cause });
  });
  const sizeBytes = await files.getSize(path);
  if (!sizeBytes) throw createImportError('import_empty', 'sizeBytes is 0');
  assertSizeWithinLimit(sizeBytes);
  return sizeBytes;
}

/** Copies a file to its media path, then calls `saveRecord`. A failure at any step leaves no file behind. */
export async function storePickedFile<Result>(
  files: FileStore,
  pickedFile: PickedFile,
  saveRecord: (media: StoredMedia) => Promise<Result>,
): Promise<Result> {
  assertSizeWithinLimit(pickedFile.sizeBytes);
  const { fileName } = pickedFile;
  const recordId = createId();
  let path = `${STAGING_DIRECTORY}/${recordId}`;
  try {
    const sizeBytes = await copyPickedFile(files, pickedFile, path);
    // The format parsers are evaluated on first use, not at start-up.
    const { inspectFile } = await import('./inspectFile');
    const { kind, durationMs, ...format } = await inspectFile({ files, path, sizeBytes }, fileName);
    if (await isTruncated({ files, path, sizeBytes }, format.extension))
      throw createImportError(
        'import_damaged',
        `${format.extension} file is truncated at sizeBytes ${sizeBytes}`,
      );
    const mediaPath = getMediaPath(recordId, format);
    await files.moveFile(path, mediaPath);
    path = mediaPath;
    return await saveRecord({ recordId, kind, file: { ...format, sizeBytes }, fileName, durationMs });
  } catch (error) {
    await files.removePath(path);
    throw error;
  }
}

/** Removes the partial copies of imports that a crash interrupted. */
export function removeStagedImports(files: FileStore): Promise<void> {
  return files.removePath(STAGING_DIRECTORY);
}
