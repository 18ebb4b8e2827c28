import { memoizeByText, type SyncRecord } from '@cuemark/domain';

const ID_FIELD_PATTERN = /^id$|Ids?$/;
const ID_KEYED_FIELDS = ['productStates'];

/** The records of a collection have the same `fieldNames`, separated by commas. */
const selectIdFields = memoizeByText((fieldNames) =>
  fieldNames.split(',').filter((field) => ID_FIELD_PATTERN.test(field) || ID_KEYED_FIELDS.includes(field)),
);

/** The fields of `record` that hold a key of `newIdById`, with their new values. */
export function listIdChanges(
  record: SyncRecord,
  newIdById: ReadonlyMap<unknown, string>,
): [string, unknown][] {
  const isReplaced = (id: unknown) => newIdById.has(id);
  const mapId = <Id>(id: Id) => newIdById.get(id) ?? id;
  const changes: [string, unknown][] = [];
  for (const field of selectIdFields(Object.keys(record).join())) {
    const value = record[field];
    if (ID_KEYED_FIELDS.includes(field)) {
      const entries = Object.entries(value as Record<string, unknown>);
      if (entries.some(([id]) => isReplaced(id)))
        changes.push([field, Object.fromEntries(entries.map(([id, entry]) => [mapId(id), entry]))]);
    } else if (Array.isArray(value) ? value.some(isReplaced) : isReplaced(value))
      changes.push([field, Array.isArray(value) ? value.map(mapId) : mapId(value)]);
  }
  return changes;
}

/** A copy of `record` in which its own id and every reference follow `newIdById`. */
export function replaceIds(record: SyncRecord, newIdById: ReadonlyMap<unknown, string>): SyncRecord {
  return { ...record, ...Object.fromEntries(listIdChanges(record, newIdById)) };
}
