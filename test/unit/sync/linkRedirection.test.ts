import { MINUTE_MS } from '@cuemark/domain';
import { MERGED_CLIENTS } from '../../../src/sync';
import { startLinkRedirection } from '../../../src/sync/mergedClients';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { createSampleRecord } from '../../support/sampleRecords';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

/** "first" was merged into "second", and that into "kept", which is not on the device yet. */
async function createFixture() {
  const database = await createTestDatabase();
  await database.runTransaction((transaction) => {
    transaction.setLocal(MERGED_CLIENTS, { id: 'first', mergedInto: 'second' });
    transaction.setLocal(MERGED_CLIENTS, { id: 'second', mergedInto: 'kept' });
  });
  startLinkRedirection(database);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  return {
    runTransaction: jest.spyOn(database, 'runTransaction'),
    getClientId: () => database.getTable('notes').get('note').clientId,
    async pullRecord(name, fields: object) {
      const record = createSampleRecord(name, { userId: database.ownerId, orgId: null }, fields);
      await storePulledRecords(database, name, [record]);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
    },
  };
}

test('a change that involves no merged client starts no transaction', async () => {
  const { runTransaction, pullRecord } = await createFixture();
  await pullRecord('clients', { id: 'other' });
  await pullRecord('notes', { clientId: 'kept' });
  await pullRecord('tasks', { clientId: null });
  expect(runTransaction).not.toHaveBeenCalled();
});

test('a link follows successive merges once the kept client arrives', async () => {
  const { getClientId, pullRecord } = await createFixture();
  await pullRecord('notes', { id: 'note', clientId: 'first' });
  expect(getClientId()).toBe('first');
  await pullRecord('clients', { id: 'kept' });
  expect(getClientId()).toBe('kept');
});

test('a failed redirection is retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { runTransaction, getClientId, pullRecord } = await createFixture();
  await pullRecord('clients', { id: 'kept' });
  runTransaction.mockRejectedValueOnce(new Error('ENOSPC'));
  await pullRecord('notes', { id: 'note', clientId: 'first' });
  expect(getClientId()).toBe('kept');
});
