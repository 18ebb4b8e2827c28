import { getSpeakerName, toCalendarDate, type Todo } from '@cuemark/domain';
import { removeEndPunctuation } from '../../analysis/text/formatting';
import type { Findings } from '../answer';
import { citePassage, getSourceId } from '../evidence';
import type { Knowledge } from '../knowledge';
import { consumeDueRange, consumePastRange, formatAbsoluteDate, isInRange } from './dateRange';
import { applyFilters, formatCountHeading } from './filters';
import { type Filter, QuestionScanner } from './QuestionScanner';
import { consumeNoteKind } from './selectNotes';

const TODO_PATTERN =
  /\b(?:to-?dos?|to dos|tasks?|action (?:items?|points?)|actions|next steps|(?:needs?|ha(?:ve|s)|left|supposed|promised?) to (?:do|be done)|should (?:i|we) do)\b/;
/** These ask for to-dos only when there are any; a transcript or a client can answer them too. */
const IMPLIED_TODO_PATTERN =
  /^(?:what(?:'s| is)?|(?:is (?:there )?)?anything)(?= (?:over)?due\b)|\b(?:deadlines|promised?)\b/;
const LATEST_DATE = '9999-12-31';

/** To-dos by state, due date, note, person and keyword; the open ones unless the question asks otherwise. */
export async function listTodos(knowledge: Knowledge, question: string): Promise<Findings | null> {
  const { now, timeZone, notes, scope } = knowledge;
  const scanner = new QuestionScanner(question);
  const isExplicit = scanner.consume(TODO_PATTERN) !== null;
  const requiresDueDate = scanner.has(/\bdeadlines\b/);
  const isImplied =
    scanner.consume(IMPLIED_TODO_PATTERN) !== null && (scope !== 'clients' || !scanner.has(/due\b/));
  if (scope === 'products' || !(isExplicit || isImplied)) return null;
  const today = toCalendarDate(now, timeZone);
  const isDueQuestion = scanner.has(/\bdue\b/) || !scanner.has(/\b(?:from|yesterday|last|past)\b/);
  const range = (isDueQuestion ? consumeDueRange : consumePastRange)(scanner, knowledge);
  const { isLatest, noteSources } = consumeNoteKind(scanner, knowledge);
  const sourceByNoteId = new Map(
    noteSources
      .slice(0, isLatest ? 1 : undefined)
      .map((source) => ['noteId' in source.target && source.target.noteId, source]),
  );
  const speakerNamesByNoteId = new Map(notes.map(({ id, speakerNames }) => [id, speakerNames]));
  const todos = (await knowledge.readTodos()).flatMap((todo) => {
    const source = sourceByNoteId.get(todo.noteId);
    const assignee =
      todo.assignee && getSpeakerName(todo.assignee, speakerNamesByNoteId.get(todo.noteId) ?? {});
    return source ? [{ ...todo, assignee, source }] : [];
  });

  const [stateFilter] = scanner.consumeFilter<Pick<Todo, 'done'>>(
    /\b(?:done|completed?|finished|closed)\b/,
    () => ({ description: '', test: ({ done }) => done }),
  );
  const isDone = stateFilter?.test({ done: true }) ?? false;
  const filters: Filter<(typeof todos)[number]>[] = scanner.consumeFilter<Todo>(
    /\b(?:overdue|past due|late)\b/,
    () => ({
      description: 'overdue',
      test: ({ dueDate }) => dueDate !== null && dueDate < today,
    }),
  );
  if (range) {
    // An overdue to-do is still due today.
    const getDueDate = ({ dueDate }: Todo) =>
      dueDate && !isDone && dueDate < today && range.endDate >= today ? today : dueDate;
    filters.push({
      description: `${isDueQuestion ? 'due' : 'recorded'} ${range.description}`,
      test: (todo) =>
        isInRange(isDueQuestion ? getDueDate(todo) : toCalendarDate(todo.source.createdAt, timeZone), range),
    });
  }
  scanner.consume(
    /\b(?:open|outstanding|pending|remaining|unfinished|left|due|assigned|agreed|team|this client)\b/,
  );
  // A name selects that person's to-dos before those that only mention them.
  const keywordFilters =
    scanner.createKeywordFilters(todos, ({ assignee }) => assignee ?? '') ??
    scanner.createKeywordFilters(
      todos,
      ({ assignee, text, source }) => `${assignee ?? ''} ${text} ${source.heading}`,
    );
  if (!keywordFilters) return null;
  filters.push(...keywordFilters);

  const selectedTodos = applyFilters(todos, filters)
    .filter(({ done, dueDate }) => done === isDone && (dueDate !== null || !requiresDueDate))
    .sort(
      (left, right) =>
        (left.dueDate ?? LATEST_DATE).localeCompare(right.dueDate ?? LATEST_DATE) ||
        right.source.createdAt - left.source.createdAt ||
        left.startMs - right.startMs,
    );
  if (!isExplicit && selectedTodos.length === 0) return null;
  const noun = `${isDone ? 'completed' : 'open'} to-do`;
  return {
    heading: formatCountHeading(selectedTodos.length, { singular: noun, plural: `${noun}s` }, filters),
    lines: selectedTodos.map((todo) => {
      const details = [todo.assignee, todo.dueDate && `due ${formatAbsoluteDate(todo.dueDate)}`]
        .filter(Boolean)
        .join(', ');
      return {
        text: details ? `${removeEndPunctuation(todo.text)} (${details})` : todo.text,
        evidence: [citePassage(todo.source, { startMs: todo.startMs, sourceId: getSourceId('todos', todo) })],
      };
    }),
  };
}
