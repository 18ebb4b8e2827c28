import { RowCollector, type Table } from './table';

/** Builds a table from records that label their own values, as contacts do. */
export class LabeledRows {
  private readonly indexByHeading = new Map([['Name', 0]]);
  private readonly collector = new RowCollector();

  /** Values with one heading share a cell, a line each. */
  addRow(values: (readonly [heading: string, value: string])[]): void {
    const cells: string[] = [];
    for (const [heading, value] of values) {
      if (!value) continue;
      const index = this.indexByHeading.get(heading) ?? this.indexByHeading.size;
      this.indexByHeading.set(heading, index);
      cells[index] = cells[index] ? `${cells[index]}\n${value}` : value;
    }
    this.collector.addRow(this.collector.rows.length + 1, cells);
  }

  createTable(name: string): Table {
    return { name, headings: [...this.indexByHeading.keys()], rows: this.collector.rows, isDelimited: false };
  }
}
