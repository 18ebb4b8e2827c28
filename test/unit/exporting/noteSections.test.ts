import { formatPlainText } from '../../../src/documents';
import { createNoteModel, getDefaultSectionIds, listNoteSections } from '../../../src/exporting';
import { buildNote, buildResolvedNote, buildSegments } from '../../support/noteFixtures';

function formatDefaultText(records) {
  const resolvedNote = buildResolvedNote(records);
  const sections = listNoteSections(resolvedNote);
  const defaultIds = getDefaultSectionIds(sections);
  const model = createNoteModel(
    resolvedNote,
    sections.filter(({ id }) => defaultIds.includes(id)),
  );
  return formatPlainText(model).split(/\n+/).slice(0, -1);
}

test('minutes have the date, attendees, owners and due dates, each item once, and no typed notes', () => {
  const originalSegments = buildSegments(['Rents are rising.', 'We launch in March.', 'Call the bank.']);
  originalSegments[2].speaker = 'Speaker 2';
  const [point, decision, todo] = originalSegments.map(({ id, text, startMs }) => ({
    text,
    startMs,
    segmentIds: [id],
  }));
  const sections = [
    {
      heading: 'Key points',
      items: [
        { ...point, isDoubtful: true },
        { ...point, text: 'we launch in March' },
      ],
    },
    { heading: 'Decisions', items: [decision] },
    { heading: 'Next steps', items: [todo] },
    { heading: 'Names', items: [{ ...point, text: 'Omar' }] },
  ];

  expect(
    formatDefaultText({
      note: buildNote({
        title: 'Launch',
        body: 'Private remark',
        speakerNames: { 'Speaker 1': 'Ana', 'Speaker 2': 'Omar' },
      }),
      originalSegments,
      originalOutputs: [
        { kind: 'summary', content: { overview: 'About the launch.', sections } },
        { kind: 'decisions', content: { decisions: [decision] } },
      ],
      todos: [{ ...todo, id: 'todo', done: false, assignee: 'Speaker 2', dueDate: '2027-01-15' }],
    }),
  ).toEqual([
    'Launch',
    'Date: Thursday 7 January 2027',
    'Attendees: Ana, Omar',
    'Summary',
    'About the launch.',
    'Key points',
    '• Rents are rising. (Check this)',
    'Decisions',
    '• We launch in March.',
    'To-dos',
    '☐ Call the bank. (Omar · Due Fri 15 Jan 2027)',
  ]);
});

test('a typed note keeps its lists, tasks, tables, links and arithmetic', () => {
  const body =
    '# Plan\n3. 3*4 at [the shop](https://example.com)\n   - [x] ~~Monday~~ Tuesday\n\n|A|B|\n|-|-|\n|1|2|';
  expect(formatDefaultText({ note: buildNote({ title: 'Memo', body }) }).slice(2)).toEqual([
    'Plan',
    '3. 3*4 at the shop (https://example.com)',
    '  ☑ [crossed out: Monday] Tuesday',
    'A: 1',
    'B: 2',
  ]);
});
