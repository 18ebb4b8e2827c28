import { mergeText, type Note } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';

export function updateNote(database: LocalDatabase, noteId: string, changes: Partial<Note>): Promise<void> {
  return database.runTransaction((transaction) => transaction.update('notes', noteId, changes));
}

/** Stores `body`, an edit of `note.body`, and keeps what sync has changed since `note` was read. */
export function updateNoteBody(database: LocalDatabase, note: Note, body: string): Promise<void> {
  return database.runTransaction((transaction) => {
    const storedNote = database.getTable('notes').get(note.id) ?? note;
    transaction.update('notes', note.id, { body: mergeText(note.body, body, storedNote.body) });
  });
}

/** A teammate's note is read-only. */
export function isOwnNote(database: LocalDatabase, note: Note): boolean {
  return note.ownerId === database.ownerId;
}
