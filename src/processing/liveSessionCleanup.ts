import { discardLiveSessionContract, hasErrorCode } from '@cuemark/domain';
import type { MediaTransfers } from '../media';
import type { LocalDatabase } from '../storage';
import type { FunctionsClient, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { LIVE_SESSIONS } from './LiveTranscriber';

interface LiveSessionCleanupDependencies {
  database: LocalDatabase;
  functions: FunctionsClient;
  mediaTransfers: Pick<
    MediaTransfers,
    'abortAutomaticUpload' | 'canUpload' | 'subscribeToUploadConditions' | 'upload'
  >;
}

/** The file then stays on this device, as any other that cannot be uploaded. */
const FINAL_UPLOAD_ERROR_CODES = [
  'storage_quota_exceeded',
  'organization_quota_exceeded',
  'media_not_uploaded',
];

/**
 * Ends each `LiveSession`: its chunks on the server become the audio file of the processed note, or are discarded
 * when the note is removed or kept on this device only.
 */
export function startLiveSessionCleanup({
  database,
  functions,
  mediaTransfers,
}: LiveSessionCleanupDependencies): Unsubscribe {
  const notes = database.getTable('notes');
  const sessions = database.getLocalTable(LIVE_SESSIONS);

  async function endSession(noteId: string): Promise<void> {
    const note = notes.get(noteId);
    if (!note || (note.isExcludedFromBackup && note.status !== 'processing')) {
      await functions.call(discardLiveSessionContract, { noteId });
    } else if (note.status === 'processed' && note.deletedAt === null) {
      await mediaTransfers
        .upload({ collection: 'notes', recordId: noteId }, { isAutomatic: true })
        .catch((error: unknown) => {
          if (!hasErrorCode(error, ...FINAL_UPLOAD_ERROR_CODES)) throw error;
        });
    } else return;
    await database.runTransaction((transaction) => transaction.removeLocal(LIVE_SESSIONS, noteId));
  }

  const task = createSerialTask('Live session cleanup', async () => {
    const errors: unknown[] = [];
    for (const { id } of sessions.getAll()) {
      if (mediaTransfers.canUpload()) await endSession(id).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  });

  const unsubscribers = [
    notes.subscribe((changedIds) => {
      for (const id of changedIds.filter((changedId) => sessions.get(changedId))) {
        if (notes.get(id)?.isExcludedFromBackup) mediaTransfers.abortAutomaticUpload(id);
        task.schedule();
      }
    }),
    mediaTransfers.subscribeToUploadConditions(task.schedule),
    task.stop,
  ];
  task.schedule();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
