import { hasErrorCode, type StoreName } from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { applyPurchaseUpdate } from './applyPurchase';
import type { PurchaseVerifier } from './purchaseVerifier';

/** Resolves to false for a notification that fails verification. A rejection makes the store send it again. */
export async function handleStoreNotification(
  context: ServerContext,
  verifier: PurchaseVerifier,
  store: StoreName,
  notification: unknown,
): Promise<boolean> {
  try {
    const purchase = await verifier.verifyNotification(store, notification);
    if (purchase) await applyPurchaseUpdate(context, purchase);
    return true;
  } catch (error) {
    if (!hasErrorCode(error, 'purchase_invalid')) throw error;
    console.warn(`Refused a notification of store ${store}: ${String(error)}`);
    return false;
  }
}
