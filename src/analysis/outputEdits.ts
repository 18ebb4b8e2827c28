import {
  createId,
  createWorkspaceRecord,
  deriveId,
  type EditTarget,
  MAX_OUTPUT_EDIT_LENGTH,
  type Note,
  type OutputEdit,
  type ResolvedNote,
  type ResolvedSection,
} from '@cuemark/domain';
import type { LocalDatabase } from '../storage';

/** The summary without the decisions and to-dos that it repeats. */
export function listSummaryPoints({ summary }: ResolvedNote): ResolvedSection[] {
  return summary.sections
    .map(({ heading, items }) => ({
      heading,
      items: items.filter(({ target }) => target?.kind === 'summary'),
    }))
    .filter(({ items }) => items.length > 0);
}

/** Edits, deletes, restores or adds the line that `target` names. */
export function saveOutputEdit(
  database: LocalDatabase,
  note: Note,
  { id: editId, ...target }: EditTarget,
  { text, isDeleted }: Pick<OutputEdit, 'text' | 'isDeleted'>,
  now: number,
): Promise<void> {
  const { kind, startMs } = target;
  const originalText = target.originalText?.slice(0, MAX_OUTPUT_EDIT_LENGTH) ?? null;
  // Two devices that edit one line write one record, which sync merges.
  const id = editId ?? (originalText === null ? createId() : deriveId(note.id, kind, startMs, originalText));
  return database.runTransaction((transaction) => {
    const values = { text: text.slice(0, MAX_OUTPUT_EDIT_LENGTH), isDeleted, originalText, startMs };
    if (database.getTable('outputEdits').get(id)) transaction.update('outputEdits', id, values);
    else
      transaction.create('outputEdits', {
        ...createWorkspaceRecord(id, { userId: note.ownerId, orgId: note.orgId }, now),
        ...target,
        ...values,
        noteId: note.id,
      });
  });
}
