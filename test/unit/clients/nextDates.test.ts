import { DAY_MS, LOCAL_OWNER_ID } from '@cuemark/domain';
import { addFollowUp, removeFollowUp } from '../../../src/clients';
import { createTestClient, createTestFollowUp, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';
import { createTestDatabase } from '../../support/createTestDatabase';

const OVERDUE_DATE = '2027-01-02';

async function createFixture(nextFollowUpAt: string) {
  const database = await createTestDatabase({ ownerId: LOCAL_OWNER_ID });
  await database.runTransaction((transaction) =>
    transaction.create('clients', createTestClient({ id: 'client', nextFollowUpAt })),
  );
  return {
    logFollowUp: (fields: object) =>
      addFollowUp(database, TEST_WORKSPACE, createTestFollowUp(fields), TEST_NOW),
    deleteFollowUp: (id: string) => removeFollowUp(database, database.getTable('followUps').get(id)),
    getNextDate: () => database.getTable('clients').get('client').nextFollowUpAt,
  };
}

test("an old call's passed next date does not replace a planned one", async () => {
  const { logFollowUp, getNextDate } = await createFixture('2027-01-20');
  await logFollowUp({ at: Date.UTC(2026, 11, 1, 12), nextAt: '2026-12-08' });
  expect(getNextDate()).toBe('2027-01-20');
  await logFollowUp({ at: TEST_NOW - DAY_MS, nextAt: '2027-01-12' });
  expect(getNextDate()).toBe('2027-01-12');
});

test('a call without a reply leaves the date due until it names another', async () => {
  const { logFollowUp, getNextDate } = await createFixture(OVERDUE_DATE);
  await logFollowUp({ outcome: 'no_reply' });
  expect(getNextDate()).toBe(OVERDUE_DATE);
  await logFollowUp({ outcome: 'no_reply', nextAt: '2027-01-08' });
  expect(getNextDate()).toBe('2027-01-08');
});

test.each([null, '2027-01-14'])(
  'deleting a follow-up with nextAt %s restores the overdue date',
  async (nextAt) => {
    const { logFollowUp, deleteFollowUp, getNextDate } = await createFixture(OVERDUE_DATE);
    await logFollowUp({ id: 'call', nextAt });
    expect(getNextDate()).toBe(nextAt);
    await deleteFollowUp('call');
    expect(getNextDate()).toBe(OVERDUE_DATE);
  },
);

test('deleting a follow-up restores no date that a later one would have completed', async () => {
  const { logFollowUp, deleteFollowUp, getNextDate } = await createFixture(OVERDUE_DATE);
  await logFollowUp({ id: 'call', at: TEST_NOW - DAY_MS });
  await logFollowUp({});
  await deleteFollowUp('call');
  expect(getNextDate()).toBeNull();
});
