import { z } from 'zod';

/** `{"1": first, "2": second, ...}` */
export function numberValues<Value>(values: readonly Value[]): Record<string, Value> {
  return Object.fromEntries(values.map((value, index) => [index + 1, value]));
}

/** With a required key for each number, constrained decoding can neither skip nor shift a value. */
export function createNumberedSchema<Schema extends z.ZodType>(valueSchemas: readonly Schema[]) {
  return z.object(numberValues(valueSchemas));
}
