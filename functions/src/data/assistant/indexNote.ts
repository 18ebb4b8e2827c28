import { type Note, noteSchema } from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getScopeCollection, parseRecord } from '../common/records';
import { TextIndex } from './TextIndex';

/** Indexes a new transcript ahead of any question. Never rejects, because a question builds a missing entry. */
export async function indexNote(
  firestore: Firestore,
  { id, ownerId, orgId }: Pick<Note, 'id' | 'ownerId' | 'orgId'>,
): Promise<void> {
  const scope = { userId: ownerId, orgId };
  try {
    const note = parseRecord(noteSchema, await getScopeCollection(firestore, scope, 'notes').doc(id).get());
    if (note)
      await new TextIndex(firestore, scope).readTexts({ notes: [note], attachments: [], corrections: [] });
  } catch (error) {
    console.warn(`Indexing noteId ${id} failed:`, error);
  }
}
