import {
  COLLECTION_NAMES,
  type CollectionName,
  getNoteTitle,
  getWriter,
  type MediaFile,
  type MediaTarget,
  type Note,
  toCalendarDate,
} from '@cuemark/domain';
import { formatNoteMarkdown, readNoteDocument } from '../exporting';
import type { MediaTransfers } from '../media';
import type { NoteResultReader } from '../notes';
import type { LocalDatabase } from '../storage';
import type { AppDependencies, FileStore } from '../types';
import { createFileName } from '../utils/createFileName';
import { logError } from '../utils/logError';
import { createAccountError } from './accountErrors';
import { ZipWriter } from './ZipWriter';

export const EXPORT_DIRECTORY = 'cache/export';
/** fflate writes no Zip64, so an archive must stay below 4 GiB and 65,535 entries. */
const MAX_ARCHIVE_BYTES = 3.5 * 1024 ** 3;
const MAX_ENTRY_COUNT = 60_000;

export interface ExportServices {
  dependencies: Pick<AppDependencies, 'clock' | 'sharing'>;
  database: LocalDatabase;
  files: FileStore;
  noteResults: NoteResultReader & { fetchResults(note: Note): Promise<void> };
  mediaTransfers: Pick<MediaTransfers, 'ensureLocalFile' | 'hasLocalFile'>;
}

interface MediaEntry extends MediaTarget, Pick<MediaFile, 'sizeBytes'> {
  name: string;
}

/** The private workspace, and what the user owns in organisations. */
function getOwnRecords<Name extends CollectionName>(database: LocalDatabase, name: Name) {
  if (!getWriter(name, null)) return [];
  return database
    .getTable(name)
    .getAll()
    .filter((record) => !('ownerId' in record) || record.ownerId === database.ownerId);
}

/** The id keeps notes with the same date and title apart. */
function getNoteDirectory(note: Note): string {
  return `notes/${createFileName(`${toCalendarDate(note.createdAt, note.timeZone)} ${getNoteTitle(note)}`, note.id.slice(0, 8))}`;
}

function listMediaEntries(database: LocalDatabase): MediaEntry[] {
  const audioEntries = getOwnRecords(database, 'notes').flatMap((note): MediaEntry[] =>
    note.audio
      ? [
          {
            ...note.audio,
            collection: 'notes',
            recordId: note.id,
            name: `${getNoteDirectory(note)}/audio.${note.audio.extension}`,
          },
        ]
      : [],
  );
  const attachmentEntries = getOwnRecords(database, 'attachments').map(
    ({ id, noteId, fileName, extension, sizeBytes }): MediaEntry => {
      const note = noteId === null ? undefined : database.getTable('notes').get(noteId);
      const uniqueName = createFileName(`${id.slice(0, 8)} ${fileName.replace(/\.[^.]*$/, '')}`, extension);
      return {
        collection: 'attachments',
        recordId: id,
        sizeBytes,
        name: `${note ? getNoteDirectory(note) : 'attachments'}/${uniqueName}`,
      };
    },
  );
  return [...audioEntries, ...attachmentEntries];
}

/** The receiving app can read an archive after the share sheet closes, so this runs at the next launch. */
export function removeExportFiles(files: FileStore): Promise<void> {
  return files.removePath(EXPORT_DIRECTORY);
}

async function writeArchives(
  { database, files, noteResults, mediaTransfers }: ExportServices,
  mediaEntries: MediaEntry[],
  onProgress?: (fraction: number) => void,
) {
  const notes = getOwnRecords(database, 'notes');
  const paths: string[] = [];
  const createArchive = () => new ZipWriter(files, `${EXPORT_DIRECTORY}/${paths.length}.zip`);
  const reportProgress = (doneCount: number) =>
    onProgress?.(doneCount / (notes.length + mediaEntries.length));
  let archive = createArchive();
  let missingFileCount = 0;

  function countMissingFile(recordId: string, error: unknown): null {
    logError(`Exporting a file of recordId ${recordId}`, error);
    missingFileCount += 1;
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
    if (records.length > 0) await archive.addText(`data/${name}.json`, JSON.stringify(records, null, 2));
  }
  for (const [index, note] of notes.entries()) {
    await noteResults.fetchResults(note).catch((error: unknown) => countMissingFile(note.id, error));
    const noteDocument = await readNoteDocument(database, noteResults, note);
    await reserveSpace(0);
    await archive.addText(`${getNoteDirectory(note)}/note.md`, formatNoteMarkdown(noteDocument));
    await archive.addText(`${getNoteDirectory(note)}/note.json`, JSON.stringify(noteDocument, null, 2));
    reportProgress(index + 1);
  }
  for (const [index, { collection, recordId, name, sizeBytes }] of mediaEntries.entries()) {
    const localPath = await mediaTransfers
      .ensureLocalFile({ collection, recordId })
      .catch((error: unknown) => countMissingFile(recordId, error));
    if (localPath !== null) {
      await reserveSpace(sizeBytes);
      await archive.addFile(name, localPath);
    }
    reportProgress(notes.length + index + 1);
  }
  await closeArchive();
  return { paths, missingFileCount };
}

/**
 * Writes the user's data as a zip of Markdown, JSON and media, and opens the share sheet for it.
 * `missingFileCount` counts the media and transcripts that are neither on this device nor downloadable now.
 */
export async function exportEverything(
  services: ExportServices,
  onProgress?: (fraction: number) => void,
): Promise<{ missingFileCount: number }> {
  const {
    files,
    database,
    dependencies: { clock, sharing },
  } = services;
  await removeExportFiles(files);
  const mediaEntries = listMediaEntries(database);
  let requiredBytes = 0;
  for (const entry of mediaEntries) {
    // A downloaded file takes space beside its copy in the archive.
    requiredBytes += entry.sizeBytes * ((await services.mediaTransfers.hasLocalFile(entry)) ? 1 : 2);
  }
  const availableBytes = await files.getAvailableBytes();
  if (requiredBytes > availableBytes) {
    throw createAccountError(
      'export_needs_space',
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
  }

  const { paths, missingFileCount } = await writeArchives(services, mediaEntries, onProgress).catch(
    async (error: unknown) => {
      await removeExportFiles(files);
      throw error;
    },
  );
  const baseName = `Cuemark export ${toCalendarDate(clock.now(), clock.getTimeZone())}`;
  for (const [index, path] of paths.entries()) {
    const partLabel = paths.length > 1 ? ` (${index + 1} of ${paths.length})` : '';
    await sharing.shareFile({
      uri: await files.getUri(path),
      fileName: `${baseName}${partLabel}.zip`,
      mime: 'application/zip',
    });
  }
  return { missingFileCount };
}
