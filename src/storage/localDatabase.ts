import type { CollectionName, CollectionRecord, SyncRecord } from '@cuemark/domain';
import type { Unsubscribe } from '../types';

/** In-memory records. Results are immutable and keep their identity until their content changes. */
export interface TableReader<Row> {
  get(id: string): Row | undefined;
  getAll(): readonly Row[];
  /** Uses an index on `field`, built on first use. */
  findBy<Field extends keyof Row>(field: Field, value: Row[Field]): readonly Row[];
}

export interface Table<Row> extends TableReader<Row> {
  subscribe(listener: (changedIds: readonly string[]) => void): Unsubscribe;
  /** Loads the stored rows and indexes `indexedFields` in time slices; otherwise the first query does it at once. */
  preload(...indexedFields: (keyof Row)[]): Promise<void>;
}

/** A table that stays on this device. Its name is part of the storage format. */
export interface LocalTableDefinition<Row extends { id: string }> {
  name: string;
  /** Carries the row type; never set. */
  rowType?: Row;
}

export interface WriteTransaction {
  create<Name extends CollectionName>(name: Name, record: CollectionRecord<Name>): void;
  /** Also sets `updatedAt`. */
  update<Name extends CollectionName>(name: Name, id: string, changes: Partial<CollectionRecord<Name>>): void;
  remove(name: CollectionName, id: string): void;
  setLocal<Row extends { id: string }>(table: LocalTableDefinition<Row>, row: Row): void;
  removeLocal<Row extends { id: string }>(table: LocalTableDefinition<Row>, id: string): void;
}

/** For the sync engine. Reads see the transaction's own changes. */
export interface ReplicaTransaction extends WriteTransaction {
  getRecord(name: CollectionName, id: string): SyncRecord | undefined;
  getLocal<Row extends { id: string }>(table: LocalTableDefinition<Row>, id: string): Row | undefined;
  findLocalBy<Row extends { id: string }, Field extends keyof Row>(
    table: LocalTableDefinition<Row>,
    field: Field,
    value: Row[Field],
  ): Row[];
  /** Stores `record`, or removes `id` when it is null, without validation or a sync-queue entry. */
  setRecord(name: CollectionName, id: string, record: SyncRecord | null): void;
  /** Queues the user's own parents of `record`, so that a push restores one that another device has removed. */
  enqueueParents(name: CollectionName, record: SyncRecord): void;
}

export interface DatabaseReader {
  /** The signed-in user's id, or `LOCAL_OWNER_ID`. */
  readonly ownerId: string;
  getTable<Name extends CollectionName>(name: Name): TableReader<CollectionRecord<Name>>;
  getLocalTable<Row extends { id: string }>(table: LocalTableDefinition<Row>): TableReader<Row>;
}

export interface LocalDatabase extends DatabaseReader {
  getTable<Name extends CollectionName>(name: Name): Table<CollectionRecord<Name>>;
  getLocalTable<Row extends { id: string }>(table: LocalTableDefinition<Row>): Table<Row>;
  /**
   * Runs `stageChanges` after all earlier writes, validates its changes, and stores them with their sync-queue
   * entries atomically. Resolves once they are on disk and visible in the tables; a rejection changes nothing.
   */
  runTransaction(stageChanges: (transaction: WriteTransaction) => void): Promise<void>;
  /** Like `runTransaction`, with the operations that store the server's state. */
  runReplicaTransaction(stageChanges: (transaction: ReplicaTransaction) => void): Promise<void>;
  listLocalTables(): LocalTableDefinition<{ id: string }>[];
  /** Finds and repairs the damage that only a snapshot's checksum reveals. */
  verifySnapshots(): Promise<void>;
  /** Waits for earlier writes. Later writes reject; the tables stay readable. */
  close(): Promise<void>;
}

/** `WriteTransaction` for a collection that is known only at run time. The commit validates the record. */
export interface RecordWriter {
  create(collection: CollectionName, record: SyncRecord): void;
  update(collection: CollectionName, id: string, changes: object): void;
  remove(collection: CollectionName, id: string): void;
}
