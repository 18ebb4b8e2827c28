import {
  createOutputSource,
  createOwnerLabelFinder,
  findOutput,
  getEditChecksum,
  resolveNote,
  UNTITLED,
} from '@cuemark/domain';
import { reconcileTodos } from '../../../functions/src/engines/analysis/reconcileTodos';
import { createNotePassages } from '../../../functions/src/engines/answering/retrieval/passages';
import {
  addTodo,
  correctSegment,
  editTodo,
  removeTodo,
  renameSpeaker,
  resetSpeakerName,
  saveOutputEdit,
  setTodoDone,
} from '../../../src/analysis';
import { formatNoteMarkdown } from '../../../src/exporting';
import { updateNote } from '../../../src/notes';
import { createTestDatabase } from '../../support/createTestDatabase';
import { buildNote, buildResolvedNote } from '../../support/noteFixtures';
import { createInput } from '../../support/transcripts';

const { segments } = createInput(
  'meeting',
  [
    'Speaker 1: Parking is, um, tight in May.',
    'Speaker 2: Right, so we rent the warehouse.',
    "Speaker 2: I'll ring Anna about the keys.",
    'Speaker 1: Tickets are twelve euros.',
    'Speaker 10: Fine by me.',
  ].join('\n'),
);
const createItem = (index: number, text: string, fields = {}) => ({
  text,
  startMs: segments[index].startMs,
  segmentIds: [segments[index].id],
  ...fields,
});
const toNode = (item, ...children) => ({ ...item, text: item.text.replace(/\.$/, ''), children });

/** Every line is repeated in other outputs, as release 1.0 wrote them. */
function buildOutputs(speakers: string[], wording = {}) {
  const texts = {
    point: 'Parking is tight in May.',
    decision: 'Rent the warehouse.',
    todo: 'Ring Anna about the keys.',
    ...wording,
  };
  const [point, decision, todo] = [
    createItem(0, texts.point),
    createItem(1, texts.decision),
    createItem(2, texts.todo),
  ];
  const price = createItem(3, 'Tickets are twelve euros.');
  const [venue, tickets] = [createItem(0, 'Venue'), createItem(3, 'Prices')];
  const createViewpoint = (speaker: string) => ({
    speaker,
    startMs: segments[speakers.indexOf(speaker)].startMs,
    positions: speaker === speakers[1] ? [createItem(1, 'Prefers renting')] : [],
    agreements: [],
    concerns: [],
  });
  const contentByKind = {
    summary: {
      overview: `${speakers[0]} and ${speakers[4]} plan a fair.`,
      sections: [
        { heading: 'Key points', items: [point, price] },
        { heading: 'Decisions', items: [decision] },
        { heading: 'Next steps', items: [todo] },
      ],
    },
    decisions: { decisions: [{ ...decision, speaker: speakers[1] }] },
    todos: { todos: [{ ...todo, owner: speakers[2], dueDate: null }] },
    chapters: {
      chapters: [
        {
          ...venue,
          summary: `${point.text} ${decision.text} ${speakers[0]} agrees.`,
          endMs: segments[2].endMs,
        },
        { ...tickets, summary: '', endMs: segments[4].endMs },
      ],
    },
    recap: {
      headline: '',
      sections: [
        { heading: 'What was decided', items: [decision] },
        { heading: 'What was covered', items: [createItem(0, `Venue: ${point.text}`)] },
        { heading: 'What happens next', items: [createItem(2, `${speakers[2]}: ${todo.text}`)] },
      ],
    },
    mindmap: {
      root: toNode(
        createItem(0, 'Fair'),
        toNode(venue, toNode(point), toNode(createItem(1, 'Warehouse'))),
        toNode(createItem(2, 'Next steps'), toNode(todo)),
      ),
    },
    speakers: { speakers: [...new Set(speakers)].map(createViewpoint) },
    comic: { title: 'Fair', panels: [createItem(3, 'Twelve!', { speaker: speakers[3], caption: '' })] },
    skill: {
      skillName: 'Prices',
      format: 'table',
      columns: ['Who', 'What'],
      rows: [createItem(3, `${speakers[3]}: twelve`, { cells: [speakers[3], 'twelve'] })],
    },
  };
  return Object.entries(contentByKind).map(([kind, content]) => ({ kind, content, items: [], createdAt: 1 }));
}

