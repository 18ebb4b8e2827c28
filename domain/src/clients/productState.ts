import { z } from 'zod';
import { timestampSchema } from '../common';

/** How far a client has come with one product, and since when. */
export const productStateSchema = z.object({
  state: z.enum(['sent', 'viewed', 'rejected', 'offered']),
  at: timestampSchema,
});
export type ProductState = z.infer<typeof productStateSchema>['state'];

export const PRODUCT_STATE_LABELS: Record<ProductState, string> = {
  sent: 'Sent',
  viewed: 'Viewed',
  rejected: 'Rejected',
  offered: 'Offered',
};
