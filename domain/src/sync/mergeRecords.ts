import { dequal } from 'dequal';
import type { CollectionName, SyncRecord } from './collections';
import { getCollectionDefinition, isEditableField, type MergeStrategy } from './definitions';
import type { MergeConflict } from './mergeConflict';
import { mergeText } from './mergeText';

interface Values {
  base: unknown;
  local: unknown;
  remote: unknown;
}
type OnConflict = (conflict: MergeConflict) => void;
/** Combines the values of a field that both sides changed. */
type Merge = (values: Values, field: string, onConflict: OnConflict) => unknown;
type Entries = [key: string, value: unknown][];

const isBlank = (value: unknown) => value === null || value === '' || dequal(value, []);

/** Calls `mergeChanges` only when both sides changed the value, and differently. Without a base, a blank one is no change. */
function mergeValues(values: Values, mergeChanges: () => unknown): unknown {
  const { base, local, remote } = values;
  if (dequal(local, base) || dequal(local, remote)) return remote;
  if (dequal(remote, base)) return local;
  if (base === undefined && isBlank(local)) return remote;
  return base === undefined && isBlank(remote) ? local : mergeChanges();
}

/** An edit of an entry outlasts its removal. */
function mergeEntries<Value>(
  { base, local, remote }: Values,
  toEntries: (value: Value) => Entries,
  mergeChanges: (values: Values, key: string) => unknown = (values) => values.local,
): Entries {
  const toMap = (value: unknown) => new Map(value ? toEntries(value as Value) : []);
  const [baseMap, localMap, remoteMap] = [toMap(base), toMap(local), toMap(remote)];
  const entries: Entries = [...new Set([...remoteMap.keys(), ...localMap.keys()])].map((key) => {
    const values = { base: baseMap.get(key), local: localMap.get(key), remote: remoteMap.get(key) };
    const isRemoved = !localMap.has(key) || !remoteMap.has(key);
    return [
      key,
      mergeValues(values, () => (isRemoved ? (values.local ?? values.remote) : mergeChanges(values, key))),
    ];
  });
  return entries.filter(([, value]) => value !== undefined);
}

function mergeItems<Item>(values: Values, getKey: (item: Item) => string): unknown[] {
  return mergeEntries<Item[]>(values, (items) => items.map((item) => [getKey(item), item])).map(
    ([, item]) => item,
  );
}

const mergeSets = (values: Values) => mergeItems<string>(values, (item) => item);

const mergeById = (values: Values) => mergeItems<{ id: string }>(values, ({ id }) => id);

const mergeMaps: Merge = (values, field, onConflict) =>
  Object.fromEntries(
    mergeEntries<object>(values, Object.entries, (entryValues, key) => {
      const { base, local, remote } = entryValues;
      if (Array.isArray(local) && Array.isArray(remote) && typeof base !== 'string')
        return mergeSets(entryValues);
      onConflict({ kind: 'entry', field, key, local });
      return remote;
    }),
  );

function createTextMerge(conflictSeparator: string): Merge {
  const toText = (value: unknown) => (typeof value === 'string' ? value : '');
  return ({ base, local, remote }, field, onConflict) =>
    mergeText(toText(base), toText(local), toText(remote), conflictSeparator, (conflict) =>
      onConflict({ kind: 'text', field, ...conflict }),
    );
}

const MERGE_BY_STRATEGY: Record<MergeStrategy, Merge> = {
  text: createTextMerge('\n'),
  line: createTextMerge(' / '),
  map: mergeMaps,
  set: mergeSets,
  byId: mergeById,
  union: mergeById,
  latest: ({ local }) => local,
};

export function getEditedFields(name: CollectionName, base: SyncRecord, record: SyncRecord): string[] {
  return Object.keys(record).filter(
    (field) => field !== 'updatedAt' && isEditableField(name, field) && !dequal(base[field], record[field]),
  );
}

export function pickFields(record: SyncRecord, fields: readonly string[]): Record<string, unknown> {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

/**
 * Applies the edits between `base` and `local` to `remote`, and returns `remote` itself when they add nothing.
 * `base` is null when both sides created the id.
 */
export function mergeRecords(
  name: CollectionName,
  base: SyncRecord | null,
  local: SyncRecord,
  remote: SyncRecord,
  onConflict?: OnConflict,
): SyncRecord {
  const { merge: strategies = {}, constraints = [], isProvisional } = getCollectionDefinition(name);
  const isLocalProvisional = base === null && isProvisional?.(local);
  const reportConflict: OnConflict = (conflict) => !isLocalProvisional && onConflict?.(conflict);
  const merged = { ...remote };
  const conflictingFields = new Set<string>();
  for (const field of getEditedFields(name, remote, local)) {
    const values = { base: base?.[field], local: local[field], remote: remote[field] };
    const strategy = strategies[field];
    merged[field] = mergeValues(values, () => {
      if (strategy && (strategy === 'map' || strategy === 'union' || !isLocalProvisional))
        return MERGE_BY_STRATEGY[strategy](values, field, reportConflict);
      conflictingFields.add(field);
      return values.remote;
    });
  }
  for (const { fields, isMet } of constraints) {
    const isViolated = isMet
      ? !isMet(merged) && isMet(local) && isMet(remote)
      : [local, remote].every((side) => fields.some((field) => !dequal(side[field], merged[field])));
    if (!isViolated && !fields.some((field) => conflictingFields.has(field))) continue;
    for (const field of fields) conflictingFields.delete(field);
    Object.assign(merged, pickFields(remote, fields));
    reportConflict({ kind: 'fields', local: pickFields(local, fields) });
  }
  for (const field of conflictingFields)
    reportConflict({ kind: 'fields', local: pickFields(local, [field]) });

  if (getEditedFields(name, remote, merged).length === 0) return remote;
  // `updatedAt` identifies a version, so it advances even when the local clock is behind.
  return { ...merged, updatedAt: Math.max(local.updatedAt ?? 0, (remote.updatedAt ?? 0) + 1) };
}
