import { z } from 'zod';
import { minuteCapSchema } from './organization';
import { poolRulesSchema } from './pool';

function createCountInputSchema(schema: z.ZodInt) {
  return z
    .string()
    .trim()
    .refine(
      (text) => /^\d+$/.test(text) && schema.safeParse(Number(text)).success,
      `Enter a whole number from ${schema.minValue} to ${schema.maxValue}.`,
    )
    .transform(Number);
}

export const poolRulesFormSchema = poolRulesSchema.extend({
  poolReleaseDays: createCountInputSchema(poolRulesSchema.shape.poolReleaseDays),
  poolClaimLimit: createCountInputSchema(poolRulesSchema.shape.poolClaimLimit),
});

/** An empty field is no cap. */
export const minuteCapFormSchema = z.object({
  capMinutes: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createCountInputSchema(minuteCapSchema).nullable()),
});
