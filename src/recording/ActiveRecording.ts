import { type CaptureFormat, createNote, MAX_RECORDING_DURATION_MS, SECOND_MS } from '@cuemark/domain';
import type { AppLifecycle, AudioCapture, CaptureSegment, Clock, KeyValueStorage } from '../types';
import { logError, runInBackground } from '../utils/logError';
import { ChunkWriter } from './ChunkWriter';
import { InputMonitor } from './InputMonitor';
import { type InputSelection, InputSelector } from './InputSelector';
import { saveLeadingAudio } from './leadingAudio';
import { addInterruptionMarker } from './markers';
import type { RecordingRequest } from './recorderState';
import { type RecordingDraft, type RecordingStorage, storeDraft } from './recordingDraft';
import { createRecordingError } from './recordingErrors';

const FIRST_FRAME_TIMEOUT_MS = 3 * SECOND_MS;
/** A change of format splits the recording, so it is never made later than this. */
const MAX_FORMAT_CHANGE_DELAY_MS = 5 * SECOND_MS;
const CAPTURE_FORMAT_KEY = 'cuemark.captureFormat';

export interface RecordingDependencies extends RecordingStorage {
  capture: AudioCapture;
  clock: Clock;
  lifecycle: AppLifecycle;
  keyValueStorage: KeyValueStorage;
}

function prepareSegment(capture: AudioCapture, format: CaptureFormat, onFinish: () => void) {
  return capture.prepareSegment(format, onFinish).catch((cause: unknown) => {
    throw createRecordingError('microphone_unavailable', `Cannot prepare capture in format ${format}`, {
      cause,
    });
  });
}

/** What is already on disk stays usable when the native recorder fails to stop. */
function stopSegment(segment: CaptureSegment): Promise<void> {
  return segment.stop().catch((error: unknown) => logError(`Stopping capture to ${segment.path}`, error));
}

/** One note's run of capture segments. The caller serialises the asynchronous methods. */
export class ActiveRecording {
  private current: { segment: CaptureSegment; monitor: InputMonitor } | null = null;
  private writer: ChunkWriter;
  private readonly inputSelector = new InputSelector();
  private hasUnmarkedInterruption = false;

  private constructor(
    private readonly dependencies: RecordingDependencies,
    private readonly requestPoll: () => void,
    draft: RecordingDraft,
  ) {
    this.writer = new ChunkWriter(dependencies, draft);
  }

  /** `requestPoll` asks the caller to run `pollCapture` without waiting for a timer. */
  static async start(
    dependencies: RecordingDependencies,
    request: RecordingRequest,
    requestPoll: () => void,
  ) {
    const { capture, clock, database, keyValueStorage } = dependencies;
    const storedFormat = await keyValueStorage.getItem(CAPTURE_FORMAT_KEY);
    const format = capture.formats.find((candidate) => candidate === storedFormat) ?? capture.formats[0];
    const segment = await prepareSegment(capture, format, requestPoll);
    const note = createNote({
      ...request,
      ownerId: database.ownerId,
      source: 'mic',
      status: 'recording',
      createdAt: clock.now(),
      timeZone: clock.getTimeZone(),
    });
    const draft = { id: note.id, format, segmentIndex: 0, capturePath: segment.path };
    const recording = new ActiveRecording(dependencies, requestPoll, draft);
    await recording.startSegment(segment, () =>
      storeDraft(dependencies, draft, (transaction) => transaction.create('notes', note)),
    );
    return recording;
  }

  get draft(): RecordingDraft {
    return this.writer.draft;
  }

  get inputSelection(): InputSelection {
    return this.inputSelector.selection;
  }

  selectInput(inputId: string): void {
    this.inputSelector.requestInput(inputId, this.current?.segment);
  }

  getProgress() {
    const now = this.dependencies.clock.now();
    return {
      state: this.current?.segment.getState() ?? ('paused' as const),
      capturedMs: this.writer.durationMs,
      chunkCount: this.writer.chunkCount,
      earlierSegmentBytes: this.writer.earlierSegmentBytes,
      positionMs: this.current?.monitor.getPositionMs(now) ?? this.writer.durationMs,
      hasNoInput: this.current?.monitor.hasNoInput(now) ?? false,
      runsInBackground: this.current?.segment.runsInBackground ?? true,
    };
  }

  sampleLevelDb(): number {
    if (!this.current) return -Infinity;
    const levelDb = this.current.segment.getLevelDb();
    const dropoutStartMs = this.current.monitor.updateLevel(this.dependencies.clock.now(), levelDb);
    if (dropoutStartMs !== null) this.markInterruption(dropoutStartMs);
    return levelDb;
  }

