import { hasErrorCode, type StoreName } from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { logFailure } from '../../data/common/logFailure';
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
    logFailure('handleStoreNotification', error, { store });
    if (!hasErrorCode(error, 'purchase_invalid')) throw error;

    return false;
  }
}
