import {
  type Correction,
  createCommonError,
  createOwnerLabelFinder,
  createWorkspaceRecord,
  deriveId,
  getSpeakerName,
  type Note,
  type ResolvedNote,
  type TranscriptSegment,
} from '@cuemark/domain';
import type { LocalDatabase, WriteTransaction } from '../storage';
import { isHighlighted, writeHighlight } from './highlights';

const findCorrections = (database: LocalDatabase, noteId: string) =>
  database.getTable('corrections').findBy('noteId', noteId);

/** The generated to-dos whose owner is the speaker of `segment`, and of no other line that they cite. */
function findOwnedTodos({ todos, segments }: ResolvedNote, segment: TranscriptSegment) {
  return todos.filter(({ assignee, segmentIds }) => {
    if (assignee !== segment.speaker || !segmentIds.includes(segment.id)) return false;
    return segments.filter(({ id, speaker }) => speaker === assignee && segmentIds.includes(id)).length === 1;
  });
}

function stageCorrection(
  database: LocalDatabase,
  transaction: WriteTransaction,
  { id: noteId, ownerId, orgId }: Note,
  changes: Pick<Correction, 'segmentId'> & Partial<Pick<Correction, 'text' | 'speaker'>>,
  now: number,
): void {
  // The private copy of an organisation's note has corrections with other ids.
  const correction = findCorrections(database, noteId).find(
    ({ segmentId }) => segmentId === changes.segmentId,
  );
  if (correction) transaction.update('corrections', correction.id, changes);
  else
    transaction.create('corrections', {
      ...createWorkspaceRecord(
        deriveId(noteId, 'correction', changes.segmentId),
        { userId: ownerId, orgId },
        now,
      ),
      noteId,
      text: null,
      speaker: null,
      ...changes,
    });
}

/** Gives each of `segments` its `text`. A text equal to the transcribed one clears its correction. */
export function stageTextCorrections(
  database: LocalDatabase,
  transaction: WriteTransaction,
  { note: { id: noteId }, originalSegments }: ResolvedNote,
  segments: readonly TranscriptSegment[],
  now: number,
): void {
  let note = database.getTable('notes').get(noteId);
  if (!note) throw createCommonError('not_found', `notes/${noteId} does not exist`);
  const originalTextById = new Map(originalSegments.map(({ id, text }) => [id, text]));
  for (const segment of segments) {
    const text = segment.text === originalTextById.get(segment.id) ? null : segment.text;
    stageCorrection(database, transaction, note, { segmentId: segment.id, text }, now);
    if (isHighlighted(note.markers, segment)) note = writeHighlight(transaction, note, segment, true);
  }
}

/** `changes.speaker` is a display name. A value equal to the transcribed one clears its correction. */
export function correctSegment(
  database: LocalDatabase,
  resolvedNote: ResolvedNote,
  segment: TranscriptSegment,
  { text, speaker }: Partial<Pick<TranscriptSegment, 'text' | 'speaker'>>,
  now: number,
): Promise<void> {
  const { note, originalSegments } = resolvedNote;
  const originalSegment = originalSegments.find(({ id }) => id === segment.id) ?? segment;
  const findLabel = createOwnerLabelFinder({ ...resolvedNote, corrections: [] });
  const label = speaker === undefined ? undefined : findLabel(speaker, { segmentIds: [segment.id] });
  const changes = {
    ...(text !== undefined && { text: text === originalSegment.text ? null : text }),
    ...(label !== undefined && { speaker: label === originalSegment.speaker ? null : label }),
  };
  return database.runTransaction((transaction) => {
    if (Object.keys(changes).length === 0) return;
    stageCorrection(database, transaction, note, { segmentId: segment.id, ...changes }, now);
    if (text !== undefined && isHighlighted(note.markers, segment))
      writeHighlight(transaction, note, { ...segment, text }, true);
    // Lists and reminders read a to-do without its transcript, so the record holds its owner.
    if (label !== undefined)
      for (const { id } of findOwnedTodos(resolvedNote, segment))
        transaction.update('todos', id, { assignee: label });
  });
}

/** Release 1.0 stored a to-do's owner as a display name, which would not follow a change of `name`. */
function storeAssigneeLabels(
  database: LocalDatabase,
  transaction: WriteTransaction,
  resolvedNote: ResolvedNote,
  name: string,
): void {
  const { note, originalSegments, todos } = resolvedNote;
  const corrections = findCorrections(database, note.id);
  if ([...originalSegments, ...corrections].some(({ speaker }) => speaker === name)) return;
  const findLabel = createOwnerLabelFinder({ ...resolvedNote, corrections });
  for (const todo of todos)
    if (database.getTable('todos').get(todo.id)?.assignee === name)
      transaction.update('todos', todo.id, { assignee: findLabel(name, todo) });
}

/** Renames every label that is shown as `name`. Another speaker's name merges the two. */
export function renameSpeaker(
  database: LocalDatabase,
  resolvedNote: ResolvedNote,
  name: string,
  newName: string,
): Promise<void> {
  const { note, originalSegments } = resolvedNote;
  return database.runTransaction((transaction) => {
    if (name === newName) return;
    const speakerNames = new Map(Object.entries(note.speakerNames));
    for (const { speaker: label } of [...originalSegments, ...findCorrections(database, note.id)]) {
      if (label === null || getSpeakerName(label, note.speakerNames) !== name) continue;
      if (label === newName) speakerNames.delete(label);
      else speakerNames.set(label, newName);
    }
    storeAssigneeLabels(database, transaction, resolvedNote, name);
    transaction.update('notes', note.id, { speakerNames: Object.fromEntries(speakerNames) });
  });
}

/** Restores the labels that are shown as `name`, which also reverts a merge. */
export function resetSpeakerName(
  database: LocalDatabase,
  resolvedNote: ResolvedNote,
  name: string,
): Promise<void> {
  const { note } = resolvedNote;
  const entries = Object.entries(note.speakerNames).filter(([, displayName]) => displayName !== name);
  return database.runTransaction((transaction) => {
    storeAssigneeLabels(database, transaction, resolvedNote, name);
    transaction.update('notes', note.id, { speakerNames: Object.fromEntries(entries) });
  });
}
