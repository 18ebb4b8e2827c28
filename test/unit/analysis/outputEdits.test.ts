import { findOutput, resolveNote } from '@cuemark/domain';
import { createNotePassages } from '../../../functions/src/engines/answering/retrieval/passages';
import { addTodo, editTodo, removeTodo } from '../../../src/analysis';
import { createFixture, createItem, segments } from './resolveNoteFixture';

const countMatches = (text: string, part: string) => text.split(part).length - 1;
const createTarget = (kind: string, index: number, heading = '') => ({
  kind,
  originalText: null,
  startMs: segments[index].startMs,
  heading,
});

test('an edited line is replaced wherever it is repeated, also after a regeneration rewords it', async () => {
  const { getView, getMarkdown, saveEdit, generateOutputs } = await createFixture();
  const [[point], [decisionCopy]] = getView().summary.sections.map(({ items }) => items);
  await saveEdit(point.target, 'Only 60 spaces');
  await saveEdit(decisionCopy.target, 'Lease the hall');
  await saveEdit(getView().chapters[0].target, 'Location');
  await saveEdit(getView().summary.overviewTarget, 'The spring fair');

  for (const wording of [
    {},
    { point: 'There is little parking in May.', decision: 'They will rent the warehouse.' },
  ]) {
    await generateOutputs(wording);
    const markdown = getMarkdown();
    expect(markdown).not.toMatch(/parking|warehouse|Venue|plan a fair/i);
    expect(
      ['Only 60 spaces', 'Lease the hall', 'Location', 'The spring fair'].map((text) =>
        countMatches(markdown, text),
      ),
    ).toEqual([4, 4, 3, 1]);
  }
});

test('a deleted line stays deleted, and hides no other statement of its moment', async () => {
  const { getView, getMarkdown, saveEdit, generateOutputs } = await createFixture();
  await saveEdit(getView().decisions[0].target, 'Rent the warehouse.', true);
  await generateOutputs();
  expect(getMarkdown()).not.toMatch(/warehouse|Decisions|decided/i);
  await generateOutputs({ decision: 'Sign on Friday.' });
  expect(getView().decisions).toMatchObject([{ text: 'Sign on Friday.' }]);
});

test('an undone deletion leaves the line to regeneration again', async () => {
  const { getView, getOutdatedKinds, saveEdit, generateOutputs } = await createFixture();
  const [{ target, text }] = getView().decisions;
  await saveEdit(target, text, true);
  await saveEdit(target, text);
  expect(getOutdatedKinds()).toEqual([]);
  await generateOutputs({ decision: 'Buy the warehouse.' });
  expect(getView().decisions).toMatchObject([{ text: 'Buy the warehouse.' }]);
});

test('an edit outlasts the line that it changed', async () => {
  const { getView, saveEdit, generateOutputs } = await createFixture();
  await saveEdit(getView().decisions[0].target, 'Lease the hall');
  await generateOutputs({ decision: 'Sign on Friday.' });
  expect(getView().decisions.map(({ text }) => text)).toEqual(['Sign on Friday.', 'Lease the hall']);
});

test('added lines cite their moment and reach the summary and the Assistant', async () => {
  const { database, getView, saveEdit } = await createFixture();
  await saveEdit(createTarget('decision', 3), 'Charge twelve');
  await saveEdit(createTarget('summary', 1, 'Key points'), 'It has a roof');
  await addTodo(
    database,
    getView().note,
    { text: 'Print posters', assignee: '', dueDate: null, startMs: 1 },
    2,
  );
  const { note, summary, decisions, outputs } = getView();
  expect(decisions[1]).toMatchObject({ speaker: 'Speaker 1', segmentIds: [segments[3].id] });
  expect(summary.sections.map(({ items }) => items.map(({ text }) => text))).toEqual([
    ['Parking is tight in May.', 'It has a roof', 'Tickets are twelve euros.'],
    ['Rent the warehouse.', 'Charge twelve'],
    ['Print posters', 'Ring Anna about the keys.'],
  ]);
  expect(createNotePassages(note, segments, outputs)).toContainEqual(
    expect.objectContaining({ kind: 'decisions', text: 'Charge twelve' }),
  );
});

test('added lines join the sections of notes in another language', async () => {
  const { getRecords, saveEdit } = await createFixture();
  await saveEdit(createTarget('decision', 3), 'Zwölf Euro');
  await saveEdit(createTarget('summary', 1, 'Key points'), 'Überdacht');
  const records = getRecords();
  Object.assign(findOutput(records.originalOutputs, 'summary').content, {
    sections: [{ heading: 'Kernpunkte', items: [createItem(0, 'Im Mai fehlen Parkplätze.')] }],
    translationByHeading: { 'Key points': 'Kernpunkte', Decisions: 'Beschlüsse' },
  });
  expect(resolveNote(records).summary.sections.map(({ heading, items }) => [heading, items.length])).toEqual([
    ['Kernpunkte', 2],
    ['Beschlüsse', 1],
  ]);
});

test('an added chapter splits its neighbour, and a deleted one joins it', async () => {
  const { getView, saveEdit } = await createFixture();
  await saveEdit(createTarget('chapter', 2), 'Keys');
  await saveEdit(getView().chapters[2].target, 'Prices', true);
  expect(getView().chapters).toMatchObject([
    { text: 'Venue', endMs: segments[2].startMs },
    { text: 'Keys', endMs: segments[4].endMs },
  ]);
});

test('an edited or deleted to-do changes in the summary, the recap and the mind map', async () => {
  const { database, getView, getMarkdown, getOutdatedKinds } = await createFixture();
  const { note, todos } = getView();
  await editTodo(database, note, todos[0], { text: 'Fetch the code', assignee: 'Bo', dueDate: null }, 2);
  expect(countMatches(getMarkdown(), 'Fetch the code')).toBe(4);
  expect(getMarkdown()).toContain('Bo: Fetch the code');
  expect(getOutdatedKinds()).toEqual(['skill']);
  await removeTodo(database, todos[0].id);
  expect(getMarkdown()).not.toMatch(/Anna|Fetch|Next steps|happens next/);
});
