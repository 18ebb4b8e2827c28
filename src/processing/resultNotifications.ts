import { getNoteTitle, getUserPath, jobSchema, type ProcessingFailure } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import type { Reminders, RemoteStore, Unsubscribe } from '../types';
import { logError, runInBackground } from '../utils/logError';
import { PROCESSING_REQUESTS, type ProcessingRequest } from './processingRequest';

interface ResultNotificationDependencies {
  database: LocalDatabase;
  documents: Pick<RemoteStore, 'watchDocument'>;
  reminders: Pick<Reminders, 'getPermission' | 'showNow'>;
}

/** Posts a notification when an automatic request ends. It watches the job itself, as sync rests in the background. */
export function startResultNotifications({
  database,
  documents,
  reminders,
}: ResultNotificationDependencies): Unsubscribe {
  const notes = database.getTable('notes');
  const requests = database.getLocalTable(PROCESSING_REQUESTS);
  const unsubscribeByNoteId = new Map<string, Unsubscribe>();

  /** Returns whether the job was being watched. */
  function unwatchJob(noteId: string): boolean {
    unsubscribeByNoteId.get(noteId)?.();
    return unsubscribeByNoteId.delete(noteId);
  }

  async function showNotification(noteId: string, failure: ProcessingFailure | null): Promise<void> {
    const permission = await reminders.getPermission();
    const note = notes.get(noteId);
    if (permission !== 'granted' || note?.deletedAt !== null) return;
    await reminders.showNow({
      id: `result-${noteId}`,
      target: { noteId },
      title: failure ? "A recording couldn't be processed" : 'Your notes are ready',
      body: failure ? `${getNoteTitle(note)}: ${failure.userMessage}` : getNoteTitle(note),
    });
  }

  function reportResult(noteId: string, failure: ProcessingFailure | null): void {
    if (unwatchJob(noteId))
      runInBackground('Showing a result notification', showNotification(noteId, failure));
  }

  function watchJob({ id, requestId }: ProcessingRequest): Unsubscribe {
    return documents.watchDocument(`${getUserPath(database.ownerId)}/jobs/${id}`, {
      onDocuments([document]) {
        const job = jobSchema.safeParse(document?.data).data;
        if (job?.requestId === requestId && job.status !== 'processing') reportResult(id, job.failure);
      },
      onError(error) {
        unwatchJob(id);
        logError(`Watching jobId ${id}`, error);
      },
    });
  }

  function updateWatches(noteIds: readonly string[]): void {
    for (const noteId of noteIds) {
      const request = requests.get(noteId);
      if (!request) {
        if ((notes.get(noteId)?.status ?? 'local') === 'local') unwatchJob(noteId);
      } else if (request.status === 'failed') reportResult(noteId, request.failure);
      else if (request.isAutomatic && request.status !== 'queued' && !unsubscribeByNoteId.has(noteId))
        unsubscribeByNoteId.set(noteId, watchJob(request));
    }
  }

  const unsubscribe = requests.subscribe(updateWatches);
  updateWatches(requests.getAll().map(({ id }) => id));
  return () => {
    unsubscribe();
    [...unsubscribeByNoteId.keys()].forEach(unwatchJob);
  };
}
