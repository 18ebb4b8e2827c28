import {
  createNote,
  LOCAL_OWNER_ID,
  type Note,
  type TranscriptSegment,
  type NoteRecords,
  resolveNote,
} from '@cuemark/domain';
import type { LocalDatabase } from '../../src/storage';
import { TEST_NOW } from './clientRecords';

export const TEST_CLOCK = { now: () => TEST_NOW, getTimeZone: () => 'UTC' };

export function buildNote(fields: Partial<Note> = {}): Note {
  return createNote({
    ownerId: LOCAL_OWNER_ID,
    scenario: 'meeting',
    source: 'mic',
    createdAt: TEST_NOW,
    timeZone: 'UTC',
    ...fields,
  });
}

export async function storeNote(database: LocalDatabase, fields: Partial<Note> = {}): Promise<Note> {
  const note = buildNote({ ownerId: database.ownerId, ...fields });
  await database.runTransaction((transaction) => transaction.create('notes', note));
  return note;
}

/** Consecutive segments of two alternating speakers. */
export function buildSegments(texts: string[], segmentDurationMs = 5000): TranscriptSegment[] {
  return texts.map((text, index) => ({
    id: `s${index}`,
    speaker: `Speaker ${(index % 2) + 1}`,
    startMs: index * segmentDurationMs,
    endMs: (index + 1) * segmentDurationMs,
    text,
  }));
}

export function buildResolvedNote(records: Partial<NoteRecords>) {
  return resolveNote({
    note: buildNote(),
    originalSegments: [],
    originalOutputs: [],
    corrections: [],
    edits: [],
    todos: [],
    ...records,
  });
}
