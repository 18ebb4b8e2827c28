import { groupBy } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import type { FileStore } from '../types';
import { logError } from '../utils/logError';
import type { RowChange, StoredRow } from './fileFormat';
import { Journal } from './Journal';
import { MemoryTable } from './MemoryTable';
import { SnapshotReader } from './SnapshotReader';
import { createStorageError } from './storageErrors';

/** Bounds the text that start-up has to checksum and parse. */
const MAX_JOURNAL_LENGTH = 256 * 1024;

const groupByTableName = (changes: readonly RowChange[]) => groupBy(changes, ([tableName]) => tableName);

function createTable(name: string, snapshot = '[]', changes: readonly RowChange[] = []) {
  return new MemoryTable<StoredRow>({
    snapshot: new SnapshotReader(name, snapshot),
    changes: changes.map(([, id, row]) => ({ id, row })),
  });
}

/** Named in-memory tables whose changes are journalled before they become visible. */
export class RowStore {
  private readonly writeMutex = new Mutex();
  private readonly tables = new Map<string, MemoryTable<StoredRow>>();
  /** Tables with changes that their snapshot lacks. */
  private readonly dirtyTableNames = new Set<string>();
  private compaction: Promise<void> | null = null;
  private isClosed = false;

  private constructor(private readonly journal: Journal) {}

  static async open(files: FileStore): Promise<RowStore> {
    const journal = await Journal.open(files);
    const snapshots = await journal.readSnapshots();
    const changes = groupByTableName(journal.readChanges());
    const store = new RowStore(journal);
    for (const name of new Set([...snapshots.keys(), ...changes.keys()])) {
      store.tables.set(name, createTable(name, snapshots.get(name), changes.get(name)));
      if (changes.has(name)) store.dirtyTableNames.add(name);
    }
    return store;
  }

  getTableNames(): string[] {
    return [...this.tables.keys()];
  }

  getTable(name: string): MemoryTable<StoredRow> {
    const table = this.tables.get(name) ?? createTable(name);
    this.tables.set(name, table);
    return table;
  }

  /** Calls `prepareChanges` once all earlier commits are visible. */
  async commit(prepareChanges: () => Promise<RowChange[]>): Promise<void> {
    if (this.isClosed) throw createStorageError('database_closed', 'commit was called after close');
    await this.writeMutex.runExclusive(async () => {
      const changes = await prepareChanges();
      if (changes.length === 0) return;
      // A damaged snapshot must refuse the transaction before it is journalled.
      for (const [name] of changes) this.getTable(name).loadRows();
      await this.journal.appendChanges(changes).catch((cause: unknown) => {
        throw createStorageError('save_failed', `Appending ${changes.length} changes failed`, { cause });
      });
      for (const [name, id, row] of changes) this.getTable(name).setRow(id, row);
      for (const [name, tableChanges] of groupByTableName(changes)) {
        this.dirtyTableNames.add(name);
        this.getTable(name).notifyListeners(tableChanges.map(([, id]) => id));
      }
      if (!this.compaction && this.journal.length > MAX_JOURNAL_LENGTH) {
        this.compaction = this.compactJournal().finally(() => (this.compaction = null));
      }
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.writeMutex.runExclusive(() => undefined);
    await this.compaction;
  }

  /** Captures the rows between two commits, then writes them without holding up later ones. */
  private async compactJournal(): Promise<void> {
    let tableNames: string[] = [];
    try {
      while (this.journal.length > MAX_JOURNAL_LENGTH) {
        const { rows, coveredLineCount } = await this.writeMutex.runExclusive(() => {
          tableNames = [...this.dirtyTableNames];
          this.dirtyTableNames.clear();
          return {
            rows: new Map(tableNames.map((name) => [name, this.getTable(name).getAll()])),
            coveredLineCount: this.journal.lineCount,
          };
        });
        const snapshots = await this.journal.writeSnapshots(rows);
        await this.writeMutex.runExclusive(() => this.journal.commitSnapshots(snapshots, coveredLineCount));
      }
    } catch (error) {
      for (const name of tableNames) this.dirtyTableNames.add(name);
      logError('Database compaction', error);
    }
  }
}
