import { createCommonError, MAX_NOTE_BODY_LENGTH, MINUTE_MS } from '@cuemark/domain';
import { removeTrashedNotes } from '../../../src/notes/trash';
import { FEED_CURSORS } from '../../../src/sync/syncTables';
import type { MemorySyncServer } from '../../support/MemorySyncServer';
import { createSampleRecord } from '../../support/sampleRecords';
import { SyncDevice } from '../../support/SyncDevice';
import { runSync, startDevices, stopDevices } from './syncFixture';

const NOTE_PATH = 'users/ana/notes/note';
const scope = { userId: 'ana', orgId: null };
let server: MemorySyncServer;
let phone: SyncDevice;
let tablet: SyncDevice;

beforeEach(async () => {
  [server, phone, tablet] = await startDevices(2);
  await phone.createRecord('notes', { id: 'note', body: 'Agenda' });
  await runSync();
});
afterEach(stopDevices);

async function runWhileOffline(device: SyncDevice, action: () => unknown) {
  device.setOnline(false);
  await action();
  await runSync();
  device.setOnline(true);
  await runSync();
}

function expectNote(expected: object) {
  expect(phone.getRecord('notes', 'note')).toMatchObject(expected);
  expect(tablet.getRecords('notes')).toEqual(phone.getRecords('notes'));
}

test('keeps edits from two devices and an AI result that arrived meanwhile', async () => {
  await runWhileOffline(phone, async () => {
    await phone.updateRecord('notes', 'note', { title: 'Budget', body: 'Agenda\nPhone' });
    await tablet.updateRecord('notes', 'note', { tags: ['q3'], body: 'Agenda\nTablet' });
    server.updateDocument(NOTE_PATH, { status: 'processed', suggestedTitle: 'Meeting' });
  });
  expectNote({ title: 'Budget', tags: ['q3'], body: 'Agenda\nTablet\nPhone', status: 'processed' });
});

test.each(['edit', 'removal'])(
  'leaves the note in Trash with the edit when the %s syncs last',
  async (lastChange) => {
    await runWhileOffline(lastChange === 'edit' ? phone : tablet, async () => {
      await tablet.updateRecord('notes', 'note', { deletedAt: 5 });
      await tablet.removeRecord('notes', 'note');
      await phone.updateRecord('notes', 'note', { body: 'Edited' });
    });
    expectNote({ body: 'Edited', deletedAt: expect.any(Number) });
  },
);

test('does not apply a write twice when its reply was lost before a crash', async () => {
  const { runTransaction } = phone.server.documents;
  jest.spyOn(phone.server.documents, 'runTransaction').mockImplementationOnce(async (paths, plan) => {
    phone.setOnline(false);
    await runTransaction(paths, plan);
    throw createCommonError('network_unavailable', 'Lost reply');
  });
  await phone.updateRecord('notes', 'note', { body: 'Agenda\nDraft', clientId: 'first' });
  await runSync();
  await tablet.updateRecord('notes', 'note', { body: 'Agenda\nFinal', clientId: 'second' });
  await runWhileOffline(phone, () => phone.restart());
  expectNote({ body: 'Agenda\nFinal', clientId: 'second' });
});

test('a refused write blocks no other, and can be retried or discarded', async () => {
  server.isAllowed = (operation, path) => operation === 'read' || !/\/(note|refused)$/.test(path);
  await phone.updateRecord('notes', 'note', { body: 'Refused' });
  for (const id of ['first', 'refused', 'second']) await phone.createRecord('notes', { id });
  await runSync();
  expect(tablet.getRecords('notes').map(({ id }) => id)).toEqual(['first', 'note', 'second']);
  expect(phone.engine.store.getState()).toMatchObject({ waitingCount: 0, refusedCount: 2 });
  await expect(phone.engine.flushRecord('notes', 'note')).rejects.toMatchObject({
    code: 'permission_denied',
  });

  await phone.engine.discardChange('notes/note');
  server.isAllowed = () => true;
  await phone.engine.retryChanges(['notes/refused']);
  await runSync();
  expectNote({ body: 'Agenda' });
  expect(tablet.getRecord('notes', 'refused')).toBeDefined();
  expect(phone.getQueue()).toEqual([]);
});

test('keeps an oversized merge on the device until the user shortens it', async () => {
  const length = MAX_NOTE_BODY_LENGTH * 0.6;
  await runWhileOffline(phone, async () => {
    await phone.updateRecord('notes', 'note', { body: 'p'.repeat(length) });
    await tablet.updateRecord('notes', 'note', { body: 't'.repeat(length) });
  });
  expect(phone.getQueue()[0].refusal.code).toBe('merge_too_large');
  expect(phone.getRecord('notes', 'note').body.length).toBe(2 * length + 1);
  await phone.updateRecord('notes', 'note', { body: 'Short' });
  await runSync();
  expectNote({ body: 'Short' });
});