async function createFixture({ hasSource = true } = {}) {
  const database = await createTestDatabase();
  const noteId = 'note';
  await database.runTransaction((transaction) =>
    transaction.create('notes', buildNote({ id: noteId, ownerId: database.ownerId, createdAt: 1 })),
  );
  let originalOutputs = [];
  const getRecords = () => ({
    note: database.getTable('notes').get(noteId),
    originalSegments: segments,
    originalOutputs,
    corrections: database.getTable('corrections').getAll(),
    edits: database.getTable('outputEdits').getAll(),
    todos: database.getTable('todos').getAll(),
  });
  const getView = () => resolveNote(getRecords());

  async function generateOutputs(wording = {}) {
    const records = getRecords();
    const { note, corrections, todos } = records;
    const outputs = buildOutputs(
      getView().segments.map(({ speaker }) => speaker),
      wording,
    );
    const findLabel = createOwnerLabelFinder(records);
    const { writtenTodos } = reconcileTodos(
      note,
      todos,
      findOutput(outputs, 'todos').content.todos.map((item) => ({
        ...item,
        owner: findLabel(item.owner, item),
      })),
      1,
      findOutput(originalOutputs, 'todos')?.content.todos,
      corrections.map(({ segmentId }) => segmentId),
    );
    await database.runTransaction((transaction) => {
      for (const todo of writtenTodos)
        if (todos.some(({ id }) => id === todo.id))
          transaction.update('todos', todo.id, { text: todo.text, assignee: todo.assignee });
        else transaction.create('todos', todo);
    });
    const source = createOutputSource(note, corrections);
    const editChecksum = getEditChecksum(records.edits, getRecords().todos);
    originalOutputs = outputs.map((output) =>
      hasSource
        ? { ...output, source: output.kind === 'skill' ? { ...source, editChecksum } : source }
        : output,
    );
  }
  await generateOutputs();

  return {
    database,
    getRecords,
    getView,
    generateOutputs,
    /** Every output, without the transcript. */
    getMarkdown: () => formatNoteMarkdown(getView()).split('## Transcript')[0],
    getOutdatedKinds: () => getView().outputs.flatMap(({ kind, isOutdated }) => (isOutdated ? kind : [])),
    saveEdit: (target, text: string, isDeleted = false) =>
      saveOutputEdit(database, getView().note, target, { text, isDeleted }, 2),
    changeSegment: (index: number, changes) =>
      correctSegment(database, getView(), getView().segments[index], changes, 2),
  };
}

const countMatches = (text: string, part: string) => text.split(part).length - 1;
const createTarget = (kind: string, index: number, heading = '') => ({
  kind,
  originalText: null,
  startMs: segments[index].startMs,
  heading,
});

