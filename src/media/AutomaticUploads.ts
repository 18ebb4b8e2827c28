import { createUsage, getStorageStatus, getUsageId, hasErrorCode, type Note } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import type { LocalDatabase, LocalTableDefinition } from '../storage';
import { getServerTime } from '../sync';
import type { AppLifecycle, Clock, NetworkMonitor, Observable, Preferences, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { createIncrementalMap } from '../utils/incrementalLists';
import type { MediaTransfers } from './MediaTransfers';
import { getUploadPolicy, listUnsentFiles, type RecordFile, toRecordFiles } from './recordFiles';

/** Records whose upload is incomplete. The server already counts them in `storedBytes`. */
const STARTED_UPLOADS: LocalTableDefinition<{ id: string }> = { name: 'startedUploads' };

export type UploadBlocker = 'excluded' | 'disabled' | 'quota' | 'network';

interface AutomaticUploadsDependencies {
  database: LocalDatabase;
  clock: Pick<Clock, 'now'>;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  preferences: Observable<Pick<Preferences, 'isBackupEnabled' | 'backsUpOnCellular'>>;
  mediaTransfers: MediaTransfers;
}

/** What a pass reads from each note, so that an edit of its text starts none. */
const listNoteStates = createIncrementalMap(
  ({ id, ownerId, orgId, status, deletedAt, remoteUrl, isExcludedFromBackup, audio }: Note) =>
    [
      id,
      ownerId,
      orgId,
      status,
      deletedAt,
      remoteUrl === null,
      isExcludedFromBackup,
      audio?.sizeBytes,
    ].join(),
);

/** Uploads the backup and the `required` files, one at a time. */
export class AutomaticUploads {
  /** `error` is the first failure of the latest pass, which is retried with backoff. */
  readonly store = createStore<{ error: unknown }>(() => ({ error: null }));
  private readonly task = createSerialTask('Automatic upload', () => this.uploadFiles());
  /** Records without a local file, or whose `remoteUrl` has not been pulled yet. Skipped until they change. */
  private readonly skippedIds = new Set<string>();
  private activeFile: RecordFile | null = null;
  /** As of the start of the latest pass. */
  private checkedNoteStates: readonly string[] | null = null;

  constructor(private readonly dependencies: AutomaticUploadsDependencies) {}

  start(): Unsubscribe {
    const { database, lifecycle, mediaTransfers } = this.dependencies;
    const schedulePass = () => this.task.scheduleDeferred(lifecycle);
    const handleChange = (changedIds: readonly string[]) => {
      for (const id of changedIds) this.skippedIds.delete(id);
      if (this.activeFile && !this.isUploadable(this.activeFile))
        mediaTransfers.abortAutomaticUpload(this.activeFile.record.id);
      schedulePass();
    };
    const unsubscribers = [
      database.getTable('notes').subscribe((noteIds) => {
        if (noteIds.some((id) => this.skippedIds.has(id)) || this.readNoteStates() !== this.checkedNoteStates)
          handleChange(noteIds);
      }),
      ...(['attachments', 'usage', 'entitlements'] as const).map((name) =>
        database.getTable(name).subscribe(handleChange),
      ),
      mediaTransfers.subscribeToUploadConditions(() => handleChange([])),
      lifecycle.subscribe(schedulePass),
      this.task.stop,
    ];
    schedulePass();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Checks every file again, without waiting for the backoff. */
  retryUploads(): void {
    this.skippedIds.clear();
    this.store.setState({ error: null });
    this.task.schedule();
  }

  /** Why `file` does not upload now; null when it does. */
  getBlocker(file: RecordFile): UploadBlocker | null {
    const { mediaTransfers, network, preferences } = this.dependencies;
    const policy = getUploadPolicy(file);
    if (policy === 'excluded') return 'excluded';
    if (policy === 'backup') {
      const { isBackupEnabled, backsUpOnCellular } = preferences.getState();
      if (!isBackupEnabled) return 'disabled';
      if (!this.fitsQuota(file)) return 'quota';
      if (network.getState().isCellular && !backsUpOnCellular) return 'network';
    }
    return mediaTransfers.canUpload() ? null : 'network';
  }

  private readNoteStates(): readonly string[] {
    return listNoteStates(this.dependencies.database.getTable('notes').getAll());
  }

  /** Only saves requests: the server enforces the quota. */
  private fitsQuota({ record, sizeBytes }: RecordFile): boolean {
    const { database, clock } = this.dependencies;
    const { used, limit } = getStorageStatus(
      database.getTable('usage').get(getUsageId(null)) ?? createUsage(null),
      database.getTable('entitlements').findBy('orgId', null),
      getServerTime(database, clock),
    );
    return used + sizeBytes <= limit || database.getLocalTable(STARTED_UPLOADS).get(record.id) !== undefined;
  }

  /** Reads the record again, because it can change while earlier files upload. */
  private isUploadable({ target }: RecordFile): boolean {
    const { database } = this.dependencies;
    const record = database.getTable(target.collection).get(target.recordId);
    return toRecordFiles(database, record ? [record] : []).some((file) => this.getBlocker(file) === null);
  }

  private async uploadFiles(): Promise<void> {
    const { database, mediaTransfers } = this.dependencies;
    const errors: unknown[] = [];
    this.checkedNoteStates = this.readNoteStates();
    const unsentFiles = mediaTransfers.canUpload() ? listUnsentFiles(database) : [];
    for (const file of unsentFiles) {
      if (this.skippedIds.has(file.record.id) || !this.isUploadable(file)) continue;
      try {
        if (await mediaTransfers.hasLocalFile(file.target)) await this.uploadFile(file);
        else
          for (const { record } of await mediaTransfers.findMissingFiles(unsentFiles))
            this.skippedIds.add(record.id);
      } catch (error) {
        if (this.isUploadable(file)) errors.push(error);
      }
    }
    this.store.setState({ error: errors[0] ?? null });
    if (errors.length > 0) throw errors[0];
  }

  private async uploadFile(file: RecordFile): Promise<void> {
    const { database, mediaTransfers } = this.dependencies;
    const { id } = file.record;
    const clearStartedUpload = () =>
      database.runTransaction((transaction) => transaction.removeLocal(STARTED_UPLOADS, id));
    await database.runTransaction((transaction) => transaction.setLocal(STARTED_UPLOADS, { id }));
    if (!this.isUploadable(file)) return;
    this.activeFile = file;
    try {
      await mediaTransfers.upload(file.target, { isAutomatic: true });
      this.skippedIds.add(id);
      await clearStartedUpload();
    } catch (error) {
      if (hasErrorCode(error, 'storage_quota_exceeded')) await clearStartedUpload();
      throw error;
    } finally {
      this.activeFile = null;
    }
  }
}
