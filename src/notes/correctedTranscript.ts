import {
  type AiOutput,
  applyCorrections,
  type Note,
  type NoteRecords,
  type TranscriptSegment,
} from '@cuemark/domain';
import type { LocalDatabase } from '../storage';

export interface NoteResultReader {
  readTranscript(noteId: string): Promise<readonly TranscriptSegment[] | null>;
  readOutputs(noteId: string): Promise<readonly AiOutput[]>;
}

/** Empty when the transcript is not on this device. */
export async function readCorrectedTranscript(
  database: LocalDatabase,
  noteResults: NoteResultReader,
  note: Note,
): Promise<TranscriptSegment[]> {
  const segments = (await noteResults.readTranscript(note.id)) ?? [];
  return applyCorrections(
    segments,
    database.getTable('corrections').findBy('noteId', note.id),
    note.speakerNames,
  );
}

/** The input of `resolveNote`, as far as it is on this device. */
export async function readNoteRecords(
  database: LocalDatabase,
  noteResults: NoteResultReader,
  note: Note,
): Promise<NoteRecords> {
  return {
    note,
    originalSegments: (await noteResults.readTranscript(note.id)) ?? [],
    originalOutputs: await noteResults.readOutputs(note.id),
    corrections: database.getTable('corrections').findBy('noteId', note.id),
    edits: database.getTable('outputEdits').findBy('noteId', note.id),
    todos: database.getTable('todos').findBy('noteId', note.id),
  };
}
