import { decodeSnapshot, SNAPSHOT_ROW_SEPARATOR } from './fileFormat';

const BATCH_LENGTH = 64 * 1024;
/** Beyond this number of lookups, parsing the snapshot is cheaper than searching its text again. */
const MAX_LOOKUP_COUNT = 16;

/** Parses a table's snapshot in batches of lines. A snapshot without line breaks is a single batch. */
export class SnapshotReader<Row extends { id: string }> {
  /** Start of the first unparsed row. */
  private offset = 1;
  private readonly foundRowById = new Map<string, Row | undefined>();

  constructor(
    private readonly tableName: string,
    private readonly text: string,
  ) {}

  get isFinished(): boolean {
    return this.offset >= this.text.length - 1;
  }

  /** A row that `findRow` returned keeps its identity. */
  readBatch(): Row[] {
    const endOffset = this.findLineEnd(this.offset + BATCH_LENGTH);
    const rows = this.parseRows(this.offset, endOffset);
    this.offset = endOffset + SNAPSHOT_ROW_SEPARATOR.length;
    return this.foundRowById.size > 0 ? rows.map((row) => this.foundRowById.get(row.id) ?? row) : rows;
  }

  /** Whether `findRow(id)` costs less than reading the remaining batches. */
  isLookupCheaper(id: string): boolean {
    if (this.foundRowById.has(id)) return true;
    return (
      this.foundRowById.size < MAX_LOOKUP_COUNT &&
      this.text.includes(SNAPSHOT_ROW_SEPARATOR, this.offset + BATCH_LENGTH)
    );
  }

  /** Finds `id` among the unparsed rows, and parses only the lines that contain it as an `id` property. */
  findRow(id: string): Row | undefined {
    if (this.foundRowById.has(id)) return this.foundRowById.get(id);
    const property = `"id":${JSON.stringify(id)}`;
    let row: Row | undefined;
    let endOffset = this.offset;
    while (!row) {
      const propertyOffset = this.text.indexOf(property, endOffset);
      if (propertyOffset === -1) break;
      const startOffset = Math.max(this.offset, this.text.lastIndexOf('\n', propertyOffset) + 1);
      endOffset = this.findLineEnd(propertyOffset);
      row = this.parseRows(startOffset, endOffset).find((candidate) => candidate.id === id);
    }
    this.foundRowById.set(id, row);
    return row;
  }

  private findLineEnd(offset: number): number {
    const separatorOffset = this.text.indexOf(SNAPSHOT_ROW_SEPARATOR, offset);
    return separatorOffset === -1 ? this.text.length - 1 : separatorOffset;
  }

  private parseRows(startOffset: number, endOffset: number): Row[] {
    return decodeSnapshot(`[${this.text.slice(startOffset, endOffset)}]`, this.tableName) as Row[];
  }
}
