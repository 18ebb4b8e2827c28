import { hasErrorCode, SECOND_MS } from '@cuemark/domain';
import { logError } from '../utils/logError';
import { isFileError } from './bluetoothErrors';
import { listRecordings } from './deviceRecordings';
import type { DeviceDependencies, DeviceLink, PairedDevice } from './deviceState';
import { FileTransferClient } from './FileTransferClient';
import {
  deleteFromDevice,
  getTransferDirectory,
  isTransferred,
  transferRecording,
} from './transferRecording';

const RECONNECT_DELAY_MS = SECOND_MS;
const CONNECT_RETRY_DELAY_MS = 5 * SECOND_MS;
const CHECK_INTERVAL_MS = 20 * SECOND_MS;

/** Keeps one paired device connected while the app is open, and copies its recordings as they appear. */
export class DeviceSession {
  private client: FileTransferClient | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private pendingCheck: Promise<void> | null = null;
  private isStopped = false;
  /** Files that failed their checksum; downloaded again only on request. */
  private readonly checksumErrorByNoteId = new Map<string, unknown>();

  constructor(
    private readonly dependencies: DeviceDependencies,
    private readonly device: PairedDevice,
    private readonly updateLink: (changes: Partial<DeviceLink>) => void,
  ) {}

  async connect(): Promise<FileTransferClient> {
    this.client ??= await FileTransferClient.connect(this.dependencies.transport, this.device.id, () => {
      this.disconnect();
      this.scheduleCheck(RECONNECT_DELAY_MS);
    });
    return this.client;
  }

  /** Never rejects: the outcome is reported through `updateLink`. */
  checkForRecordings(): Promise<void> {
    this.pendingCheck ??= this.runCheck().then((delayMs) => {
      this.pendingCheck = null;
      this.scheduleCheck(delayMs);
    });
    return this.pendingCheck;
  }

  retryTransfers(): Promise<void> {
    this.checksumErrorByNoteId.clear();
    return this.checkForRecordings();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    // Only a connected check writes to the account; a connection attempt can last until its timeout.
    const wasConnected = this.client !== null;
    this.disconnect();
    if (wasConnected) await this.pendingCheck;
  }

  private scheduleCheck(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStopped || !this.dependencies.lifecycle.getState().isForeground) this.disconnect();
    else this.timer = setTimeout(() => void this.checkForRecordings(), delayMs);
  }

  private disconnect(): void {
    if (!this.client) return;
    this.client.disconnect();
    this.client = null;
    this.updateLink({ isConnected: false });
  }

  /** Returns the delay before the next check. */
  private async runCheck(): Promise<number> {
    let retryDelayMs = CONNECT_RETRY_DELAY_MS;
    try {
      const client = await this.connect();
      retryDelayMs = RECONNECT_DELAY_MS;
      if (!this.isStopped) await this.transferRecordings(client);
    } catch (error) {
      this.disconnect();
      if (hasErrorCode(error, 'device_unreachable')) return retryDelayMs;
      logError(`Checking device ${this.device.id}`, error);
      this.updateLink({ progress: null, error });
    }
    return CHECK_INTERVAL_MS;
  }

  private async transferRecordings(client: FileTransferClient): Promise<void> {
    const context = { ...this.dependencies, client, device: this.device };
    const { recordings, failures } = await listRecordings(client);
    const newRecordings = recordings.filter((recording) => !isTransferred(context.database, recording));
    const newNoteIds = [...new Set(newRecordings.map((recording) => recording.noteId))];
    this.updateLink({ isConnected: true, error: null });

    for (const recording of recordings) {
      const { noteId, fileName } = recording;
      if (this.checksumErrorByNoteId.has(noteId)) {
        failures.push({ fileName, error: this.checksumErrorByNoteId.get(noteId) });
      } else if (!isTransferred(context.database, recording)) {
        const position = { fileIndex: newNoteIds.indexOf(noteId), fileCount: newNoteIds.length };
        try {
          await transferRecording(context, recording, (fraction) =>
            this.updateLink({ progress: { ...position, fraction } }),
          );
        } catch (error) {
          if (!isFileError(error)) throw error;
          if (hasErrorCode(error, 'device_checksum_mismatch')) this.checksumErrorByNoteId.set(noteId, error);
          failures.push({ fileName, error });
        }
      }
      await deleteFromDevice(context, recording);
    }
    // Any partial download that remains belongs to a recording that is no longer on the device.
    if (failures.length === 0) await context.files.removePath(getTransferDirectory(this.device.id));
    this.updateLink({ progress: null, failures });
  }
}
