import { splitIntoBatches } from '@cuemark/domain';
import { str as computeCrc32 } from 'crc-32';
import { mapInSlices } from '../utils/mapInSlices';
import { TimeSlicer } from '../utils/TimeSlicer';
import { createStorageError } from './storageErrors';

const FORMAT_VERSION = 1;
const CHECKSUM_LENGTH = 8;
const SNAPSHOT_PART_ROW_COUNT = 4000;
const CHECKSUM_BLOCK_LENGTH = 32 * 1024;
/** ASCII CAN, which JSON escapes. It ends a torn line, because `FileStore` cannot truncate. */
export const LINE_CANCELLATION = '\x18\n';

export interface StoredRow {
  id: string;
}

/** A null row is a removal. */
export type RowChange = [tableName: string, id: string, row: StoredRow | null];

export interface SnapshotReference {
  fileName: string;
  /** In UTF-16 code units. */
  length: number;
  /** From `computeSnapshotChecksum`. Release 1.0 wrote none. */
  checksum?: number;
}
export type SnapshotReferences = Record<string, SnapshotReference>;

interface JournalHeader {
  formatVersion: number;
  snapshots: SnapshotReferences;
  /** Lines that were written together with the header, so that no crash can tear them. */
  lineCount?: number;
}

/** One atomic group of changes. */
export interface JournalLine {
  text: string;
  changes: readonly RowChange[];
}

export interface DecodedJournal {
  /** Null when the header is damaged. */
  snapshots: SnapshotReferences | null;
  lines: JournalLine[];
  hasTornLine: boolean;
  /** Index in `lines` at which the first damaged line is missing; null without damage. */
  damageIndex: number | null;
}

const computeChecksum = (json: string) =>
  (computeCrc32(json) >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0');
const getPayload = (text: string) => text.slice(CHECKSUM_LENGTH + 1, -1);
export const getChangeKey = ([tableName, id]: RowChange) => `${tableName}/${id}`;

export function encodeLine(json: string): string {
  return `${computeChecksum(json)} ${json}\n`;
}

export function encodeJournal(snapshots: SnapshotReferences, lines: readonly JournalLine[]): string {
  const header: JournalHeader = { formatVersion: FORMAT_VERSION, snapshots, lineCount: lines.length };
  return encodeLine(JSON.stringify(header)) + lines.map(({ text }) => text).join('');
}

/** Encodes `items` as JSON without blocking the event loop for a long array. */
async function stringifyArray(items: readonly unknown[], separator: string): Promise<string> {
  return `[${(await mapInSlices(items, (item) => JSON.stringify(item))).join(separator)}]`;
}

export async function encodeTransaction(changes: readonly RowChange[]): Promise<JournalLine> {
  return { text: encodeLine(await stringifyArray(changes, ',')), changes };
}

/** A line for each change, so that damage to one loses no other. */
export function encodeSeparateLines(changes: readonly RowChange[]): Promise<JournalLine[]> {
  return mapInSlices(changes, (change) => ({
    text: encodeLine(JSON.stringify([change])),
    changes: [change],
  }));
}

/**
 * One row per line: `JSON.stringify` escapes the line breaks within a row. The text comes in parts, as writing
 * a large table at once would block the screen.
 */
export async function encodeSnapshot(rows: readonly StoredRow[]): Promise<string[]> {
  const parts: string[] = [];
  for (const batch of splitIntoBatches(rows, SNAPSHOT_PART_ROW_COUNT))
    parts.push((parts.length === 0 ? '[' : ',\n') + (await stringifyArray(batch, ',\n')).slice(1, -1));
  return [...parts.slice(0, -1), `${parts.at(-1) ?? '['}]`];
}

/** Yields between blocks, whose length is part of the format: a block can end inside a surrogate pair. */
export async function computeSnapshotChecksum(...parts: string[]): Promise<number> {
  const slicer = new TimeSlicer();
  let checksum = 0;
  let text = '';
  for (const part of parts) {
    for (text += part; text.length > CHECKSUM_BLOCK_LENGTH; text = text.slice(CHECKSUM_BLOCK_LENGTH)) {
      checksum = computeCrc32(text.slice(0, CHECKSUM_BLOCK_LENGTH), checksum);
      await slicer.yieldIfDue();
    }
  }
  return computeCrc32(text, checksum);
}

export async function matchesChecksum(text: string, checksum: number | undefined): Promise<boolean> {
  return checksum === undefined || checksum === (await computeSnapshotChecksum(text));
}

/** A line that a crash or a failed write cut short is not damage. It can end inside a character. */
export function decodeJournal(bytes: Uint8Array): DecodedJournal {
  const segments = new TextDecoder().decode(bytes).split('\n');
  const unterminatedText = segments.pop() ?? '';
  const lines: JournalLine[] = [];
  let header: JournalHeader | undefined;
  let damageIndex: number | null = null;
  for (const segment of segments) {
    // Zeros can have replaced the previous line with its line break.
    const text = `${segment.slice(segment.lastIndexOf('\0') + 1)}\n`;
    const payload = getPayload(text);
    const isIntact = text.startsWith(`${computeChecksum(payload)} `);
    if (segment.includes('\0') || !(isIntact || text.endsWith(LINE_CANCELLATION)))
      damageIndex ??= lines.length;
    if (!isIntact) continue;
    if (payload.startsWith('{')) header = JSON.parse(payload) as JournalHeader;
    else lines.push({ text, changes: JSON.parse(payload) as RowChange[] });
    if (header && header.formatVersion > FORMAT_VERSION) {
      throw createStorageError(
        'database_too_new',
        `formatVersion ${header.formatVersion} exceeds ${FORMAT_VERSION}`,
      );
    }
  }
  if (!header || unterminatedText.includes('\0') || lines.length < (header.lineCount ?? 0))
    damageIndex ??= lines.length;
  return { snapshots: header?.snapshots ?? null, lines, hasTornLine: unterminatedText !== '', damageIndex };
}

/** Null unless `text` is a JSON array. */
export function decodeSnapshot(text: string): StoredRow[] | null {
  try {
    const rows: unknown = JSON.parse(text);
    return Array.isArray(rows) ? (rows as StoredRow[]) : null;
  } catch {
    return null;
  }
}

/** The rows of a damaged snapshot whose own line is intact. */
export function salvageSnapshot(text: string): StoredRow[] {
  return text
    .slice(1)
    .split('\n')
    .flatMap((line) => (line.startsWith('{') && decodeSnapshot(`[${line.slice(0, -1)}]`)) || [])
    .filter(({ id }) => typeof id === 'string');
}
