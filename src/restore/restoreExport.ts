import { getWorkspaceCollections, hasErrorCode, sumBy } from '@cuemark/domain';
import { EXPORT_DIRECTORY, isExportEntry, parsePartNumber, removeExportFiles } from '../account';
import { type ZipEntry, ZipReader } from '../archive';
import type { FileStore, PickedFile } from '../types';
import { readRecords } from './readRecords';
import type { RestoreContext, RestoreReport, RestoreServices } from './restoreContext';
import { createRestoreError } from './restoreErrors';
import { planFileSteps, reportMissingFiles } from './restoreFiles';
import { restoreRecords } from './restoreRecords';
import { planResultSteps } from './restoreResults';

const MAX_ARCHIVE_BYTES = 4 * 1024 ** 3;
const ARCHIVE_PATH = `${EXPORT_DIRECTORY}/import.zip`;

/** An import into a partial replica would duplicate, or conflict with, the records that it lacks. */
function assertDownloaded({ database, sync }: RestoreServices): void {
  for (const orgId of [
    null,
    ...database
      .getTable('organizationLinks')
      .getAll()
      .map(({ id }) => id),
  ]) {
    const collection = getWorkspaceCollections(orgId).find((name) =>
      sync.isFirstDownloadPending(name, orgId),
    );
    if (collection)
      throw createRestoreError('restore_needs_download', `collection ${collection} has no cursor`);
  }
}

async function assertAvailableSpace(files: FileStore, requiredBytes: number): Promise<void> {
  const availableBytes = await files.getAvailableBytes();
  if (requiredBytes > availableBytes)
    throw createRestoreError(
      'restore_needs_space',
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
}

/** Records precede their files, so that launch recovery never adopts the file of an interrupted import. */
async function restoreArchive(
  context: RestoreContext,
  { uri, sizeBytes }: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<ZipEntry[]> {
  const { files, report } = context;
  await removeExportFiles(files);
  await assertAvailableSpace(files, 2 * sizeBytes);
  await files.copyFromUri(uri, ARCHIVE_PATH);
  const reader = new ZipReader(files, ARCHIVE_PATH);
  const entries = await reader.listEntries();
  if (!entries.some(({ name }) => isExportEntry(name)))
    throw createRestoreError('restore_not_export', `None of ${entries.length} entries has an export's name`);

  await restoreRecords(context, await readRecords(reader, entries, report.omissions));
  const steps = [
    ...planResultSteps(context, reader, entries),
    ...(await planFileSteps(context, reader, entries)),
  ];
  await assertAvailableSpace(
    files,
    sumBy(steps, ({ entry }) => entry.sizeBytes),
  );
  for (const [index, step] of steps.entries()) {
    try {
      if (await step.restoreEntry()) report.addedCount += 1;
    } catch (error) {
      if (!hasErrorCode(error, 'archive_damaged')) throw error;
      report.omissions.push({ title: step.getTitle(), reason: 'It is damaged in this export.' });
    }
    onProgress((index + 1) / steps.length);
  }
  return entries;
}

/** Adds what the account lacks from the parts of an export. Repeating it completes an interrupted run. */
export async function restoreExport(
  services: RestoreServices,
  parts: readonly PickedFile[],
  onProgress?: (fraction: number) => void,
): Promise<RestoreReport> {
  assertDownloaded(services);
  for (const { sizeBytes } of parts) {
    if (sizeBytes > MAX_ARCHIVE_BYTES)
      throw createRestoreError('restore_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_ARCHIVE_BYTES}`);
  }
  const context: RestoreContext = {
    ...services,
    report: { addedCount: 0, omissions: [] },
    exportedIdById: new Map(),
  };
  // The first part holds the records.
  const sortedParts = [...parts].sort(
    (left, right) => parsePartNumber(left.fileName) - parsePartNumber(right.fileName),
  );
  const entries: ZipEntry[][] = [];
  try {
    for (const [index, part] of sortedParts.entries())
      entries.push(
        await restoreArchive(context, part, (fraction) => onProgress?.((index + fraction) / parts.length)),
      );
  } finally {
    services.automaticUploads.retryUploads();
    await removeExportFiles(services.files);
  }
  await reportMissingFiles(context, entries.flat());
  return context.report;
}
