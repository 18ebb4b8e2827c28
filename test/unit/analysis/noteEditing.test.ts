import {
  addTodo,
  correctSegment,
  createSpeakerLabel,
  editTodo,
  removeSkill,
  removeTodo,
  renameSpeaker,
  resetSpeakerName,
  saveSkill,
  setTodoDone,
  skillFormSchema,
} from '../../../src/analysis';
import { createTestDatabase } from '../../support/createTestDatabase';
import { buildNote, buildResolvedNote } from '../../support/noteFixtures';
import { createInput } from '../../support/transcripts';

const { segments } = createInput('meeting', 'Speaker 1: One.\nSpeaker 2: Two.\nSpeaker 3: Three.');
const TODO_VALUES = { text: 'Call the venue', assignee: 'Ann', dueDate: null };

async function createFixture() {
  const database = await createTestDatabase();
  const note = buildNote({ ownerId: database.ownerId, createdAt: 1 });
  await database.runTransaction((transaction) => transaction.create('notes', note));
  const getNote = () => database.getTable('notes').get(note.id);
  const getResolvedNote = () =>
    buildResolvedNote({
      note: getNote(),
      originalSegments: segments,
      corrections: database.getTable('corrections').getAll(),
      todos: database.getTable('todos').getAll(),
    });
  const getTranscript = () => getResolvedNote().segments;
  return {
    database,
    note,
    getNote,
    getTranscript,
    getSpeakers: () => getTranscript().map(({ speaker }) => speaker),
    getResolvedNote,
    getTodos: () => getResolvedNote().todos,
    changeName: (name, newName) => renameSpeaker(database, getResolvedNote(), name, newName),
    changeSegment: (index, changes) =>
      correctSegment(database, getResolvedNote(), getTranscript()[index], changes, 2),
  };
}

describe('corrections', () => {
  test('successive edits of a segment share one record, and original values clear it', async () => {
    const { database, changeSegment, getTranscript } = await createFixture();
    await changeSegment(0, { text: 'Won.' });
    await changeSegment(0, { speaker: 'Speaker 2' });
    expect(getTranscript()[0]).toMatchObject({ text: 'Won.', speaker: 'Speaker 2' });
    await changeSegment(0, { text: 'One.', speaker: 'Speaker 1' });
    expect(database.getTable('corrections').getAll()).toMatchObject([{ text: null, speaker: null }]);
  });

  test('a reassigned segment and a new speaker follow later renames', async () => {
    const { changeName, changeSegment, getNote, getSpeakers } = await createFixture();
    await changeName('Speaker 1', 'Ann');
    const newLabel = createSpeakerLabel(getSpeakers(), getNote().speakerNames);
    expect(newLabel).toBe('Speaker 4');
    await changeSegment(1, { speaker: 'Ann' });
    await changeSegment(2, { speaker: newLabel });
    await changeName('Ann', 'Anna');
    await changeName(newLabel, 'constructor');
    expect(getSpeakers()).toEqual(['Anna', 'Anna', 'constructor']);
  });

  test('merged speakers are renamed together and can be separated', async () => {
    const { database, changeName, getResolvedNote, getSpeakers } = await createFixture();
    await changeName('Speaker 3', 'Speaker 1');
    await changeName('Speaker 1', 'Ann');
    expect(getSpeakers()).toEqual(['Ann', 'Speaker 2', 'Ann']);
    await resetSpeakerName(database, getResolvedNote(), 'Ann');
    expect(getSpeakers()).toEqual(['Speaker 1', 'Speaker 2', 'Speaker 3']);
  });
});

describe('to-dos', () => {
  test('only a changed field makes a generated to-do user-owned, and concurrent changes are kept', async () => {
    const { database, note, getTodos } = await createFixture();
    await addTodo(database, note, { ...TODO_VALUES, startMs: 5 }, 2);
    const [todo] = getTodos();
    await database.runTransaction((transaction) =>
      transaction.update('todos', todo.id, { origin: 'ai', dueDate: '2027-01-31' }),
    );
    await setTodoDone(database, todo.id, true);
    await editTodo(database, note, todo, TODO_VALUES, 3);
    expect(getTodos()[0].origin).toBe('ai');
    await editTodo(database, note, todo, { ...TODO_VALUES, assignee: '' }, 3);
    expect(getTodos()).toMatchObject([{ origin: 'user', done: true, assignee: null, dueDate: '2027-01-31' }]);
  });

  test('an edit of a removed to-do is saved as a new one', async () => {
    const { database, note, getTodos } = await createFixture();
    await addTodo(database, note, { ...TODO_VALUES, startMs: 5 }, 2);
    const [todo] = getTodos();
    await removeTodo(database, todo.id);
    await editTodo(database, note, todo, { ...TODO_VALUES, text: 'Visit the venue' }, 3);
    expect(getTodos()).toMatchObject([{ text: 'Visit the venue', startMs: 5 }]);
  });

  test('an assignee follows the rename of that speaker', async () => {
    const { database, note, changeName, getTodos } = await createFixture();
    await changeName('Speaker 1', 'Ann');
    await addTodo(database, note, { ...TODO_VALUES, startMs: 5 }, 2);
    await changeName('Ann', 'Anna');
    expect(getTodos()[0].assignee).toBe('Anna');
  });
});

describe('Skills', () => {
  const values = { name: 'Risks', prompt: 'List the risks.', outputFormat: 'list' } as const;

  test('the prompt has 1 to 2,000 characters', () => {
    const results = [' ', 'x'.repeat(2000), 'x'.repeat(2001)].map(
      (prompt) => skillFormSchema.safeParse({ ...values, prompt }).success,
    );
    expect(results).toEqual([false, true, false]);
  });

  test('an edit updates the Skill, or recreates it after a removal', async () => {
    const { database } = await createFixture();
    const skills = database.getTable('skills');
    await saveSkill(database, undefined, values, 2);
    const [skill] = skills.getAll();
    await saveSkill(database, skill, { ...values, outputFormat: 'table' }, 3);
    expect(skills.getAll()).toMatchObject([{ id: skill.id, outputFormat: 'table' }]);
    await removeSkill(database, skill.id);
    await saveSkill(database, skill, values, 4);
    expect(skills.getAll()).toMatchObject([values]);
  });
});
