import { createWorkspaceRecord, DAY_MS } from '@cuemark/domain';
import {
  getRemainingTrashDays,
  purgeExpiredNotes,
  removeTrashedNotes,
  trashNote,
  updateNote,
} from '../../../src/notes';
import { createTestDatabase } from '../../support/createTestDatabase';
import { storeNote, TEST_CLOCK } from '../../support/noteFixtures';

const getTimestamp = (dayOffset) => TEST_CLOCK.now() + dayOffset * DAY_MS;
const getDayRange = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function createTrashedNote(deletionTime = getTimestamp(0)) {
  const database = await createTestDatabase();
  await trashNote(database, await storeNote(database, { id: 'a' }), deletionTime);
  return { database, getNote: () => database.getTable('notes').get('a') };
}

test.each([
  ['before 30 days', [28, 29.9], true],
  ['after a clock that was briefly ahead', [400, 400.1, 2, 402, 3], true],
  ['for 29 days on a clock that is a year ahead', getDayRange(400, 429), true],
  ['for 29 days on a clock that is a month ahead', [0, ...getDayRange(31, 60)], true],
  ['for 30 days on a clock that is a year ahead', getDayRange(400, 430), false],
  ['daily for 31 days', getDayRange(1, 31), false],
  ['weekly for 42 days', [7, 14, 21, 28, 35, 42], false],
  ['daily after a clock that was ahead is corrected', [400, ...getDayRange(1, 31)], false],
])('checks %s', async (_description, dayOffsets, isKept) => {
  const { database, getNote } = await createTrashedNote();
  for (const dayOffset of dayOffsets) await purgeExpiredNotes(database, getTimestamp(dayOffset));

  expect(getNote() !== undefined).toBe(isKept);
});

test('a clock that was reset at deletion counts from the last edit', async () => {
  const { getNote } = await createTrashedNote(0);

  expect([-9, 1, 40].map((dayOffset) => getRemainingTrashDays(getNote(), getTimestamp(dayOffset)))).toEqual([
    30, 29, 0,
  ]);
});

test('permanent removal takes the child records, and skips a restored note', async () => {
  const { database, getNote } = await createTrashedNote();
  const record = createWorkspaceRecord('c', { userId: database.ownerId, orgId: null }, 1);
  await database.runTransaction((transaction) =>
    transaction.create('corrections', { ...record, noteId: 'a', segmentId: 's0', text: 'x', speaker: null }),
  );
  await updateNote(database, 'a', { deletedAt: null });
  await removeTrashedNotes(database, ['a']);
  expect(getNote()).toBeDefined();

  await trashNote(database, getNote(), getTimestamp(0));
  await removeTrashedNotes(database, ['a']);
  expect([getNote(), database.getTable('corrections').get('c')]).toEqual([undefined, undefined]);
});
