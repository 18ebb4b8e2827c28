import { createCommonError, createMediaError, type MediaTarget } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { getMediaPath, getTeammateMarkerPath, type LocalDatabase } from '../storage';
import type {
  FileStore,
  MediaStore,
  NetworkMonitor,
  Observable,
  Preferences,
  TransferOptions,
  Unsubscribe,
  UploadOptions,
} from '../types';
import { readMediaSizes } from './readMediaSizes';
import type { RecordFile } from './recordFiles';

interface MediaTransfersDependencies {
  database: LocalDatabase;
  files: FileStore;
  /** Null when signed out. */
  mediaStore: MediaStore | null;
  network: NetworkMonitor;
  preferences: Observable<Pick<Preferences, 'uploadsOnWifiOnly'>>;
  flushRecord(target: MediaTarget): Promise<void>;
}

type SendOptions = Omit<UploadOptions, keyof TransferOptions> & { isAutomatic?: boolean };

interface ActiveTransfer {
  result: Promise<string>;
  abortController: AbortController;
}

/** Uploads and downloads the files of notes and attachments, at most once at a time per record. */
export class MediaTransfers {
  readonly store = createStore(() => ({ progressByRecordId: {} as Record<string, number | undefined> }));
  private readonly uploads = new Map<string, ActiveTransfer>();
  private readonly downloads = new Map<string, ActiveTransfer>();
  /** Records whose running upload the user is waiting for. */
  private readonly requestedIds = new Set<string>();
  private readonly unsubscribe: Unsubscribe;
  private isDisposed = false;

  constructor(private readonly dependencies: MediaTransfersDependencies) {
    this.unsubscribe = this.subscribeToUploadConditions(() => {
      if (!this.canUpload()) this.uploads.forEach(({ abortController }) => abortController.abort());
    });
  }

  canUpload(): boolean {
    const { mediaStore, network, preferences } = this.dependencies;
    const { isOnline, isCellular } = network.getState();
    return (
      !this.isDisposed &&
      mediaStore !== null &&
      isOnline &&
      !(isCellular && preferences.getState().uploadsOnWifiOnly)
    );
  }

  /** Calls `listener` whenever `canUpload` may have changed. */
  subscribeToUploadConditions(listener: () => void): Unsubscribe {
    const unsubscribers = [
      this.dependencies.network.subscribe(listener),
      this.dependencies.preferences.subscribe(listener),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Returns the remote URL. Rejects with `network_unavailable` while `canUpload` is false. */
  async upload(target: MediaTarget, options: Omit<SendOptions, 'isReplacement'> = {}): Promise<string> {
    return this.resolveTarget(target).remoteUrl ?? this.sendFile(target, options);
  }

  /** Uploads this device's copy, if it has one, when that is intact and the server's is not. */
  async replaceDamagedFile(target: MediaTarget): Promise<void> {
    if (await this.hasLocalFile(target)) await this.sendFile(target, { isReplacement: true });
  }

  /** Makes a running `upload` reject. A later one resumes at the same offset. */
  abortUpload(recordId: string): void {
    this.uploads.get(recordId)?.abortController.abort();
  }

  /** Like `abortUpload`, unless a request of the user shares the transfer. */
  abortAutomaticUpload(recordId: string): void {
    if (!this.requestedIds.has(recordId)) this.abortUpload(recordId);
  }

  /** Pushes the note's `isExcludedFromBackup` first, or another device would upload the file again. */
  async removeRemoteFile(noteId: string, remoteUrl: string): Promise<void> {
    await this.dependencies.flushRecord({ collection: 'notes', recordId: noteId });
    await this.dependencies.mediaStore?.remove(remoteUrl);
  }

  /** Returns the file's local path, downloading it first when this device lacks it. */
  async ensureLocalFile(target: MediaTarget): Promise<string> {
    const { database, files, mediaStore, network } = this.dependencies;
    const { localPath, remoteUrl, ownerId } = this.resolveTarget(target);
    if (await this.hasLocalFile(target)) return localPath;
    if (remoteUrl === null || !mediaStore) {
      throw createMediaError(
        'media_not_uploaded',
        `recordId ${target.recordId} has no local file and no remoteUrl`,
      );
    }
    if (!network.getState().isOnline)
      throw createCommonError('network_unavailable', 'download requires a connection');
    return this.runTransfer(this.downloads, target.recordId, async (options) => {
      if (ownerId !== database.ownerId) await files.writeFile(getTeammateMarkerPath(target.recordId), '');
      await mediaStore.download(remoteUrl, localPath, options);
      return localPath;
    });
  }

  async hasLocalFile(target: MediaTarget): Promise<boolean> {
    return (await this.dependencies.files.getSize(this.resolveTarget(target).localPath)) !== null;
  }

  /** Those of `recordFiles` that are not on this device, from one directory listing. */
  async findMissingFiles(recordFiles: readonly RecordFile[]): Promise<RecordFile[]> {
    const sizeByPath = await readMediaSizes(this.dependencies.files);
    return recordFiles.filter(({ localPath }) => !sizeByPath.has(localPath));
  }

  dispose(): void {
    this.isDisposed = true;
    this.unsubscribe();
    for (const { abortController } of [...this.uploads.values(), ...this.downloads.values()])
      abortController.abort();
  }

  private async sendFile(
    target: MediaTarget,
    { isAutomatic, ...uploadOptions }: SendOptions,
  ): Promise<string> {
    const { mediaStore, flushRecord } = this.dependencies;
    const { localPath } = this.resolveTarget(target);
    if (!mediaStore) throw createCommonError('unauthenticated', 'upload requires an account');
    if (!this.canUpload()) throw createCommonError('network_unavailable', 'canUpload is false');
    if (!isAutomatic) this.requestedIds.add(target.recordId);
    return this.runTransfer(this.uploads, target.recordId, async (options) => {
      await flushRecord(target);
      return mediaStore.upload(localPath, target, { ...options, ...uploadOptions });
    }).finally(() => this.requestedIds.delete(target.recordId));
  }

  private resolveTarget({ collection, recordId }: MediaTarget) {
    const record = this.dependencies.database.getTable(collection).get(recordId);
    const file = record && ('audio' in record ? record.audio : record);
    if (!record || !file) throw createCommonError('not_found', `${collection}/${recordId} has no file`);
    return { localPath: getMediaPath(recordId, file), remoteUrl: record.remoteUrl, ownerId: record.ownerId };
  }

  private runTransfer(
    transfers: Map<string, ActiveTransfer>,
    recordId: string,
    transfer: (options: TransferOptions) => Promise<string>,
  ): Promise<string> {
    const activeTransfer = transfers.get(recordId);
    if (activeTransfer) return activeTransfer.result;

    const abortController = new AbortController();
    const onProgress = (fraction: number) => this.setProgress(recordId, fraction);
    onProgress(0);
    const result = transfer({ signal: abortController.signal, onProgress }).finally(() => {
      transfers.delete(recordId);
      this.setProgress(recordId, undefined);
    });
    transfers.set(recordId, { result, abortController });
    return result;
  }

  private setProgress(recordId: string, fraction: number | undefined): void {
    const progressByRecordId = { ...this.store.getState().progressByRecordId, [recordId]: fraction };
    if (fraction === undefined) delete progressByRecordId[recordId];
    this.store.setState({ progressByRecordId });
  }
}
