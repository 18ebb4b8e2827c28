import type { FileStore } from '../types';
import { type DatabaseFile, getDatabasePath } from './databaseFiles';
import {
  decodeJournal,
  decodeSnapshot,
  type JournalLine,
  type SnapshotReferences,
  type StoredRow,
} from './fileFormat';

export interface JournalState {
  /** 0 until the first write. */
  generation: number;
  snapshots: SnapshotReferences;
  lines: JournalLine[];
  /** `unwritten`: no file holds this state yet. `torn`: the file can end with a part of a line. */
  fileStatus: 'intact' | 'torn' | 'unwritten';
  damagedFileNames?: readonly string[];
}

export interface StoredDatabase {
  journal: JournalState;
  /** The content of `journal.snapshots`. */
  rowsByTableName: Map<string, StoredRow[]>;
}

/** Reads the newest journal and the snapshots that it names. Rejects on damage, but checks no snapshot's checksum. */
export async function readDatabase(
  files: FileStore,
  databaseFiles: readonly DatabaseFile[],
): Promise<StoredDatabase> {
  if (databaseFiles.length === 0) {
    return {
      journal: { generation: 0, snapshots: {}, lines: [], fileStatus: 'unwritten' },
      rowsByTableName: new Map(),
    };
  }
  const journalFile = databaseFiles.filter(({ tableName }) => tableName === null).at(-1);
  if (!journalFile) throw new Error('The database has snapshots but no journal');
  const { snapshots, lines, hasTornLine, damageIndex } = decodeJournal(
    await files.readBytes(getDatabasePath(journalFile.fileName)),
  );
  if (!snapshots || damageIndex !== null)
    throw new Error(`${journalFile.fileName} has damageIndex ${damageIndex}`);

  const entries = Object.entries(snapshots).map(async ([tableName, { fileName, length }]) => {
    const text = await files.readText(getDatabasePath(fileName));
    const rows = text.length === length && decodeSnapshot(text);
    if (!rows) throw new Error(`${fileName} is not a JSON array of length ${length}`);
    return [tableName, rows] as const;
  });
  return {
    journal: {
      generation: journalFile.generation,
      snapshots,
      lines,
      fileStatus: hasTornLine ? 'torn' : 'intact',
    },
    rowsByTableName: new Map(await Promise.all(entries)),
  };
}
