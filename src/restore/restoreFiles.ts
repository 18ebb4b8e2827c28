import { describeFile, EXPORT_DIRECTORY, getMediaKey, parseMediaEntry } from '../account';
import type { ZipEntry, ZipReader } from '../archive';
import { listOwnFiles, readMediaSizes, type RecordFile } from '../media';
import type { RestoreContext, RestoreStep } from './restoreContext';

const PARTIAL_FILE_PATH = `${EXPORT_DIRECTORY}/partial`;

/** The user's own files that neither this device nor the server has. */
async function listMissingFiles({ database, files }: RestoreContext): Promise<RecordFile[]> {
  const sizeByPath = await readMediaSizes(files);
  return listOwnFiles(database).filter(
    ({ record, localPath }) => record.remoteUrl === null && !sizeByPath.has(localPath),
  );
}

async function extractFile({ files }: RestoreContext, reader: ZipReader, entry: ZipEntry, localPath: string) {
  await files.writeFile(PARTIAL_FILE_PATH, '');
  await reader.readEntry(entry, (chunk) => files.appendFile(PARTIAL_FILE_PATH, chunk));
  await files.moveFile(PARTIAL_FILE_PATH, localPath);
  return true;
}

export async function planFileSteps(
  context: RestoreContext,
  reader: ZipReader,
  entries: readonly ZipEntry[],
): Promise<RestoreStep[]> {
  const entryByKey = new Map(entries.map((entry) => [parseMediaEntry(entry), entry]));
  return (await listMissingFiles(context)).flatMap((file) => {
    const { id } = file.record;
    const entry = entryByKey.get(getMediaKey(context.exportedIdById.get(id) ?? id, file));
    if (!entry) return [];
    return {
      entry,
      getTitle: () => describeFile(context.database, file),
      restoreEntry: () => extractFile(context, reader, entry, file.localPath),
    };
  });
}

/** Reports the files that the export's records name, but that none of its parts holds. */
export async function reportMissingFiles(
  context: RestoreContext,
  entries: readonly ZipEntry[],
): Promise<void> {
  const keys = new Set(entries.map(parseMediaEntry));
  for (const file of await listMissingFiles(context)) {
    const exportedId = context.exportedIdById.get(file.record.id);
    if (exportedId === undefined || keys.has(getMediaKey(exportedId, file))) continue;
    context.report.omissions.push({
      title: describeFile(context.database, file),
      reason: "It isn't in this export. If the export has several parts, choose them all.",
    });
  }
}
