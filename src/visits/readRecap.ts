import {
  type AiItem,
  type Note,
  quoteItem,
  REQUIREMENT_HEADINGS,
  resolveNote,
  splitStems,
} from '@cuemark/domain';
import { type NoteResultReader, readNoteRecords } from '../notes';
import type { LocalDatabase } from '../storage';
import type { Feedback } from './readVisit';

const MAX_RECAP_LINE_COUNT = 5;
const FEEDBACK_LABELS: Record<Feedback['sentiment'], string> = {
  liked: 'You liked',
  objected: 'Your concern',
};

/**
 * The note's decisions and summary, without items that repeat a to-do or need checking. A summary of quotations
 * includes small talk, so only its requirements are used, and then the client's `feedback`.
 */
export async function readRecap(
  database: LocalDatabase,
  noteResults: NoteResultReader,
  note: Note,
  feedback: readonly Feedback[],
): Promise<string[]> {
  const { summary, decisions, todos, segments } = resolveNote(
    await readNoteRecords(database, noteResults, note),
  );
  // A line that a model or the user wrote has words that its cited speech lacks.
  function isQuotation({ text, segmentIds }: AiItem): boolean {
    const citedSegments = segments.filter(({ id }) => segmentIds.includes(id));
    const spokenWords = new Set(citedSegments.flatMap((segment) => splitStems(segment.text)));
    return splitStems(text.split('” — ').at(-1) ?? '').every((word) => spokenWords.has(word));
  }
  const summaryItems = (summary?.sections ?? []).flatMap(({ heading, items }) =>
    items.filter((item) => !isQuotation(item) || REQUIREMENT_HEADINGS.some((other) => other === heading)),
  );
  const items = [...decisions, ...summaryItems].filter(
    ({ isDoubtful, startMs }) => !isDoubtful && !todos.some((todo) => todo.startMs === startMs),
  );
  const feedbackLines = feedback
    .filter(({ noteId, startMs }) => noteId === note.id && !items.some((item) => item.startMs === startMs))
    .map(({ sentiment, quote }) => `${FEEDBACK_LABELS[sentiment]}: “${quote}”`);
  const itemLines = items.map((item) => (isQuotation(item) ? quoteItem(item) : item.text));
  return [...new Set([...itemLines, ...feedbackLines])].slice(0, MAX_RECAP_LINE_COUNT);
}
