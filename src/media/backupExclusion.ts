import { createMediaError, type Note } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import type { FileStore } from '../types';
import type { MediaTransfers } from './MediaTransfers';
import { listNoteFiles } from './recordFiles';

/**
 * Makes this device the only holder of the note's files: removes each server copy after verifying a local one.
 * Repeatable, for a removal that failed and for files that were sent for AI later.
 */
export async function excludeFromBackup(
  {
    database,
    files,
    mediaTransfers,
  }: { database: LocalDatabase; files: FileStore; mediaTransfers: MediaTransfers },
  note: Note,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.update('notes', note.id, { isExcludedFromBackup: true }),
  );
  for (const { target, record, sizeBytes } of listNoteFiles(database, note)) {
    if (record.remoteUrl === null) continue;
    const localSizeBytes = await files.getSize(await mediaTransfers.ensureLocalFile(target));
    if (localSizeBytes !== sizeBytes) {
      throw createMediaError(
        'media_transfer_failed',
        `localSizeBytes ${localSizeBytes} differs from sizeBytes ${sizeBytes}`,
      );
    }
    await mediaTransfers.removeRemoteFile(note.id, record.remoteUrl);
  }
}
