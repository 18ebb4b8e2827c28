import { hasErrorCode, type PlanId, PLANS } from '@cuemark/domain';
import { useState } from 'react';
import { useAsyncAction, useToast } from '../../components';
import { useRecordsBy } from '../../hooks/useRecords';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { Tone } from '../../theme';
import type { PricedPlan, PurchaseResult } from '../../types';
import { getErrorMessage } from '../../utils/getErrorMessage';

interface PurchaseNotice {
  tone: Tone;
  title: string;
  message: string;
}

const NOTICES = {
  pending: {
    tone: 'warning',
    title: 'Payment pending',
    message:
      'The store is waiting for approval or payment. Your purchase is added as soon as it goes through.',
  },
  cancelled: { tone: 'neutral', title: 'Purchase cancelled', message: "You haven't been charged." },
} satisfies Record<string, PurchaseNotice>;

function createNotice(result: Exclude<PurchaseResult, { kind: 'purchased' | 'deferred' }>): PurchaseNotice {
  if (result.kind !== 'already_owned') return NOTICES[result.kind];
  return { ...NOTICES.cancelled, title: `This account already has ${PLANS[result.planId].name}` };
}

function createErrorNotice(error: unknown): PurchaseNotice {
  const message = getErrorMessage(error);
  return hasErrorCode(error, 'purchase_undelivered')
    ? { tone: 'warning', title: 'Almost there', message }
    : { tone: 'error', title: "The purchase didn't go through", message };
}

/** Buys for the organisation `orgId`, or for the user when it is null. */
export function usePurchase(orgId: string | null) {
  const { showToast } = useToast();
  const requireAccount = useSignInGate();
  const ledger = useRecordsBy('creditLedger', 'orgId', orgId);
  const [purchase, setPurchase] = useState<{ planId: PlanId; entryCount: number; notice?: PurchaseNotice }>();
  const countEntries = (planId: PlanId) => ledger.filter((entry) => entry.planId === planId).length;

  const [purchasePlan, isPurchasing] = useAsyncAction(
    async ({ id: planId, name }: PricedPlan, replacedPlanId?: PlanId) => {
      const startedPurchase = { planId, entryCount: countEntries(planId) };
      setPurchase(startedPurchase);
      try {
        const billing = (await requireAccount())?.billing;
        const result = await (orgId === null
          ? billing?.purchase(planId, replacedPlanId)
          : billing?.purchaseForOrganization(planId, orgId));
        if (result?.kind === 'purchased') showToast(`${name} added`);
        else if (result?.kind === 'deferred') showToast(`${name} starts at your next renewal`);
        else if (result) setPurchase({ ...startedPurchase, notice: createNotice(result) });
      } catch (error) {
        setPurchase({ ...startedPurchase, notice: createErrorNotice(error) });
      }
    },
  );

  // A new ledger entry means that a pending or undelivered purchase has been granted since.
  const isGranted = purchase !== undefined && countEntries(purchase.planId) > purchase.entryCount;
  return {
    purchasePlan,
    isPurchasing,
    planId: purchase?.planId,
    notice: isGranted ? undefined : purchase?.notice,
  };
}
