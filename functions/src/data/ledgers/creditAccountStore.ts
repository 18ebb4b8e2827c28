import {
  assertRequirement,
  createId,
  type EntitlementRequirement,
  entitlementSchema,
  getUserPath,
} from '@cuemark/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import { addSyncStamp, parseRecords } from '../common/records';
import { CreditAccount, grantSchema } from './CreditAccount';

const getUserCollection = (firestore: Firestore, userId: string, name: string) =>
  firestore.doc(getUserPath(userId)).collection(name);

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
  transaction.set(getGrantsReference(firestore, userId), { grants });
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

/** Throws `entitlement_required` or `insufficient_minutes`. */
export async function assertEntitled(
  { firestore, now }: ServerContext,
  userId: string,
  requirement: EntitlementRequirement,
): Promise<void> {
  const snapshot = await getUserCollection(firestore, userId, 'entitlements').get();
  assertRequirement(parseRecords(entitlementSchema, snapshot), requirement, now());
}
