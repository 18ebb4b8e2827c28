import {
  type Entitlement,
  type EntitlementRequirement,
  getPrivateScope,
  getScopePath,
  getUsedMinutes,
  getUtcMonthStart,
  groupBy,
  ledgerEntrySchema,
  organizationSchema,
  type Payer,
  requirePayer,
  type Scope,
} from '@cuemark/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import { getScopeCollection, isLiveRecord, parseRecord, parseRecords } from '../common/records';
import type { Charge } from './CreditAccount';
import { readCreditAccount, readEntitlements, writeCreditAccount } from './creditAccountStore';

/** The accounts that can pay for work in `scope`, in order: the organisation, for a member, and then the user. */
export async function listPayerScopes(firestore: Firestore, scope: Scope): Promise<Scope[]> {
  const isMember =
    scope.orgId !== null &&
    isLiveRecord(await getScopeCollection(firestore, scope, 'memberships').doc(scope.userId).get());
  return [...(isMember ? [scope] : []), getPrivateScope(scope.userId)];
}

/**
 * Needs no lock of its own. Every ledger entry commits with the grants document, so a transaction that has read
 * that document sees all of them, or is retried.
 */
async function readPayer(
  { firestore, now }: ServerContext,
  scope: Scope,
  entitlements: Entitlement[],
): Promise<Payer> {
  const { orgId, userId } = scope;
  const payer = { orgId, entitlements, remainingCapMinutes: Infinity };
  if (orgId === null || entitlements.length === 0) return payer;
  const organization = parseRecord(organizationSchema, await firestore.doc(getScopePath(scope)).get());
  const capMinutes = organization?.minuteCapByUserId?.[userId];
  if (capMinutes === undefined) return payer;
  const entries = await getScopeCollection(firestore, scope, 'creditLedger')
    .where('memberId', '==', userId)
    .where('at', '>=', getUtcMonthStart(now()))
    .get();
  const usedMinutes = getUsedMinutes(parseRecords(ledgerEntrySchema, entries), now());
  return { ...payer, remainingCapMinutes: capMinutes - usedMinutes };
}

/** Throws the billing error of `requirePayer` unless an account covers `requirement` for work in `scope`. */
export async function assertEntitled(
  context: ServerContext,
  scope: Scope,
  requirement: EntitlementRequirement,
): Promise<void> {
  const { firestore, now } = context;
  const payers = await Promise.all(
    (await listPayerScopes(firestore, scope)).map(async (payerScope) =>
      readPayer(context, payerScope, await readEntitlements(firestore, payerScope)),
    ),
  );
  requirePayer(payers, requirement, now());
}

/**
 * Charges the first account that covers all `minutes` of a note in `scope`. Reads, then writes. In an organisation's
 * ledger `entryId` gets a prefix, because a device holds the entries of every workspace in one table.
 */
export async function chargeMinutes(
  context: ServerContext,
  transaction: Transaction,
  scope: Scope,
  minutes: number,
  noteId: string,
  entryId?: string,
): Promise<Charge> {
  const payers = [];
  for (const payerScope of await listPayerScopes(context.firestore, scope)) {
    const account = await readCreditAccount(context, transaction, payerScope);
    payers.push({ ...(await readPayer(context, payerScope, account.getEntitlements())), account });
  }
  const { account } = requirePayer(payers, { feature: 'ai', requiredMinutes: minutes }, context.now());
  const charge = account.chargeMinutes(minutes, noteId);
  const { orgId } = account.scope;
  writeCreditAccount(context, transaction, account, entryId && orgId ? `${orgId}_${entryId}` : entryId);
  return charge;
}

/** Returns each part of `userId`'s `charge` to the account that paid it. Reads, then writes. */
export async function refundCharge(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  charge: Charge,
  noteId: string,
): Promise<void> {
  const accounts = await Promise.all(
    [...groupBy(charge, ({ orgId }) => orgId)].map(async ([orgId, parts]) => {
      const account = await readCreditAccount(context, transaction, { userId, orgId });
      account.refundCharge(parts, noteId);
      return account;
    }),
  );
  for (const account of accounts) {
    // A deleted organisation has no grants, and must not get documents again.
    if (account.grants.length > 0) writeCreditAccount(context, transaction, account);
  }
}