test('does not push a note while it is recording', async () => {
  await phone.createRecord('notes', { id: 'live', status: 'recording' });
  await runSync();
  expect(tablet.getRecord('notes', 'live')).toBeUndefined();
  await phone.updateRecord('notes', 'live', { status: 'local' });
  await Promise.all([phone.engine.flushRecord('notes', 'live'), runSync()]);
  expect(tablet.getRecord('notes', 'live').status).toBe('local');
});

test('rejects a flush while offline or failing, and retries with backoff', async () => {
  phone.setOnline(false);
  await phone.updateRecord('notes', 'note', { body: 'Later' });
  await expect(phone.engine.flushRecord('notes', 'note')).rejects.toMatchObject({
    code: 'network_unavailable',
  });

  const request = jest
    .spyOn(phone.server.documents, 'runTransaction')
    .mockRejectedValue(createCommonError('server_error', 'Outage'));
  phone.setOnline(true);
  await Promise.all([
    expect(phone.engine.flushRecord('notes', 'note')).rejects.toMatchObject({ code: 'server_error' }),
    runSync(),
  ]);
  expect(request.mock.calls.length).toBeLessThan(8);
  request.mockRestore();
  await runSync();
  await runSync();
  expectNote({ body: 'Later' });
});

test('after tombstones expired, removes purged notes and restores an edited one to Trash', async () => {
  await phone.createRecord('notes', { id: 'purged' });
  await runSync();
  await runWhileOffline(phone, async () => {
    await phone.updateRecord('notes', 'note', { body: 'Edited' });
    await phone.createRecord('notes', { id: 'offline' });
    server.dataByPath.clear();
    server.setDocument('users/ana/syncState/purge', { notes: server.syncedAt + 1 });
  });
  expect(phone.getRecords('notes')).toMatchObject([
    { id: 'note', body: 'Edited', deletedAt: expect.any(Number) },
    { id: 'offline', deletedAt: null },
  ]);
});

test('a download after a purge does not mistake a truncated page for the last one', async () => {
  await phone.createRecord('notes', { id: 'second' });
  await runSync();
  server.setDocument('users/ana/syncState/purge', { notes: server.syncedAt + 1 });
  const connection = server.connect('ana');
  const { documents } = connection;
  const queryDocuments = documents.queryDocuments.bind(documents);
  documents.queryDocuments = async (query) => (await queryDocuments(query)).slice(0, 1);
  const laptop = await SyncDevice.start('ana', connection);
  await runSync();
  laptop.engine.stop();
  expect(laptop.getRecords('notes')).toHaveLength(2);
});

test.each([
  ['a new attachment', () => phone.createRecord('attachments', { id: 'child' }), 'attachments'],
  ['an edited to-do', () => phone.updateRecord('todos', 'child', { text: 'Typed offline' }), 'todos'],
] as const)('%s restores its removed note to Trash', async (_name, editChild, collection) => {
  await phone.createRecord('todos', { id: 'child' });
  await runSync();
  await runWhileOffline(phone, async () => {
    await editChild();
    await tablet.removeRecord('todos', 'child');
    await tablet.removeRecord('notes', 'note');
  });
  expectNote({ body: 'Agenda', deletedAt: expect.any(Number) });
  expect(tablet.getRecord(collection, 'child')).toMatchObject({ noteId: 'note' });
});

test("a child's edit neither writes its note nor outlasts a later removal on the same device", async () => {
  const expectedData = server.dataByPath.get(NOTE_PATH);
  await runWhileOffline(phone, () => phone.createRecord('todos', { id: 'child' }));
  expect(server.dataByPath.get(NOTE_PATH)).toBe(expectedData);

  await runWhileOffline(phone, async () => {
    await phone.updateRecord('todos', 'child', { done: true });
    await phone.removeRecord('notes', 'note');
    server.updateDocument(NOTE_PATH, { suggestedTitle: 'Suggested' });
  });
  expect([phone.getRecords('notes'), tablet.getRecords('notes'), phone.getQueue()]).toEqual([[], [], []]);
});

test('emptying Trash offline keeps the children of a note that another device restored', async () => {
  await phone.createRecord('attachments', { id: 'photo' });
  await phone.createRecord('todos', { id: 'todo' });
  await phone.updateRecord('notes', 'note', { deletedAt: 1 });
  await runSync();
  await runWhileOffline(tablet, async () => {
    await phone.updateRecord('notes', 'note', { deletedAt: null });
    await removeTrashedNotes(tablet.database, ['note']);
  });
  expectNote({ deletedAt: null });
  for (const device of [phone, tablet]) {
    expect([...device.getRecords('attachments'), ...device.getRecords('todos')]).toMatchObject([
      { id: 'photo' },
      { id: 'todo' },
    ]);
    expect(device.getQueue()).toEqual([]);
  }
});

