import {
  createId,
  createWorkspaceRecord,
  deriveId,
  getSpeakerName,
  type Note,
  type TranscriptSegment,
} from '@cuemark/domain';
import type { LocalDatabase, LocalTableDefinition, WriteTransaction } from '../storage';

/** The latest transcript edit on this device that a note's analysis does not include. `id` is the note's. */
export const UNANALYZED_EDITS: LocalTableDefinition<{ id: string; editId: string }> = {
  name: 'unanalyzedEdits',
};

function markAnalysisStale(transaction: WriteTransaction, noteId: string): void {
  transaction.setLocal(UNANALYZED_EDITS, { id: noteId, editId: createId() });
}

/** Clears the note's unanalyzed edit once `operation` succeeds, unless a newer edit was made during it. */
export async function resolveUnanalyzedEdit(
  database: LocalDatabase,
  noteId: string,
  operation?: () => Promise<void>,
): Promise<void> {
  const getEditId = () => database.getLocalTable(UNANALYZED_EDITS).get(noteId)?.editId;
  const editId = getEditId();
  await operation?.();
  await database.runTransaction((transaction) => {
    if (editId !== undefined && getEditId() === editId) transaction.removeLocal(UNANALYZED_EDITS, noteId);
  });
}

/** A correction stores a label rather than a display name, so that it follows a later rename. */
export function findSpeakerLabel(name: string, speakerNames: Note['speakerNames']): string {
  return Object.keys(speakerNames).find((label) => speakerNames[label] === name) ?? name;
}

/** `changes.speaker` is a display name. A value equal to that of `originalSegment` clears its correction. */
export function correctSegment(
  database: LocalDatabase,
  note: Note,
  originalSegment: TranscriptSegment,
  { text, speaker }: Partial<Pick<TranscriptSegment, 'text' | 'speaker'>>,
  now: number,
): Promise<void> {
  // The private copy of an organisation's note has corrections with other ids.
  const id =
    database
      .getTable('corrections')
      .findBy('noteId', note.id)
      .find(({ segmentId }) => segmentId === originalSegment.id)?.id ??
    deriveId(note.id, 'correction', originalSegment.id);
  const originalName = getSpeakerName(originalSegment.speaker, note.speakerNames);
  const changes = {
    ...(text !== undefined && { text: text === originalSegment.text ? null : text }),
    ...(speaker !== undefined && {
      speaker: speaker === originalName ? null : findSpeakerLabel(speaker, note.speakerNames),
    }),
  };
  return database.runTransaction((transaction) => {
    if (Object.keys(changes).length === 0) return;
    if (database.getTable('corrections').get(id)) transaction.update('corrections', id, changes);
    else
      transaction.create('corrections', {
        ...createWorkspaceRecord(id, { userId: note.ownerId, orgId: note.orgId }, now),
        noteId: note.id,
        segmentId: originalSegment.id,
        text: null,
        speaker: null,
        ...changes,
      });
    markAnalysisStale(transaction, note.id);
  });
}

/** Renames every label shown as `name`, and that speaker's to-dos. Another speaker's name merges the two. */
export function renameSpeaker(
  database: LocalDatabase,
  note: Note,
  originalSegments: readonly TranscriptSegment[],
  { name, newName, suggestedName }: { name: string; newName: string; suggestedName?: string },
): Promise<void> {
  return database.runTransaction((transaction) => {
    if (name === newName) return;
    const speakerNames = new Map(Object.entries(note.speakerNames));
    const corrections = database.getTable('corrections').findBy('noteId', note.id);
    for (const { speaker: label } of [...originalSegments, ...corrections]) {
      if (label === null || getSpeakerName(label, note.speakerNames) !== name) continue;
      if (label === newName) speakerNames.delete(label);
      else speakerNames.set(label, newName);
    }
    transaction.update('notes', note.id, { speakerNames: Object.fromEntries(speakerNames) });
    for (const { id, assignee } of database.getTable('todos').findBy('noteId', note.id)) {
      // An assignee that is a label already resolves through `speakerNames`.
      if (assignee === name && !speakerNames.has(name))
        transaction.update('todos', id, { assignee: newName });
    }
    // The outputs already use a suggested name.
    if (newName !== suggestedName) markAnalysisStale(transaction, note.id);
  });
}

/** Restores the labels that are shown as `name`, which also reverts a merge. */
export function resetSpeakerName(database: LocalDatabase, note: Note, name: string): Promise<void> {
  const entries = Object.entries(note.speakerNames).filter(([, displayName]) => displayName !== name);
  return database.runTransaction((transaction) => {
    transaction.update('notes', note.id, { speakerNames: Object.fromEntries(entries) });
    markAnalysisStale(transaction, note.id);
  });
}

export const SPOKEN_LANGUAGE_LABEL = 'Same as spoken';

export function setNotesLanguage(
  database: LocalDatabase,
  note: Note,
  notesLanguage: string | null,
): Promise<void> {
  return database.runTransaction((transaction) => {
    if (notesLanguage === note.notesLanguage) return;
    transaction.update('notes', note.id, { notesLanguage });
    markAnalysisStale(transaction, note.id);
  });
}
