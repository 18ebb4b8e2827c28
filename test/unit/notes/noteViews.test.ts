import {
  buildTimeline,
  EMPTY_NOTE_FILTER,
  filterNotes,
  findActiveRowIndex,
  listLibraryNotes,
  listTags,
  listTimelineEvents,
  toggleInlineMark,
  toggleLinePrefix,
} from '../../../src/notes';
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

test('the timeline orders events after their segment, and only segments become active', () => {
  const events = listTimelineEvents(
    [{ id: 'marker', atMs: 5000 }],
    [
      { id: 'photo', atMs: 200 },
      { id: 'document', atMs: null },
    ],
  );
  const rows = buildTimeline(buildSegments(['a', 'b', 'c']), events);

  expect(rows.map(({ key }) => key)).toEqual(['s0', 'photo', 's1', 'marker', 's2']);
  expect(rows.flatMap(({ speakerIndex }) => speakerIndex ?? [])).toEqual([0, 1, 0]);
  expect([-1, 0, 4999, 5000, 99_000].map((positionMs) => findActiveRowIndex(rows, positionMs))).toEqual([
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
