import type { Unsubscribe } from '../types';
import { logError } from '../utils/logError';
import { TimeSlicer } from '../utils/TimeSlicer';
import type { Table } from './localDatabase';

const LOAD_BATCH_SIZE = 256;
const NO_ROWS: readonly never[] = [];

/** Rows by id, with an array view that keeps its identity until a row changes. */
class RowSet<Row extends { id: string }> {
  readonly rowById = new Map<string, Row>();
  private rows: readonly Row[] | null = null;

  setRow(id: string, row: Row | null): void {
    if (row) this.rowById.set(id, row);
    else this.rowById.delete(id);
    this.rows = null;
  }

  getRows(): readonly Row[] {
    return (this.rows ??= [...this.rowById.values()]);
  }
}

type Index<Row extends { id: string }> = Map<unknown, RowSet<Row>>;

function setIndexedRow<Row extends { id: string }>(
  index: Index<Row>,
  key: unknown,
  id: string,
  row: Row | null,
) {
  let bucket = index.get(key);
  if (!bucket) index.set(key, (bucket = new RowSet<Row>()));
  bucket.setRow(id, row);
  if (bucket.rowById.size === 0) index.delete(key);
}

interface StoredContent<Row extends { id: string }> {
  /** The snapshot. */
  rows: readonly Row[];
  /** Journalled after the snapshot, oldest first. A null row is a removal. */
  changes: readonly { id: string; row: Row | null }[];
  prepareRow: (row: Row) => Row;
}

/** A table that is loaded on demand, so that start-up prepares only what the first screen reads. */
export class MemoryTable<Row extends { id: string }> implements Table<Row> {
  private readonly content = new RowSet<Row>();
  private readonly indexes = new Map<keyof Row, Index<Row>>();
  private readonly listeners = new Set<(changedIds: readonly string[]) => void>();
  private loadedRowCount = 0;

  /** `unloadedContent` becomes null once every row is in `content`. */
  constructor(private unloadedContent: StoredContent<Row> | null) {}

  get(id: string): Row | undefined {
    return this.loadContent().rowById.get(id);
  }

  getAll(): readonly Row[] {
    return this.loadContent().getRows();
  }

  findBy<Field extends keyof Row>(field: Field, value: Row[Field]): readonly Row[] {
    let index = this.indexes.get(field);
    if (!index) {
      index = new Map();
      for (const row of this.getAll()) setIndexedRow(index, row[field], row.id, row);
      this.indexes.set(field, index);
    }
    return index.get(value)?.getRows() ?? NO_ROWS;
  }

  subscribe(listener: (changedIds: readonly string[]) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async preload(): Promise<void> {
    const slicer = new TimeSlicer();
    while (this.loadBatch()) await slicer.yieldIfDue();
  }

  setRow(id: string, row: Row | null): void {
    const previousRow = this.loadContent().rowById.get(id);
    this.content.setRow(id, row);
    for (const [field, index] of this.indexes) {
      if (previousRow && (!row || previousRow[field] !== row[field])) {
        setIndexedRow(index, previousRow[field], id, null);
      }
      if (row) setIndexedRow(index, row[field], id, row);
    }
  }

  notifyListeners(changedIds: readonly string[]): void {
    for (const listener of [...this.listeners]) {
      try {
        listener(changedIds);
      } catch (error) {
        // The change is already on disk, so the write must not reject.
        logError('Table listener', error);
      }
    }
  }

  private loadContent(): RowSet<Row> {
    while (this.unloadedContent) this.loadBatch();
    return this.content;
  }

  /** Returns whether batches remain. */
  private loadBatch(): boolean {
    if (!this.unloadedContent) return false;
    const { rows, changes, prepareRow } = this.unloadedContent;
    for (const row of rows.slice(this.loadedRowCount, (this.loadedRowCount += LOAD_BATCH_SIZE)))
      this.content.setRow(row.id, prepareRow(row));
    if (this.loadedRowCount < rows.length) return true;
    for (const { id, row } of changes) this.content.setRow(id, row && prepareRow(row));
    this.unloadedContent = null;
    return false;
  }
}
