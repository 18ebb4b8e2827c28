import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

/** One change of a user's minutes. Server-written. */
export const ledgerEntrySchema = z.object({ id: idSchema, minutes: z.int(), at: timestampSchema });
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
