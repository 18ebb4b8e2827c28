import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { STALL_TIMEOUT_MS } from '../../../src/api/runWithStallTimeout';
import { createTusMediaStore } from '../../../src/api/tusMediaStore';
import { MemoryFileStore } from '../../support/MemoryFileStore';

let server: Server;

/** The real client on a loopback server that answers only as the test directs. */
async function createFixture() {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const endpoint = `http://127.0.0.1:${server.address().port}/files`;
  const grant = { endpoint, url: `${endpoint}/audio`, token: 'token', sizeBytes: 3 };
  const files = new MemoryFileStore();
  const store = createTusMediaStore({ functions: { call: async () => grant } }, files);
  return { files, store, waitForResponse: async () => (await once(server, 'request'))[1] };
}

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('an upload without a response rejects as a lost connection', async () => {
  const { files, store, waitForResponse } = await createFixture();
  await files.writeFile('audio', 'abc');
  const result = store.upload('audio', { collection: 'notes', recordId: 'note' }).catch((error) => error);
  await waitForResponse();
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(await result).toMatchObject({ code: 'network_unavailable' });
});

test.each([
  ['completes when it is slow', 'abc', undefined],
  ['rejects when it stalls in mid-body', 'ab', 'network_unavailable'],
])('a download %s', async (_name, sentText, expectedCode) => {
  const { files, store, waitForResponse } = await createFixture();
  const onProgress = () => server.emit('progress');
  const result = store.download('media:audio', 'audio', { onProgress }).catch(({ code }) => code);
  const response = (await waitForResponse()).writeHead(206, { 'Content-Length': 3 });
  for (const character of sentText) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    response.write(character);
    await once(server, 'progress');
  }
  if (expectedCode) jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(await result).toBe(expectedCode);
  expect(await files.getSize('audio')).toBe(expectedCode ? null : 3);
});
