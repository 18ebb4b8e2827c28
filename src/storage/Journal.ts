import { sumBy } from '@cuemark/domain';
import type { FileStore } from '../types';
import { logError } from '../utils/logError';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { quarantineFile } from './damageReports';
import {
  type DatabaseFile,
  getDatabasePath,
  getGeneration,
  getJournalName,
  getSnapshotName,
  listDatabaseFiles,
} from './databaseFiles';
import {
  computeSnapshotChecksum,
  encodeJournal,
  encodeSeparateLines,
  encodeSnapshot,
  encodeTransaction,
  getChangeKey,
  type JournalLine,
  LINE_CANCELLATION,
  matchesChecksum,
  type RowChange,
  type SnapshotReferences,
  type StoredRow,
} from './fileFormat';
import type { JournalState } from './readDatabase';
import { SpaceReserve } from './SpaceReserve';

const TEMPORARY_PATH = getDatabasePath('journal.tmp');
/** Bounds the text that start-up has to decode and checksum. */
const BASE_LENGTH_LIMIT = 256 * 1024;
/** In a large database the limit grows, so that snapshots cost a constant multiple of the changes. */
const MAX_WRITE_AMPLIFICATION = 64;
/** The journal has room for this many versions of its longest row, so that most of them are superseded. */
const ROW_VERSION_COUNT = 6;

const getMeanChangeLength = ({ text, changes }: JournalLine) => text.length / changes.length;

/**
 * Writes the database's files. The journal with the highest generation is current, and its header names the
 * snapshots that its lines apply to, so the rename of a new journal commits a compaction.
 */
export class Journal {
  private readonly reserve: SpaceReserve;
  /** The journal's length at the last failed compaction. */
  private failedLength = 0;

  constructor(
    private readonly files: FileStore,
    private state: JournalState,
  ) {
    this.reserve = new SpaceReserve(files);
  }

  get lines(): readonly JournalLine[] {
    return this.state.lines;
  }

  get needsCompaction(): boolean {
    const snapshotLength = sumBy(Object.values(this.state.snapshots), ({ length }) => length);
    const rowLength = this.lines.reduce((longest, line) => Math.max(longest, getMeanChangeLength(line)), 0);
    const limit = Math.max(BASE_LENGTH_LIMIT, snapshotLength / MAX_WRITE_AMPLIFICATION);
    return this.length > this.failedLength + limit + ROW_VERSION_COUNT * rowLength;
  }

  private get length(): number {
    return sumBy(this.lines, ({ text }) => text.length);
  }

  async hasDamagedSnapshot(): Promise<boolean> {
    for (const { fileName, checksum } of Object.values(this.state.snapshots)) {
      const text = await this.files.readText(getDatabasePath(fileName)).catch(() => '');
      if (!(await matchesChecksum(text, checksum))) return true;
    }
    return false;
  }

  /** Stores a new or salvaged database. */
  async createFileIfNeeded(): Promise<void> {
    if (this.state.fileStatus === 'unwritten') await this.startGeneration({}, this.state.lines);
  }

  async appendChanges(changes: readonly RowChange[]): Promise<void> {
    const line = await encodeTransaction(changes);
    await this.reserve.runWrite(async () => {
      await this.createFileIfNeeded();
      const { state } = this;
      const text = state.fileStatus === 'torn' ? LINE_CANCELLATION + line.text : line.text;
      state.fileStatus = 'torn';
      await this.files.appendFile(getDatabasePath(getJournalName(state.generation)), text);
      state.fileStatus = 'intact';
    });
    this.state.lines.push(line);
  }

  /** Rewrites the journal with only the last change of each row, if that halves it. */
  async removeSupersededChanges(): Promise<void> {
    const entryByKey = new Map<string, { change: RowChange; length: number }>();
    for (const line of this.lines) {
      const length = getMeanChangeLength(line);
      for (const change of line.changes) entryByKey.set(getChangeKey(change), { change, length });
    }
    const entries = [...entryByKey.values()];
    if (sumBy(entries, ({ length }) => length) > this.length / 2) return;
    await this.startGeneration({}, await encodeSeparateLines(entries.map(({ change }) => change)));
  }

  /** Writes files that nothing refers to yet, so it may run concurrently with `appendChanges`. */
  async writeSnapshots(rowsByTableName: Map<string, readonly StoredRow[]>): Promise<SnapshotReferences> {
    const snapshots: SnapshotReferences = {};
    for (const [tableName, rows] of rowsByTableName) {
      const fileName = getSnapshotName(tableName, this.state.generation + 1);
      const parts = await encodeSnapshot(rows);
      await this.files.writeFile(getDatabasePath(fileName), parts[0] ?? '');
      for (const part of parts.slice(1)) {
        await yieldToEventLoop();
        await this.files.appendFile(getDatabasePath(fileName), part);
      }
      const length = sumBy(parts, (part) => part.length);
      snapshots[tableName] = { fileName, length, checksum: await computeSnapshotChecksum(...parts) };
    }
    return snapshots;
  }

  /** Replaces the first `coveredLineCount` lines with `snapshots`. */
  commitSnapshots(snapshots: SnapshotReferences, coveredLineCount: number): Promise<void> {
    return this.startGeneration(snapshots, this.lines.slice(coveredLineCount));
  }

  /** Frees the space that a failed compaction took, and postpones the next one. */
  async abortCompaction(): Promise<void> {
    this.failedLength = this.length;
    await this.removeFiles(({ generation }) => generation > this.state.generation);
  }

  private async startGeneration(newSnapshots: SnapshotReferences, lines: JournalLine[]): Promise<void> {
    const previousState = this.state;
    const generation = previousState.generation + 1;
    const snapshots = { ...previousState.snapshots, ...newSnapshots };
    try {
      await this.files.writeFile(TEMPORARY_PATH, encodeJournal(snapshots, lines));
      await this.files.moveFile(TEMPORARY_PATH, getDatabasePath(getJournalName(generation)));
    } catch (error) {
      await this.files.removePath(TEMPORARY_PATH);
      throw error;
    }
    this.failedLength = 0;
    this.state = { generation, snapshots, lines, fileStatus: 'intact' };
    await this.removeObsoleteFiles(previousState).catch((error: unknown) =>
      logError('Removing database files', error),
    );
  }

  /**
   * Without fsync, a power cut can damage the newest files. So the previous journal stays, and so do the journal
   * and the snapshots that the newest snapshots were compacted from.
   */
  private async removeObsoleteFiles({
    snapshots: previousSnapshots,
    damagedFileNames = [],
  }: JournalState): Promise<void> {
    for (const fileName of damagedFileNames) await quarantineFile(this.files, getDatabasePath(fileName));
    // The remaining files are what the salvaged journal was built from.
    if (damagedFileNames.length > 0) return;
    const { generation: currentGeneration, snapshots } = this.state;
    const snapshotGeneration = Math.max(0, ...Object.values(snapshots).map(getGeneration));
    await this.removeFiles(({ generation, tableName }) => {
      if (tableName === null)
        return generation < currentGeneration - 1 && generation !== snapshotGeneration - 1;
      const isUncommitted = generation > getGeneration(snapshots[tableName]);
      return (
        isUncommitted ||
        (snapshotGeneration === currentGeneration && generation < getGeneration(previousSnapshots[tableName]))
      );
    });
  }

  private async removeFiles(isObsolete: (file: DatabaseFile) => boolean): Promise<void> {
    for (const { fileName } of (await listDatabaseFiles(this.files)).filter(isObsolete))
      await this.files.removePath(getDatabasePath(fileName));
  }
}
