import {
  COLLECTION_NAMES,
  type CollectionName,
  getCollectionDefinition,
  hasErrorCode,
  type Note,
  splitIntoBatches,
  toCalendarDate,
} from '@cuemark/domain';
import { ZipWriter } from '../archive';
import { formatNoteMarkdown, readNoteDocument } from '../exporting';
import { listOwnFiles, type MediaTransfers, type RecordFile } from '../media';
import type { NoteResultReader } from '../notes';
import type { LocalDatabase } from '../storage';
import type { AppDependencies, FileStore } from '../types';
import { logError } from '../utils/logError';
import { mapInSlices } from '../utils/mapInSlices';
import { createAccountError } from './accountErrors';
import {
  getDataEntryName,
  getMediaEntryName,
  getNoteDirectory,
  getPartName,
  NOTE_JSON_NAME,
} from './exportLayout';
import { describeFile, describeResults, type Omission } from './omissions';

export const EXPORT_DIRECTORY = 'cache/export';
/** fflate writes no Zip64, so an archive must stay below 4 GiB and 65,535 entries. */
const MAX_ARCHIVE_BYTES = 3.5 * 1024 ** 3;
const MAX_ENTRY_COUNT = 60_000;
const RECORD_BATCH_SIZE = 200;

export interface ExportServices {
  dependencies: Pick<AppDependencies, 'clock' | 'sharing'>;
  database: LocalDatabase;
  files: FileStore;
  noteResults: NoteResultReader & { fetchResults(note: Note): Promise<void> };
  mediaTransfers: Pick<MediaTransfers, 'ensureLocalFile' | 'hasLocalFile'>;
}

/** The private workspace, and what the user owns in organisations. */
function getOwnRecords<Name extends CollectionName>(database: LocalDatabase, name: Name) {
  const { writers } = getCollectionDefinition(name);
  if (!writers.private && writers.org !== 'owner') return [];
  return database
    .getTable(name)
    .getAll()
    .filter((record) => !('ownerId' in record) || record.ownerId === database.ownerId);
}

/** The parts of `JSON.stringify(records, null, 2)`, computed in time slices. */
async function formatJsonArray(records: readonly object[]): Promise<string[]> {
  const batches = [...splitIntoBatches(records, RECORD_BATCH_SIZE)];
  const texts = await mapInSlices(batches, (batch) => JSON.stringify(batch, null, 2).slice(1, -2), 1);
  return [...texts.flatMap((text, index) => [index === 0 ? '[' : ',', text]), '\n]'];
}

/** The receiving app can read an archive after the share sheet closes, so this runs at the next launch. */
export function removeExportFiles(files: FileStore): Promise<void> {
  return files.removePath(EXPORT_DIRECTORY);
}

async function writeArchives(
  { database, files, noteResults, mediaTransfers }: ExportServices,
  mediaFiles: RecordFile[],
  onProgress?: (fraction: number) => void,
) {
  const notes = getOwnRecords(database, 'notes');
  const paths: string[] = [];
  const createArchive = () => new ZipWriter(files, `${EXPORT_DIRECTORY}/${paths.length}.zip`);
  const reportProgress = (doneCount: number) => onProgress?.(doneCount / (notes.length + mediaFiles.length));
  let archive = createArchive();
  const omissions: Omission[] = [];

  function addOmission(title: string, error: unknown): null {
    logError('Exporting a file', error);
    const reason = hasErrorCode(error, 'media_not_uploaded')
      ? "It's only on the phone that added it."
      : "It couldn't be downloaded. Connect, and export again.";
    omissions.push({ title, reason });
    return null;
  }

  async function closeArchive(): Promise<void> {
    await archive.close();
    paths.push(archive.path);
  }

  async function reserveSpace(sizeBytes: number): Promise<void> {
    if (archive.sizeBytes + sizeBytes < MAX_ARCHIVE_BYTES && archive.entryCount < MAX_ENTRY_COUNT) return;
    await closeArchive();
    archive = createArchive();
  }

  for (const name of COLLECTION_NAMES) {
    const records = getOwnRecords(database, name);
    if (records.length > 0)
      await archive.addText(getDataEntryName(name), ...(await formatJsonArray(records)));
  }
  for (const [index, note] of notes.entries()) {
    await noteResults.fetchResults(note).catch((error: unknown) => addOmission(describeResults(note), error));
    const noteDocument = await readNoteDocument(database, noteResults, note);
    await reserveSpace(0);
    await archive.addText(`${getNoteDirectory(note)}/note.md`, formatNoteMarkdown(noteDocument));
    await archive.addText(
      `${getNoteDirectory(note)}/${NOTE_JSON_NAME}`,
      JSON.stringify(noteDocument, null, 2),
    );
    reportProgress(index + 1);
  }
  for (const [index, file] of mediaFiles.entries()) {
    const localPath = await mediaTransfers
      .ensureLocalFile(file.target)
      .catch((error: unknown) => addOmission(describeFile(database, file), error));
    if (localPath !== null) {
      await reserveSpace(file.sizeBytes);
      await archive.addFile(getMediaEntryName(database, file.record), localPath);
    }
    reportProgress(notes.length + index + 1);
  }
  if (omissions.length > 0)
    await archive.addText(
      'Left out.txt',
      omissions.map(({ title, reason }) => `${title}: ${reason}\n`).join(''),
    );
  await closeArchive();
  return { paths, omissions };
}

/** Shares the user's data as a zip of Markdown, JSON and media. Returns what is neither here nor downloadable. */
export async function exportEverything(
  services: ExportServices,
  onProgress?: (fraction: number) => void,
): Promise<Omission[]> {
  const {
    files,
    database,
    dependencies: { clock, sharing },
  } = services;
  await removeExportFiles(files);
  const mediaFiles = listOwnFiles(database);
  let requiredBytes = 0;
  for (const { sizeBytes, target } of mediaFiles) {
    // A downloaded file takes space beside its copy in the archive.
    requiredBytes += sizeBytes * ((await services.mediaTransfers.hasLocalFile(target)) ? 1 : 2);
  }
  const availableBytes = await files.getAvailableBytes();
  if (requiredBytes > availableBytes) {
    throw createAccountError(
      'export_needs_space',
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
  }

  const { paths, omissions } = await writeArchives(services, mediaFiles, onProgress).catch(
    async (error: unknown) => {
      await removeExportFiles(files);
      throw error;
    },
  );
  const date = toCalendarDate(clock.now(), clock.getTimeZone());
  for (const [index, path] of paths.entries()) {
    await sharing.shareFile({
      uri: await files.getUri(path),
      fileName: getPartName(date, index + 1, paths.length),
      mime: 'application/zip',
    });
  }
  return omissions;
}
