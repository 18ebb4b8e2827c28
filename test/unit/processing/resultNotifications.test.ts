import { DEFAULT_PROCESSING_OPTIONS } from '@cuemark/domain';
import { PROCESSING_REQUESTS, startResultNotifications } from '../../../src/processing';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { buildNote } from '../../support/noteFixtures';
import { waitUntil } from '../../support/waitUntil';

const REQUEST = { id: 'note', requestId: 'request', options: DEFAULT_PROCESSING_OPTIONS, failure: null };
const JOB = {
  ...REQUEST,
  stage: 'analyzing',
  durationMs: 1,
  spanCount: 0,
  completedSpanIndexes: [],
  retryCount: 0,
  updatedAt: 1,
};

async function startRequest() {
  const database = await createTestDatabase({ ownerId: 'user' });
  await storePulledRecords(database, 'notes', [
    buildNote({ id: 'note', ownerId: 'user', title: 'Kickoff', scenario: 'memo', createdAt: 1 }),
  ]);
  const unsubscribe = jest.fn();
  const watchDocument = jest.fn((_path, _listener) => unsubscribe);
  const showNow = jest.fn();
  startResultNotifications({
    database,
    documents: { watchDocument },
    reminders: { getPermission: async () => 'granted', showNow },
  });
  const storeRequest = (fields: object) =>
    database.runTransaction((transaction) =>
      transaction.setLocal(PROCESSING_REQUESTS, { ...REQUEST, isAutomatic: true, ...fields }),
    );
  await storeRequest({ status: 'uploading' });
  return {
    database,
    unsubscribe,
    storeRequest,
    emitJob: (fields: object) =>
      watchDocument.mock.lastCall[1].onDocuments([{ data: { ...JOB, ...fields } }]),
    async readNotifications() {
      await waitUntil(() => showNow.mock.calls.length > 0);
      return showNow.mock.calls.flat();
    },
  };
}

test("the end of the request's own job posts one notification, without waiting for sync", async () => {
  const { emitJob, readNotifications } = await startRequest();
  emitJob({ status: 'failed', requestId: 'earlier', failure: { code: 'no_speech', userMessage: '' } });
  for (const status of ['processing', 'processed', 'processed']) emitJob({ status });
  expect(await readNotifications()).toMatchObject([
    { title: 'Your notes are ready', body: 'Kickoff', target: { noteId: 'note' } },
  ]);
});

test('a refused request posts its reason', async () => {
  const { storeRequest, readNotifications } = await startRequest();
  await storeRequest({
    status: 'failed',
    failure: { code: 'insufficient_minutes', userMessage: 'No minutes' },
  });
  expect(await readNotifications()).toMatchObject([{ body: 'Kickoff: No minutes' }]);
});

test('a cancelled request ends its listener', async () => {
  const { database, unsubscribe } = await startRequest();
  await database.runTransaction((transaction) => transaction.removeLocal(PROCESSING_REQUESTS, 'note'));
  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
