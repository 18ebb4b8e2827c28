import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { planIdSchema } from './plans';

/** One change of a user's or an organisation's minutes. Server-written; the entries add up to the balance. */
export const ledgerEntrySchema = z.object({
  id: idSchema,
  orgId: idSchema.nullable().default(null),
  /** In an organisation, the user whose note a `charge` or `refund` is for. */
  memberId: idSchema.nullable().default(null),
  /** `refund` returns the minutes of a failed job; `revocation` follows a refund by the store. */
  kind: z.enum(['purchase', 'renewal', 'charge', 'refund', 'expiry', 'revocation']),
  /** A `renewal` that reverts an `expiry` or a `revocation`. */
  isRestoration: z.boolean().default(false),
  minutes: z.int(),
  planId: planIdSchema.nullable(),
  noteId: idSchema.nullable(),
  at: timestampSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
