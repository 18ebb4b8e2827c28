import { getMarkdownParser, MAX_NOTE_BODY_LENGTH, stripMarkdown } from '@cuemark/domain';
import fc from 'fast-check';
import { marked } from 'marked';
import {
  escapeOperators,
  getBodyPreview,
  getLeadingPages,
  parseMarkdown,
  toggleTask,
} from '../../../src/notes';

/** Every block, item, cell and span of a parse result. */
function listNodes(value): any[] {
  if (typeof value !== 'object' || value === null) return [];
  return [...(Array.isArray(value) ? [] : [value]), ...Object.values(value).flatMap(listNodes)];
}

const renderText = (markdown: string) =>
  listNodes(parseMarkdown(markdown))
    .map(({ text = '' }) => text)
    .join('');

test.each([
  'Bedroom 3*4 m, kitchen 2*3 m',
  '300~400k, in 2~3 months',
  '300~~400k, in 2~~3 months',
  'About ~300k or 400k~',
  'Tiles 12*250',
  '3m*4m and 5m*2m, 3 *4 and 2* 3',
  '(2+3)*4 and 12*(3+1), 10%*$5',
  '2**8 or 2**10',
  '长*宽*高',
  'A 5* hotel, file_name_2',
  '>300k only',
])('%s reads as typed in the note, the preview, a passage and an export', (text) => {
  expect([renderText(text), getBodyPreview(text), stripMarkdown(text)]).toEqual([text, text, text]);
  expect(marked.parse(escapeOperators(text))).toBe(`<p>${text.replace('>', '&gt;')}</p>\n`);
});

test.each(['[Anna]: yes', '<b>R&amp;D</b>', '[open](javascript:alert(1))', 'https://example.com/_a_/%20'])(
  '%s reads as typed in the note and the preview',
  (text) => expect([renderText(text), getBodyPreview(text)]).toEqual([text, text]),
);

test('formatting around and beside operators applies', () => {
  const markdown =
    '**3*4 m** (*soon*) ~~old~~ `2*3` [site](https://example.com) www.example.com ![](https://example.com/a.png)';
  expect(parseMarkdown(markdown)[0].spans.filter(({ text }) => /\w/.test(text))).toMatchObject([
    { text: '3*4 m', isBold: true, isItalic: false },
    { text: 'soon', isBold: false, isItalic: true },
    { text: 'old', isStruck: true },
    { text: '2*3', isCode: true, url: null },
    { text: 'site', url: 'https://example.com' },
    { text: 'www.example.com', url: 'http://www.example.com' },
    { text: 'https://example.com/a.png', url: 'https://example.com/a.png' },
  ]);
});

test('an export leaves code, URLs and emphasis unchanged', () => {
  const markdown = '`3*4` https://example.com/~ann ~~old~~ *new*\n```\n2*3\n```\n';
  expect(escapeOperators(markdown)).toBe(markdown);
});

test('the preview drops Markdown marks and keeps other symbols', () => {
  expect(
    getBodyPreview('## Plan\n- [x] **Buy** 2 * 3 _tiles_\n---\n> [a](https://example.com)\n2027. Move'),
  ).toBe('Plan · Buy 2 * 3 tiles · a · 2027. Move');
});

test.each(['\n', '\r\n', '\r'])('toggleTask changes only the tapped item, with line ending %j', (lineEnd) => {
  const createText = (box: string) =>
    ['```', '- [ ] call', '```', '- [ ] call', `  - ${box} call [ ]`].join(lineEnd);
  const tasks = listNodes(parseMarkdown(createText('[ ]'))).filter((node) => 'isChecked' in node);
  expect(tasks).toMatchObject([{ label: 'call' }, { label: 'call [ ]' }]);
  expect(toggleTask(createText('[ ]'), tasks[1])).toBe(createText('[x]'));
});