describe('an interrupted first download', () => {
  /** Stores 500 notes a minute apart, and stops a new device after its second page. */
  async function interruptDownload() {
    tablet.engine.stop();
    phone.engine.stop();
    for (let index = 0; index < 499; index++) {
      server.syncedAt += MINUTE_MS * 1000;
      server.setDocument(
        `users/ana/notes/n${index}`,
        createSampleRecord('notes', scope, { id: `n${index}` }),
      );
    }
    tablet = await SyncDevice.start('ana', server.connect('ana'));
    tablet.database
      .getTable('notes')
      .subscribe(() => tablet.setOnline(tablet.getRecords('notes').length < 400));
    await runSync();
    expect(tablet.getRecords('notes')).toHaveLength(400);
    await tablet.restart();
  }

  test('resumes after its last complete page', async () => {
    await interruptDownload();
    server.readCount = 0;
    tablet.setOnline(true);
    await runSync();
    expect(tablet.getRecords('notes')).toHaveLength(500);
    expect(server.readCount).toBeLessThan(350);
  });

  test('starts again when a tombstone was purged meanwhile', async () => {
    await interruptDownload();
    server.dataByPath.delete(NOTE_PATH);
    server.setDocument('users/ana/syncState/purge', { notes: server.syncedAt + 1 });
    tablet.setOnline(true);
    await runSync();
    expect(tablet.getRecords('notes')).toHaveLength(499);
    expect(tablet.getRecord('notes', 'note')).toBeUndefined();
  });
});

test('receives a write that committed after one with a later timestamp', async () => {
  server.updateDocument(NOTE_PATH, { title: 'Later stamp' });
  await jest.advanceTimersByTimeAsync(10);
  await runWhileOffline(phone, () =>
    server.setDocument(
      'users/ana/notes/slow',
      createSampleRecord('notes', scope, { id: 'slow' }),
      server.syncedAt - 1,
    ),
  );
  expect(phone.getRecord('notes', 'slow')).toBeDefined();
});

describe('after more changes than a listener holds', () => {
  const addNote = (id: string, syncedAt?: number) =>
    server.setDocument(`users/ana/notes/${id}`, createSampleRecord('notes', scope, { id }), syncedAt);
  async function addNotes(prefix: string, count: number) {
    for (let index = 0; index < count; index++) addNote(`${prefix}${index}`);
    await jest.advanceTimersByTimeAsync(100);
  }

  test('stores them in bounded batches, reads each a bounded number of times, and stays live', async () => {
    tablet.engine.stop();
    const batchSizes: number[] = [];
    phone.database.getTable('notes').subscribe((ids) => batchSizes.push(ids.length));
    server.readCount = 0;
    for (const prefix of 'abcd') await addNotes(prefix, 225);
    await addNotes('single', 1);
    expect(phone.getRecords('notes')).toHaveLength(902);
    await runSync();
    expect(Math.max(...batchSizes)).toBe(200);
    expect(server.readCount).toBeLessThan(2.5 * 900);
  });

  test('receives every document of commits that share a timestamp across listeners and pages', async () => {
    const syncedAt = (server.syncedAt += 1);
    for (const [prefix, count] of Object.entries({ a: 10, b: 230, c: 30 })) {
      for (let index = 0; index < count; index++) addNote(`${prefix}${index}`, syncedAt);
      await jest.advanceTimersByTimeAsync(100);
    }
    await runSync();
    expect(phone.getRecords('notes')).toHaveLength(271);
  });

  test('does not wait for the commit window to apply the snapshot that fills a listener', async () => {
    await addNotes('first', 1);
    for (let index = 0; index < 30; index++) addNote(`next${index}`, server.syncedAt);
    await jest.advanceTimersByTimeAsync(100);
    expect(phone.getRecords('notes')).toHaveLength(32);
  });

  test('ends with the last of repeated edits, also after a restart between two pages', async () => {
    let restart: Promise<void> | undefined;
    phone.database.getTable('notes').subscribe((ids) => {
      if (ids.length === 200) restart ??= phone.restart();
    });
    server.updateDocument(NOTE_PATH, { title: 'First' });
    await addNotes('a', 450);
    server.updateDocument(NOTE_PATH, { title: 'Second' });
    await runSync();
    await expect(restart).resolves.toBeUndefined();
    expect(phone.getRecords('notes')).toHaveLength(451);
    expectNote({ title: 'Second' });
  });

  test.each([false, true])('receives a late commit among them (restart: %s)', async (restarts) => {
    await addNotes('a', 60);
    addNote('late', server.syncedAt - 1);
    // Later changes must not move the cursor past it.
    server.syncedAt += MINUTE_MS * 1000;
    await addNotes('single', 1);
    await addNotes('b', 60);
    if (restarts) await phone.restart();
    await runSync();
    expect(phone.getRecords('notes')).toHaveLength(123);
    expect(phone.database.getLocalTable(FEED_CURSORS).get('users/ana/notes').syncedAt).toBe(server.syncedAt);
  });
});

test('a reconnect with nothing new costs the same reads at any size', async () => {
  async function countReconnectReads() {
    await runSync();
    server.readCount = 0;
    await runWhileOffline(phone, () => phone.restart());
    return server.readCount;
  }
  const expectedReadCount = await countReconnectReads();
  for (let index = 0; index < 450; index++) {
    server.setDocument(`users/ana/notes/n${index}`, createSampleRecord('notes', scope, { id: `n${index}` }));
  }
  expect(await countReconnectReads()).toBe(expectedReadCount);
  expect(phone.getRecords('notes')).toHaveLength(451);
});
