import { sumBy } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import type { FileStore } from '../types';
import type { AutomaticUploads, UploadBlocker } from './AutomaticUploads';
import { readMediaSizes } from './readMediaSizes';
import { listUnsentFiles } from './recordFiles';

/** Accounts for every file that the server lacks. */
export interface BackupStatus {
  /** On this device, and not excluded by the user. */
  pendingCount: number;
  pendingBytes: number;
  /** What holds the pending files back; null while they upload. */
  blocker: Exclude<UploadBlocker, 'excluded'> | null;
  excludedCount: number;
  otherDeviceCount: number;
}

export async function readBackupStatus({
  database,
  files,
  automaticUploads,
}: {
  database: LocalDatabase;
  files: FileStore;
  automaticUploads: AutomaticUploads;
}): Promise<BackupStatus> {
  const unsentFiles = listUnsentFiles(database);
  const sizeByPath = unsentFiles.length > 0 ? await readMediaSizes(files) : null;
  const localFiles = unsentFiles
    .filter(({ localPath }) => sizeByPath?.has(localPath))
    .map((file) => ({ sizeBytes: file.sizeBytes, blocker: automaticUploads.getBlocker(file) }));
  const pendingFiles = localFiles.filter(({ blocker }) => blocker !== 'excluded');
  const blockers = new Set(pendingFiles.map(({ blocker }) => blocker));
  return {
    pendingCount: pendingFiles.length,
    pendingBytes: sumBy(pendingFiles, ({ sizeBytes }) => sizeBytes),
    blocker:
      (['disabled', null, 'network', 'quota'] as const).find((blocker) => blockers.has(blocker)) ?? null,
    excludedCount: localFiles.length - pendingFiles.length,
    otherDeviceCount: unsentFiles.length - localFiles.length,
  };
}
