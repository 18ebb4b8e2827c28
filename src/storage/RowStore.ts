import { groupBy, hasErrorCode } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import type { FileStore } from '../types';
import { logError } from '../utils/logError';
import { listDatabaseFiles } from './databaseFiles';
import type { RowChange, StoredRow } from './fileFormat';
import { Journal } from './Journal';
import { MemoryTable } from './MemoryTable';
import { readDatabase } from './readDatabase';
import { addRowDefaults } from './rowDefaults';
import { salvageDatabase } from './salvageDatabase';
import { createStorageError } from './storageErrors';

const groupByTableName = (changes: readonly RowChange[]) => groupBy(changes, ([tableName]) => tableName);

function createTable(name: string, rows: readonly StoredRow[] = [], changes: readonly RowChange[] = []) {
  return new MemoryTable<StoredRow>({
    rows,
    changes: changes.map(([, id, row]) => ({ id, row })),
    prepareRow: (row) => addRowDefaults(name, row),
  });
}

/** Named in-memory tables whose changes are journalled before they become visible. */
export class RowStore {
  private readonly writeMutex = new Mutex();
  private readonly tables = new Map<string, MemoryTable<StoredRow>>();
  private compaction: Promise<void> | null = null;
  private isClosed = false;

  private constructor(private readonly journal: Journal) {}

  static async open(files: FileStore): Promise<RowStore> {
    const databaseFiles = await listDatabaseFiles(files);
    const { journal, rowsByTableName } = await readDatabase(files, databaseFiles).catch((error: unknown) => {
      if (hasErrorCode(error, 'database_too_new')) throw error;
      logError('Reading the database', error);
      return salvageDatabase(files, databaseFiles);
    });
    const store = new RowStore(new Journal(files, journal));
    const changes = store.getJournalChanges();
    for (const name of new Set([...rowsByTableName.keys(), ...changes.keys()]))
      store.tables.set(name, createTable(name, rowsByTableName.get(name), changes.get(name)));
    // On a full disk the salvaged rows stay in memory, and the next write stores them.
    if (databaseFiles.length > 0)
      await store.journal
        .createFileIfNeeded()
        .catch((error: unknown) => logError('Storing salvaged rows', error));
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
      await this.journal.appendChanges(changes).catch((cause: unknown) => {
        throw createStorageError('save_failed', `Appending ${changes.length} changes failed`, { cause });
      });
      for (const [name, id, row] of changes) this.getTable(name).setRow(id, row);
      for (const [name, tableChanges] of groupByTableName(changes)) {
        this.getTable(name).notifyListeners(tableChanges.map(([, id]) => id));
      }
      if (!this.compaction && this.journal.needsCompaction) {
        this.compaction = this.compactJournal().finally(() => (this.compaction = null));
      }
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.writeMutex.runExclusive(() => undefined);
    await this.compaction;
  }

  private getJournalChanges(): Map<string, RowChange[]> {
    return groupByTableName(this.journal.lines.flatMap(({ changes }) => changes));
  }

  /** Repeated edits of a few rows, as in typing, are compacted without rewriting their tables. */
  private async compactJournal(): Promise<void> {
    const { journal, writeMutex } = this;
    try {
      while (journal.needsCompaction) {
        await writeMutex.runExclusive(() => journal.removeSupersededChanges());
        if (journal.needsCompaction) await this.replaceSnapshots();
      }
    } catch (error) {
      logError('Database compaction', error);
      await journal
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
