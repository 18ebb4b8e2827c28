import { str as computeCrc32 } from 'crc-32';
import { mapInSlices } from '../utils/mapInSlices';
import { addRowDefaults } from './rowDefaults';
import { createStorageError } from './storageErrors';

const FORMAT_VERSION = 1;
const CHECKSUM_LENGTH = 8;
/** `JSON.stringify` escapes line breaks, so this occurs only between rows. A plain comma is also valid. */
export const SNAPSHOT_ROW_SEPARATOR = ',\n';

export interface StoredRow {
  id: string;
}

/** A null row is a removal. */
export type RowChange = [tableName: string, id: string, row: StoredRow | null];

export interface SnapshotReference {
  fileName: string;
  /** In UTF-16 code units. Detects truncation without parsing. */
  length: number;
}
export type SnapshotReferences = Record<string, SnapshotReference>;

interface JournalHeader {
  formatVersion: number;
  snapshots: SnapshotReferences;
}

export interface JournalContent {
  snapshots: SnapshotReferences;
  /** One encoded line per transaction. */
  lines: string[];
  hasTornLine: boolean;
}

function computeChecksum(json: string): string {
  return (computeCrc32(json) >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
}

function getPayload(line: string): string {
  return line.slice(CHECKSUM_LENGTH + 1, -1);
}

function isIntact(line: string): boolean {
  return line.endsWith('\n') && line.startsWith(`${computeChecksum(getPayload(line))} `);
}

export function encodeLine(json: string): string {
  return `${computeChecksum(json)} ${json}\n`;
}

export function encodeHeader(snapshots: SnapshotReferences): string {
  return encodeLine(JSON.stringify({ formatVersion: FORMAT_VERSION, snapshots } satisfies JournalHeader));
}

/** Encodes `items` as JSON without blocking the event loop for a long array. */
export async function stringifyArray(items: readonly unknown[], separator = ','): Promise<string> {
  return `[${(await mapInSlices(items, (item) => JSON.stringify(item))).join(separator)}]`;
}

export function decodeChanges(line: string): RowChange[] {
  const changes = JSON.parse(getPayload(line)) as RowChange[];
  return changes.map(([tableName, id, row]) => [tableName, id, row && addRowDefaults(tableName, row)]);
}

/** A crash can damage only the last line. Damage anywhere else throws `database_unreadable`. */
export function decodeJournal(text: string, path: string): JournalContent {
  const segments = text.split('\n');
  const unterminatedLine = segments.pop();
  const [headerLine = '', ...lines] = segments.map((segment) => `${segment}\n`);
  if (unterminatedLine) lines.push(unterminatedLine);

  if (!isIntact(headerLine)) throw createStorageError('database_unreadable', `${path} has an invalid header`);
  const { formatVersion, snapshots } = JSON.parse(getPayload(headerLine)) as JournalHeader;
  if (formatVersion > FORMAT_VERSION) {
    throw createStorageError('database_too_new', `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`);
  }

  const corruptLineIndex = lines.findIndex((line) => !isIntact(line));
  if (corruptLineIndex === -1) return { snapshots, lines, hasTornLine: false };
  if (corruptLineIndex < lines.length - 1) {
    throw createStorageError(
      'database_unreadable',
      `${path} line ${corruptLineIndex + 2} fails its checksum`,
    );
  }
  return { snapshots, lines: lines.slice(0, -1), hasTornLine: true };
}

export function decodeSnapshot(text: string, tableName: string): StoredRow[] {
  try {
    return (JSON.parse(text) as StoredRow[]).map((row) => addRowDefaults(tableName, row));
  } catch (cause) {
    throw createStorageError('database_unreadable', `Snapshot of ${tableName} is not valid JSON`, { cause });
  }
}