describe('bounded work', () => {
  const createTable = (columnCount: number, rowCount: number) =>
    `${'|a'.repeat(columnCount)}\n${'|-'.repeat(columnCount)}\n${'b\n'.repeat(rowCount)}\n`;
  const repeatToLength = (unit: string, length: number) =>
    unit.repeat(Math.ceil(length / unit.length)).slice(0, length);
  const FRAGMENTS = [
    ...'*_~`[]()!<>|-#\\:.@ a1\n',
    '**',
    '~~',
    '- ',
    '> ',
    '](',
    'http://',
    'www.',
    '\n\n',
    '    ',
  ];
  const unitArbitrary = fc.oneof(
    {
      weight: 5,
      arbitrary: fc
        .array(fc.constantFrom(...FRAGMENTS), { minLength: 1, maxLength: 4 })
        .map((parts) => parts.join('')),
    },
    {
      weight: 1,
      arbitrary: fc
        .tuple(fc.integer({ min: 1, max: 1500 }), fc.nat(3000))
        .map((sizes) => createTable(...sizes)),
    },
  );
  const examples = ['*', '*a ', '>', '[', createTable(1500, 3000), createTable(30, 3000)].map((unit) => [
    unit,
  ]);

  test('a table of 1,500 columns and text below 10,000 quotes are shown as typed', () => {
    expect(parseMarkdown(createTable(2, 1))).toMatchObject([
      {
        kind: 'table',
        rows: [
          [{}, {}],
          [{}, {}],
        ],
      },
    ]);
    for (const markdown of [createTable(1500, 3000), `${'>'.repeat(10_000)} deep`])
      expect(renderText(markdown).replaceAll('\n', '')).toBe(markdown.replaceAll('\n', ''));
  });

  test('the first page of any body has a bounded length, and a node count that is linear in it', () => {
    const property = fc.property(unitArbitrary, (unit) => {
      const page = getLeadingPages(`${repeatToLength(unit, MAX_NOTE_BODY_LENGTH)}a`, 1);
      expect(page.length).toBeLessThanOrEqual(24_000);
      expect(listNodes(parseMarkdown(page)).length).toBeLessThan(2 * page.length);
    });
    fc.assert(property, { seed: 16, numRuns: 40, examples });
  });

  /** markdown-it reads its input with `charCodeAt`. A Jest spy would store every call. */
  function countCharacterReads(readInput: () => unknown): number {
    const { charCodeAt } = String.prototype;
    let readCount = 0;
    Object.assign(String.prototype, {
      charCodeAt(index: number) {
        readCount++;
        return charCodeAt.call(this, index);
      },
    });
    try {
      readInput();
    } finally {
      Object.assign(String.prototype, { charCodeAt });
    }
    return readCount;
  }

  // Quadratic work would read each character thousands of times at this length.
  test('every reader reads each character a bounded number of times', () => {
    expect(countCharacterReads(() => parseMarkdown('*a*'))).toBeGreaterThan(0);
    const property = fc.property(unitArbitrary, (unit) => {
      const markdown = `${repeatToLength(unit, 24_000)}a`;
      for (const readMarkdown of [parseMarkdown, stripMarkdown, escapeOperators])
        expect(countCharacterReads(() => readMarkdown(markdown)) / markdown.length).toBeLessThan(200);
    });
    fc.assert(property, { seed: 16, numRuns: 40, examples, endOnFailure: true });
  });
});

test('stripMarkdown gives the text of a parse of the whole line', () => {
  const wordArbitrary = fc.constantFrom(
    ...'a b é 长 3 4 $5 : . , - ( ) < > ! ~ * _ ` \\ [ ] a.com http://a.com http://a.com/'.split(' '),
    'a b',
    ' ',
    '\u00a0',
  );
  const marks = [
    ...['', '*', '**', '_', '~~', '`'].map((mark) => [mark, mark]),
    ['[', '](https://a.com/b_c)'],
  ];
  const spanArbitrary = fc
    .tuple(
      fc.constantFrom(...marks),
      fc.string({ unit: wordArbitrary, minLength: 1, maxLength: 5 }),
      fc.constantFrom(' ', ' ', '. ', ''),
    )
    .map(([[opening, closing], text, separator]) => opening + text + closing + separator);
  fc.assert(
    fc.property(fc.array(spanArbitrary, { maxLength: 3 }), (spans) => {
      const line = `2 ${spans.join('')}1`;
      const [{ children }] = getMarkdownParser().parseInline(line, {});
      expect(stripMarkdown(line)).toBe(children.map(({ content }) => content).join(''));
    }),
    { seed: 1, numRuns: 3000 },
  );
});
