import { getNoteTitle, type Note, sumBy } from '@cuemark/domain';
import { getMediaPath, type LocalDatabase, MEDIA_DIRECTORY } from '../storage';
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
  const [availableBytes, entries] = await Promise.all([
    files.getAvailableBytes(),
    files.listDirectory(MEDIA_DIRECTORY),
  ]);
  const sizeByPath = new Map(entries.map(({ name, sizeBytes }) => [`${MEDIA_DIRECTORY}/${name}`, sizeBytes]));
  const getLocalSize = (recordId: string, file: { extension: string } | null) =>
    (file && sizeByPath.get(getMediaPath(recordId, file))) ?? 0;

  const attachmentBytesByParentId = new Map<string | null, number>();
  const getAttachmentBytes = (parentId: string | null) => attachmentBytesByParentId.get(parentId) ?? 0;
  for (const attachment of database.getTable('attachments').getAll()) {
    const parentId = attachment.noteId ?? attachment.productId;
    attachmentBytesByParentId.set(
      parentId,
      getAttachmentBytes(parentId) + getLocalSize(attachment.id, attachment),
    );
  }

  function measureRecord(kind: StorageItem['kind'], id: string, audioBytes: number) {
    const attachmentBytes = getAttachmentBytes(id);
    return { kind, id, audioBytes, attachmentBytes, totalBytes: audioBytes + attachmentBytes };
  }

  const items: StorageItem[] = [];
  for (const note of database.getTable('notes').getAll()) {
    const sizes = measureRecord('note', note.id, getLocalSize(note.id, note.audio));
    if (sizes.totalBytes === 0) continue;
    const isAudioRemovable = sizes.audioBytes > 0 && isUploadVerified(note);
    items.push({ ...sizes, title: getNoteTitle(note), isAudioRemovable, isTrashed: note.deletedAt !== null });
  }
  for (const { id, name } of database.getTable('products').getAll()) {
    const sizes = measureRecord('product', id, 0);
    if (sizes.totalBytes > 0)
      items.push({ ...sizes, title: name, isAudioRemovable: false, isTrashed: false });
  }

  return {
    mediaBytes: sumBy(entries, ({ sizeBytes }) => sizeBytes),
    audioBytes: sumAudioBytes(items),
    attachmentBytes: sumBy(items, (item) => item.attachmentBytes),
    availableBytes,
    items: items.sort((left, right) => right.totalBytes - left.totalBytes),
  };
}
