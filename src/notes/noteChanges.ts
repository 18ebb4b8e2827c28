import type { Note } from '@cuemark/domain';
import type { LocalDatabase } from '../storage';

export function updateNote(database: LocalDatabase, noteId: string, changes: Partial<Note>): Promise<void> {
  return database.write((transaction) => transaction.update('notes', noteId, changes));
}

/** A teammate's note is read-only. */
export function isOwnNote(database: LocalDatabase, note: Note): boolean {
  return note.ownerId === database.ownerId;
}
