import { defineErrors } from '../common';

export const createBillingError = defineErrors({
  entitlement_required: 'This needs a plan or a pack.',
  insufficient_minutes: "You don't have enough minutes left for this recording.",
  insufficient_shared_minutes: "Your organisation doesn't have enough minutes left. An admin can add more.",
  minute_cap_exceeded: 'This would go over your monthly cap of shared minutes. An admin can raise it.',
  store_unavailable: "Can't reach the store. Check your connection and try again.",
  purchase_invalid: "The store couldn't confirm this purchase.",
  purchase_other_account:
    'This purchase belongs to another Cuemark account. Sign in with the account that bought it.',
  subscription_other_store:
    "Your plan was bought with another store account. Change it on the phone that bought it, so that you don't pay twice.",
  purchase_undelivered:
    "Your payment went through, but we can't reach the server. Your purchase will be added as soon as we can.",
});
