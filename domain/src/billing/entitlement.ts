import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

export const entitlementKeySchema = z.enum(['ai_basic', 'ai_pro', 'comic_pack']);
export type EntitlementKey = z.infer<typeof entitlementKeySchema>;

/** Server-written; `id` equals `key`. */
export const entitlementSchema = z.object({
  id: idSchema,
  userId: idSchema,
  key: entitlementKeySchema,
  active: z.boolean(),
  expiresAt: timestampSchema.nullable(),
  creditsMinutes: z.int(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
