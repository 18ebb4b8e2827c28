import { createBillingError, findPlan, type PlanId, PLANS } from '@cuemark/domain';
import { z } from 'zod';
import type { PurchaseVerifier, VerifiedPurchase } from './purchaseVerifier';

interface GoogleSettings {
  /** Origin of the Google Play Developer API. */
  apiUrl: string;
  packageName: string;
  getRequestHeaders(): Promise<Headers>;
}

const REQUEST_TIMEOUT_MS = 20_000;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const UNACKNOWLEDGED_STATE = 'ACKNOWLEDGEMENT_STATE_PENDING';
const VOIDED_SUBSCRIPTION_TYPE = 1;
/** The token becomes a URL path segment. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

const subscriptionSchema = z.object({
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().optional(),
      latestSuccessfulOrderId: z.string().optional(),
      deferredItemReplacement: z.object({ productId: z.string() }).optional(),
    }),
  ),
  subscriptionState: z.string().optional(),
  acknowledgementState: z.string().optional(),
  outOfAppPurchaseContext: z.object({ expiredPurchaseToken: z.string().optional() }).optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  testPurchase: z.object({}).optional(),
});

const productSchema = z.object({
  productLineItem: z.array(
    z.object({
      productId: z.string(),
      productOfferDetails: z
        .object({ quantity: z.int().optional(), consumptionState: z.string().optional() })
        .optional(),
    }),
  ),
  acknowledgementState: z.string().optional(),
  purchaseStateContext: z.object({ purchaseState: z.string() }),
  obfuscatedExternalAccountId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
});

const tokenSchema = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: tokenSchema.optional(),
  oneTimeProductNotification: tokenSchema.optional(),
  voidedPurchaseNotification: tokenSchema.extend({ orderId: z.string(), productType: z.int() }).optional(),
});

function requirePlanId(productId: string): PlanId {
  const plan = findPlan(productId);
  if (!plan) throw createBillingError('purchase_invalid', `productId ${productId} matches no plan`);
  return plan.id;
}

/** Looks each purchase token up in the Developer API. The plan comes from the response, never from the caller. */
export function createGoogleVerifier({
  apiUrl,
  packageName,
  getRequestHeaders,
}: GoogleSettings): PurchaseVerifier {
  async function sendRequest(method: string, path: string): Promise<Response> {
    return fetch(`${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      method,
      headers: await getRequestHeaders(),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  }

  async function postAction(resource: string, token: string, action: string): Promise<void> {
    const response = await sendRequest('POST', `${resource}/tokens/${token}:${action}`);
    await response.body?.cancel();
    if (!response.ok) throw new Error(`purchases.${resource}:${action} returned status ${response.status}`);
  }

  async function fetchPurchase(resource: string, token: string): Promise<unknown> {
    if (!PURCHASE_TOKEN_PATTERN.test(token))
      throw createBillingError('purchase_invalid', 'The purchase token is malformed');
    const response = await sendRequest('GET', `${resource}/tokens/${token}`);
    if (response.ok) return response.json();
    const message = `purchases.${resource} returned status ${response.status}`;
    throw UNKNOWN_TOKEN_STATUSES.includes(response.status)
      ? createBillingError('purchase_invalid', message)
      : new Error(message);
  }

  /** Null until the first payment has succeeded. */
  async function readSubscription(token: string): Promise<VerifiedPurchase | null> {
    const subscription = subscriptionSchema.parse(await fetchPurchase('subscriptionsv2', token));
    // A deferred replacement lists both plans. The new one has no order until the old one has ended.
    const [item] = subscription.lineItems
      .flatMap(({ latestSuccessfulOrderId: orderId, expiryTime, ...fields }) =>
        orderId && expiryTime ? { ...fields, orderId, expiresAt: Date.parse(expiryTime) } : [],
      )
      .sort((first, second) => second.expiresAt - first.expiresAt);
    if (!item) return null;
    const planId = requirePlanId(item.productId);
    const isUnacknowledged =
      subscription.acknowledgementState === UNACKNOWLEDGED_STATE &&
      subscription.subscriptionState !== 'SUBSCRIPTION_STATE_EXPIRED';
    return {
      store: 'google',
      planId,
      quantity: 1,
      transactionId: item.orderId,
      originalTransactionId: token,
      replacedTransactionId:
        subscription.linkedPurchaseToken ??
        subscription.outOfAppPurchaseContext?.expiredPurchaseToken ??
        null,
      accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      expiresAt: item.expiresAt,
      isRevoked: false,
      isSandbox: subscription.testPurchase !== undefined,
      nextPlanId: findPlan(item.deferredItemReplacement?.productId)?.id ?? null,
      ...(isUnacknowledged && {
        acknowledgePurchase: () => postAction(`subscriptions/${planId}`, token, 'acknowledge'),
      }),
    };
  }

  /** Null while the payment is pending. */
  async function readProduct(token: string): Promise<VerifiedPurchase | null> {
    const product = productSchema.parse(await fetchPurchase('productsv2', token));
    const [item] = product.productLineItem;
    const { purchaseState } = product.purchaseStateContext;
    if (!item || !['PURCHASED', 'CANCELLED'].includes(purchaseState)) return null;
    const planId = requirePlanId(item.productId);
    // Consumption acknowledges too, and lets the user buy the product again.
    const isConsumable = PLANS[planId].kind === 'consumable';
    const isUnacknowledged = isConsumable
      ? item.productOfferDetails?.consumptionState !== 'CONSUMPTION_STATE_CONSUMED'
      : product.acknowledgementState === UNACKNOWLEDGED_STATE;
    return {
      store: 'google',
      planId,
      quantity: item.productOfferDetails?.quantity ?? 1,
      transactionId: token,
      originalTransactionId: token,
      replacedTransactionId: null,
      accountToken: product.obfuscatedExternalAccountId ?? null,
      expiresAt: null,
      isRevoked: purchaseState === 'CANCELLED',
      isSandbox: product.testPurchaseContext !== undefined,
      ...(isUnacknowledged && {
        acknowledgePurchase: () =>
          postAction(`products/${planId}`, token, isConsumable ? 'consume' : 'acknowledge'),
      }),
    };
  }

  return {
    async verifyReceipt({ productId, receipt }) {
      const purchase = await (findPlan(productId)?.kind === 'subscription' ? readSubscription : readProduct)(
        receipt,
      );
      if (!purchase) throw createBillingError('purchase_invalid', `productId ${productId} has not been paid`);
      return purchase;
    },

    async verifyNotification(_store, notification) {
      const { data } = notificationSchema.safeParse(notification);
      if (data?.packageName !== packageName) {
        throw createBillingError(
          'purchase_invalid',
          `The notification is not for packageName ${packageName}`,
        );
      }
      if (data.subscriptionNotification) return readSubscription(data.subscriptionNotification.purchaseToken);
      if (data.oneTimeProductNotification) return readProduct(data.oneTimeProductNotification.purchaseToken);
      if (!data.voidedPurchaseNotification) return null;

      const { purchaseToken, orderId, productType } = data.voidedPurchaseNotification;
      const isSubscription = productType === VOIDED_SUBSCRIPTION_TYPE;
      const purchase = await (isSubscription ? readSubscription : readProduct)(purchaseToken);
      // `orderId` can name an earlier period than the current one.
      return (
        purchase && { ...purchase, transactionId: isSubscription ? orderId : purchaseToken, isRevoked: true }
      );
    },
  };
}
