import { reconcileTodos } from '../../../functions/src/engines/analysis/reconcileTodos';

const note = { id: 'note', ownerId: 'user', orgId: null };
const createItem = (text: string, startMs: number) => ({
  text,
  startMs,
  segmentIds: ['s'],
  owner: null,
  dueDate: null,
});
const items = [
  createItem('Email the school', 1000),
  createItem('Draft the shift plan', 1000),
  createItem('Fix the form', 9000),
];
const [emailTodo, planTodo, formTodo] = reconcileTodos(note, [], items, 1).writtenTodos;

test.each([
  ['a ticked to-do', [{ ...planTodo, done: true }], items, ['Email the school', 'Fix the form']],
  [
    'a rewritten to-do',
    [{ ...formTodo, text: 'Ask Sam', origin: 'user' }],
    items,
    ['Email the school', 'Draft the shift plan'],
  ],
  [
    'a ticked to-do whose segment was corrected',
    [{ ...formTodo, done: true }],
    [createItem('Fix the forum', 9000)],
    [],
  ],
  [
    'a ticked to-do that now cites another segment',
    [{ ...formTodo, done: true }],
    [createItem('Fix the form.', 12_000)],
    [],
  ],
  [
    'an added to-do with the same words',
    [{ ...formTodo, id: 'added', startMs: 0, origin: 'user' }],
    [items[2]],
    [],
  ],
  [
    'an added to-do at the same moment',
    [{ ...formTodo, id: 'added', text: 'Buy milk', origin: 'user' }],
    [items[2]],
    ['Fix the form'],
  ],
])('keeps %s and writes only the other items', (_name, retainedTodos, newItems, expectedTexts) => {
  const { writtenTodos, removedTodos } = reconcileTodos(note, retainedTodos, newItems, 2);
  expect(writtenTodos.map(({ text }) => text)).toEqual(expectedTexts);
  expect(writtenTodos.map(({ id }) => id)).not.toContain(retainedTodos[0].id);
  expect(removedTodos).toEqual([]);
});

test('removes the unchanged to-dos that the new analysis lacks, and keeps the ids of the others', () => {
  const { writtenTodos, removedTodos } = reconcileTodos(
    note,
    [emailTodo, planTodo, formTodo],
    items.slice(0, 2),
    2,
  );
  expect(writtenTodos.map(({ id }) => id)).toEqual([emailTodo.id, planTodo.id]);
  expect(removedTodos).toEqual([formTodo]);
});

test('does not write a deleted to-do again, but writes a new item', () => {
  const newItems = [...items, createItem('Book the hall', 1000)];
  const { writtenTodos } = reconcileTodos(note, [planTodo, formTodo], newItems, 2, items);
  expect(writtenTodos.map(({ text }) => text)).toEqual([
    'Draft the shift plan',
    'Fix the form',
    'Book the hall',
  ]);
  expect(reconcileTodos(note, writtenTodos, newItems, 2, newItems).writtenTodos).toEqual(writtenTodos);
});

test('keeps the remaining to-do after its duplicate was deleted', () => {
  const duplicateItems = [createItem('Fix the form', 2000), items[2]];
  const { writtenTodos } = reconcileTodos(note, [formTodo], duplicateItems, 1, duplicateItems);
  expect(writtenTodos).toEqual([formTodo]);
});
