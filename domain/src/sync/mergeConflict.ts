import type { SyncRecord } from './collections';
import type { TextConflict } from './mergeText';

type Fields = Record<string, unknown>;

/** Changes of both sides that cannot be combined. Except for text, the merged record has the server's. */
export type MergeConflict =
  | { kind: 'fields'; local: Fields }
  | { kind: 'entry'; field: string; key: string; local: unknown }
  | ({ kind: 'text'; field: string } & TextConflict);

/** The changes to `record` that resolve `conflict` in favour of `side`. */
export function getConflictResolution(
  conflict: MergeConflict,
  record: SyncRecord,
  side: 'local' | 'remote',
): Fields {
  if (conflict.kind === 'text') {
    const text = record[conflict.field];
    return typeof text === 'string'
      ? { [conflict.field]: text.replace(conflict.merged, () => conflict[side]) }
      : {};
  }
  if (side === 'remote') return {};
  if (conflict.kind === 'fields') return conflict.local;
  return { [conflict.field]: { ...(record[conflict.field] as Fields), [conflict.key]: conflict.local } };
}
