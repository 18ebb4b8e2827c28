import type { Unsubscribe } from '../types';
import { logError } from '../utils/logError';
import type { Table } from './localDatabase';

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
  const bucket = index.get(key) ?? new RowSet<Row>();
  bucket.setRow(id, row);
  if (bucket.rowById.size > 0) index.set(key, bucket);
  else index.delete(key);
}

/** A table that calls `loadRows` on first use, so that start-up parses only what the first screen reads. */
export class MemoryTable<Row extends { id: string }> implements Table<Row> {
  private content: RowSet<Row> | (() => Iterable<[string, Row | null]>);
  private readonly indexes = new Map<keyof Row, Index<Row>>();
  private readonly listeners = new Set<(changedIds: readonly string[]) => void>();

  constructor(loadRows: () => Iterable<[string, Row | null]>) {
    this.content = loadRows;
  }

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

  setRow(id: string, row: Row | null): void {
    const previousRow = this.get(id);
    this.loadContent().setRow(id, row);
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
    if (typeof this.content === 'function') {
      const rows = new RowSet<Row>();
      for (const [id, row] of this.content()) rows.setRow(id, row);
      this.content = rows;
    }
    return this.content;
  }
}
