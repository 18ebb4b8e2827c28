import {
  type Attachment,
  getNoteTitle,
  isCollectionName,
  type MediaFile,
  type Note,
  toCalendarDate,
} from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import { createFileName } from '../utils/createFileName';

// The entry names of an export, and their parsers. The parsers also accept release 1.0's directories, and an
// enclosing one, which a file manager adds when it compresses an export again.

export const NOTE_JSON_NAME = 'note.json';

/** Keeps equal titles apart, and ties an entry to its record. */
export const getShortId = (id: string) => id.slice(0, 8);

export const getDataEntryName = (collection: string) => `data/${collection}.json`;

export function getNoteDirectory(note: Note): string {
  const title = `${toCalendarDate(note.createdAt, note.timeZone)} ${getNoteTitle(note)}`;
  return `${note.deletedAt === null ? 'notes' : 'trash'}/${createFileName(title, getShortId(note.id))}`;
}

function getAttachmentDirectory(database: LocalDatabase, { noteId, productId }: Attachment): string {
  const note = database.getTable('notes').get(noteId ?? '');
  const product = database.getTable('products').get(productId ?? '');
  if (note) return getNoteDirectory(note);
  return product ? `products/${createFileName(product.name, getShortId(product.id))}` : 'attachments';
}

export function getMediaEntryName(database: LocalDatabase, record: Note | Attachment): string {
  if ('audio' in record) return `${getNoteDirectory(record)}/audio.${record.audio?.extension}`;
  const baseName = `${getShortId(record.id)} ${record.fileName.replace(/\.[^.]*$/, '')}`;
  return `${getAttachmentDirectory(database, record)}/${createFileName(baseName, record.extension)}`;
}

function splitEntryName(entryName: string) {
  const [fileName = '', directoryName = ''] = entryName.split('/').reverse();
  const getSuffix = (name: string) => name.slice(name.lastIndexOf('.') + 1);
  return { fileName, directoryName, directoryId: getSuffix(directoryName), extension: getSuffix(fileName) };
}

/** The collection of a `data/` entry. */
export function parseDataEntryName(entryName: string): string | undefined {
  const { directoryName, fileName } = splitEntryName(entryName);
  return directoryName === 'data' ? /^(\w+)\.json$/.exec(fileName)?.[1] : undefined;
}

/** The note's short id, for a `note.json` entry. */
export function parseNoteEntryName(entryName: string): string | undefined {
  const { directoryId, fileName } = splitEntryName(entryName);
  return fileName === NOTE_JSON_NAME ? directoryId : undefined;
}

export function getMediaKey(recordId: string, { extension, sizeBytes }: Omit<MediaFile, 'mime'>): string {
  return `${getShortId(recordId)}/${extension}/${sizeBytes}`;
}

/** The `getMediaKey` of the record whose file the entry holds. */
export function parseMediaEntry({ name, sizeBytes }: { name: string; sizeBytes: number }): string {
  const { directoryId, fileName, extension } = splitEntryName(name);
  const [firstWord = ''] = fileName.split(/[ .]/, 1);
  return getMediaKey(firstWord === 'audio' ? directoryId : firstWord, { extension, sizeBytes });
}

export function isExportEntry(entryName: string): boolean {
  const collection = parseDataEntryName(entryName);
  return collection
    ? isCollectionName(collection)
    : /(^|\/)(notes|trash|products|attachments)\//.test(entryName);
}

export function getPartName(date: string, partNumber: number, partCount: number): string {
  return `Cuemark export ${date}${partCount > 1 ? ` (${partNumber} of ${partCount})` : ''}.zip`;
}

export function parsePartNumber(partName: string): number {
  return Number(/\((\d+) of \d+\)/.exec(partName)?.[1] ?? 1);
}
