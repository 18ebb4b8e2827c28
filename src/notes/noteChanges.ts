import { mergeText, type Note } from '@cuemark/domain';
import type { LocalDatabase, WriteTransaction } from '../storage';

export function updateNote(database: LocalDatabase, noteId: string, changes: Partial<Note>): Promise<void> {
  return database.runTransaction((transaction) => transaction.update('notes', noteId, changes));
}

/** An appointment from the note follows its client, unless the user chose another one for it. */
export function stageNoteClient(
  transaction: WriteTransaction,
  database: LocalDatabase,
  noteId: string,
  clientId: string | null,
): void {
  const previousClientId = database.getTable('notes').get(noteId)?.clientId;
  transaction.update('notes', noteId, { clientId });
  for (const task of database.getTable('tasks').findBy('noteId', noteId))
    if (task.clientId === previousClientId) transaction.update('tasks', task.id, { clientId });
}

export function setNoteClient(
  database: LocalDatabase,
  noteId: string,
  clientId: string | null,
): Promise<void> {
  return database.runTransaction((transaction) => stageNoteClient(transaction, database, noteId, clientId));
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
