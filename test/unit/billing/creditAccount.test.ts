import {
  AppError,
  getAvailableMinutes,
  getRequiredMinutes,
  hasFeature,
  type PlanId,
  planIdSchema,
  PLANS,
  sumBy,
} from '@cuemark/domain';
import fc from 'fast-check';
import { CreditAccount } from '../../../functions/src/data/ledgers/CreditAccount';

const EXPIRY_TIME = 100;

function createGrant(planId: PlanId, fields = {}) {
  const { kind, minutes } = PLANS[planId];
  return {
    id: planId,
    purchaseId: planId,
    replacedPurchaseId: null,
    planId,
    expiresAt: kind === 'subscription' ? EXPIRY_TIME : null,
    isRevoked: false,
    remainingMinutes: minutes,
    ...fields,
  };
}

function createAccount(...planIds: PlanId[]) {
  const account = new CreditAccount({ userId: 'user', orgId: null }, [], 0);
  planIds.forEach((planId) => account.applyGrant(createGrant(planId)));
  return account;
}

test.each([
  [1, 1],
  [60_000, 1],
  [60_001, 2],
])('durationMs %i requires %i minutes', (durationMs, expectedMinutes) => {
  expect(getRequiredMinutes(durationMs)).toBe(expectedMinutes);
});

test('subscription minutes are used first, and pack minutes persist after the subscription expires, without a server write', () => {
  const account = createAccount('minutes_120', 'ai_basic_monthly');
  account.chargeMinutes(500, 'note');
  const entitlements = account.getEntitlements();
  expect(getAvailableMinutes(entitlements, EXPIRY_TIME - 1)).toBe(220);
  expect(getAvailableMinutes(entitlements, EXPIRY_TIME)).toBe(120);
  expect(hasFeature(entitlements, 'ai', EXPIRY_TIME)).toBe(true);
});

test('without minutes a subscription still covers AI until it expires, and a pack does not', () => {
  const [subscriber, packOwner] = [createAccount('ai_basic_monthly'), createAccount('minutes_600')];
  for (const account of [subscriber, packOwner]) account.chargeMinutes(600, 'note');
  expect(hasFeature(subscriber.getEntitlements(), 'ai', 0)).toBe(true);
  expect(hasFeature(subscriber.getEntitlements(), 'ai', EXPIRY_TIME)).toBe(false);
  expect(hasFeature(packOwner.getEntitlements(), 'ai', 0)).toBe(false);
  expect(() => subscriber.chargeMinutes(1, 'note')).toThrow('requiredMinutes 1 exceeds availableMinutes 0');
});

test('a grace period restores only the minutes that were left', () => {
  const account = createAccount('ai_basic_monthly');
  account.chargeMinutes(450, 'note');
  const expiredAccount = new CreditAccount({ userId: 'user', orgId: null }, account.grants, EXPIRY_TIME);
  expiredAccount.applyGrant(createGrant('ai_basic_monthly', { expiresAt: 2 * EXPIRY_TIME }));
  expect(expiredAccount.getEntitlements()).toMatchObject([{ active: true, creditsMinutes: 150 }]);
});

test('a job that fails after an upgrade returns its minutes to the new plan', () => {
  const account = createAccount('ai_basic_monthly');
  const charge = account.chargeMinutes(100, 'note');
  account.applyGrant(
    createGrant('ai_pro_monthly', { purchaseId: 'ai_basic_monthly', expiresAt: 2 * EXPIRY_TIME }),
  );
  account.refundCharge(charge, 'note');
  expect(getAvailableMinutes(account.getEntitlements(), EXPIRY_TIME)).toBe(3000);
});

test('no sequence of operations creates or loses a minute, and the ledger adds up to the balance', () => {
  const operation = fc.record({
    kind: fc.constantFrom('grant', 'revoke', 'charge', 'refund'),
    planId: fc.constantFrom(...planIdSchema.options),
    periodIndex: fc.nat(3),
    purchaseIndex: fc.nat(2),
    minutes: fc.integer({ min: 1, max: 800 }),
    elapsedMs: fc.nat(30),
  });
  fc.assert(
    fc.property(fc.array(operation, { maxLength: 40, size: 'max' }), (operations) => {
      const charges = [];
      let [grants, now, ledgerTotal] = [[], 0, 0];
      for (const { kind, planId, periodIndex, purchaseIndex, minutes, elapsedMs } of operations) {
        now += elapsedMs;
        const account = new CreditAccount({ userId: 'user', orgId: null }, grants, now);
        if (kind === 'refund') {
          account.refundCharge(charges.pop() ?? [], 'note');
        } else if (kind !== 'charge') {
          const grant = createGrant(planId, { id: `${planId}${periodIndex}`, isRevoked: kind === 'revoke' });
          const subscription = grant.expiresAt && {
            expiresAt: grant.expiresAt * (periodIndex + 1),
            purchaseId: `purchase${purchaseIndex}`,
            replacedPurchaseId: `purchase${purchaseIndex - 1}`,
          };
          account.applyGrant({ ...grant, ...subscription });
        } else if (minutes <= getAvailableMinutes(account.getEntitlements(), now)) {
          charges.push(account.chargeMinutes(minutes, 'note'));
        } else {
          expect(() => account.chargeMinutes(minutes, 'note')).toThrow(AppError);
        }
        grants = account.grants;
        ledgerTotal += sumBy(account.newLedgerEntries, (entry) => entry.minutes);
        expect(getAvailableMinutes(account.getEntitlements(), now)).toBe(ledgerTotal);
        expect(grants.every((grant) => grant.remainingMinutes >= 0)).toBe(true);
        const chargedMinutes = sumBy(charges.flat(), (charge) => charge.minutes);
        expect(sumBy(grants, (grant) => PLANS[grant.planId].minutes - grant.remainingMinutes)).toBe(
          chargedMinutes,
        );
      }
    }),
    { seed: 1 },
  );
});
