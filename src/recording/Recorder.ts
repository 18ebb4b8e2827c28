import { clampValue, hasErrorCode, MINUTE_MS, SECOND_MS } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { logError, runInBackground } from '../utils/logError';
import { ActiveRecording, type RecordingDependencies } from './ActiveRecording';
import { ChunkWriter } from './ChunkWriter';
import { finalizeRecording } from './finalizeRecording';
import { PauseNotifier } from './PauseNotifier';
import { type AutoSaveReason, IDLE_STATE, type RecorderState, type RecordingRequest } from './recorderState';
import { RECORDING_DRAFTS } from './recordingDraft';
import { createRecordingError } from './recordingErrors';
import { getAutoSaveReason, getWarning, MIN_AVAILABLE_BYTES } from './recordingLimits';
import { listDraftIds, restoreDraft } from './restoreDrafts';

export const LEVEL_HISTORY_LENGTH = 48;
export const POLL_INTERVAL_MS = SECOND_MS;

/** Both systems write their file caches to disk within about 30 seconds. */
const VERIFICATION_DELAY_MS = MINUTE_MS;
const METER_INTERVAL_MS = 100;
const METER_RANGE_DB = 60;

/** Owns the account's one active recording, independently of any screen. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({
    ...IDLE_STATE,
    permission: 'undetermined',
    autoSave: null,
    hasUnsavedRecording: false,
  }));

  private readonly mutex = new Mutex();
  /** Separate from `mutex`, so that recovering a long recording never delays a new one. */
  private readonly recoveryMutex = new Mutex();
  private readonly pauseNotifier: PauseNotifier | undefined;
  private recording: ActiveRecording | null = null;
  private timers: ReturnType<typeof setInterval>[] = [];
  private verificationTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: RecordingDependencies & { pausePlayback: () => void }) {
    const { pauseNotification } = dependencies.capture;
    this.pauseNotifier = pauseNotification && new PauseNotifier(pauseNotification);
  }

  async refreshPermission(): Promise<void> {
    const permission = await this.dependencies.capture.getPermission();
    // Android reports a first refusal as undetermined; the explanation must stay on screen.
    if (permission !== 'undetermined') this.store.setState({ permission });
  }

  /** A refused permission is reported in `store`, not as a rejection. */
  start(request: RecordingRequest): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.recording) return;
      this.store.setState({ status: 'starting', autoSave: null });
      try {
        await this.startRecording(request);
      } catch (error) {
        this.store.setState(IDLE_STATE);
        // The note can have been stored before the microphone failed.
        runInBackground('Removing an empty recording', this.recoverRecordings());
        throw error;
      }
    });
  }

  pause(): Promise<void> {
    return this.updateRecording((recording) => recording.pause());
  }

  resume(): Promise<void> {
    return this.updateRecording(async (recording) => {
      if (recording.getProgress().state === 'recording') return;
      this.dependencies.pausePlayback();
      await recording.resume();
    });
  }

  /** The choice lasts for this recording. */
  selectInput(inputId: string): Promise<void> {
    return this.updateRecording(async (recording) => recording.selectInput(inputId));
  }

  stop(): Promise<void> {
    return this.mutex.runExclusive(() => this.endRecording(null));
  }

  /** Saves every recording that a crash or a failed save left unfinished, and verifies those that are saved. */
  recoverRecordings(): Promise<void> {
    return this.recoveryMutex.runExclusive(async () => {
      const noteIds = await this.mutex.runExclusive(async () =>
        [...(await listDraftIds(this.dependencies))].filter((id) => id !== this.recording?.draft.id),
      );
      const errors: unknown[] = [];
      for (const noteId of noteIds) {
        await this.runSave(noteId, 'recovered', async () => {
          const draft = await restoreDraft(this.dependencies, noteId);
          if (!draft) return;
          await new ChunkWriter(this.dependencies, draft).repairChunks();
          await finalizeRecording(this.dependencies, draft);
        }).catch((error: unknown) => errors.push(error));
      }
      if (errors.length > 0) throw errors[0];
      this.store.setState({ hasUnsavedRecording: false });
    });
  }

  dismissAutoSave(): void {
    this.store.setState({ autoSave: null });
  }

  async dispose(): Promise<void> {
    try {
      await this.recoveryMutex.waitForUnlock();
      await this.stop();
      // Capture files are outside the account's directory, so they must not outlive its services.
      await this.recoverRecordings();
    } finally {
      clearTimeout(this.verificationTimer);
    }
  }

  private async startRecording(request: RecordingRequest): Promise<void> {
    const { capture, files, pausePlayback } = this.dependencies;
    const permission = await capture.requestPermission();
    this.store.setState({ permission });
    if (permission !== 'granted') return this.store.setState(IDLE_STATE);
    const availableBytes = await files.getAvailableBytes();
    if (availableBytes < MIN_AVAILABLE_BYTES) {
      throw createRecordingError(
        'storage_full',
        `availableBytes ${availableBytes} is below ${MIN_AVAILABLE_BYTES}`,
      );
    }

    pausePlayback();
    const recording = await ActiveRecording.start(this.dependencies, request, () => this.pollCapture());
    this.recording = recording;
    this.timers = [
      setInterval(() => this.updateMeter(recording), METER_INTERVAL_MS),
      setInterval(() => {
        if (!this.mutex.isLocked()) this.pollCapture();
      }, POLL_INTERVAL_MS),
    ];
    const warning = getWarning(recording.getProgress(), availableBytes);
    this.store.setState({
      status: 'recording',
      noteId: recording.draft.id,
      warning,
      ...recording.inputSelection,
    });
    this.pauseNotifier?.requestPermission();
  }

  private pollCapture(): void {
    this.updateRecording((recording) => recording.pollCapture()).catch((error: unknown) => {
      // The microphone is unavailable for as long as a call lasts; the next poll tries again.
      if (!hasErrorCode(error, 'microphone_unavailable')) logError('Polling the recording', error);
    });
  }

  /** Applies the limits also when `operation` fails, as it does on a full disk. */
  private updateRecording(operation: (recording: ActiveRecording) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { recording } = this;
      if (recording) await operation(recording).finally(() => this.applyProgress(recording));
    });
  }

  private async applyProgress(recording: ActiveRecording): Promise<void> {
    const availableBytes = await this.dependencies.files.getAvailableBytes();
    const progress = recording.getProgress();
    const reason = getAutoSaveReason(progress, availableBytes);
    if (reason || progress.state === 'finished') return this.endRecording(reason);
    this.store.setState({
      status: progress.state,
      chunkCount: progress.chunkCount,
      warning: getWarning(progress, availableBytes),
      ...recording.inputSelection,
    });
    this.updatePauseNotifier();
    if (progress.state !== 'recording') this.store.setState({ positionMs: Math.round(progress.capturedMs) });
  }

  private updatePauseNotifier(): void {
    const { clock, lifecycle } = this.dependencies;
    this.pauseNotifier?.updateStatus(
      this.store.getState().status,
      lifecycle.getState().isForeground,
      clock.now(),
    );
  }

  private updateMeter(recording: ActiveRecording): void {
    const progress = recording.getProgress();
    if (progress.state !== 'recording') return;
    const level = clampValue(1 + recording.sampleLevelDb() / METER_RANGE_DB, 0, 1);
    // iOS keeps timers running in the background, where rendering would only drain the battery.
    if (!this.dependencies.lifecycle.getState().isForeground) return;
    this.store.setState(({ levels, positionMs }) => ({
      levels: [...levels, level].slice(-LEVEL_HISTORY_LENGTH),
      positionMs: Math.max(positionMs, Math.round(progress.positionMs)),
    }));
  }

  private async endRecording(reason: AutoSaveReason | null): Promise<void> {
    const { recording } = this;
    if (!recording) return;
    this.timers.forEach((timer) => clearInterval(timer));
    this.store.setState({ status: 'saving', warning: null });
    this.updatePauseNotifier();
    try {
      await recording.releaseMicrophone();
      const { draft } = recording;
      await this.runSave(draft.id, reason, () => finalizeRecording(this.dependencies, draft));
    } finally {
      this.recording = null;
      this.store.setState(IDLE_STATE);
    }
  }

  /** Reports the outcome of `saveNote` in `store`, and schedules the verification of the audio that it wrote. */
  private async runSave(
    noteId: string,
    reason: AutoSaveReason | null,
    saveNote: () => Promise<void>,
  ): Promise<void> {
    const { database } = this.dependencies;
    const getNote = () => database.getTable('notes').get(noteId);
    const isUnsaved = (getNote()?.status ?? 'recording') === 'recording';
    try {
      await saveNote();
    } catch (cause) {
      if (isUnsaved) this.store.setState({ hasUnsavedRecording: true });
      throw createRecordingError('recording_not_saved', `Cannot finalize recording ${noteId}`, { cause });
    }
    if (reason && isUnsaved && getNote()) this.store.setState({ autoSave: { noteId, reason } });
    if (!database.getLocalTable(RECORDING_DRAFTS).get(noteId)) return;
    clearTimeout(this.verificationTimer);
    this.verificationTimer = setTimeout(
      () => runInBackground('Verifying recordings', this.recoverRecordings()),
      VERIFICATION_DELAY_MS,
    );
  }
}
