import { hasErrorCode, type RestoredResults, restoreNoteResultsContract } from '@cuemark/domain';
import { type LocalDatabase, PENDING_RESULTS, type PendingResults } from '../storage';
import { getRecordTitle, SYNC_NOTICES } from '../sync';
import type { FunctionsClient, NetworkMonitor, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { logError } from '../utils/logError';
import type { NoteResults } from './NoteResults';

/** Every later note would fail in the same way. */
const PASS_ENDING_CODES = ['rate_limited', 'network_unavailable', 'unauthenticated'];

interface ResultUploadDependencies {
  database: LocalDatabase;
  network: NetworkMonitor;
  functions: FunctionsClient;
  noteResults: NoteResults;
  flushNote(this: void, noteId: string): Promise<void>;
}

/** Makes `results` readable at once, also offline and without an account, and queues them for the server. */
export function storeRestoredResults(noteResults: NoteResults, results: RestoredResults): Promise<void> {
  const { noteId: id, suggestedTitle } = results;
  return noteResults.storeLocalResults(results, (transaction, versions) => {
    const note = transaction.getRecord('notes', id);
    if (note)
      transaction.setRecord('notes', id, { ...note, ...versions, suggestedTitle, status: 'processed' });
    transaction.setLocal(PENDING_RESULTS, { id, suggestedTitle });
  });
}

async function uploadResults(
  { database, functions, noteResults, flushNote }: ResultUploadDependencies,
  { id: noteId, suggestedTitle }: PendingResults,
): Promise<void> {
  await flushNote(noteId);
  const segments = await noteResults.readTranscript(noteId);
  const outputs = await noteResults.readOutputs(noteId);
  let isRefused = false;
  try {
    if (segments)
      await functions.call(restoreNoteResultsContract, { noteId, suggestedTitle, segments, outputs });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found', 'invalid_input')) throw error;
    logError(`Restoring the results of noteId ${noteId}`, error);
    isRefused = hasErrorCode(error, 'invalid_input');
  }
  await database.runTransaction((transaction) => {
    transaction.removeLocal(PENDING_RESULTS, noteId);
    const note = database.getTable('notes').get(noteId);
    if (!isRefused || !note) return;
    const recordTitle = getRecordTitle('notes', note);
    transaction.setLocal(SYNC_NOTICES, { id: `results/${noteId}`, kind: 'results_too_large', recordTitle });
  });
}

export function startRestoredResultUploads(dependencies: ResultUploadDependencies): Unsubscribe {
  const { database, network } = dependencies;
  const table = database.getLocalTable(PENDING_RESULTS);
  const task = createSerialTask('Uploading restored results', async () => {
    const errors: unknown[] = [];
    for (const row of table.getAll()) {
      if (!network.getState().isOnline || hasErrorCode(errors.at(-1), ...PASS_ENDING_CODES)) break;
      await uploadResults(dependencies, row).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  });
  const unsubscribers = [table.subscribe(task.schedule), network.subscribe(task.schedule), task.stop];
  task.schedule();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
