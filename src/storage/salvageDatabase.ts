import { createId } from '@cuemark/domain';
import { dequal } from 'dequal';
import type { FileStore } from '../types';
import { logError } from '../utils/logError';
import { DAMAGE_REPORTS, type DamageReport } from './damageReports';
import { type DatabaseFile, getDatabasePath, getGeneration } from './databaseFiles';
import {
  type DecodedJournal,
  decodeJournal,
  decodeSnapshot,
  encodeSeparateLines,
  getChangeKey,
  matchesChecksum,
  type RowChange,
  salvageSnapshot,
  type SnapshotReferences,
  type StoredRow,
} from './fileFormat';
import { LOCAL_TABLE_PREFIX } from './localTableNames';
import type { StoredDatabase } from './readDatabase';

const PROBE_PATH = getDatabasePath('probe.tmp');

/** An unreadable file counts as empty. When no file can be written and read, this rejects: that can be temporary. */
async function readDamagedBytes(files: FileStore, path: string): Promise<Uint8Array> {
  try {
    return await files.readBytes(path);
  } catch (error) {
    logError(`Reading ${path}`, error);
    await files.writeFile(PROBE_PATH, path);
    await files.readBytes(PROBE_PATH);
    await files.removePath(PROBE_PATH);
    return files.readBytes(path).catch(() => new Uint8Array());
  }
}

async function readJournals(files: FileStore, databaseFiles: readonly DatabaseFile[]) {
  const journalByGeneration = new Map<number, DecodedJournal>();
  for (const { fileName, generation } of databaseFiles.filter(({ tableName }) => tableName === null))
    journalByGeneration.set(
      generation,
      decodeJournal(await readDamagedBytes(files, getDatabasePath(fileName))),
    );
  return journalByGeneration;
}

/** A damaged snapshot loses nothing while the journal and the snapshot that it was compacted from are intact. */
function findIncompleteTables(
  journalByGeneration: Map<number, DecodedJournal>,
  intactSnapshots: SnapshotReferences,
) {
  function isRestored(tableName: string, expectedSnapshots: SnapshotReferences): boolean {
    const generation = getGeneration(expectedSnapshots[tableName]);
    if (getGeneration(intactSnapshots[tableName]) >= generation) return true;
    const { snapshots, damageIndex } = journalByGeneration.get(generation - 1) ?? {};
    return Boolean(snapshots && damageIndex === null && isRestored(tableName, snapshots));
  }
  const expectedSnapshots = [...journalByGeneration.values()]
    .flatMap(({ snapshots }) => (snapshots ? [snapshots] : []))
    .at(-1);
  return (
    expectedSnapshots && Object.keys(expectedSnapshots).filter((name) => !isRestored(name, expectedSnapshots))
  );
}

function createReport(
  currentJournal: DecodedJournal | undefined,
  incompleteTableNames: string[],
): DamageReport {
  const { lines = [], damageIndex = 0 } = currentJournal ?? {};
  const unverifiedRowKeys = lines
    .slice(damageIndex ?? lines.length)
    .flatMap(({ changes }) => changes.map(getChangeKey));
  return {
    id: createId(),
    incompleteTableNames,
    hasLostChanges: damageIndex !== null,
    unverifiedRowKeys,
    // Losing only the last lines leaves an earlier, consistent state.
    needsReplicaRepair: incompleteTableNames.length > 0 || unverifiedRowKeys.length > 0,
  };
}

/** Starts each table from its newest intact snapshot, and applies whatever parses in the later files. */
export async function salvageDatabase(
  files: FileStore,
  databaseFiles: readonly DatabaseFile[],
): Promise<StoredDatabase> {
  const journalGeneration = databaseFiles.filter(({ tableName }) => tableName === null).at(-1)?.generation;
  const snapshots: SnapshotReferences = {};
  const rowsByTableName = new Map<string, StoredRow[]>();
  const journalByGeneration = await readJournals(files, databaseFiles);
  const references = [...journalByGeneration.values()].flatMap((journal) =>
    Object.values(journal.snapshots ?? {}),
  );
  const damagedFiles: DatabaseFile[] = [];
  const unverifiedChanges = new Set<RowChange>();
  let changes: RowChange[] = [];

  for (const file of databaseFiles) {
    const { fileName, generation, tableName } = file;
    // No journal committed these snapshots.
    if (generation > (journalGeneration ?? Infinity)) break;
    if (tableName === null) {
      const { lines = [], damageIndex } = journalByGeneration.get(generation) ?? {};
      changes = changes.concat(lines.flatMap((line) => line.changes));
      if (damageIndex !== null) damagedFiles.push(file);
      continue;
    }
    const bytes = await readDamagedBytes(files, getDatabasePath(fileName));
    const checksum = references.find((reference) => reference.fileName === fileName)?.checksum;
    // Read as `readDatabase` does, which must accept the result.
    const text = await files.readText(getDatabasePath(fileName)).catch(() => '');
    const rows = decodeSnapshot(text);
    if (rows && (await matchesChecksum(text, checksum))) {
      snapshots[tableName] = { fileName, length: text.length, checksum };
      rowsByTableName.set(tableName, rows);
      changes = changes.filter(([name]) => name !== tableName);
    } else {
      for (const row of salvageSnapshot(new TextDecoder().decode(bytes))) {
        const change: RowChange = [tableName, row.id, row];
        changes.push(change);
        unverifiedChanges.add(change);
      }
      damagedFiles.push(file);
    }
  }

  const report = createReport(
    journalByGeneration.get(journalGeneration ?? 0),
    findIncompleteTables(journalByGeneration, snapshots) ??
      damagedFiles.flatMap(({ tableName }) => tableName ?? []),
  );
  // A row that parses can still be damaged, so it is used only for a table that has no intact source.
  changes = changes.filter(
    (change) => !unverifiedChanges.has(change) || report.incompleteTableNames.includes(change[0]),
  );
  changes.push([LOCAL_TABLE_PREFIX + DAMAGE_REPORTS.name, report.id, report]);
  return {
    journal: {
      generation: getGeneration(databaseFiles.at(-1)),
      snapshots,
      lines: await encodeSeparateLines(removeRedundantChanges(changes, rowsByTableName)),
      fileStatus: 'unwritten',
      damagedFileNames: damagedFiles.map(({ fileName }) => fileName),
    },
    rowsByTableName,
  };
}

/** Keeps the last change of each row, unless the table's snapshot already has that row. */
function removeRedundantChanges(
  changes: readonly RowChange[],
  rowsByTableName: Map<string, StoredRow[]>,
): RowChange[] {
  const changeByKey = new Map(changes.map((change) => [getChangeKey(change), change]));
  for (const [tableName, rows] of rowsByTableName) {
    for (const row of rows) {
      const key = getChangeKey([tableName, row.id, row]);
      if (dequal(changeByKey.get(key)?.[2], row)) changeByKey.delete(key);
    }
  }
  return [...changeByKey.values()];
}
