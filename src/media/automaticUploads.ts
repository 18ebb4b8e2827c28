import type { Attachment, MediaTarget } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import type { Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import type { MediaTransfers } from './MediaTransfers';

/** Media leaves the device only when its record is in an organisation or the user asked for AI on its note. */
function findPendingTargets(database: LocalDatabase): MediaTarget[] {
  const notes = database.getTable('notes');
  const isShared = ({ orgId, noteId }: Attachment) =>
    orgId !== null || Boolean(noteId && notes.get(noteId)?.remoteUrl);
  return [
    ...notes
      .findBy('workspace', 'org')
      .filter((note) => note.audio !== null && note.remoteUrl === null && note.ownerId === database.ownerId)
      .map(({ id }) => ({ collection: 'notes' as const, recordId: id })),
    ...database
      .getTable('attachments')
      .findBy('remoteUrl', null)
      .filter((attachment) => attachment.ownerId === database.ownerId && isShared(attachment))
      .map(({ id }) => ({ collection: 'attachments' as const, recordId: id })),
  ];
}

export function startAutomaticUploads(database: LocalDatabase, transfers: MediaTransfers): Unsubscribe {
  const task = createSerialTask('Automatic upload', async () => {
    const errors: unknown[] = [];
    for (const target of transfers.canUpload() ? findPendingTargets(database) : []) {
      try {
        if (transfers.canUpload() && (await transfers.hasLocalFile(target))) await transfers.upload(target);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  });
  const unsubscribers = [
    database.getTable('notes').subscribe(task.schedule),
    database.getTable('attachments').subscribe(task.schedule),
    transfers.subscribeToUploadConditions(task.schedule),
    task.stop,
  ];
  task.schedule();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
