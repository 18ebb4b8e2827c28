import { type LocalDatabase, MEDIA_DIRECTORY } from '../storage';
import type { FileStore, Unsubscribe } from '../types';
import { runInBackground } from '../utils/logError';

/** Removes the local file of each note or attachment that leaves its table. */
export function startFileCleanup(database: LocalDatabase, files: FileStore): Unsubscribe {
  const tables = [database.getTable('notes'), database.getTable('attachments')];
  const isRemoved = (recordId: string) => tables.every((table) => !table.get(recordId));

  async function removeFiles(changedIds: readonly string[]): Promise<void> {
    const removedIds = new Set(changedIds.filter(isRemoved));
    if (removedIds.size === 0) return;
    for (const { name } of await files.listDirectory(MEDIA_DIRECTORY)) {
      const [recordId = ''] = name.split('.');
      if (removedIds.has(recordId) && isRemoved(recordId))
        await files.removePath(`${MEDIA_DIRECTORY}/${name}`);
    }
  }

  const unsubscribers = tables.map((table) =>
    table.subscribe((changedIds) => runInBackground('Media cleanup', removeFiles(changedIds))),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
