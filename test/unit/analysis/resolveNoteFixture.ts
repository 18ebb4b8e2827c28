import {
  createOutputSource,
  createOwnerLabelFinder,
  findOutput,
  getEditChecksum,
  resolveNote,
} from '@cuemark/domain';
import { reconcileTodos } from '../../../functions/src/engines/analysis/reconcileTodos';
import { correctSegment, saveOutputEdit } from '../../../src/analysis';
import { formatNoteMarkdown } from '../../../src/exporting';
import { createTestDatabase } from '../../support/createTestDatabase';
import { buildNote } from '../../support/noteFixtures';
import { createInput } from '../../support/transcripts';

export const { segments } = createInput(
  'meeting',
  [
    'Speaker 1: Parking is, um, tight in May.',
    'Speaker 2: Right, so we rent the warehouse.',
    "Speaker 2: I'll ring Anna about the keys.",
    'Speaker 1: Tickets are twelve euros.',
    'Speaker 10: Fine by me.',
  ].join('\n'),
);
export const createItem = (index: number, text: string, fields = {}) => ({
  text,
  startMs: segments[index].startMs,
  segmentIds: [segments[index].id],
  ...fields,
});
export const toNode = (item, ...children) => ({ ...item, text: item.text.replace(/\.$/, ''), children });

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

export async function createFixture({ hasSource = true } = {}) {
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
