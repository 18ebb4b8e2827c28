import { HOUR_MS, MINUTE_MS } from '@cuemark/domain';
import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator, setLogLevel } from 'firebase/firestore/lite';
import { createFirebaseBackend, createFirebaseClients } from '../../../src/api/firebaseBackend';

// Runs the React Native builds of Auth and Firestore Lite against a mock of `fetch`.

const ID_TOKEN = 'header.payload.signature';
const fetchAuth = jest.fn();
const fetchFirestore = jest.fn();
const createResponse = (body: unknown, status = 200) => ({
  ok: status === 200,
  status,
  json: async () => body,
});
const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));
let clients: ReturnType<typeof createFirebaseClients>;

const queryNotes = () =>
  createFirebaseBackend(clients)
    .connect('ana')
    .documents.queryDocuments({ collectionPath: 'users/ana/notes' });

beforeEach(async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, options) =>
      (String(url).includes('/databases/') ? fetchFirestore : fetchAuth)(options),
    );
  fetchAuth.mockResolvedValue(
    createResponse({
      idToken: ID_TOKEN,
      refreshToken: 'refresh',
      expiresIn: '3600',
      users: [{ localId: 'ana' }],
    }),
  );
  setLogLevel('silent');
  clients = createFirebaseClients({ apiKey: 'key', projectId: 'demo' }, inMemoryPersistence);
  connectAuthEmulator(clients.auth, 'http://auth.invalid', { disableWarnings: true });
  connectFirestoreEmulator(clients.liteFirestore, 'firestore.invalid', 80);
  await signInWithCustomToken(clients.auth, 'custom');
});
afterEach(async () => {
  jest.useRealTimers();
  await deleteApp(clients.auth.app);
  jest.restoreAllMocks();
});

test("a read carries the signed-in user's token and keeps the microseconds of syncedAt", async () => {
  const time = '1970-01-01T00:00:01.000002Z';
  const name = 'projects/demo/databases/(default)/documents/users/ana/notes/note';
  fetchFirestore.mockResolvedValue(
    createResponse([
      { document: { name, fields: { syncedAt: { timestampValue: time } }, updateTime: time } },
    ]),
  );
  expect(await queryNotes()).toEqual([{ id: 'note', data: { syncedAt: 1_000_002 } }]);
  expect(fetchFirestore.mock.lastCall[0].headers.Authorization).toBe(`Bearer ${ID_TOKEN}`);
});

test.each([
  ['no network', rejectRequest, 'network_unavailable'],
  [
    'a connection that drops during the body',
    async () => ({ ok: true, json: rejectRequest }),
    'network_unavailable',
  ],
  ['status 503', async () => createResponse({}, 503), 'network_unavailable'],
  ['status 403', async () => createResponse({}, 403), 'permission_denied'],
])('maps %s to its error code', async (_name, sendRequest, expectedCode) => {
  fetchFirestore.mockImplementation(sendRequest);
  await expect(queryNotes()).rejects.toMatchObject({ code: expectedCode });
});

test('a token that cannot be refreshed without a network is a network error', async () => {
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  fetchAuth.mockImplementation(rejectRequest);
  fetchFirestore.mockResolvedValue(createResponse([]));
  await expect(queryNotes()).rejects.toMatchObject({ code: 'network_unavailable' });
});

test('a request without a response times out as a network error', async () => {
  fetchFirestore.mockReturnValue(new Promise(() => undefined));
  const result = queryNotes().catch((error) => error);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(await result).toMatchObject({ code: 'network_unavailable' });
});
