import { DAY_MS, type Note, TRASH_RETENTION_MS } from '@cuemark/domain';
import {
  findChildren,
  type LocalDatabase,
  type LocalTableDefinition,
  type WriteTransaction,
} from '../storage';

const EXPIRY_CONFIRMATION_MS = DAY_MS;

/** When this device first saw each trashed note as expired. */
const TRASH_EXPIRIES: LocalTableDefinition<{ id: string; observedAt: number }> = { name: 'trashExpiries' };

/** The user's own trashed notes, most recently deleted first. */
export function listTrashedNotes(notes: readonly Note[], ownerId: string): Note[] {
  return notes
    .filter((note) => note.deletedAt !== null && note.ownerId === ownerId)
    .sort((left, right) => (right.deletedAt ?? 0) - (left.deletedAt ?? 0));
}

export function getRemainingTrashDays({ deletedAt }: Note, now: number): number {
  const elapsedMs = Math.max(0, now - (deletedAt ?? now));
  return Math.max(0, Math.ceil((TRASH_RETENTION_MS - elapsedMs) / DAY_MS));
}

export function trashNote(database: LocalDatabase, note: Note, now: number): Promise<void> {
  // A clock that is behind would otherwise shorten the retention once it is corrected.
  const deletedAt = Math.max(now, note.updatedAt);
  return database.runTransaction((transaction) => transaction.update('notes', note.id, { deletedAt }));
}

function removeNoteRecords(database: LocalDatabase, transaction: WriteTransaction, noteId: string) {
  for (const { collection, record } of findChildren(database, 'notes', noteId)) {
    // The server removes the others.
    if (record.ownerId === database.ownerId) transaction.remove(collection, record.id);
  }
  transaction.remove('notes', noteId);
}

/** Skips a note that another device restored in the meantime. */
export function removeTrashedNotes(database: LocalDatabase, noteIds: readonly string[]): Promise<void> {
  return database.runTransaction((transaction) => {
    for (const noteId of noteIds) {
      const note = database.getTable('notes').get(noteId);
      if (note && note.deletedAt !== null) removeNoteRecords(database, transaction, noteId);
    }
  });
}

/** Removes notes that are expired at two checks a day apart, so a clock that is briefly ahead removes nothing. */
export function purgeExpiredNotes(database: LocalDatabase, now: number): Promise<void> {
  return database.runTransaction((transaction) => {
    const expiries = database.getLocalTable(TRASH_EXPIRIES);
    const expiredIds = new Set(
      listTrashedNotes(database.getTable('notes').getAll(), database.ownerId)
        .filter((note) => getRemainingTrashDays(note, now) === 0)
        .map((note) => note.id),
    );
    for (const { id } of expiries.getAll()) {
      if (!expiredIds.has(id)) transaction.removeLocal(TRASH_EXPIRIES, id);
    }
    for (const id of expiredIds) {
      const observedAt = expiries.get(id)?.observedAt ?? Infinity;
      if (observedAt > now) transaction.setLocal(TRASH_EXPIRIES, { id, observedAt: now });
      else if (now - observedAt >= EXPIRY_CONFIRMATION_MS) removeNoteRecords(database, transaction, id);
    }
  });
}
