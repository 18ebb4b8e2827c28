import type { Note } from '@cuemark/domain';
import { isLiveRecord } from '../../functions/src/data/common/records';
import { getNoteCollection } from '../../functions/src/data/notes/noteRecords';
import { getServerContext } from './emulatorAdmin';

/** Makes `findRecord` search `orgId` for `userId`. */
export async function linkOrganization(userId: string, orgId: string): Promise<void> {
  await getServerContext()
    .firestore.doc(`users/${userId}/organizationLinks/${orgId}`)
    .set({ id: orgId, unitId: 'root', role: 'member' });
}

/** The user's ledger as sorted `kind minutes` lines. */
export async function readLedger(userId: string): Promise<string[]> {
  const { docs } = await getServerContext().firestore.collection(`users/${userId}/creditLedger`).get();
  return docs.map((entry) => `${entry.get('kind')} ${entry.get('minutes')}`).sort();
}

export async function readNoteChildren(note: Note, collectionName: string) {
  const { docs } = await getNoteCollection(getServerContext().firestore, note, collectionName)
    .where('noteId', '==', note.id)
    .get();
  return docs.filter(isLiveRecord).map((document) => document.data());
}
