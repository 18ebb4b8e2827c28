import { getCollectionDefinition, LOCAL_OWNER_ID, type SyncRecord } from '@cuemark/domain';
import {
  ACCOUNTS_DIRECTORY,
  createAccountFileStore,
  FALLBACK_ACCOUNT_ID,
  findChildren,
  getAccountDirectory,
  type LocalDatabase,
  MEDIA_DIRECTORY,
} from '../storage';
import type { AppDependencies, Unsubscribe } from '../types';
import { waitForState } from '../utils/waitForState';
import { openAccountDatabase } from './openAccountDatabase';

/** Reports each account with data on this device, signed in or not, that the server has deleted. */
export class DeletionWatcher {
  private readonly deletionByUserId = new Map<string, Promise<void>>();
  private readonly unsubscribers: Unsubscribe[] = [];
  private isStopped = false;

  constructor(
    private readonly dependencies: Pick<AppDependencies, 'backend' | 'files'>,
    private readonly onDeleted: (userId: string) => void,
  ) {}

  /** `signedInUserId` may have no directory yet. */
  async watchAccounts(signedInUserId?: string): Promise<void> {
    const directories = await this.dependencies.files.listDirectory(ACCOUNTS_DIRECTORY);
    for (const userId of [signedInUserId, ...directories.map(({ name }) => name)]) {
      if (userId && ![LOCAL_OWNER_ID, FALLBACK_ACCOUNT_ID].includes(userId))
        void this.waitForDeletion(userId);
    }
  }

  waitForDeletion(userId: string): Promise<void> {
    const { backend } = this.dependencies;
    const deletion =
      this.deletionByUserId.get(userId) ??
      new Promise<void>((resolve) => {
        if (!backend || this.isStopped) return;
        const unsubscribe = backend.watchAccountDeletion(userId, () => {
          unsubscribe();
          resolve();
          this.onDeleted(userId);
        });
        this.unsubscribers.push(unsubscribe);
      });
    this.deletionByUserId.set(userId, deletion);
    return deletion;
  }

  stop(): void {
    this.isStopped = true;
    for (const unsubscribe of this.unsubscribers) unsubscribe();
  }
}

/** Resolves, once they have stopped, to the ids of the notes that are recording now. */
export async function waitForRecordings(database: LocalDatabase): Promise<string[]> {
  const notes = database.getTable('notes');
  const getRecordingIds = () => notes.findBy('status', 'recording').map(({ id }) => id);
  const noteIds = getRecordingIds();
  await waitForState<string[]>(
    {
      getState: getRecordingIds,
      subscribe: (listener) => notes.subscribe(() => listener(getRecordingIds())),
    },
    (recordingIds) => recordingIds.length === 0,
  );
  return noteIds;
}

/** Makes `noteIds` of the closed account `userId` local-only notes, with their children and files. */
export async function moveNotesToLocalAccount(
  { files, clock }: Pick<AppDependencies, 'files' | 'clock'>,
  userId: string,
  noteIds: readonly string[],
): Promise<void> {
  const openDatabase = (ownerId: string) =>
    openAccountDatabase({ files: createAccountFileStore(files, ownerId), ownerId, clock });
  const [source, target] = [await openDatabase(userId), await openDatabase(LOCAL_OWNER_ID)];
  const rows = noteIds.flatMap((id) => {
    const note = source.getTable('notes').get(id);
    if (!note) return [];
    const record: SyncRecord = { ...note, clientId: null };
    return [{ collection: 'notes', record } as const, ...findChildren(source, 'notes', id)];
  });

  const getMediaDirectory = (ownerId: string) => `${getAccountDirectory(ownerId)}/${MEDIA_DIRECTORY}`;
  for (const { name } of await files.listDirectory(getMediaDirectory(userId))) {
    if (rows.some(({ record }) => name.startsWith(`${record.id}.`)))
      await files.moveFile(
        `${getMediaDirectory(userId)}/${name}`,
        `${getMediaDirectory(LOCAL_OWNER_ID)}/${name}`,
      );
  }
  await target.runReplicaTransaction((transaction) => {
    for (const { collection, record } of rows) {
      const { serverFields } = getCollectionDefinition(collection);
      transaction.setRecord(collection, record.id, { ...record, ...serverFields, ownerId: LOCAL_OWNER_ID });
    }
  });
  await Promise.all([source.close(), target.close()]);
}
