import { sumBy } from '@cuemark/domain';
import type { FileStore } from '../types';
import { logError } from '../utils/logError';
import {
  decodeChanges,
  decodeJournal,
  encodeHeader,
  encodeLine,
  type JournalContent,
  type RowChange,
  SNAPSHOT_ROW_SEPARATOR,
  type SnapshotReferences,
  type StoredRow,
  stringifyArray,
} from './fileFormat';
import { createStorageError } from './storageErrors';

export const DATABASE_DIRECTORY = 'database';

const getPath = (fileName: string) => `${DATABASE_DIRECTORY}/${fileName}`;
const getJournalName = (generation: number) => `changes.${generation}.journal`;

/**
 * The database's files. The journal with the highest generation is current, and its header names the
 * snapshots that its lines apply to, so renaming a new journal into place commits a compaction.
 */
export class Journal {
  private constructor(
    private readonly files: FileStore,
    /** 0 until the first write. */
    private generation: number,
    private content: JournalContent,
  ) {}

  static async open(files: FileStore): Promise<Journal> {
    const fileNames = (await files.listDirectory(DATABASE_DIRECTORY)).map(({ name }) => name);
    const generation = Math.max(
      0,
      ...fileNames.map((name) => Number(/^changes\.(\d+)\.journal$/.exec(name)?.[1] ?? 0)),
    );
    if (generation > 0) {
      const path = getPath(getJournalName(generation));
      return new Journal(files, generation, decodeJournal(await files.readText(path), path));
    }
    if (fileNames.some((name) => name.endsWith('.snapshot'))) {
      throw createStorageError('database_unreadable', `${DATABASE_DIRECTORY} has snapshots but no journal`);
    }
    return new Journal(files, 0, { snapshots: {}, lines: [], hasTornLine: false });
  }

  get lineCount(): number {
    return this.content.lines.length;
  }

  get length(): number {
    return sumBy(this.content.lines, (line) => line.length);
  }

  readChanges(): RowChange[] {
    return this.content.lines.flatMap(decodeChanges);
  }

  /** Returns each table's unparsed snapshot. */
  async readSnapshots(): Promise<Map<string, string>> {
    const entries = Object.entries(this.content.snapshots).map(async ([tableName, { fileName, length }]) => {
      const text = await this.files.readText(getPath(fileName));
      if (text.length !== length || !text.endsWith(']')) {
        throw createStorageError(
          'database_unreadable',
          `${fileName} is not a JSON array of length ${length}`,
        );
      }
      return [tableName, text] as const;
    });
    return new Map(await Promise.all(entries));
  }

  async appendChanges(changes: readonly RowChange[]): Promise<void> {
    const line = encodeLine(await stringifyArray(changes));
    if (this.generation === 0 || this.content.hasTornLine) await this.startGeneration();
    try {
      await this.files.appendFile(getPath(getJournalName(this.generation)), line);
    } catch (error) {
      // The file may now end with any part of the line, and FileStore cannot truncate.
      this.content.hasTornLine = true;
      await this.startGeneration().catch((repairError: unknown) => logError('Journal repair', repairError));
      throw error;
    }
    this.content.lines.push(line);
  }

  /** Writes files that nothing refers to yet, so it may run concurrently with `appendChanges`. */
  async writeSnapshots(rowsByTableName: Map<string, readonly StoredRow[]>): Promise<SnapshotReferences> {
    const snapshots: SnapshotReferences = {};
    for (const [tableName, rows] of rowsByTableName) {
      const fileName = `${encodeURIComponent(tableName)}.${this.generation + 1}.snapshot`;
      const text = await stringifyArray(rows, SNAPSHOT_ROW_SEPARATOR);
      await this.files.writeFile(getPath(fileName), text);
      snapshots[tableName] = { fileName, length: text.length };
    }
    return snapshots;
  }

  /** Replaces the first `coveredLineCount` lines with `snapshots`, then removes the obsolete files. */
  async commitSnapshots(snapshots: SnapshotReferences, coveredLineCount: number): Promise<void> {
    await this.startGeneration(
      { ...this.content.snapshots, ...snapshots },
      this.content.lines.slice(coveredLineCount),
    );
    const currentNames = new Set(Object.values(this.content.snapshots).map(({ fileName }) => fileName));
    currentNames.add(getJournalName(this.generation));
    for (const { name } of await this.files.listDirectory(DATABASE_DIRECTORY)) {
      if (!currentNames.has(name)) await this.files.removePath(getPath(name));
    }
  }

  private async startGeneration(
    snapshots = this.content.snapshots,
    lines = this.content.lines,
  ): Promise<void> {
    const temporaryPath = getPath('journal.tmp');
    await this.files.writeFile(temporaryPath, encodeHeader(snapshots) + lines.join(''));
    await this.files.moveFile(temporaryPath, getPath(getJournalName(this.generation + 1)));
    this.generation += 1;
    this.content = { snapshots, lines, hasTornLine: false };
  }
}
