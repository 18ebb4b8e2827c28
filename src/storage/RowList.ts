/** Up to this many rows, `indexOf` finds them sooner than a map of all rows can be built. */
const MAX_SEARCH_COUNT = 32;

interface PendingChanges<Row> {
  /** `listedRow` is the version in the array; undefined for an addition. */
  updateById: Map<string, { listedRow: Row | undefined; row: Row }>;
  removedRows: Row[];
}

/** An immutable array that keeps its identity until a row changes. A read applies the changes to a copy. */
export class RowList<Row extends { id: string }> {
  rowCount: number;
  private changes: PendingChanges<Row> | null = null;

  constructor(private rows: readonly Row[]) {
    this.rowCount = rows.length;
  }

  /** Appends `row` without a `previousRow`, and removes `previousRow` when `row` is null. */
  replaceRow(id: string, previousRow: Row | undefined, row: Row | null): void {
    const { updateById, removedRows }: PendingChanges<Row> = (this.changes ??= {
      updateById: new Map(),
      removedRows: [],
    });
    const { listedRow } = updateById.get(id) ?? { listedRow: previousRow };
    this.rowCount += Number(row !== null) - Number(previousRow !== undefined);
    if (row) return void updateById.set(id, { listedRow, row });
    updateById.delete(id);
    if (listedRow) removedRows.push(listedRow);
  }

  getRows(): readonly Row[] {
    if (this.changes) this.rows = this.applyChanges(this.changes);
    this.changes = null;
    return this.rows;
  }

  private applyChanges({ updateById, removedRows }: PendingChanges<Row>): Row[] {
    const needsMap = updateById.size + removedRows.length > MAX_SEARCH_COUNT;
    const indexByRow = needsMap ? new Map(this.rows.map((row, index) => [row, index])) : null;
    const findIndex = (row: Row) => indexByRow?.get(row) ?? this.rows.indexOf(row);
    const rows: (Row | null)[] = this.rows.slice();
    for (const { listedRow, row } of updateById.values())
      rows[listedRow ? findIndex(listedRow) : rows.length] = row;
    for (const row of removedRows) rows[findIndex(row)] = null;
    return (removedRows.length > 0 ? rows.filter(Boolean) : rows) as Row[];
  }
}
