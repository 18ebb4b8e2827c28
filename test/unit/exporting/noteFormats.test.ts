import fc from 'fast-check';
import { Lexer } from 'marked';
import { formatNoteMarkdown, formatOutputMarkdown, formatTranscriptSrt } from '../../../src/exporting';
import { escapeMarkdown } from '../../../src/exporting/markdownSyntax';
import { buildNote, buildResolvedNote, buildSegments } from '../../support/noteFixtures';

test('a note exports its details, text, outputs, edited to-dos and transcript', () => {
  const markdown = formatNoteMarkdown(
    buildResolvedNote({
      note: buildNote({
        title: 'Flat #4',
        body: '**Mine**',
        tags: ['sale'],
        speakerNames: { 'Speaker 1': 'Ana' },
      }),
      originalOutputs: [
        { kind: 'todos', content: { todos: [{ text: 'Superseded', startMs: 0, segmentIds: [] }] } },
        { kind: 'chapters', content: { chapters: [] } },
        {
          kind: 'decisions',
          content: { decisions: [{ text: 'Offer 300k', startMs: 65_000, segmentIds: [] }] },
        },
      ],
      todos: [{ text: 'Call', startMs: 0, done: true, assignee: 'Speaker 1', dueDate: '2027-01-09' }],
      originalSegments: buildSegments(['It is <b> 2*3']),
    }),
  );

  expect(markdown.split('\n\n')).toEqual([
    '# Flat \\#4',
    '- Date: 2027-01-07\n- Type: Meeting\n- Tags: sale',
    '## Notes',
    '**Mine**',
    '## Decisions',
    '- Offer 300k (1:05)',
    '## To-dos',
    '- [x] Call (0:00) · Ana · due 2027-01-09',
    '## Transcript',
    '**Ana** (0:00): It is \\<b\\> 2\\*3\n',
  ]);
});

test('a pipe or a line break in a cell keeps the shape of a table', () => {
  const content = {
    format: 'table',
    skillName: 'Risks',
    columns: ['A', 'B'],
    rows: [{ cells: ['x | y', 'one\ntwo'] }],
  };
  const table = Lexer.lex(formatOutputMarkdown({ kind: 'skill', content })).at(-1);

  expect(table.rows.map((cells) => cells.map(({ text }) => text))).toEqual([['x | y', 'one two']]);
});

test('escaped text parses back to itself', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a1 .)(*_`[]<>#-+=|~\\!&;\n'), maxLength: 20 });
  fc.assert(
    fc.property(text, (source) => {
      const spans = Lexer.lex(escapeMarkdown(source)).flatMap((block) =>
        block.type === 'paragraph' ? block.tokens : [block],
      );
      expect(spans.filter(({ type }) => type !== 'text' && type !== 'escape')).toEqual([]);
      expect(spans.map((span) => span.text).join('')).toBe(source.replace(/\s+/g, ' ').trim());
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('SRT cues are numbered, timed and kept to one block each', () => {
  const segments = buildSegments(['Hello\n\nthere --> now', 'Bye', ' '], 3_600_007);

  expect(formatTranscriptSrt(segments)).toBe(
    '1\n00:00:00,000 --> 01:00:00,007\nSpeaker 1: Hello there → now\n\n2\n01:00:00,007 --> 02:00:00,014\nSpeaker 2: Bye\n\n',
  );
});
