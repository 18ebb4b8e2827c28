import { getCollectionDefinition, isCollectionName, isEditableField } from '@cuemark/domain';
import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';

const EMPTY_VALUES = [null, '', 0, [], {}];

/** The valid items of a list or a map. */
function getValidPart(schema: z.ZodType, value: unknown): unknown {
  const isValid = (candidate: unknown) => schema.safeParse(candidate).success;
  if (Array.isArray(value)) return value.filter((item) => isValid([item]));
  if (typeof value !== 'object') return null;
  return Object.fromEntries(Object.entries(value ?? {}).filter(([key, item]) => isValid({ [key]: item })));
}

/**
 * Reduces each malformed field that the owner writes to its valid part. The rules cannot check the items of a
 * list or a map, and one such value must not stop a job that serves other users. Server fields stay strict.
 */
export function repairRecord(schema: z.ZodType, snapshot: DocumentSnapshot): DocumentData {
  const data = { ...snapshot.data() };
  const name = snapshot.ref.parent.id === 'users' ? 'profiles' : snapshot.ref.parent.id;
  if (!(schema instanceof z.ZodObject) || !isCollectionName(name)) return data;
  if (!Object.values(getCollectionDefinition(name).writers).includes('owner')) return data;
  for (const [field, fieldSchema] of Object.entries<z.ZodType>(schema.shape)) {
    const value: unknown = data[field];
    if (value === undefined || !isEditableField(name, field) || fieldSchema.safeParse(value).success)
      continue;
    data[field] = [getValidPart(fieldSchema, value), ...EMPTY_VALUES].find(
      (candidate) => fieldSchema.safeParse(candidate).success,
    );
  }
  return data;
}
