import {
  findMediaRecord,
  type LocalDatabase,
  MEDIA_DIRECTORY,
  PENDING_FILE_REMOVALS,
  RECORDINGS_DIRECTORY,
  TEAMMATE_MARKERS_DIRECTORY,
} from '../storage';
import type { FileStore, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';

/** Removes the local files of each note or attachment that has left its table, also before a crash. */
export function startFileCleanup(database: LocalDatabase, files: FileStore): Unsubscribe {
  const removals = database.getLocalTable(PENDING_FILE_REMOVALS);

  const task = createSerialTask('Media cleanup', async () => {
    const recordIds = new Set(removals.getAll().map(({ id }) => id));
    if (recordIds.size === 0) return;
    for (const directory of [MEDIA_DIRECTORY, RECORDINGS_DIRECTORY, TEAMMATE_MARKERS_DIRECTORY]) {
      for (const { name } of await files.listDirectory(directory)) {
        const [recordId = ''] = name.split('.');
        if (recordIds.has(recordId) && !findMediaRecord(database, recordId))
          await files.removePath(`${directory}/${name}`);
      }
    }
    await database.runTransaction((transaction) =>
      recordIds.forEach((id) => transaction.removeLocal(PENDING_FILE_REMOVALS, id)),
    );
  });

  const unsubscribe = removals.subscribe(task.schedule);
  task.schedule();
  return () => {
    unsubscribe();
    task.stop();
  };
}
