import type { TodoItem } from '../analysis';
import { deriveId } from '../common';
import { getSpeakerName, needsChecking, type Todo } from '../notes';
import { compareByStart, findIndexAtOffset, matchItems, MIN_TEXT_SIMILARITY } from './matchItems';
import type { NoteRecords, ResolvedItem, ResolvedTodo, Revision } from './resolvedNote';
import type { SourceChanges } from './sourceChanges';

/** The id names the moment of the recording, so it still identifies a to-do whose text has been rewritten. */
export const deriveTodoId = (noteId: string, startMs: number, ordinal: number) =>
  deriveId(noteId, 'todo', startMs, ordinal);

/** The item that each to-do stands for: the same words, or else the moment that it was generated from. */
export function matchTodos<Reference extends Pick<Todo, 'text' | 'startMs'> & { id?: string }>(
  noteId: string,
  todos: readonly Reference[],
  items: readonly TodoItem[],
): Map<Reference, TodoItem> {
  const wasGenerated = ({ id, startMs }: Reference) =>
    Array.from({ length: todos.length + items.length }).some(
      (_, ordinal) => deriveTodoId(noteId, startMs, ordinal) === id,
    );
  return matchItems(todos, items, [
    (_todo, _item, similarity) => similarity >= MIN_TEXT_SIMILARITY,
    (todo, item) => todo.startMs === item.startMs && wasGenerated(todo),
  ]);
}

export function toTodoLine(todo: ResolvedTodo): ResolvedItem {
  const { id, text, startMs, segmentIds, assignee, isOutdated, isDoubtful } = todo;
  return {
    text,
    startMs,
    segmentIds,
    isOutdated,
    isDoubtful: isDoubtful || undefined,
    speaker: assignee ?? undefined,
    target: { kind: 'todo', id },
  };
}

/** The records are the truth. One of the generated `items` that has no record was deleted. */
export function resolveTodos(records: NoteRecords, items: readonly TodoItem[], changes: SourceChanges) {
  const { note, originalSegments, corrections } = records;
  const sortedTodos = [...records.todos].sort(
    (left, right) =>
      compareByStart(left, right) || left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1),
  );
  const itemByTodo = matchTodos(note.id, sortedTodos, items);
  const lineByItem = new Map<TodoItem, ResolvedItem>();
  function isCorrectedAt(startMs: number): boolean {
    const segment = originalSegments[findIndexAtOffset(originalSegments, startMs)];
    return corrections.some(({ segmentId, text }) => segmentId === segment?.id && text !== null);
  }

  const todos = sortedTodos.map((record): ResolvedTodo => {
    const item = itemByTodo.get(record);
    const isGenerated = record.origin === 'ai';
    // Regeneration keeps a ticked to-do that the corrected line no longer holds.
    const isOutdated = item ? changes.resolveItem(item).isOutdated : isCorrectedAt(record.startMs);
    const todo = {
      ...record,
      text: isGenerated && item ? changes.resolveText(record.text, item) : record.text,
      assignee: record.assignee && getSpeakerName(record.assignee, note.speakerNames),
      isDoubtful: needsChecking(record),
      segmentIds: item?.segmentIds ?? [],
      isOutdated: isGenerated && isOutdated === true,
    };
    if (item) lineByItem.set(item, toTodoLine(todo));
    return todo;
  });
  const revisions = items.map((original): Revision => ({
    original,
    current: lineByItem.get(original) ?? null,
  }));
  return { todos, revisions };
}
