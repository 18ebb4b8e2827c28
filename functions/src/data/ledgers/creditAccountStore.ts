import {
  createId,
  type Entitlement,
  entitlementSchema,
  getAccountToken,
  getPrivateScope,
  type Scope,
} from '@cuemark/domain';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import { addSyncStamp, getScopeCollection, parseRecords } from '../common/records';
import { CreditAccount } from './CreditAccount';
import { grantSchema } from './grant';

/** Server only. The entitlements and the ledger that devices read are derived from this document. */
const getGrantsReference = (firestore: Firestore, scope: Scope) =>
  getScopeCollection(firestore, scope, 'billing').doc('grants');

export async function readCreditAccount(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  scope: Scope,
): Promise<CreditAccount> {
  const snapshot = await transaction.get(getGrantsReference(firestore, scope));
  return new CreditAccount(scope, grantSchema.array().parse(snapshot.get('grants') ?? []), now());
}

/** Charges with the same `chargeEntryId` add up in one ledger entry. */
export function writeCreditAccount(
  { firestore }: ServerContext,
  transaction: Transaction,
  account: CreditAccount,
  chargeEntryId?: string,
): void {
  const { scope, holderId, grants, newLedgerEntries } = account;
  transaction.set(getGrantsReference(firestore, scope), {
    grants,
    scope,
    accountToken: getAccountToken(holderId),
  });
  for (const entitlement of account.getEntitlements()) {
    transaction.set(
      getScopeCollection(firestore, scope, 'entitlements').doc(entitlement.id),
      addSyncStamp(entitlement),
    );
  }
  for (const entry of newLedgerEntries) {
    const id = (entry.kind === 'charge' && chargeEntryId) || createId();
    transaction.set(
      getScopeCollection(firestore, scope, 'creditLedger').doc(id),
      addSyncStamp({ id, ...entry, minutes: FieldValue.increment(entry.minutes) }),
      { merge: true },
    );
  }
}

/** Null unless `writeCreditAccount` has run for the token's holder, and again once that holder is deleted. */
export async function findScopeByAccountToken(
  firestore: Firestore,
  accountToken: string | null,
): Promise<Scope | null> {
  if (accountToken === null) return null;
  const query = firestore.collectionGroup('billing').where('accountToken', '==', accountToken);
  const [document] = (await query.limit(1).select('scope').get()).docs;
  const holderId = document?.ref.parent.parent?.id;
  if (!holderId) return null;
  // Release 1.0 stored no scope, and only users' accounts.
  return (document.get('scope') as Scope | undefined) ?? getPrivateScope(holderId);
}

export async function readEntitlements(firestore: Firestore, payer: Scope): Promise<Entitlement[]> {
  return parseRecords(entitlementSchema, await getScopeCollection(firestore, payer, 'entitlements').get());
}
