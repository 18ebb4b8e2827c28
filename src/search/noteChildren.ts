import type { Table } from '../storage';
import type { Unsubscribe } from '../types';

/** The rows of `table` by note, for a `SearchSource`. */
export function trackNoteChildren<Row extends { id: string; noteId: string | null }>(table: Table<Row>) {
  /** A removed row no longer names its note. */
  const noteIdByRowId = new Map<string, string>();
  const getNoteIds = (id: string) => [table.get(id)?.noteId ?? [], noteIdByRowId.get(id) ?? []].flat();
  return {
    findRows(noteId: string): readonly Row[] {
      const rows = table.findBy('noteId', noteId);
      if (rows.length > 0) for (const { id } of rows) noteIdByRowId.set(id, noteId);
      return rows;
    },
    subscribe: (invalidateNotes: (noteIds: string[]) => void): Unsubscribe[] => [
      table.subscribe((ids) => invalidateNotes(ids.flatMap(getNoteIds))),
    ],
  };
}
