import { transcriptSegmentSchema } from '@cuemark/domain';
import fc from 'fast-check';
import { formatTranscriptSrt, formatTranscriptVtt } from '../../../src/exporting';
import { parseSubtitles } from '../../../src/importing/parseSubtitles';

const createSrt = (...payloads: string[]) =>
  payloads
    .map((payload, index) => `${index + 1}\n00:00:0${index},000 --> 00:00:0${index},900\n${payload}\n`)
    .join('\n');
const listLines = (text: string) => parseSubtitles(text).map(({ speaker, text }) => `${speaker}|${text}`);

const SRT = createSrt('Ana Ruiz: We launch in\n2027.', 'Omar: <i>Agreed.</i>');

test.each([
  ['clean', SRT],
  ['with CRLF', SRT.replace(/\n/g, '\r\n')],
  ['without blank lines', SRT.replace(/\n\n/g, '\n')],
  ['with a blank line after each line', SRT.replace(/\n/g, '\n\n')],
  ['with decimal points and short times', SRT.replace(/00:00:(\d\d),(\d)00/g, '0:$1.$2')],
  [
    'as WebVTT',
    'WEBVTT\n\nNOTE a\n\na/1\n00:00.000 --> 00:00.900 align:start\n<v.loud Ana Ruiz>We launch in 2027.</v>\n\nNOTE b\nc\n\na/2\n00:01.000 --> 00:01.900\n<v Omar>Agreed.',
  ],
])('reads subtitles %s', (_variant, text) => {
  expect(parseSubtitles(text).map((segment) => transcriptSegmentSchema.parse(segment))).toMatchObject([
    { speaker: 'Ana Ruiz', startMs: 0, endMs: 900, text: 'We launch in 2027.' },
    { speaker: 'Omar', startMs: 1000, endMs: 1900, text: 'Agreed.' },
  ]);
});

test('joins the cues of a sentence, and keeps a number or a single prefix as text', () => {
  expect(listLines(createSrt('The price is', '450', 'euros.', 'Step one: sign.'))).toEqual([
    'Speaker 1|The price is 450 euros.',
    'Speaker 1|Step one: sign.',
  ]);
});

test('reads scrolling captions once', () => {
  const text = createSrt(
    'we<00:00:00.300><c> agree</c>',
    'we agree',
    'we agree\non<00:00:02.300><c> March</c>',
  );
  expect(listLines(text)).toEqual(['Speaker 1|we agree on March']);
});

test.each([['WEBVTT\n'], [`${SRT}\n3\n00:00:03,000 --> 00:`]])('refuses the damaged file %j', (text) => {
  expect(() => parseSubtitles(text)).toThrow(expect.objectContaining({ code: 'import_damaged' }));
});

test('any text and speaker survive a round trip through WebVTT', () => {
  const unit = fc.constantFrom('a', '预', '<b>', '<v X>', '&amp;', '-->', '>', '7', 'NOTE');
  const text = fc.string({ unit, minLength: 1 }).map((value) => `${value}.`);
  const property = fc.property(text, text, (first, second) => {
    const segments = [
      { speaker: first, startMs: 0, endMs: 999, text: second },
      { speaker: 'Omar', startMs: 3_600_001, endMs: 3_700_000, text: first },
    ];
    expect(parseSubtitles(formatTranscriptVtt(segments))).toMatchObject(segments);
  });
  fc.assert(property, { seed: 1 });
});

test('SRT output has no tag that a player would apply', () => {
  expect(
    formatTranscriptSrt([{ speaker: 'A', startMs: 0, endMs: 1, text: '<b>x</b> {\\an8} 1 < 2' }]),
  ).toContain('‹b>x‹/b> ｛\\an8} 1 < 2');
});
