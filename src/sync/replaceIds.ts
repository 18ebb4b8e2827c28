import type { SyncRecord } from '@cuemark/domain';

const ID_FIELD_PATTERN = /^id$|Ids?$/;
const ID_KEYED_FIELDS = ['productStates'];

/** A copy of `record` in which its own id and every reference follow `newIdById`. */
export function replaceIds(record: SyncRecord, newIdById: ReadonlyMap<unknown, string>): SyncRecord {
  const mapId = <Id>(id: Id) => newIdById.get(id) ?? id;
  const copy = { ...record };
  for (const [field, value] of Object.entries(record)) {
    if (ID_FIELD_PATTERN.test(field)) copy[field] = Array.isArray(value) ? value.map(mapId) : mapId(value);
    else if (ID_KEYED_FIELDS.includes(field))
      copy[field] = Object.fromEntries(
        Object.entries(value as Record<string, unknown>).map(([id, entry]) => [mapId(id), entry]),
      );
  }
  return copy;
}
