import { dequal } from 'dequal';
import type { CollectionName, SyncRecord } from './collections';
import { getCollectionDefinition, isEditableField, type MergeStrategy } from './definitions';
import { mergeText } from './mergeText';

type Merge = (base: unknown, local: unknown, remote: unknown) => unknown;
type Entries = [key: string, value: unknown][];

/** Calls `resolveConflict` only when both sides changed the value, and differently. */
function mergeValues(base: unknown, local: unknown, remote: unknown, resolveConflict: Merge): unknown {
  if (dequal(local, base) || dequal(local, remote)) return remote;
  return dequal(remote, base) ? local : resolveConflict(base, local, remote);
}

const preferLocal: Merge = (_base, local) => local;

/** An edit of an entry outlasts its removal. */
const mergeEntryValues: Merge = (base, local, remote) =>
  Array.isArray(local) && Array.isArray(remote) && typeof base !== 'string'
    ? MERGE_BY_STRATEGY.set(base, local, remote)
    : local === undefined
      ? remote
      : local;

function createEntryMerge<Value>(
  toEntries: (value: Value) => Entries,
  toValue: (entries: Entries) => unknown,
): Merge {
  const toMap = (value: unknown) => new Map(value ? toEntries(value as Value) : []);
  return (base, local, remote) => {
    const [baseMap, localMap, remoteMap] = [toMap(base), toMap(local), toMap(remote)];
    const entries: Entries = [...new Set([...remoteMap.keys(), ...localMap.keys()])].map((key) => [
      key,
      mergeValues(baseMap.get(key), localMap.get(key), remoteMap.get(key), mergeEntryValues),
    ]);
    return toValue(entries.filter(([, value]) => value !== undefined));
  };
}

function createTextMerge(conflictSeparator: string): Merge {
  const toText = (value: unknown) => (typeof value === 'string' ? value : '');
  return (base, local, remote) => mergeText(toText(base), toText(local), toText(remote), conflictSeparator);
}

const getValues = (entries: Entries) => entries.map(([, value]) => value);

const MERGE_BY_STRATEGY: Record<MergeStrategy, Merge> = {
  text: createTextMerge('\n'),
  line: createTextMerge(' / '),
  map: createEntryMerge<object>(Object.entries, Object.fromEntries),
  set: createEntryMerge<string[]>((items) => items.map((item) => [item, item]), getValues),
  byId: createEntryMerge<{ id: string }[]>((items) => items.map((item) => [item.id, item]), getValues),
};

/** The base of a field when two devices created the same id: what the user did not set counts as unchanged. */
function getInitialValue(name: CollectionName, field: string, localValue: unknown): unknown {
  const { defaults = {} } = getCollectionDefinition(name);
  if (field in defaults) return defaults[field];
  return localValue ? undefined : localValue;
}

export function getEditedFields(name: CollectionName, base: SyncRecord, record: SyncRecord): string[] {
  return Object.keys(record).filter(
    (field) => field !== 'updatedAt' && isEditableField(name, field) && !dequal(base[field], record[field]),
  );
}

/** Applies the edits between `base` and `local` to `remote`. Returns `remote` itself when they add nothing. */
export function mergeRecords(
  name: CollectionName,
  base: SyncRecord | null,
  local: SyncRecord,
  remote: SyncRecord,
): SyncRecord {
  const { merge: strategies = {} } = getCollectionDefinition(name);
  const merged = { ...remote };
  for (const [field, localValue] of Object.entries(local)) {
    if (!isEditableField(name, field)) continue;
    const strategy = strategies[field];
    const baseValue = base ? base[field] : getInitialValue(name, field, localValue);
    merged[field] = mergeValues(
      baseValue,
      localValue,
      remote[field],
      strategy ? MERGE_BY_STRATEGY[strategy] : preferLocal,
    );
  }
  if (getEditedFields(name, remote, merged).length === 0) return remote;
  // `updatedAt` identifies a version, so it advances even when the local clock is behind.
  return { ...merged, updatedAt: Math.max(local.updatedAt ?? 0, (remote.updatedAt ?? 0) + 1) };
}
