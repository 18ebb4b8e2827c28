import { getNoteTitle, groupBy, type Note, sumBy, sumValues } from '@cuemark/domain';
import { readMediaSizes } from '../media';
import { getMediaPath, type LocalDatabase } from '../storage';
import type { FileStore } from '../types';

export interface StorageContext {
  files: FileStore;
  database: LocalDatabase;
}

/** The local files of one note or product. */
export interface StorageItem {
  kind: 'note' | 'product';
  id: string;
  title: string;
  audioBytes: number;
  attachmentBytes: number;
  totalBytes: number;
  /** The part of `totalBytes` that the server lacks. */
  unsentBytes: number;
  isAudioRemovable: boolean;
  isTrashed: boolean;
}

export interface StorageUsage {
  /** Includes files that belong to no item, such as the business card's photo. */
  mediaBytes: number;
  audioBytes: number;
  attachmentBytes: number;
  availableBytes: number;
  /** Sorted by `totalBytes`, descending. */
  items: StorageItem[];
}

/** The server sets `remoteUrl` only after it has verified the uploaded file. */
export function isUploadVerified(note: Note): boolean {
  return note.remoteUrl !== null;
}

export function sumAudioBytes(items: readonly StorageItem[]): number {
  return sumBy(items, (item) => item.audioBytes);
}

/** Measures the media directory, so media that has not been downloaded is not counted. */
export async function measureStorageUsage({ files, database }: StorageContext): Promise<StorageUsage> {
  const [availableBytes, sizeByPath] = await Promise.all([files.getAvailableBytes(), readMediaSizes(files)]);
  const getLocalSize = (recordId: string, file: { extension: string } | null) =>
    (file && sizeByPath.get(getMediaPath(recordId, file))) ?? 0;

  const attachmentsByParentId = groupBy(
    database.getTable('attachments').getAll(),
    ({ noteId, productId }) => noteId ?? productId,
  );

  function measureRecord(kind: StorageItem['kind'], id: string, note?: Note) {
    const audioBytes = getLocalSize(id, note?.audio ?? null);
    let attachmentBytes = 0;
    let unsentBytes = note?.remoteUrl ? 0 : audioBytes;
    for (const attachment of attachmentsByParentId.get(id) ?? []) {
      const sizeBytes = getLocalSize(attachment.id, attachment);
      attachmentBytes += sizeBytes;
      if (attachment.remoteUrl === null) unsentBytes += sizeBytes;
    }
    return { kind, id, audioBytes, attachmentBytes, unsentBytes, totalBytes: audioBytes + attachmentBytes };
  }

  const items: StorageItem[] = [];
  const hasAttachments = ({ id }: { id: string }) => attachmentsByParentId.has(id);
  const notes = database.getTable('notes').getAll();
  for (const note of notes.filter((record) => record.audio ?? hasAttachments(record))) {
    const sizes = measureRecord('note', note.id, note);
    if (sizes.totalBytes === 0) continue;
    const isAudioRemovable = sizes.audioBytes > 0 && isUploadVerified(note);
    items.push({ ...sizes, title: getNoteTitle(note), isAudioRemovable, isTrashed: note.deletedAt !== null });
  }
  for (const { id, name } of database.getTable('products').getAll().filter(hasAttachments)) {
    const sizes = measureRecord('product', id);
    if (sizes.totalBytes > 0)
      items.push({ ...sizes, title: name, isAudioRemovable: false, isTrashed: false });
  }

  return {
    mediaBytes: sumValues([...sizeByPath.values()]),
    audioBytes: sumAudioBytes(items),
    attachmentBytes: sumBy(items, (item) => item.attachmentBytes),
    availableBytes,
    items: items.sort((left, right) => right.totalBytes - left.totalBytes),
  };
}
