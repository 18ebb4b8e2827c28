import { MAX_PROCESSABLE_DURATION_MS } from '@cuemark/domain';
import { type LocalDatabase, NEW_RECORDINGS } from '../storage';
import type { Observable, Preferences, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { LIVE_SESSIONS } from './LiveTranscriber';
import type { ProcessingQueue } from './ProcessingQueue';
import { getPreferredOptions } from './processingRequest';

interface AutomaticProcessingDependencies {
  database: LocalDatabase;
  preferences: Observable<Preferences>;
  processing: Pick<ProcessingQueue, 'requestProcessing'>;
  isEntitled(): boolean;
}

/** Requests processing, once, for each new recording that has a live transcript or one of `automaticScenarios`. */
export function startAutomaticProcessing(dependencies: AutomaticProcessingDependencies): Unsubscribe {
  const { database, processing, isEntitled } = dependencies;
  const newRecordings = database.getLocalTable(NEW_RECORDINGS);

  async function requestIfSelected(noteId: string): Promise<void> {
    const preferences = dependencies.preferences.getState();
    const note = database.getTable('notes').get(noteId);
    if (!note?.audio || note.status !== 'local' || note.durationMs > MAX_PROCESSABLE_DURATION_MS) return;
    const session = database.getLocalTable(LIVE_SESSIONS).get(noteId);
    if (!session?.isEnabled && !(preferences.automaticScenarios.includes(note.scenario) && isEntitled()))
      return;

    const { notesLanguage, serverCapabilities } = preferences;
    if (notesLanguage !== null && serverCapabilities.canWrite)
      await database.runTransaction((transaction) => transaction.update('notes', noteId, { notesLanguage }));
    const options = { ...getPreferredOptions(preferences), ...(session && { language: session.language }) };
    const destinationOrgId = (session?.isEnabled && session.orgId) || null;
    await processing.requestProcessing(noteId, options, { isAutomatic: true, destinationOrgId });
  }

  const task = createSerialTask('Automatic processing', async () => {
    for (const { id } of newRecordings.getAll()) {
      await requestIfSelected(id);
      await database.runTransaction((transaction) => transaction.removeLocal(NEW_RECORDINGS, id));
    }
  });
  const unsubscribers = [newRecordings.subscribe(task.schedule), task.stop];
  task.schedule();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
