import { createBillingError, findPlan, type PlanId } from '@cuemark/domain';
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
const VOIDED_SUBSCRIPTION_TYPE = 1;
/** The token becomes a URL path segment. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;

const subscriptionSchema = z.object({
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().optional(),
      latestSuccessfulOrderId: z.string().optional(),
    }),
  ),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  testPurchase: z.object({}).optional(),
});

const productSchema = z.object({
  productLineItem: z.array(
    z.object({
      productId: z.string(),
      productOfferDetails: z.object({ quantity: z.int().optional() }).optional(),
    }),
  ),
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
  async function fetchPurchase(resource: string, token: string): Promise<unknown> {
    if (!PURCHASE_TOKEN_PATTERN.test(token))
      throw createBillingError('purchase_invalid', 'The purchase token is malformed');
    const response = await fetch(
      `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${resource}/tokens/${token}`,
      {
        headers: await getRequestHeaders(),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      },
    );
    if (response.ok) return response.json();
    const message = `purchases.${resource} returned status ${response.status}`;
    throw UNKNOWN_TOKEN_STATUSES.includes(response.status)
      ? createBillingError('purchase_invalid', message)
      : new Error(message);
  }

  /** Null until the first payment has succeeded. */
  async function readSubscription(token: string): Promise<VerifiedPurchase | null> {
    const subscription = subscriptionSchema.parse(await fetchPurchase('subscriptionsv2', token));
    const item = subscription.lineItems.findLast((lineItem) => lineItem.latestSuccessfulOrderId);
    if (!item?.latestSuccessfulOrderId || !item.expiryTime) return null;
    return {
      store: 'google',
      planId: requirePlanId(item.productId),
      quantity: 1,
      transactionId: item.latestSuccessfulOrderId,
      originalTransactionId: token,
      replacedTransactionId: subscription.linkedPurchaseToken ?? null,
      accountToken: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      expiresAt: Date.parse(item.expiryTime),
      isRevoked: false,
      isSandbox: subscription.testPurchase !== undefined,
    };
  }

  /** Null while the payment is pending. */
  async function readProduct(token: string): Promise<VerifiedPurchase | null> {
    const product = productSchema.parse(await fetchPurchase('productsv2', token));
    const [item] = product.productLineItem;
    const { purchaseState } = product.purchaseStateContext;
    if (!item || !['PURCHASED', 'CANCELLED'].includes(purchaseState)) return null;
    return {
      store: 'google',
      planId: requirePlanId(item.productId),
      quantity: item.productOfferDetails?.quantity ?? 1,
      transactionId: token,
      originalTransactionId: token,
      replacedTransactionId: null,
      accountToken: product.obfuscatedExternalAccountId ?? null,
      expiresAt: null,
      isRevoked: purchaseState === 'CANCELLED',
      isSandbox: product.testPurchaseContext !== undefined,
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
