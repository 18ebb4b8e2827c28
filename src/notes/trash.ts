import { DAY_MS, type Note, TRASH_RETENTION_MS } from '@cuemark/domain';
import {
  findChildren,
  type LocalDatabase,
  type LocalTableDefinition,
  type WriteTransaction,
} from '../storage';

interface TrashObservation {
  id: string;
  observedAt: number;
  /** The clock's largest step since the deletion, less any steps back. */
  longestIntervalMs?: number;
}
const TRASH_OBSERVATIONS: LocalTableDefinition<TrashObservation> = { name: 'trashExpiries' };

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

/**
 * A device cannot tell a change of its clock from time in which the app was closed, so the longest interval
 * between two checks does not count towards a note's retention.
 */
export function purgeExpiredNotes(database: LocalDatabase, now: number): Promise<void> {
  return database.runTransaction((transaction) => {
    const observations = database.getLocalTable(TRASH_OBSERVATIONS);
    for (const { id } of observations.getAll()) transaction.removeLocal(TRASH_OBSERVATIONS, id);
    for (const { id, deletedAt } of listTrashedNotes(database.getTable('notes').getAll(), database.ownerId)) {
      const ageMs = now - (deletedAt ?? now);
      const { observedAt = now, longestIntervalMs: previousIntervalMs = ageMs } = observations.get(id) ?? {};
      const intervalMs = now - observedAt;
      const longestIntervalMs = Math.max(0, intervalMs, previousIntervalMs + Math.min(0, intervalMs));
      if (ageMs - longestIntervalMs >= TRASH_RETENTION_MS) removeNoteRecords(database, transaction, id);
      else transaction.setLocal(TRASH_OBSERVATIONS, { id, observedAt: now, longestIntervalMs });
    }
  });
}
