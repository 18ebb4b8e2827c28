import { defineErrors, getNoteTitle, type Note, SECOND_MS } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import type { LocalDatabase, LocalTableDefinition } from '../storage';
import type { AudioOutput, AudioTrack, AudioTrackEvent } from '../types';
import { runInBackground } from '../utils/logError';
import { clampPosition, PLAYBACK_POSITIONS } from './playbackPositions';
import { findSilenceEnd, listSpeechRanges, type SpeechRange } from './silence';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];
export const SKIP_INTERVAL_MS = 15 * SECOND_MS;

const POSITION_SAVE_INTERVAL_MS = 10 * SECOND_MS;
/** Decoders seek to a sample boundary, which can lie just before the requested offset. */
const SEEK_TOLERANCE_MS = 100;
const PLAYBACK_SETTINGS: LocalTableDefinition<{ id: 'rate' | 'skipsSilence'; value: number }> = {
  name: 'playbackSettings',
};

const createPlaybackError = defineErrors({
  audio_unplayable:
    "This device can't play this audio format. Process it with AI to get a copy that plays, or share it.",
  playback_failed: 'Playback stopped unexpectedly. Tap Play to try again.',
});

export interface PlayerState {
  /** Null while no note is loaded. */
  noteId: string | null;
  /** `loading` includes the download; playback starts when it ends. */
  status: 'paused' | 'loading' | 'playing' | 'failed';
  positionMs: number;
  rate: number;
  /** Applies to notes that have a transcript. */
  skipsSilence: boolean;
  error: unknown;
  /** The latest request that was refused because the microphone was live. */
  blockedRequest: { noteId: string; startMs: number } | null;
}

interface PlayerDependencies {
  database: LocalDatabase;
  audioOutput: AudioOutput;
  /** Downloads the audio when it is not on this device. */
  getAudioUri(noteId: string): Promise<string>;
  /** Null when the server does not have the audio. */
  getPlayableCopyUri(noteId: string): Promise<string | null>;
  readTranscript(noteId: string): Promise<readonly SpeechRange[] | null>;
}

/** One load of one note. Results that arrive for a replaced session are discarded. */
interface PlaybackSession {
  note: Note;
  track: AudioTrack | null;
  pendingSeekCount: number;
  savedPositionMs: number;
  /** Undefined until silence is first looked for. */
  speechRanges?: SpeechRange[];
}

const IDLE_STATE = { noteId: null, status: 'paused', positionMs: 0, error: null } as const;

export type Player = ReturnType<typeof createPlayer>;

