import type { Note } from '@cuemark/domain';
import { type NoteResultReader, readCorrectedTranscript } from '../notes';
import type { LocalDatabase } from '../storage';
import type { NoteDocument } from './noteMarkdown';

/** Everything about `note` that is on this device. */
export async function readNoteDocument(
  database: LocalDatabase,
  noteResults: NoteResultReader,
  note: Note,
): Promise<NoteDocument> {
  return {
    note,
    clientName: note.clientId ? database.getTable('clients').get(note.clientId)?.name : undefined,
    segments: await readCorrectedTranscript(database, noteResults, note),
    outputs: await noteResults.readOutputs(note.id),
    todos: database.getTable('todos').findBy('noteId', note.id),
    attachments: database.getTable('attachments').findBy('noteId', note.id),
  };
}
