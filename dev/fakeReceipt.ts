import { planIdSchema } from '@cuemark/domain';
import { z } from 'zod';

/** What `FakeStoreClient` sends as JSON in place of a signed receipt, and `FakePurchaseVerifier` accepts. */
export const fakeReceiptSchema = z.object({
  planId: planIdSchema,
  transactionId: z.string(),
  originalTransactionId: z.string(),
  accountToken: z.string(),
  purchasedAt: z.int(),
  nextPlanId: planIdSchema.optional(),
});
export type FakeReceipt = z.infer<typeof fakeReceiptSchema>;
