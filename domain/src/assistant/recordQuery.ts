import { z } from 'zod';
import { nameSchema } from '../common';

export const MAX_CONDITION_COUNT = 12;
export const MAX_CONDITION_VALUE_COUNT = 100;

const queryEntitySchema = z.enum(['client', 'product', 'todo', 'note']);
export type QueryEntity = z.infer<typeof queryEntitySchema>;

/**
 * `field` is the key of a `QueryField`. `is` and `mentions` hold for any of `values`, `between` has two inclusive
 * bounds and `has_value` none. A value is an option's label, a name, a phrase, a decimal or `YYYY-MM-DD`.
 */
export const conditionSchema = z.object({
  field: nameSchema,
  operator: z.enum(['is', 'mentions', 'under', 'at_most', 'over', 'at_least', 'between', 'has_value']),
  values: z.array(nameSchema).max(MAX_CONDITION_VALUE_COUNT),
  isNegated: z.boolean(),
});
export type Condition = z.infer<typeof conditionSchema>;
export type Operator = Condition['operator'];

/** What a question asks of records. The parser, a language model and the user's edits all produce this. */
export const recordQuerySchema = z.object({
  entity: queryEntitySchema,
  /** A record must meet all of them. */
  conditions: z.array(conditionSchema).max(MAX_CONDITION_COUNT),
  /** Records that tie with the last one within `limit` stay. */
  sort: z
    .object({ field: nameSchema, isDescending: z.boolean(), limit: z.int().min(1).max(1000).nullable() })
    .nullable(),
  /** The count is always given. */
  aggregate: z.object({ operation: z.enum(['total', 'average']), field: nameSchema }).nullable(),
  /** The fields whose values are asked for. */
  select: z.array(nameSchema).max(MAX_CONDITION_COUNT),
});
export type RecordQuery = z.infer<typeof recordQuerySchema>;
