import { type Note, resolveNote } from '@cuemark/domain';
import { type NoteResultReader, readNoteRecords } from '../notes';
import type { LocalDatabase } from '../storage';

const MAX_RECAP_LINE_COUNT = 4;

/** The note's decisions and key points, without those that repeat a to-do or that need checking. */
export async function readRecap(
  database: LocalDatabase,
  noteResults: NoteResultReader,
  note: Note,
): Promise<string[]> {
  const { summary, decisions, todos } = resolveNote(await readNoteRecords(database, noteResults, note));
  const items = [...decisions, ...(summary?.sections.flatMap((section) => section.items) ?? [])].filter(
    ({ isDoubtful, startMs }) => !isDoubtful && !todos.some((todo) => todo.startMs === startMs),
  );
  return [...new Set(items.map(({ text }) => text))].slice(0, MAX_RECAP_LINE_COUNT);
}
