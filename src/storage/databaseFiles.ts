import type { FileStore } from '../types';

export const DATABASE_DIRECTORY = 'database';

const FILE_NAME_PATTERN = /^(.+)\.(\d+)\.(journal|snapshot)$/;

export interface DatabaseFile {
  fileName: string;
  generation: number;
  /** Null for a journal. */
  tableName: string | null;
}

export const getDatabasePath = (fileName: string) => `${DATABASE_DIRECTORY}/${fileName}`;
export const getJournalName = (generation: number) => `changes.${generation}.journal`;
export const getSnapshotName = (tableName: string, generation: number) =>
  `${encodeURIComponent(tableName)}.${generation}.snapshot`;

/** 0 without a `file`. */
export function getGeneration(file: { fileName: string } | undefined): number {
  return Number(FILE_NAME_PATTERN.exec(file?.fileName ?? '')?.[2] ?? 0);
}

/** In the order in which they apply: by generation, and a generation's snapshots before its journal. */
export async function listDatabaseFiles(files: FileStore): Promise<DatabaseFile[]> {
  return (await files.listDirectory(DATABASE_DIRECTORY))
    .flatMap(({ name: fileName }) => {
      const [, baseName, generation, kind] = FILE_NAME_PATTERN.exec(fileName) ?? [];
      if (!baseName) return [];
      const tableName = kind === 'snapshot' ? decodeURIComponent(baseName) : null;
      return { fileName, generation: Number(generation), tableName };
    })
    .sort(
      (left, right) =>
        left.generation - right.generation || Number(!left.tableName) - Number(!right.tableName),
    );
}