/** The app's single player. Commands return at once; their outcome appears in `store`. */
export function createPlayer({
  database,
  audioOutput,
  getAudioUri,
  getPlayableCopyUri,
  readTranscript,
}: PlayerDependencies) {
  const notes = database.getTable('notes');
  const positions = database.getLocalTable(PLAYBACK_POSITIONS);
  const settings = database.getLocalTable(PLAYBACK_SETTINGS);
  const store = createStore<PlayerState>(() => ({
    ...IDLE_STATE,
    rate: settings.get('rate')?.value ?? 1,
    skipsSilence: Boolean(settings.get('skipsSilence')?.value),
    blockedRequest: null,
  }));
  let activeSession: PlaybackSession | null = null;
  let isBlocked = false;

  function savePosition(id: string, positionMs: number) {
    if (activeSession?.note.id === id) activeSession.savedPositionMs = positionMs;
    const write = database.runTransaction((transaction) => {
      if (positionMs > 0 && notes.get(id)) transaction.setLocal(PLAYBACK_POSITIONS, { id, positionMs });
      else if (positions.get(id)) transaction.removeLocal(PLAYBACK_POSITIONS, id);
    });
    runInBackground('Saving the playback position', write);
  }

  function saveSetting(id: 'rate' | 'skipsSilence', value: number) {
    const write = database.runTransaction((transaction) =>
      transaction.setLocal(PLAYBACK_SETTINGS, { id, value }),
    );
    runInBackground(`Saving the playback setting ${id}`, write);
  }

  function getPosition(noteId: string): number {
    const state = store.getState();
    return state.noteId === noteId ? state.positionMs : (positions.get(noteId)?.positionMs ?? 0);
  }

  function closeSession() {
    if (!activeSession) return;
    savePosition(activeSession.note.id, store.getState().positionMs);
    activeSession.track?.release();
    activeSession = null;
  }

  function failSession(session: PlaybackSession, error: unknown) {
    if (session !== activeSession) return;
    closeSession();
    store.setState({ status: 'failed', error });
  }

  function stop() {
    closeSession();
    store.setState(IDLE_STATE);
  }

  function handleTrackEvent(session: PlaybackSession, event: AudioTrackEvent) {
    if (session !== activeSession || !session.track) return;
    if (event.kind === 'output_disconnected') {
      // Android resumes a track that a call has paused, on whichever output remains.
      return store.getState().status === 'playing' ? pause() : unloadTrack();
    }
    if (event.kind === 'failed') {
      failSession(session, createPlaybackError('playback_failed', event.error.message));
      return;
    }
    // Events during a seek describe the previous position.
    if (session.pendingSeekCount > 0) return;
    const previous = store.getState();
    const reportedMs =
      event.kind === 'ended' ? session.note.durationMs : clampPosition(event.positionMs, session.note);
    const isRoundedBack =
      reportedMs < previous.positionMs && previous.positionMs - reportedMs < SEEK_TOLERANCE_MS;
    const positionMs = isRoundedBack ? previous.positionMs : reportedMs;
    const status = event.kind === 'progress' && event.isPlaying ? 'playing' : 'paused';
    store.setState({ status, positionMs });
    if (
      status !== previous.status ||
      Math.abs(positionMs - session.savedPositionMs) >= POSITION_SAVE_INTERVAL_MS
    ) {
      savePosition(session.note.id, positionMs);
    }
    if (status === 'playing' && previous.skipsSilence) skipSilence(session, positionMs);
  }

  async function loadSpeechRanges(session: PlaybackSession) {
    session.speechRanges = [];
    session.speechRanges = listSpeechRanges((await readTranscript(session.note.id)) ?? []);
  }

  function skipSilence(session: PlaybackSession, positionMs: number) {
    const { note, speechRanges } = session;
    if (!speechRanges) return runInBackground('Reading speech ranges', loadSpeechRanges(session));
    const endMs = findSilenceEnd(speechRanges, positionMs, note.durationMs);
    if (endMs !== null) seekTo(note.id, endMs);
  }

  /** Moves the track to the store's position, then plays unless the user paused meanwhile. */
  async function applyPosition(session: PlaybackSession, track: AudioTrack) {
    session.pendingSeekCount++;
    await track.seekTo(store.getState().positionMs);
    session.pendingSeekCount--;
    if (session !== activeSession || session.pendingSeekCount > 0) return;
    const { status, positionMs } = store.getState();
    if (positionMs >= session.note.durationMs) pause();
    else if (status !== 'paused') {
      store.setState({ status: 'playing' });
      track.play();
    }
  }

  async function loadSession(session: PlaybackSession) {
    const { note } = session;
    const loadTrack = (uri: string) =>
      audioOutput.loadTrack({ uri, title: getNoteTitle(note) }, (event) => handleTrackEvent(session, event));
    const originalUri = await getAudioUri(note.id);
    if (session !== activeSession) return;
    const track = await loadTrack(originalUri).catch(async (cause: unknown) => {
      const copyUri = await getPlayableCopyUri(note.id);
      if (copyUri && session === activeSession) return loadTrack(copyUri);
      throw createPlaybackError('audio_unplayable', `mime ${note.audio?.mime} failed to load`, { cause });
    });
    if (session !== activeSession) return track.release();
    session.track = track;
    track.setRate(store.getState().rate);
    await applyPosition(session, track);
  }

  /** Keeps playing or paused. For a note that is not loaded, it sets where playback will start. */
  function seekTo(noteId: string, requestedMs: number) {
    const note = notes.get(noteId);
    if (!note) return;
    const positionMs = clampPosition(requestedMs, note);
    savePosition(noteId, positionMs);
    if (store.getState().noteId !== noteId) return;
    store.setState({ positionMs });
    const session = activeSession;
    if (session?.track)
      applyPosition(session, session.track).catch((error: unknown) => failSession(session, error));
  }

  function playAt(noteId: string, startMs: number) {
    const note = notes.get(noteId);
    if (!note?.audio || note.status === 'recording') return;
    if (isBlocked) return store.setState({ blockedRequest: { noteId, startMs } });
    if (activeSession?.note.id === noteId) {
      store.setState({ status: activeSession.track ? 'playing' : 'loading' });
      seekTo(noteId, startMs);
      return;
    }
    closeSession();
    const session = { note, track: null, pendingSeekCount: 0, savedPositionMs: startMs };
    activeSession = session;
    store.setState({ noteId, status: 'loading', positionMs: clampPosition(startMs, note), error: null });
    loadSession(session).catch((error: unknown) => failSession(session, error));
  }

  function pause() {
    if (!activeSession) return;
    store.setState({ status: 'paused' });
    activeSession.track?.pause();
    savePosition(activeSession.note.id, store.getState().positionMs);
  }

  /** Pauses, and releases the track so that the system cannot resume it. */
  function unloadTrack() {
    pause();
    closeSession();
  }

  const unsubscribe = notes.subscribe((changedIds) => {
    const { noteId } = store.getState();
    if (noteId !== null && notes.get(noteId)?.deletedAt !== null) stop();
    for (const id of changedIds) if (!notes.get(id) && positions.get(id)) savePosition(id, 0);
  });

  return {
    store,
    getPosition,
    playAt,
    pause,
    seekTo,
    stop,
    /** Pauses `note`, or plays it from its remembered position (from the start once it has ended). */
    togglePlayback(note: Note) {
      const positionMs = getPosition(note.id);
      if (activeSession?.note.id === note.id && store.getState().status !== 'paused') pause();
      else playAt(note.id, positionMs < note.durationMs ? positionMs : 0);
    },
    /** Playback would be recorded, so it is blocked while the microphone is live. */
    setBlocked(shouldBlock: boolean) {
      isBlocked = shouldBlock;
      if (isBlocked) unloadTrack();
    },
    skipBy: (noteId: string, deltaMs: number) => seekTo(noteId, getPosition(noteId) + deltaMs),
    setRate(rate: number) {
      store.setState({ rate });
      activeSession?.track?.setRate(rate);
      saveSetting('rate', rate);
    },
    setSkipsSilence(skipsSilence: boolean) {
      store.setState({ skipsSilence });
      saveSetting('skipsSilence', Number(skipsSilence));
    },
    dispose() {
      unsubscribe();
      stop();
    },
  };
}
