import { parseSearchQuery, tokenizeText, toTerm } from '@cuemark/domain';
import fc from 'fast-check';
import {
  buildTimeline,
  EMPTY_NOTE_FILTER,
  filterNotes,
  listLibraryNotes,
  listTags,
  listTimelineEvents,
  locateText,
  toggleInlineMark,
  toggleLinePrefix,
} from '../../../src/notes';
import { findPhrase } from '../../../src/search';
import { buildNote, buildSegments } from '../../support/noteFixtures';

const getIds = (notes) => notes.map(({ id }) => id);

test("lists private notes with the selected organisation's, newest first, and filters them", () => {
  const notes = listLibraryNotes(
    [
      buildNote({ id: 'private', createdAt: 1, tags: ['Café', 'zoning'], scenario: 'lecture' }),
      buildNote({ id: 'shared', createdAt: 2, workspace: 'org', orgId: 'selected', tags: ['cafe'] }),
      buildNote({ id: 'otherOrganization', workspace: 'org', orgId: 'other' }),
      buildNote({ id: 'trashed', deletedAt: 3 }),
    ],
    'selected',
  );
  const findIds = (filter) => getIds(filterNotes(notes, { ...EMPTY_NOTE_FILTER, ...filter }));

  expect(findIds({ tag: 'CAFE' })).toEqual(['shared', 'private']);
  expect(findIds({ workspace: 'org' })).toEqual(['shared']);
  expect(findIds({ scenario: 'lecture' })).toEqual(['private']);
  expect(listTags(notes)).toEqual(['Café', 'zoning']);
});

test('the date filter includes both of its days, and combines with the client', () => {
  const notes = ['2027-01-06T23:59', '2027-01-07T00:00', '2027-01-08T23:59', '2027-01-09T00:00'].map(
    (time, index) =>
      buildNote({ id: `n${index}`, createdAt: new Date(time).getTime(), clientId: index < 2 ? 'ana' : null }),
  );
  const findIds = (filter) => getIds(filterNotes(notes, { ...EMPTY_NOTE_FILTER, ...filter }));

  expect(findIds({ startDate: '2027-01-07', endDate: '2027-01-08' })).toEqual(['n1', 'n2']);
  expect(findIds({ startDate: '2027-01-07', clientId: 'ana' })).toEqual(['n1']);
});

test.each([
  ['cafe', 'The Café, um, the CAFE opens', ['Café', 'CAFE']],
  ['the venue', 'the park or, uh, the venue, the other one', ['the venue']],
  ['300000', "it's $300,000 or so", ['300,000']],
  ['预算', '项目预算不够', ['预算']],
  ['park venue', 'the park or the venue', []],
])('find marks %j in %j', (query, text, expectedParts) => {
  const ranges = findPhrase({ text }, parseSearchQuery(query));
  expect(ranges.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex))).toEqual(expectedParts);
});

test("a speaker's turn is one paragraph, until it grows long or a chapter starts", () => {
  const texts = ['Ok.', `${'Well, '.repeat(70)}and`, 'that was it.', 'So.', 'Next.', 'Right.'];
  const segments = buildSegments(texts).map((segment) => ({ ...segment, speaker: 'Ana' }));
  const rows = buildTimeline(segments, [], [segments[0], segments[4]]);

  expect(rows.map((row) => row.segments?.length ?? row.kind)).toEqual(['chapter', 3, 1, 'chapter', 2]);
  expect(rows.flatMap(({ startsTurn }) => startsTurn ?? [])).toEqual([true, false, true]);
  expect(locateText(rows, segments[5].startMs, 1)).toEqual({ rowIndex: 4, fraction: 6 / 11 });
});

test('the timeline orders events after their segment, and only paragraphs are followed', () => {
  const events = listTimelineEvents(
    [{ id: 'marker', atMs: 5000 }],
    [
      { id: 'photo', atMs: 200 },
      { id: 'document', atMs: null },
    ],
  );
  const rows = buildTimeline(buildSegments(['a', 'b', 'c']), events, []);

  expect(rows.map(({ key }) => key)).toEqual(['s0', 'photo', 's1', 'marker', 's2']);
  expect(rows.flatMap(({ speakerIndex }) => speakerIndex ?? [])).toEqual([0, 1, 0]);
  expect([-1, 0, 4999, 5000, 99_000].map((positionMs) => locateText(rows, positionMs).rowIndex)).toEqual([
    -1, 0, 0, 2, 4,
  ]);
});

test('inline marks wrap the selection without its spaces, and toggle off', () => {
  const marked = toggleInlineMark({ text: 'a big deal', selection: { start: 2, end: 6 } }, '**');

  expect(marked).toEqual({ text: 'a **big** deal', selection: { start: 4, end: 7 } });
  expect(toggleInlineMark(marked, '**').text).toBe('a big deal');
});

test('line prefixes replace each other on every selected line, and toggle off', () => {
  const { text } = toggleLinePrefix({ text: 'a\n- b\nc\nd', selection: { start: 3, end: 7 } }, '- [ ] ');

  expect(text).toBe('a\n- [ ] b\n- [ ] c\nd');
  expect(toggleLinePrefix({ text, selection: { start: 2, end: 12 } }, '- [ ] ').text).toBe('a\nb\nc\nd');
});

test('findPhrase marks exactly the tokens that start with the term, wherever a word repeats', () => {
  const wordArbitrary = fc.constantFrom(
    'sun',
    'Süd',
    'a-side',
    "it's",
    '5',
    '55 500',
    '(5)',
    '5,',
    'so.',
    '',
    '\n',
  );
  const termLists = [['s'], ['su'], ['5'], ['555']];
  fc.assert(
    fc.property(fc.array(wordArbitrary), fc.constantFrom(...termLists), (words, terms) => {
      const text = words.join(' ');
      const expectedRanges = tokenizeText(text)
        .filter((token) => toTerm(token.text).startsWith(terms[0]))
        .map(({ startIndex, text: { length } }) => ({ startIndex, endIndex: startIndex + length }));
      const createMask = (ranges) =>
        [...text].map((_, index) =>
          ranges.some((range) => range.startIndex <= index && index < range.endIndex),
        );
      expect(createMask(findPhrase({ text }, terms))).toEqual(createMask(expectedRanges));
    }),
    { seed: 22, numRuns: 500 },
  );
});
