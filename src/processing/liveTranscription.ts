import { AppError, hasErrorCode } from '@cuemark/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { MediaTransfers } from '../media';
import type { RecorderState } from '../recording';
import type { LocalDatabase } from '../storage';
import type { Observable, Preferences, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { runInBackground } from '../utils/logError';
import { LIVE_SESSIONS, type LiveTranscriber } from './LiveTranscriber';
import { getPreferredOptions } from './processingRequest';

/**
 * The organisation that the user has agreed to share the running or the next recording with. Never
 * stored as a preference, because sharing is irreversible.
 */
export type SharingConsent = StoreApi<{ orgId: string | null }>;

interface LiveTranscriptionDependencies {
  database: LocalDatabase;
  preferences: Observable<Preferences>;
  recorder: Observable<RecorderState>;
  liveTranscriber: LiveTranscriber;
  sharingConsent: SharingConsent;
  mediaTransfers: Pick<MediaTransfers, 'subscribeToUploadConditions'>;
  isEntitled(): boolean;
}

/** Gives the running recording a `LiveSession` while the preference is on, and sends each chunk as it closes. */
export function startLiveTranscription(dependencies: LiveTranscriptionDependencies): Unsubscribe {
  const { database, preferences, recorder, liveTranscriber, sharingConsent, mediaTransfers, isEntitled } =
    dependencies;
  const sessions = database.getLocalTable(LIVE_SESSIONS);

  const sending = createSerialTask('Live transcript', async () => {
    const { noteId, status, chunkCount } = recorder.getState();
    if (noteId === null || !sessions.get(noteId)) return;
    const isFinal = status === 'paused';
    try {
      await liveTranscriber.sendClosedChunks(noteId, { chunkCount: chunkCount - (isFinal ? 0 : 1), isFinal });
    } catch (error) {
      // A refusal is checked again at the next chunk, without backoff.
      if (!(error instanceof AppError) || hasErrorCode(error, 'network_unavailable', 'server_error'))
        throw error;
    }
  });

  function updateSession(): void {
    const { noteId: id } = recorder.getState();
    if (id === null || !(sessions.get(id) || preferences.getState().isLiveTranscriptEnabled)) return;
    const update = database.runTransaction((transaction) => {
      const session = sessions.get(id);
      const isEnabled = preferences.getState().isLiveTranscriptEnabled;
      const { orgId } = sharingConsent.getState();
      const isChanged = session ? session.isEnabled !== isEnabled : isEnabled && isEntitled();
      if (!isChanged && (orgId === null || orgId === session?.orgId)) return;
      const { language } = getPreferredOptions(preferences.getState());
      transaction.setLocal(LIVE_SESSIONS, {
        id,
        language,
        chargedMinutes: 0,
        lines: [],
        ...session,
        isEnabled,
        orgId: orgId ?? session?.orgId ?? null,
      });
    });
    runInBackground('Storing a live session', update.then(sending.schedule));
  }

  let previous = recorder.getState();
  const unsubscribers = [
    recorder.subscribe(() => {
      const { noteId, status, chunkCount } = recorder.getState();
      if (previous.noteId !== null && noteId !== previous.noteId) {
        sharingConsent.setState({ orgId: null });
        runInBackground('Saving live text', liveTranscriber.saveLines(previous.noteId));
      }
      if (noteId !== previous.noteId) updateSession();
      else if (status !== previous.status || chunkCount !== previous.chunkCount) sending.schedule();
      previous = recorder.getState();
    }),
    preferences.subscribe(updateSession),
    sharingConsent.subscribe(updateSession),
    database.getTable('entitlements').subscribe(updateSession),
    mediaTransfers.subscribeToUploadConditions(sending.schedule),
    sending.stop,
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
