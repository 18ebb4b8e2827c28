import { z } from 'zod';

/** The top-level fields of `schema` that have a default. */
export function getDefaultedFields(schema: z.ZodObject): [field: string, schema: z.ZodDefault][] {
  return Object.entries(schema.shape).filter(
    (entry): entry is [string, z.ZodDefault] => entry[1] instanceof z.ZodDefault,
  );
}

/**
 * `schema` for a record that a callable stores whole. It leaves a field that the sender's release lacks
 * absent, so that the field's default cannot replace the stored value.
 */
export function createSubmissionSchema<Schema extends z.ZodObject>(schema: Schema) {
  const shape = getDefaultedFields(schema).map(
    ([field, type]) => [field, z.optional(type.unwrap())] as const,
  );
  return schema.extend(Object.fromEntries(shape)) as z.ZodType as z.ZodType<z.input<Schema>, z.input<Schema>>;
}
