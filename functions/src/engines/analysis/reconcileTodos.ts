import {
  createWorkspaceRecord,
  deriveId,
  MAX_NAME_LENGTH,
  MAX_TODO_LENGTH,
  type Note,
  splitWords,
  type Todo,
  type TodoItem,
} from '@cuemark/domain';

/** Share of words that two wordings of one to-do have in common (Jaccard index). */
const MIN_TEXT_SIMILARITY = 0.75;

function computeJaccardSimilarity(firstText: string, secondText: string): number {
  const toWords = (text: string) => new Set(splitWords(text));
  const [firstWords, secondWords] = [toWords(firstText), toWords(secondText)];
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount / Math.max(1, firstWords.size + secondWords.size - sharedCount);
}

/** The id names the moment of the recording, so it still identifies a to-do whose text has been rewritten. */
const deriveTodoId = (noteId: string, startMs: number, ordinal: number) =>
  deriveId(noteId, 'todo', startMs, ordinal);

/** A record, or an item of an earlier analysis, which has no `id`. */
type TodoReference = Pick<Todo, 'text' | 'startMs'> & { id?: string };

/** Removes from `items` the one that each of `todos` stands for: the same words, or else the same moment. */
function omitMatchedItems(
  noteId: string,
  items: readonly TodoItem[],
  todos: readonly TodoReference[],
  todoCount: number,
): TodoItem[] {
  const remainingItems = new Set(items);
  function claimBestItem(
    todo: TodoReference,
    isCandidate: (item: TodoItem, similarity: number) => boolean,
  ): boolean {
    const [best] = [...remainingItems]
      .map((item) => ({
        item,
        similarity: computeJaccardSimilarity(item.text, todo.text),
        distanceMs: Math.abs(item.startMs - todo.startMs),
      }))
      .filter(({ item, similarity }) => isCandidate(item, similarity))
      .sort((first, second) => second.similarity - first.similarity || first.distanceMs - second.distanceMs);
    return best !== undefined && remainingItems.delete(best.item);
  }
  const wasGenerated = ({ id, startMs }: TodoReference) =>
    Array.from({ length: todoCount + items.length }).some(
      (_, ordinal) => deriveTodoId(noteId, startMs, ordinal) === id,
    );

  const unmatchedTodos = todos.filter(
    (todo) => !claimBestItem(todo, (_, similarity) => similarity >= MIN_TEXT_SIMILARITY),
  );
  for (const todo of unmatchedTodos.filter(wasGenerated))
    claimBestItem(todo, ({ startMs }) => startMs === todo.startMs);
  return [...remainingItems];
}

/**
 * Plans the to-do records of a new analysis. Ticked, edited and added to-dos stay and are not duplicated.
 * One of `previousItems` that has no record was deleted by the user, and is not written again.
 */
export function reconcileTodos(
  note: Pick<Note, 'id' | 'ownerId' | 'orgId'>,
  existingTodos: readonly Todo[],
  items: readonly TodoItem[],
  now: number,
  previousItems: readonly TodoItem[] = [],
) {
  const retainedTodos = existingTodos.filter(({ done, origin }) => done || origin === 'user');
  const usedIds = new Set(retainedTodos.map(({ id }) => id));
  const deletedItems = omitMatchedItems(note.id, previousItems, existingTodos, existingTodos.length);
  const newItems = omitMatchedItems(
    note.id,
    items,
    [...retainedTodos, ...deletedItems],
    existingTodos.length,
  );

  const writtenTodos = newItems.map(({ text, startMs, owner, dueDate, isDoubtful = false }): Todo => {
    let ordinal = 0;
    while (usedIds.has(deriveTodoId(note.id, startMs, ordinal))) ordinal += 1;
    const id = deriveTodoId(note.id, startMs, ordinal);
    usedIds.add(id);
    return {
      ...createWorkspaceRecord(id, { userId: note.ownerId, orgId: note.orgId }, now),
      noteId: note.id,
      text: text.slice(0, MAX_TODO_LENGTH),
      startMs,
      done: false,
      dueDate,
      assignee: owner?.slice(0, MAX_NAME_LENGTH) ?? null,
      origin: 'ai',
      isDoubtful,
    };
  });
  return { writtenTodos, removedTodos: existingTodos.filter(({ id }) => !usedIds.has(id)) };
}
