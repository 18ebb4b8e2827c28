import { z } from 'zod';
import { deriveId, getDefaultedFields } from '../common';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS, isCollectionName } from './collections';

const DEFAULTED_FIELDS_BY_NAME = new Map(
  COLLECTION_NAMES.map((name) => {
    const entries = getDefaultedFields(COLLECTION_SCHEMAS[name]);
    return [name as string, { entries, names: entries.map(([field]) => field) }];
  }),
);
const revisionByName = new Map<string, string>();

/** Completes a record of an earlier release without validating it. Returns a complete `record` itself. */
export function addFieldDefaults<Row extends object>(collection: string, record: Row): Row {
  const fields = DEFAULTED_FIELDS_BY_NAME.get(collection);
  if (!fields || fields.names.every((field) => field in record)) return record;
  const defaults: Record<string, unknown> = {};
  for (const [field, schema] of fields.entries)
    if (!(field in record)) defaults[field] = schema.def.defaultValue;
  return { ...record, ...defaults };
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
