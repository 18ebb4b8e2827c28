import { z } from 'zod';
import { defineCallable, deriveId, idSchema } from '../common';
import { entitlementSchema } from './entitlement';
import { planIdSchema } from './plans';

const MAX_RECEIPT_LENGTH = 32_768;

const storeNameSchema = z.enum(['apple', 'google']);
export type StoreName = z.infer<typeof storeNameSchema>;

const purchaseReceiptSchema = z.object({
  store: storeNameSchema,
  productId: z.string().max(200),
  /** Apple's signed transaction (JWS) or Google's purchase token. */
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;

/** Precedes a payment. Registers the account token, so that the store's notification alone can grant the purchase. */
export const preparePurchaseContract = defineCallable({
  name: 'preparePurchase',
  /** Names the organisation that an admin buys for. */
  input: z.object({ orgId: idSchema }).nullable(),
  output: z.object({ ownedPlanIds: z.array(planIdSchema) }),
});

/** Idempotent: a transaction is granted once, however often it is sent. */
export const redeemPurchaseContract = defineCallable({
  name: 'redeemPurchase',
  input: purchaseReceiptSchema,
  output: z.object({ entitlements: z.array(entitlementSchema) }),
});

/** The UUID that the store records with a purchase, which binds it to the user or organisation `holderId`. */
export function getAccountToken(holderId: string): string {
  return deriveId('storeAccount', holderId);
}
