import { groupBy, hasErrorCode } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';
import type { FileStore } from '../types';
import { logError } from '../utils/logError';
import { listDatabaseFiles } from './databaseFiles';
import type { RowChange, StoredRow } from './fileFormat';
import { Journal } from './Journal';
import { MemoryTable } from './MemoryTable';
import { readDatabase, type StoredDatabase } from './readDatabase';
import { createRowUpgrade } from './rowDefaults';
import { salvageDatabase } from './salvageDatabase';
import { createStorageError } from './storageErrors';

const groupByTableName = (changes: readonly RowChange[]) => groupBy(changes, ([tableName]) => tableName);

function createTable(name: string, rows: readonly StoredRow[] = [], changes: readonly RowChange[] = []) {
  return new MemoryTable<StoredRow>({
    rows,
    changes: changes.map(([, id, row]) => ({ id, row })),
    prepareRow: createRowUpgrade(name),
  });
}

function createTables({ journal, rowsByTableName }: StoredDatabase) {
  const changes = groupByTableName(journal.lines.flatMap((line) => line.changes));
  return new Map(
    [...new Set([...rowsByTableName.keys(), ...changes.keys()])].map((name) => [
      name,
      createTable(name, rowsByTableName.get(name), changes.get(name)),
    ]),
  );
}

/** Named in-memory tables whose changes are journalled before they become visible. */
export class RowStore {
  private readonly writeMutex = new Mutex();
  private readonly tables: Map<string, MemoryTable<StoredRow>>;
  private journal: Journal;
  private verification: Promise<void> | null = null;
  private compaction: Promise<void> | null = null;
  private isClosed = false;

  private constructor(
    private readonly files: FileStore,
    stored: StoredDatabase,
  ) {
    this.journal = new Journal(files, stored.journal);
    this.tables = createTables(stored);
  }

  static async open(files: FileStore): Promise<RowStore> {
    const databaseFiles = await listDatabaseFiles(files);
    const stored = await readDatabase(files, databaseFiles).catch((error: unknown) => {
      if (hasErrorCode(error, 'database_too_new')) throw error;
      logError('Reading the database', error);
      return salvageDatabase(files, databaseFiles);
    });
    const store = new RowStore(files, stored);
    if (databaseFiles.length > 0) await store.storeSalvagedRows();
    return store;
  }

  /** Checks the snapshots' checksums, once, and repairs the tables. This is too slow for `open`. */
  verifySnapshots(): Promise<void> {
    return this.isClosed ? Promise.resolve() : (this.verification ??= this.repairDamagedSnapshots());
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
      await this.journal.appendChanges(changes).catch((cause: unknown) => {
        throw createStorageError('save_failed', `Appending ${changes.length} changes failed`, { cause });
      });
      this.applyChanges(changes);
      if (!this.compaction && this.journal.needsCompaction) {
        this.compaction = this.compactJournal().finally(() => (this.compaction = null));
      }
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.writeMutex.runExclusive(() => undefined);
    await Promise.allSettled([this.verification, this.compaction]);
  }

  private applyChanges(changes: readonly RowChange[]): void {
    for (const [name, id, row] of changes) this.getTable(name).setRow(id, row);
    for (const [name, tableChanges] of groupByTableName(changes)) {
      this.getTable(name).notifyListeners(tableChanges.map(([, id]) => id));
    }
  }

  /** On a full disk the salvaged rows stay in memory, and the next write stores them. */
  private storeSalvagedRows(): Promise<void> {
    return this.journal
      .createFileIfNeeded()
      .catch((error: unknown) => logError('Storing salvaged rows', error));
  }

  private async repairDamagedSnapshots(): Promise<void> {
    if (!(await this.journal.hasDamagedSnapshot())) return;
    await this.writeMutex.runExclusive(async () => {
      const stored = await salvageDatabase(this.files, await listDatabaseFiles(this.files));
      const changes = [...createTables(stored)].flatMap(([name, salvagedTable]) => {
        const table = this.getTable(name);
        return [...new Set([...table.getAll(), ...salvagedTable.getAll()].map(({ id }) => id))]
          .filter((id) => !dequal(table.get(id), salvagedTable.get(id)))
          .map((id): RowChange => [name, id, salvagedTable.get(id) ?? null]);
      });
      this.journal = new Journal(this.files, stored.journal);
      await this.storeSalvagedRows();
      this.applyChanges(changes);
    });
  }

  private getJournalChanges(): Map<string, RowChange[]> {
    return groupByTableName(this.journal.lines.flatMap(({ changes }) => changes));
  }

  /** Repeated edits of a few rows, as in typing, are compacted without rewriting their tables. */
  private async compactJournal(): Promise<void> {
    try {
      // A new snapshot would give damaged rows a valid checksum.
      await (this.verification ??= this.repairDamagedSnapshots());
      const { journal, writeMutex } = this;
      while (journal.needsCompaction) {
        await writeMutex.runExclusive(() => journal.removeSupersededChanges());
        if (journal.needsCompaction) await this.replaceSnapshots();
      }
    } catch (error) {
      logError('Database compaction', error);
      this.verification = null;
      await this.journal
        .abortCompaction()
        .catch((abortError: unknown) => logError('Aborting a compaction', abortError));
    }
  }

  /** Captures the changed tables between two commits, then writes them without holding up later ones. */
  private async replaceSnapshots(): Promise<void> {
    const { rows, coveredLineCount } = await this.writeMutex.runExclusive(() => ({
      rows: new Map([...this.getJournalChanges().keys()].map((name) => [name, this.getTable(name).getAll()])),
      coveredLineCount: this.journal.lines.length,
    }));
    const snapshots = await this.journal.writeSnapshots(rows);
    await this.writeMutex.runExclusive(() => this.journal.commitSnapshots(snapshots, coveredLineCount));
  }
}
