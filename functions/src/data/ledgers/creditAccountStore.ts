import {
  assertRequirement,
  createId,
  type Entitlement,
  type EntitlementRequirement,
  entitlementSchema,
  getAccountToken,
  getPrivateScope,
  type Scope,
} from '@cuemark/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import { addSyncStamp, getScopeCollection, parseRecords } from '../common/records';
import { CreditAccount } from './CreditAccount';
import { grantSchema } from './grant';

const getUserCollection = (firestore: Firestore, userId: string, name: string) =>
  getScopeCollection(firestore, getPrivateScope(userId), name);

/** Server only. The entitlements and the ledger that devices read are derived from this document. */
const getGrantsReference = (firestore: Firestore, userId: string) =>
  getUserCollection(firestore, userId, 'billing').doc('grants');

export async function readCreditAccount(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<CreditAccount> {
  const snapshot = await transaction.get(getGrantsReference(firestore, userId));
  return new CreditAccount(userId, grantSchema.array().parse(snapshot.get('grants') ?? []), now());
}

export function writeCreditAccount(
  { firestore }: ServerContext,
  transaction: Transaction,
  account: CreditAccount,
): void {
  const { userId, grants, newLedgerEntries } = account;
  transaction.set(getGrantsReference(firestore, userId), { grants, accountToken: getAccountToken(userId) });
  for (const entitlement of account.getEntitlements()) {
    transaction.set(
      getUserCollection(firestore, userId, 'entitlements').doc(entitlement.id),
      addSyncStamp(entitlement),
    );
  }
  for (const entry of newLedgerEntries) {
    const id = createId();
    transaction.create(
      getUserCollection(firestore, userId, 'creditLedger').doc(id),
      addSyncStamp({ id, ...entry }),
    );
  }
}

/** Null unless `writeCreditAccount` has run for the token's user, and again once that user is deleted. */
export async function findUserIdByAccountToken(
  firestore: Firestore,
  accountToken: string,
): Promise<string | null> {
  const query = firestore.collectionGroup('billing').where('accountToken', '==', accountToken);
  const { docs } = await query.limit(1).select().get();
  return docs[0]?.ref.parent.parent?.id ?? null;
}

export async function readEntitlements(firestore: Firestore, payer: Scope): Promise<Entitlement[]> {
  return parseRecords(entitlementSchema, await getScopeCollection(firestore, payer, 'entitlements').get());
}

/** Throws `entitlement_required` or `insufficient_minutes`. */
export async function assertEntitled(
  { firestore, now }: ServerContext,
  userId: string,
  requirement: EntitlementRequirement,
): Promise<void> {
  assertRequirement(await readEntitlements(firestore, getPrivateScope(userId)), requirement, now());
}
