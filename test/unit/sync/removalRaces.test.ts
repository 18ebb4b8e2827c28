import { deleteClient } from '../../../src/clients/clientChanges';
import { mergeClients, planMerge } from '../../../src/duplicates';
import { removeTrashedNotes } from '../../../src/notes/trash';
import { StagedTransaction } from '../../../src/storage/StagedTransaction';
import { TEST_WORKSPACE } from '../../support/clientRecords';
import type { MemorySyncServer } from '../../support/MemorySyncServer';
import type { SyncDevice } from '../../support/SyncDevice';
import { runSync, startDevices, stopDevices } from './syncFixture';

const NOTE_PATH = 'users/ana/notes/note';
let server: MemorySyncServer;
let phone: SyncDevice;
let tablet: SyncDevice;

beforeEach(async () => {
  [server, phone, tablet] = await startDevices(2);
  await phone.createRecord('clients', { id: 'client', phone: '1' });
  await phone.createRecord('followUps', { id: 'call' });
  await phone.createRecord('notes', { id: 'note' });
  await runSync();
});
afterEach(stopDevices);

function expectRecords(name, expected: object[]) {
  for (const device of [phone, tablet]) {
    expect(device.getRecords(name)).toMatchObject(expected);
    expect([...device.getQueue(), ...device.getConflicts()]).toEqual([]);
  }
}

function removeOnServer(collection: string, id: string) {
  const { updatedAt } = server.dataByPath.get(`users/ana/${collection}/${id}`);
  server.callables.removeRecords({ collection, orgId: null, records: [{ id, updatedAt }] }, 'ana');
}

async function removeNote(device: SyncDevice) {
  await device.updateRecord('notes', 'note', { deletedAt: 5 });
  await removeTrashedNotes(device.database, ['note']);
}

test('a to-do that commits just after the removal of its note restores it, despite a delayed snapshot', async () => {
  const watchQuery = jest.spyOn(phone.server.documents, 'watchQuery').mockReturnValue(jest.fn());
  await phone.restart();
  await runSync();
  const [, listener] = watchQuery.mock.calls.find(([query]) => query.collectionPath === 'users/ana/notes');
  const delayedSnapshot = [{ id: 'note', data: server.dataByPath.get(NOTE_PATH) }];
  const { runTransaction } = phone.server.documents;
  jest.spyOn(phone.server.documents, 'runTransaction').mockImplementation((paths, plan) => {
    if (paths.includes('users/ana/todos/todo')) {
      removeOnServer('notes', 'note');
      setTimeout(() => listener.onDocuments(delayedSnapshot), 50);
    }
    return runTransaction(paths, plan);
  });

  await phone.createRecord('todos', { id: 'todo' });
  await runSync();
  expectRecords('notes', [{ deletedAt: expect.any(Number) }]);
  expectRecords('todos', [{ id: 'todo' }]);
});

test('a note whose removal an unseen to-do cancels reaches Trash on every device', async () => {
  phone.lifecycle.setState({ isForeground: false });
  await tablet.createRecord('todos', { id: 'todo' });
  await runSync();
  await removeNote(phone);
  await runSync();
  expectRecords('notes', [{ deletedAt: expect.any(Number) }]);
});

test('a tombstone does not read the record of an unrelated conflict', async () => {
  await phone.updateRecord('clients', 'client', { phone: '2' });
  server.updateDocument('users/ana/clients/client', { phone: '3', updatedAt: 2000 });
  await runSync();
  const getRecord = jest.spyOn(StagedTransaction.prototype, 'getRecord');
  removeOnServer('notes', 'note');
  await runSync();

  expect(phone.getConflicts()).toHaveLength(1);
  expect(new Set(getRecord.mock.calls.map(([, id]) => id))).toEqual(new Set(['note']));
});

describe("a device's side of a conflict outlasts a removal that had not seen it", () => {
  async function editConcurrently(collection, id: string, phoneChanges: object, tabletChanges: object) {
    phone.setOnline(false);
    await phone.updateRecord(collection, id, phoneChanges);
    await tablet.updateRecord(collection, id, tabletChanges);
    await runSync();
    phone.setOnline(true);
    await runSync();
    expect(phone.getConflicts()).toHaveLength(1);
  }

  test('of its record, once', async () => {
    await editConcurrently('clients', 'client', { phone: '2' }, { phone: '3' });
    await deleteClient(tablet.database, 'client');
    await runSync();
    expectRecords('clients', [{ phone: '2' }]);
    expectRecords('followUps', [{ id: 'call' }]);

    await deleteClient(tablet.database, 'client');
    await runSync();
    expectRecords('clients', []);
  });

  test('by a merge on that device, which is refused', async () => {
    const keptClient = await phone.createRecord('clients', { id: 'kept' });
    await editConcurrently('clients', 'client', { phone: '2' }, { phone: '3' });
    const plan = planMerge(phone.database, TEST_WORKSPACE, keptClient, phone.getRecord('clients', 'client'));
    await expect(mergeClients(phone, plan)).rejects.toMatchObject({ code: 'merge_has_conflict' });
    expect(phone.getConflicts()).toHaveLength(1);
  });

  test('of its parent', async () => {
    await phone.createRecord('todos', { id: 'todo' });
    await runSync();
    await editConcurrently('todos', 'todo', { dueDate: '2027-02-01' }, { dueDate: '2027-03-01' });
    await removeNote(tablet);
    await runSync();
    expectRecords('notes', [{ deletedAt: expect.any(Number) }]);
    expectRecords('todos', [{ dueDate: '2027-02-01' }]);
  });

  test('whose tombstone arrives during the push that finds the conflict', async () => {
    const { runTransaction } = phone.server.documents;
    jest.spyOn(phone.server.documents, 'runTransaction').mockImplementationOnce(async (paths, plan) => {
      server.updateDocument('users/ana/clients/client', { phone: '3', updatedAt: 2000 });
      const result = await runTransaction(paths, plan);
      removeOnServer('clients', 'client');
      await new Promise((resolve) => setTimeout(resolve, 50));
      return result;
    });
    await phone.updateRecord('clients', 'client', { phone: '2' });
    await runSync();
    expectRecords('clients', [{ phone: '2' }]);
  });
});
