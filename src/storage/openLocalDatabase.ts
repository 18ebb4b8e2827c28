import { AppError } from '@cuemark/domain';
import type { Clock, FileStore } from '../types';
import type { LocalDatabase, ReplicaTransaction, Table } from './localDatabase';
import { LOCAL_TABLE_PREFIX } from './localTableNames';
import { RowStore } from './RowStore';
import { StagedTransaction } from './StagedTransaction';
import { createStorageError } from './storageErrors';

export interface LocalDatabaseOptions {
  /** Rooted at the account's directory. */
  files: FileStore;
  ownerId: string;
  clock: Pick<Clock, 'now'>;
}

/** Salvages a damaged database. Rejects with `database_too_new`, or `database_unreadable` when `files` fails. */
export async function openLocalDatabase({
  files,
  ownerId,
  clock,
}: LocalDatabaseOptions): Promise<LocalDatabase> {
  const store = await RowStore.open(files).catch((cause: unknown) => {
    if (cause instanceof AppError) throw cause;
    throw createStorageError('database_unreadable', `Reading the database of ${ownerId} failed`, { cause });
  });

  // Rows were validated when they were written, so loading trusts their type.
  const getTable = <Row>(name: string) => store.getTable(name) as unknown as Table<Row>;

  const runTransaction = (stageChanges: (transaction: ReplicaTransaction) => void) =>
    store.commit(() => {
      const transaction = new StagedTransaction(store, ownerId, clock.now());
      stageChanges(transaction);
      return transaction.getValidatedChanges();
    });

  return {
    ownerId,
    getTable,
    getLocalTable: ({ name }) => getTable(LOCAL_TABLE_PREFIX + name),
    runTransaction,
    runReplicaTransaction: runTransaction,
    listLocalTables: () =>
      store
        .getTableNames()
        .filter((name) => name.startsWith(LOCAL_TABLE_PREFIX))
        .map((name) => ({ name: name.slice(LOCAL_TABLE_PREFIX.length) })),
    verifySnapshots: () => store.verifySnapshots(),
    close: () => store.close(),
  };
}
