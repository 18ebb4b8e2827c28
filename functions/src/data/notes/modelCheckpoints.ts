import { createProcessingError, DAY_MS, deriveId, type Note } from '@cuemark/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { CheckpointStore } from '../../engines/languageModel';
import type { ServerContext } from '../common/context';
import { isLiveRecord } from '../common/records';
import { getNoteCollection } from './noteRecords';

/** For the TTL policy, which removes the checkpoints of a run that was never resumed. */
const LIFETIME_MS = 7 * DAY_MS;

interface NoteCheckpoints extends CheckpointStore {
  /** Deletes the checkpoints that this store has read or written. */
  removeCheckpoints(transaction: Transaction): void;
}

/** Keeps the language model's replies with the note, where only the server reads them. */
export function createNoteCheckpoints({ firestore, now }: ServerContext, note: Note): NoteCheckpoints {
  const collection = getNoteCollection(firestore, note, 'modelCheckpoints');
  const usedIds = new Set<string>();
  return {
    async readCheckpoint(requestHash) {
      const snapshot = await collection.doc(deriveId(note.id, requestHash)).get();
      if (!snapshot.exists) return null;
      usedIds.add(snapshot.id);
      return String(snapshot.get('json'));
    },

    async writeCheckpoint(requestHash, json) {
      const id = deriveId(note.id, requestHash);
      await firestore.runTransaction(async (transaction) => {
        if (!isLiveRecord(await transaction.get(getNoteCollection(firestore, note, 'notes').doc(note.id))))
          throw createProcessingError('note_deleted', `noteId ${note.id} was removed or moved`);
        const deleteAt = Timestamp.fromMillis(now() + LIFETIME_MS);
        transaction.set(collection.doc(id), { id, noteId: note.id, json, deleteAt });
      });
      usedIds.add(id);
    },

    removeCheckpoints: (transaction) => usedIds.forEach((id) => transaction.delete(collection.doc(id))),
  };
}
