import { type AiOutput, applyCorrections, type Note, type TranscriptSegment } from '@cuemark/domain';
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
