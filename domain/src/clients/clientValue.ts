import type { z } from 'zod';
import type { Budget } from './client';
import { isBudgetOrdered } from './clientForm';
import { suggestionDecisionSchema } from './suggestionDecision';

export const CUSTOM_FIELD_PREFIX = 'customFields.';
const RANGE_SEPARATOR = '..';

/**
 * A value that a recording states for a client, with its evidence. `fieldKey` is `budget`, `preferredAreas`,
 * `excludedArea`, `needs`, `nextFollowUpAt`, `followUp`, or a field's key after `CUSTOM_FIELD_PREFIX`.
 */
export const clientValueSchema = suggestionDecisionSchema.pick({
  fieldKey: true,
  value: true,
  quote: true,
  startMs: true,
});
export type ClientValue = z.infer<typeof clientValueSchema>;

/** `300000..400000`, with an open bound empty. */
export function encodeBudget({ budgetMin, budgetMax }: Budget): string {
  return [budgetMin, budgetMax].join(RANGE_SEPARATOR);
}

export function decodeBudget(value: string): Budget {
  const [budgetMin, budgetMax] = value.split(RANGE_SEPARATOR);
  return { budgetMin: budgetMin || null, budgetMax: budgetMax || null };
}

/** A bound that `update` leaves open is kept, unless it contradicts the new one. */
export function mergeBudgets(budget: Budget, update: Budget): Budget {
  const merged = {
    budgetMin: update.budgetMin ?? budget.budgetMin,
    budgetMax: update.budgetMax ?? budget.budgetMax,
  };
  return isBudgetOrdered(merged) ? merged : update;
}
