import { type Note, noteSchema, todoSchema } from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { logFailure } from '../common/logFailure';
import { getScopeCollection, parseRecord, parseRecords } from '../common/records';
import { TextIndex } from './TextIndex';

/** Indexes a new transcript ahead of any question. Never rejects, because a question builds a missing entry. */
export async function indexNote(
  firestore: Firestore,
  { id, ownerId, orgId }: Pick<Note, 'id' | 'ownerId' | 'orgId'>,
): Promise<void> {
  const scope = { userId: ownerId, orgId };
  try {
    const note = parseRecord(noteSchema, await getScopeCollection(firestore, scope, 'notes').doc(id).get());
    if (!note) return;
    const todos = parseRecords(
      todoSchema,
      await getScopeCollection(firestore, scope, 'todos').where('noteId', '==', id).get(),
    );
    await new TextIndex(firestore, scope).readTexts({
      notes: [note],
      attachments: [],
      corrections: [],
      edits: [],
      todos,
    });
  } catch (error) {
    logFailure('indexNote', error, { noteId: id });
  }
}
