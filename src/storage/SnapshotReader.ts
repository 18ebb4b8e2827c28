import { decodeSnapshot, SNAPSHOT_ROW_SEPARATOR } from './fileFormat';

const BATCH_LENGTH = 64 * 1024;

/** Parses a table's snapshot in batches of lines. A snapshot without line breaks is a single batch. */
export class SnapshotReader<Row extends { id: string }> {
  /** Start of the first unparsed row. */
  private offset = 1;

  constructor(
    private readonly tableName: string,
    private readonly text: string,
  ) {}

  get isFinished(): boolean {
    return this.offset >= this.text.length - 1;
  }

  readBatch(): Row[] {
    const separatorOffset = this.text.indexOf(SNAPSHOT_ROW_SEPARATOR, this.offset + BATCH_LENGTH);
    const endOffset = separatorOffset === -1 ? this.text.length - 1 : separatorOffset;
    const rows = decodeSnapshot(`[${this.text.slice(this.offset, endOffset)}]`, this.tableName) as Row[];
    this.offset = endOffset + SNAPSHOT_ROW_SEPARATOR.length;
    return rows;
  }
}