describe('edits', () => {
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
    expect(
      resolveNote(records).summary.sections.map(({ heading, items }) => [heading, items.length]),
    ).toEqual([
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
});

describe.each([true, false])('with hasSource %s', (hasSource) => {
  test('a rename reaches every output and outdates none, but changes no spoken word', async () => {
    const { database, getView, getMarkdown, getOutdatedKinds, generateOutputs } = await createFixture({
      hasSource,
    });
    await renameSpeaker(database, getView(), 'Speaker 1', 'May');
    expect(getMarkdown()).not.toMatch(/Speaker 1\b/);
    expect(getView().summary.overview).toBe('May and Speaker 10 plan a fair.');
    await generateOutputs();
    await renameSpeaker(database, getView(), 'May', 'Mae $&');
    expect(findOutput(getView().outputs, 'skill').content.rows[0].cells).toEqual(['Mae $&', 'twelve']);
    expect(findOutput(getView().outputs, 'comic').content.panels[0].speaker).toBe('Mae $&');
    expect(getMarkdown()).toContain('tight in May');
    expect(getOutdatedKinds()).toEqual([]);
  });

  test('a reassigned line takes its decision, to-do, position and talk share along', async () => {
    const { getView, getMarkdown, changeSegment } = await createFixture({ hasSource });
    await changeSegment(1, { speaker: 'Speaker 1' });
    await changeSegment(2, { speaker: 'Speaker 10' });
    const { decisions, todos, outputs } = getView();
    expect([decisions[0].speaker, todos[0].assignee]).toEqual(['Speaker 1', 'Speaker 10']);
    expect(findOutput(outputs, 'speakers').content.speakers).toMatchObject([
      { speaker: 'Speaker 1', talkShare: 0.6, positions: [{ text: 'Prefers renting' }] },
      { speaker: 'Speaker 10', talkShare: 0.4, positions: [] },
    ]);
    expect(getMarkdown()).toMatch(/Speaker 10: Ring Anna[^]*60% of speaking time[^]*40% of speaking time/);
  });

  test('a correction marks the lines that cite it, and a ticked to-do', async () => {
    const { database, getView, getMarkdown, getOutdatedKinds, changeSegment } = await createFixture({
      hasSource,
    });
    await setTodoDone(database, getView().todos[0].id, true);
    expect(getOutdatedKinds()).toEqual([]);
    await changeSegment(2, { text: "I'll ring Hannah about the keys." });
    expect(getOutdatedKinds()).toEqual(expect.arrayContaining(['summary', 'skill', 'comic']));
    expect(getView().todos).toMatchObject([{ done: true, isOutdated: true }]);
    expect(getMarkdown().match(/Anna.*Out of date/g)).toHaveLength(4);
    expect(getMarkdown()).not.toMatch(/warehouse.*Out of date/);
    await changeSegment(2, { text: segments[2].text });
    expect(getOutdatedKinds()).toEqual([]);
  });
});

test('regeneration rewords a ticked to-do whose line was corrected, and keeps the tick', async () => {
  const { database, getView, getOutdatedKinds, changeSegment, generateOutputs } = await createFixture();
  await setTodoDone(database, getView().todos[0].id, true);
  await changeSegment(2, { text: "I'll ring Hannah about the lease." });
  await generateOutputs({ todo: 'Ring Hannah about the lease.' });
  expect(getView().todos).toMatchObject([
    { text: 'Ring Hannah about the lease.', done: true, isOutdated: false },
  ]);
  expect(getOutdatedKinds()).toEqual([]);
});

test('a change of Type outdates the outputs until it is reverted', async () => {
  const { database, getOutdatedKinds } = await createFixture();
  await updateNote(database, 'note', { scenario: 'lecture' });
  expect(getOutdatedKinds()).toEqual(expect.arrayContaining(['summary', 'skill', 'comic']));
  await updateNote(database, 'note', { scenario: 'meeting' });
  expect(getOutdatedKinds()).toEqual([]);
});

test.each(['Speaker 1', 'Ann'])(
  'undoing a merge into %s restores the owners of regenerated lines',
  async (name) => {
    const { database, getView, generateOutputs } = await createFixture();
    await renameSpeaker(database, getView(), 'Speaker 1', name);
    await renameSpeaker(database, getView(), 'Speaker 2', name);
    await generateOutputs();
    expect(getView().todos[0].assignee).toBe(name);
    await resetSpeakerName(database, getView(), name);
    expect([getView().todos[0].assignee, getView().decisions[0].speaker]).toEqual(['Speaker 2', 'Speaker 2']);
  },
);

test.each([
  [UNTITLED, 'Site meeting', 'Site meeting'],
  [UNTITLED, '', UNTITLED],
  ['Fair', 'REC0012', 'Fair'],
])('a mind map and a comic titled %j in a note titled %j show %j', (title, noteTitle, expectedTitle) => {
  const { outputs } = buildResolvedNote({
    note: buildNote({ title: noteTitle }),
    originalSegments: segments,
    originalOutputs: [
      { kind: 'mindmap', content: { root: toNode(createItem(0, title)) }, items: [] },
      { kind: 'comic', content: { title, panels: [] }, items: [] },
    ],
  });
  expect(outputs).toMatchObject([
    { content: { root: { text: expectedTitle } } },
    { content: { title: expectedTitle } },
  ]);
});
