import { groupBy } from '@cuemark/domain';
import type { Unsubscribe } from '../types';
import { logError } from '../utils/logError';
import { TimeSlicer } from '../utils/TimeSlicer';
import type { Table } from './localDatabase';
import { RowList } from './RowList';

const LOAD_BATCH_SIZE = 256;
const NO_ROWS: readonly never[] = [];

type Index<Row extends { id: string }> = Map<unknown, RowList<Row>>;

function replaceIndexedRow<Row extends { id: string }>(
  index: Index<Row>,
  key: unknown,
  ...change: Parameters<RowList<Row>['replaceRow']>
) {
  let bucket = index.get(key);
  if (!bucket) index.set(key, (bucket = new RowList<Row>([])));
  bucket.replaceRow(...change);
  if (bucket.rowCount === 0) index.delete(key);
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
  private readonly rowById = new Map<string, Row>();
  private rows = new RowList<Row>([]);
  private readonly indexes = new Map<keyof Row, Index<Row>>();
  private readonly listeners = new Set<(changedIds: readonly string[]) => void>();
  private loadedRowCount = 0;

  /** `unloadedContent` becomes null once every row is in `rowById`. */
  constructor(private unloadedContent: StoredContent<Row> | null) {}

  get(id: string): Row | undefined {
    if (this.unloadedContent) this.loadContent();
    return this.rowById.get(id);
  }

  getAll(): readonly Row[] {
    this.loadContent();
    return this.rows.getRows();
  }

  findBy<Field extends keyof Row>(field: Field, value: Row[Field]): readonly Row[] {
    return (this.indexes.get(field) ?? this.buildIndex(field)).get(value)?.getRows() ?? NO_ROWS;
  }

  subscribe(listener: (changedIds: readonly string[]) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async preload(...indexedFields: (keyof Row)[]): Promise<void> {
    const slicer = new TimeSlicer();
    while (this.loadBatch()) await slicer.yieldIfDue();
    for (const field of indexedFields) {
      await slicer.yieldIfDue();
      if (!this.indexes.has(field)) this.buildIndex(field);
    }
  }

  setRow(id: string, row: Row | null): void {
    const previousRow = this.get(id);
    this.storeRow(id, row);
    this.rows.replaceRow(id, previousRow, row);
    for (const [field, index] of this.indexes) {
      const keepsKey = previousRow && row && previousRow[field] === row[field];
      if (previousRow && !keepsKey) replaceIndexedRow(index, previousRow[field], id, previousRow, null);
      if (row) replaceIndexedRow(index, row[field], id, keepsKey ? previousRow : undefined, row);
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

  private storeRow(id: string, row: Row | null): void {
    if (row) this.rowById.set(id, row);
    else this.rowById.delete(id);
  }

  private buildIndex(field: keyof Row): Index<Row> {
    const index: Index<Row> = new Map();
    groupBy(this.getAll(), (row) => row[field]).forEach((rows, key) => index.set(key, new RowList(rows)));
    this.indexes.set(field, index);
    return index;
  }

  private loadContent(): void {
    while (this.unloadedContent) this.loadBatch();
  }

  /** Returns whether batches remain. */
  private loadBatch(): boolean {
    if (!this.unloadedContent) return false;
    const { rowById } = this;
    const { rows, changes, prepareRow } = this.unloadedContent;
    rows
      .slice(this.loadedRowCount, (this.loadedRowCount += LOAD_BATCH_SIZE))
      .forEach((row) => rowById.set(row.id, prepareRow(row)));
    if (this.loadedRowCount < rows.length) return true;
    for (const { id, row } of changes) this.storeRow(id, row && prepareRow(row));
    this.rows = new RowList([...rowById.values()]);
    this.unloadedContent = null;
    return false;
  }
}
