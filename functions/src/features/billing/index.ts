import { preparePurchaseContract, redeemPurchaseContract } from '@cuemark/domain';
import { onRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { createCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { preparePurchase, redeemPurchase } from './applyPurchase';
import { handleStoreNotification } from './handleStoreNotification';
import type { PurchaseVerifier } from './purchaseVerifier';

export { createStoreVerifier } from './createStoreVerifier';
export type { PurchaseVerifier, VerifiedPurchase } from './purchaseVerifier';

const PLAY_NOTIFICATION_TOPIC = 'play-billing';

export function createBillingFunctions(context: ServerContext, verifier: PurchaseVerifier) {
  return {
    preparePurchase: createCallable(preparePurchaseContract, (input, { userId }) =>
      preparePurchase(context, { userId, orgId: input?.orgId ?? null }),
    ),

    redeemPurchase: createCallable(redeemPurchaseContract, async (receipt, { userId }) => ({
      entitlements: await redeemPurchase(context, userId, await verifier.verifyReceipt(receipt)),
    })),

    receiveAppStoreNotification: onRequest(async (request, response) => {
      const isAccepted = await handleStoreNotification(context, verifier, 'apple', request.body);
      response.sendStatus(isAccepted ? 200 : 400);
    }),

    receivePlayNotification: onMessagePublished({ topic: PLAY_NOTIFICATION_TOPIC, retry: true }, (event) =>
      handleStoreNotification(context, verifier, 'google', event.data.message.json),
    ),
  };
}
