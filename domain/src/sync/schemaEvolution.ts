import { z } from 'zod';
import { deriveId, getDefaultedFields } from '../common';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS, isCollectionName } from './collections';

const DEFAULTED_FIELDS_BY_NAME = new Map<string, ReturnType<typeof getDefaultedFields>>(
  COLLECTION_NAMES.map((name) => [name, getDefaultedFields(COLLECTION_SCHEMAS[name])]),
);
const revisionByName = new Map<string, string>();

/** Completes a record of an earlier release without validating it. Returns a complete `record` itself. */
export function addFieldDefaults<Row extends object>(collection: string, record: Row): Row {
  let defaults: Record<string, unknown> | undefined;
  for (const [field, schema] of DEFAULTED_FIELDS_BY_NAME.get(collection) ?? []) {
    if (!(field in record)) (defaults ??= {})[field] = schema.def.defaultValue;
  }
  return defaults ? { ...record, ...defaults } : record;
}

/** Changes with the collection's schema, so that an updated device downloads what it had to skip or strip. */
export function getSchemaRevision(collection: string): string {
  if (!isCollectionName(collection)) return '';
  const revision =
    revisionByName.get(collection) ??
    deriveId(JSON.stringify(z.toJSONSchema(COLLECTION_SCHEMAS[collection])));
  revisionByName.set(collection, revision);
  return revision;
}
