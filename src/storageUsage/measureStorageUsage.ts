import { getNoteTitle, type Note, sumBy, sumValues } from '@cuemark/domain';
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
  isAudioRemovable: boolean;
  isTrashed: boolean;
}

export interface StorageUsage {
  totalBytes: number;
  audioBytes: number;
  attachmentBytes: number;
  /** The database, transcripts, AI outputs, caches and a recording in progress. */
  otherBytes: number;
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

async function collectFileSizes(
  files: FileStore,
  directory: string,
  sizeByPath: Map<string, number>,
): Promise<void> {
  const subdirectories: string[] = [];
  for (const { name, isDirectory, sizeBytes } of await files.list(directory)) {
    const path = directory === '' ? name : `${directory}/${name}`;
    if (isDirectory) subdirectories.push(path);
    else sizeByPath.set(path, sizeBytes);
  }
  await Promise.all(subdirectories.map((path) => collectFileSizes(files, path, sizeByPath)));
}

/** Measures the files on disk, so media that has not been downloaded is not counted. */
export async function measureStorageUsage({ files, database }: StorageContext): Promise<StorageUsage> {
  const sizeByPath = new Map<string, number>();
  const [availableBytes] = await Promise.all([
    files.getAvailableBytes(),
    collectFileSizes(files, '', sizeByPath),
  ]);
  const getLocalSize = (recordId: string, file: { extension: string } | null) =>
    (file && sizeByPath.get(getMediaPath(recordId, file))) ?? 0;

  function measureRecord(kind: StorageItem['kind'], id: string, audioBytes: number) {
    const attachments = database.getTable('attachments').findBy(`${kind}Id`, id);
    const attachmentBytes = sumValues(
      attachments.map((attachment) => getLocalSize(attachment.id, attachment)),
    );
    return { kind, id, audioBytes, attachmentBytes, totalBytes: audioBytes + attachmentBytes };
  }

  const noteItems = database
    .getTable('notes')
    .getAll()
    .map((note) => {
      const sizes = measureRecord('note', note.id, getLocalSize(note.id, note.audio));
      const isAudioRemovable = sizes.audioBytes > 0 && isUploadVerified(note);
      return { ...sizes, title: getNoteTitle(note), isAudioRemovable, isTrashed: note.deletedAt !== null };
    });
  const productItems = database
    .getTable('products')
    .getAll()
    .map(({ id, name }) => ({
      ...measureRecord('product', id, 0),
      title: name,
      isAudioRemovable: false,
      isTrashed: false,
    }));
  const items = [...noteItems, ...productItems]
    .filter((item) => item.totalBytes > 0)
    .sort((left, right) => right.totalBytes - left.totalBytes);

  const totalBytes = sumValues([...sizeByPath.values()]);
  const audioBytes = sumAudioBytes(items);
  const attachmentBytes = sumBy(items, (item) => item.attachmentBytes);
  const otherBytes = totalBytes - audioBytes - attachmentBytes;
  return { totalBytes, audioBytes, attachmentBytes, otherBytes, availableBytes, items };
}
