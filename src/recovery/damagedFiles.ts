import { sumBy } from '@cuemark/domain';
import { EXPORT_DIRECTORY } from '../account';
import { ZipWriter } from '../archive';
import { QUARANTINE_DIRECTORY } from '../storage';
import type { FileStore, Sharing } from '../types';

const ARCHIVE_PATH = `${EXPORT_DIRECTORY}/damaged.zip`;

/** Null when there is none. */
export async function measureDamagedFiles(files: FileStore) {
  const entries = await files.listDirectory(QUARANTINE_DIRECTORY);
  if (entries.length === 0) return null;
  return { fileCount: entries.length, sizeBytes: sumBy(entries, ({ sizeBytes }) => sizeBytes) };
}

export async function shareDamagedFiles(files: FileStore, sharing: Sharing): Promise<void> {
  await files.removePath(ARCHIVE_PATH);
  const archive = new ZipWriter(files, ARCHIVE_PATH);
  try {
    for (const { name } of await files.listDirectory(QUARANTINE_DIRECTORY))
      await archive.addFile(name, `${QUARANTINE_DIRECTORY}/${name}`);
    await archive.close();
  } catch (error) {
    await files.removePath(ARCHIVE_PATH);
    throw error;
  }
  const uri = await files.getUri(ARCHIVE_PATH);
  await sharing.shareFile({ uri, fileName: 'Cuemark damaged files.zip', mime: 'application/zip' });
}

export async function removeDamagedFiles(files: FileStore): Promise<void> {
  await files.removePath(QUARANTINE_DIRECTORY);
  await files.removePath(ARCHIVE_PATH);
}