  /** Stops the segment, because iOS restarts a recorder that is merely paused when a call ends. */
  async pause(): Promise<void> {
    await this.releaseMicrophone();
    await this.flushFrames();
  }

  /** Prepares first: during a call that fails, and the interrupted segment stays open for iOS to resume. */
  async resume(): Promise<void> {
    const segment = await prepareSegment(this.dependencies.capture, this.draft.format, this.requestPoll);
    await this.startSegment(segment, async () => {
      await this.releaseMicrophone();
      await this.writer.switchCaptureFile(segment.path);
    });
  }

  async releaseMicrophone(): Promise<void> {
    const segment = this.current?.segment;
    this.current = null;
    if (segment) await stopSegment(segment);
  }

  /** Copies new frames to chunks, and restarts capture where it has stopped working. */
  async pollCapture(): Promise<void> {
    if (!this.current) return;
    const { capture, clock, lifecycle } = this.dependencies;
    const { segment, monitor } = this.current;
    const elapsedMs = clock.now() - monitor.startedAt;
    await this.flushFrames();

    if (this.hasUnmarkedInterruption) {
      this.hasUnmarkedInterruption = false;
      monitor.ignoreDropout();
      this.markInterruption(this.writer.durationMs);
    }
    const state = segment.getState();
    // Neither system lets an app start the microphone from the background.
    const { isForeground } = lifecycle.getState();
    if (state === 'interrupted') {
      this.markInterruption(this.writer.durationMs);
      if (isForeground) await this.resume();
    } else if (state === 'recording') {
      this.inputSelector.applySelection(segment);
      const fallbackFormat = capture.formats[capture.formats.indexOf(this.draft.format) + 1];
      if (!fallbackFormat || this.writer.durationMs > 0 || elapsedMs < FIRST_FRAME_TIMEOUT_MS) return;
      monitor.isOutputBuffered = true;
      if (isForeground && elapsedMs <= MAX_FORMAT_CHANGE_DELAY_MS)
        await this.restartInFormat(fallbackFormat, segment);
    }
  }

  private async flushFrames(): Promise<void> {
    const previousDurationMs = this.writer.durationMs;
    if ((await this.writer.flushFrames()) === 'overwritten') this.markInterruption(previousDurationMs);
    this.current?.monitor.updateDuration(this.dependencies.clock.now(), this.writer.durationMs);
  }

  /**
   * An encoder that buffers until Stop would lose everything in a crash.
   * The running segment is stopped only once its replacement records.
   */
  private async restartInFormat(format: CaptureFormat, previousSegment: CaptureSegment): Promise<void> {
    const { capture, captureFiles, keyValueStorage } = this.dependencies;
    const previousDraft = this.draft;
    const segment = await prepareSegment(capture, format, this.requestPoll);
    const draft = {
      ...this.draft,
      format,
      segmentIndex: this.draft.segmentIndex + 1,
      capturePath: segment.path,
    };
    const replacement = await this.discardOnFailure(segment, async () => {
      const started = this.startCapture(segment);
      if (segment.getState() !== 'recording')
        throw createRecordingError('microphone_unavailable', `Capture in format ${format} did not start`);
      await storeDraft(this.dependencies, draft);
      return started;
    });
    this.current = replacement;
    this.writer = new ChunkWriter(this.dependencies, draft);
    await saveLeadingAudio(this.dependencies, previousDraft, async () => {
      await stopSegment(previousSegment);
      // Frames that appear only at Stop identify the encoder, not the microphone, as the cause.
      if (await captureFiles.getSize(previousSegment.path))
        await keyValueStorage.setItem(CAPTURE_FORMAT_KEY, format);
    });
  }

  /** `persistPath` runs before capture starts, so that recovery can always find the file. */
  private async startSegment(segment: CaptureSegment, persistPath: () => Promise<void>): Promise<void> {
    this.current = await this.discardOnFailure(segment, async () => {
      await persistPath();
      return this.startCapture(segment);
    });
  }

  private startCapture(segment: CaptureSegment) {
    this.inputSelector.applySelection(segment);
    segment.start(MAX_RECORDING_DURATION_MS - this.writer.durationMs, () => {
      this.hasUnmarkedInterruption = true;
      this.requestPoll();
    });
    return { segment, monitor: new InputMonitor(this.dependencies.clock.now(), this.writer.durationMs) };
  }

  private async discardOnFailure<Result>(
    segment: CaptureSegment,
    runOperation: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await runOperation();
    } catch (error) {
      await stopSegment(segment);
      await this.dependencies.captureFiles.removePath(segment.path);
      throw error;
    }
  }

  private markInterruption(atMs: number): void {
    const { database } = this.dependencies;
    runInBackground('Adding an interruption marker', addInterruptionMarker(database, this.draft.id, atMs));
  }
}
