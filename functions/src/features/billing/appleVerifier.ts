import {
  Environment,
  type JWSTransactionDecodedPayload,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { createBillingError, findPlan } from '@cuemark/domain';
import { z } from 'zod';
import type { PurchaseVerifier, VerifiedPurchase } from './purchaseVerifier';

interface AppleSettings {
  /** DER-encoded. */
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Checks certificate revocation with Apple's OCSP responder. */
  enableOnlineChecks: boolean;
}

const notificationSchema = z.object({ signedPayload: z.string() });

function toPurchase(transaction: JWSTransactionDecodedPayload): VerifiedPurchase {
  const { productId, transactionId, originalTransactionId, expiresDate } = transaction;
  const plan = findPlan(productId);
  if (!plan || !transactionId || !originalTransactionId || (plan.kind === 'subscription' && !expiresDate)) {
    throw createBillingError(
      'purchase_invalid',
      `transactionId ${transactionId} with productId ${productId} matches no plan`,
    );
  }
  return {
    store: 'apple',
    planId: plan.id,
    quantity: transaction.quantity ?? 1,
    transactionId,
    originalTransactionId,
    replacedTransactionId: null,
    accountToken: transaction.appAccountToken?.toLowerCase() || null,
    expiresAt: expiresDate ?? null,
    isRevoked: transaction.revocationDate !== undefined,
    isSandbox: transaction.environment !== Environment.PRODUCTION,
    signedAt: transaction.signedDate ?? 0,
  };
}

const isRefusal = (error: unknown): error is VerificationException =>
  error instanceof VerificationException &&
  error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;

/** Verifies the signature, the certificate chain and the bundle id of Apple's signed data. */
export function createAppleVerifier({
  rootCertificates,
  enableOnlineChecks,
  bundleId,
  appAppleId,
}: AppleSettings): PurchaseVerifier {
  // Never add the Xcode or LocalTesting environment: the library verifies no signature for them.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId),
  );

  async function decodeSignedData<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    const statuses: string[] = [];
    for (const verifier of verifiers) {
      try {
        return await decodePayload(verifier);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        statuses.push(VerificationStatus[error.status]);
      }
    }
    throw createBillingError('purchase_invalid', `SignedDataVerifier returned ${statuses.join(' and ')}`);
  }

  const verifyTransaction = async (signedTransaction: string) =>
    toPurchase(await decodeSignedData((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction)));

  async function verifyRenewal(signedRenewalInfo: string, { planId, expiresAt }: VerifiedPurchase) {
    const { autoRenewProductId, gracePeriodExpiresDate = 0 } = await decodeSignedData((verifier) =>
      verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo),
    );
    return {
      expiresAt: expiresAt && Math.max(expiresAt, gracePeriodExpiresDate),
      nextPlanId: autoRenewProductId === planId ? null : (findPlan(autoRenewProductId)?.id ?? null),
    };
  }

  return {
    verifyReceipt: ({ receipt }) => verifyTransaction(receipt),
    async verifyNotification(_store, notification) {
      const body = notificationSchema.safeParse(notification);
      if (!body.success)
        throw createBillingError('purchase_invalid', 'The notification has no signedPayload');
      const { data, notificationType } = await decodeSignedData((verifier) =>
        verifier.verifyAndDecodeNotification(body.data.signedPayload),
      );
      if (!data?.signedTransactionInfo) return null;
      const purchase = await verifyTransaction(data.signedTransactionInfo);
      return {
        ...purchase,
        ...(data.signedRenewalInfo && (await verifyRenewal(data.signedRenewalInfo, purchase))),
        isRefundReversed: notificationType === NotificationTypeV2.REFUND_REVERSED,
      };
    },
  };
}
