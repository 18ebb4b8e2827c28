import {
  getAvailableMinutes,
  getPrivateScope,
  isEntitlementActive,
  type Note,
  resolveNote,
} from '@cuemark/domain';
import { isLiveRecord } from '../../functions/src/data/common/records';
import {
  readCreditAccount,
  readEntitlements,
  writeCreditAccount,
} from '../../functions/src/data/ledgers/creditAccountStore';
import { getNoteCollection, readNoteRecords } from '../../functions/src/data/notes/noteRecords';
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

/** The user's active entitlements at the time `now`, as `key minutes` lines. */
export async function readActivePlans(userId: string, now = Date.now()): Promise<string[]> {
  return (await readEntitlements(getServerContext().firestore, getPrivateScope(userId)))
    .filter((entitlement) => isEntitlementActive(entitlement, now))
    .map((entitlement) => `${entitlement.key} ${getAvailableMinutes([entitlement], now)}`);
}

export function chargeMinutes(userId: string, minutes: number): Promise<void> {
  const context = getServerContext();
  return context.firestore.runTransaction(async (transaction) => {
    const account = await readCreditAccount(context, transaction, getPrivateScope(userId));
    account.chargeMinutes(minutes, 'note');
    writeCreditAccount(context, transaction, account);
  });
}

export async function readNoteChildren(note: Note, collectionName: string) {
  const { docs } = await getNoteCollection(getServerContext().firestore, note, collectionName)
    .where('noteId', '==', note.id)
    .get();
  return docs.filter(isLiveRecord).map((document) => document.data());
}

export async function readNoteSegments(note: Note) {
  return resolveNote(await readNoteRecords(getServerContext().firestore, note)).segments;
}
