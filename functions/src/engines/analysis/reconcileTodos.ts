import {
  createWorkspaceRecord,
  deriveTodoId,
  matchTodos,
  MAX_NAME_LENGTH,
  MAX_TODO_LENGTH,
  type Note,
  type Todo,
  type TodoItem,
} from '@cuemark/domain';

function toTodoFields({ text, startMs, owner, dueDate, isDoubtful }: TodoItem) {
  return {
    text: text.slice(0, MAX_TODO_LENGTH),
    startMs,
    dueDate,
    assignee: owner?.slice(0, MAX_NAME_LENGTH) ?? null,
    isDoubtful: isDoubtful ?? false,
  };
}

function omitItems(items: readonly TodoItem[], matches: ReadonlyMap<unknown, TodoItem>): TodoItem[] {
  const matchedItems = new Set(matches.values());
  return items.filter((item) => !matchedItems.has(item));
}

/**
 * Plans the to-do records of a new analysis. Ticked, edited and added to-dos stay and are not duplicated; a ticked
 * one that cites one of `correctedSegmentIds` gets the new wording. One of `previousItems` that has no record was
 * deleted by the user, and is not written again.
 */
export function reconcileTodos(
  note: Pick<Note, 'id' | 'ownerId' | 'orgId'>,
  existingTodos: readonly Todo[],
  items: readonly TodoItem[],
  now: number,
  previousItems: readonly TodoItem[] = [],
  correctedSegmentIds: readonly string[] = [],
) {
  const retainedTodos = existingTodos.filter(({ done, origin }) => done || origin === 'user');
  const usedIds = new Set(retainedTodos.map(({ id }) => id));
  const deletedItems = omitItems(previousItems, matchTodos(note.id, existingTodos, previousItems));
  const matches = matchTodos(note.id, [...retainedTodos, ...deletedItems], items);

  const refreshedTodos = retainedTodos.flatMap((todo) => {
    const item = todo.origin === 'ai' ? matches.get(todo) : undefined;
    return item?.segmentIds.some((id) => correctedSegmentIds.includes(id))
      ? { ...todo, ...toTodoFields(item) }
      : [];
  });
  const newTodos = omitItems(items, matches).map((item): Todo => {
    let ordinal = 0;
    while (usedIds.has(deriveTodoId(note.id, item.startMs, ordinal))) ordinal += 1;
    const id = deriveTodoId(note.id, item.startMs, ordinal);
    usedIds.add(id);
    return {
      ...createWorkspaceRecord(id, { userId: note.ownerId, orgId: note.orgId }, now),
      ...toTodoFields(item),
      noteId: note.id,
      done: false,
      dueTime: null,
      origin: 'ai',
    };
  });
  return {
    writtenTodos: [...newTodos, ...refreshedTodos],
    removedTodos: existingTodos.filter(({ id }) => !usedIds.has(id)),
  };
}
