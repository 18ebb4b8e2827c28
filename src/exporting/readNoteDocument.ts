import { type Note, resolveNote } from '@cuemark/domain';
import { type NoteResultReader, readNoteRecords } from '../notes';
import type { LocalDatabase } from '../storage';
import type { NoteDocument } from './noteMarkdown';

/** Everything about `note` that is on this device. */
export async function readNoteDocument(
  database: LocalDatabase,
  noteResults: NoteResultReader,
  note: Note,
): Promise<NoteDocument> {
  return {
    ...resolveNote(await readNoteRecords(database, noteResults, note)),
    clientName: note.clientId ? database.getTable('clients').get(note.clientId)?.name : undefined,
    attachments: database.getTable('attachments').findBy('noteId', note.id),
  };
}
