import {
  type AllowanceKind,
  assertAllowanceRemains,
  DAY_MS,
  getAllowanceStatus,
  getPrivateScope,
  hasErrorCode,
  type MonthlyAllowanceKind,
  type Scope,
  selectAllowance,
} from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import { logFailure } from '../common/logFailure';
import { consumeRateLimit } from '../common/rateLimit';
import { readEntitlements } from './creditAccountStore';
import { listPayerScopes } from './payments';
import { readUsage } from './usageStore';

/** A call can fail after its work is done, so unlimited refunds would be unlimited work. */
const REFUND_RATE_LIMIT = { name: 'refundAllowance', maxCount: 20, windowMs: DAY_MS };

/** The allowances of `payer` in a transaction. `stageCounts` may be called once. */
export async function readAllowances(context: ServerContext, transaction: Transaction, payer: Scope) {
  const now = context.now();
  const entitlements = await readEntitlements(context.firestore, payer);
  const { usage, stageChanges } = await readUsage(context.firestore, transaction, payer);
  const getStatus = (kind: AllowanceKind) => getAllowanceStatus(usage, entitlements, kind, now);
  return {
    getStatus,
    assertRemaining: (kind: AllowanceKind) => assertAllowanceRemains(getStatus(kind), now),
    stageCounts(increments: Partial<Record<AllowanceKind, number>>): void {
      const counters = { ...usage.counters };
      for (const [kind, increment] of Object.entries(increments) as [AllowanceKind, number][]) {
        const { used, resetsAt } = getStatus(kind);
        counters[kind] = { count: used + increment, resetsAt };
      }
      stageChanges({ counters });
    },
  };
}

async function refundAllowance(context: ServerContext, payer: Scope, kind: AllowanceKind): Promise<void> {
  try {
    await consumeRateLimit(context, REFUND_RATE_LIMIT, payer.userId);
    await context.firestore.runTransaction(async (transaction) => {
      const allowances = await readAllowances(context, transaction, payer);
      if (allowances.getStatus(kind).used > 0) allowances.stageCounts({ [kind]: -1 });
    });
  } catch (error) {
    if (!hasErrorCode(error, 'rate_limited')) logFailure('refundAllowance', error, { userId: payer.userId });
  }
}

/**
 * Takes one unit of the monthly allowance that applies in `scope` for `runOperation`, and returns
 * the unit when that rejects. Throws `allowance_exceeded` or `entitlement_required`.
 */
export async function runWithAllowance<Result>(
  context: ServerContext,
  scope: Scope,
  kind: MonthlyAllowanceKind,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  const [firstScope] = await listPayerScopes(context.firestore, scope);
  const payer = await context.firestore.runTransaction(async (transaction) => {
    const shared = firstScope?.orgId ? await readAllowances(context, transaction, firstScope) : null;
    const own = await readAllowances(context, transaction, getPrivateScope(scope.userId));
    const { orgId } = selectAllowance((shared ?? own).getStatus(kind), own.getStatus(kind));
    const allowances = shared && orgId !== null ? shared : own;
    allowances.assertRemaining(kind);
    allowances.stageCounts({ [kind]: 1 });
    return { userId: scope.userId, orgId };
  });
  try {
    return await runOperation();
  } catch (error) {
    await refundAllowance(context, payer, kind);
    throw error;
  }
}
