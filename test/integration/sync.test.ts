import { setTimeout as sleep } from 'node:timers/promises';
import {
  type ClientReader,
  createId,
  DAY_MS,
  getMembershipId,
  mergeClientsContract,
  moveNoteContract,
} from '@cuemark/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { signInWithCustomToken } from 'firebase/auth';
import { addSyncStamp, createMoveTombstone, createTombstone } from '../../functions/src/data/common/records';
import { recordAccessChanges } from '../../functions/src/data/organizations/accessChanges';
import { runSweeps } from '../../dev/runSweeps';
import { PURGE_SWEEPS } from '../../functions/src/features/sync/purge';
import { deleteClient } from '../../src/clients/clientChanges';
import { mergeClients, planMerge } from '../../src/duplicates';
import { removeTrashedNotes } from '../../src/notes/trash';
import { TEST_WORKSPACE } from '../support/clientRecords';
import { createTestUser, getServerContext, type TestUser } from '../support/emulatorAdmin';
import { connectTestUser } from '../support/emulatorClient';
import { seedOrganization } from '../support/organizationSeeds';
import { createSampleRecord } from '../support/sampleRecords';
import { SyncDevice } from '../support/SyncDevice';
import { runSyncSimulation } from '../support/syncSimulation';
import { waitUntil } from '../support/waitUntil';

const { firestore } = getServerContext();
const devices: SyncDevice[] = [];

async function startDevice(user?: TestUser) {
  const { userId, server, clients } = await connectTestUser(user);
  const device = await SyncDevice.start(userId, server);
  devices.push(device);
  return Object.assign(device, { clients });
}

const seedDocument = (path: string, fields: object) => firestore.doc(path).set(addSyncStamp(fields));

async function joinOrganization(orgId: string, { userId, role, unitId }: ClientReader) {
  const membership = {
    id: getMembershipId(orgId, userId),
    userId,
    orgId,
    role,
    unitId,
    displayName: '',
    email: '',
  };
  await seedDocument(`organizations/${orgId}/memberships/${userId}`, membership);
  await seedDocument(`users/${userId}/organizationLinks/${orgId}`, { id: orgId, role, unitId });
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => devices.splice(0).forEach(({ engine }) => engine.stop()));

test.each([1, 2, 3])('three devices converge without losing typed text (seed %i)', async (seed) => {
  const user = await createTestUser();
  const connections = await Promise.all([1, 2, 3].map(async () => (await connectTestUser(user)).server));
  await runSyncSimulation({ seed, userId: user.userId, connections, advanceTime: sleep });
});

test('a new device downloads several pages that share one timestamp, and merges its profile', async () => {
  const user = await createTestUser();
  const scope = { userId: user.userId, orgId: null };
  const batch = firestore.batch();
  for (let index = 0; index < 250; index++) {
    const todo = createSampleRecord('todos', scope);
    batch.set(firestore.doc(`users/${user.userId}/todos/${todo.id}`), addSyncStamp(todo));
  }
  await batch.commit();
  await seedDocument(`users/${user.userId}`, createSampleRecord('profiles', scope, { currency: 'EUR' }));

  const device = await startDevice(user);
  await device.createRecord('profiles', { displayName: 'Ana' });
  await waitUntil(() => device.isSynced);
  expect(device.getRecords('todos')).toHaveLength(250);
  expect(device.getRecords('profiles')).toMatchObject([{ currency: 'EUR', displayName: 'Ana' }]);
  expect(device.getQueue()).toEqual([]);
});

test('a device that was offline until a tombstone expired still drops the record', async () => {
  const device = await startDevice();
  for (const id of ['kept', 'removed']) await device.createRecord('notes', { id });
  await waitUntil(() => device.isSynced);
  device.setOnline(false);
  const reference = firestore.doc(`users/${device.userId}/notes/removed`);
  await reference.set({
    ...createTombstone({ id: 'removed' }),
    removedAt: Timestamp.fromMillis(Date.now() - 31 * DAY_MS),
  });
  await runSweeps(getServerContext(), PURGE_SWEEPS);
  expect((await reference.get()).exists).toBe(false);

  device.setOnline(true);
  await waitUntil(() => device.isSynced);
  expect(device.getRecords('notes')).toMatchObject([{ id: 'kept' }]);
});

test("a switch of account during a push neither uploads nor refuses the first account's work", async () => {
  const device = await startDevice();
  const otherUser = await createTestUser();
  const { runTransaction } = device.server.documents;
  jest.spyOn(device.server.documents, 'runTransaction').mockImplementationOnce(async (paths, plan) => {
    await signInWithCustomToken(device.clients.auth, otherUser.customToken);
    return runTransaction(paths, plan);
  });
  const { id } = await device.createRecord('notes');
  await expect(device.engine.flushRecord('notes', id)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(device.getQueue()).toMatchObject([{ recordId: id, refusal: null }]);
  expect(await firestore.doc(`users/${otherUser.userId}`).listCollections()).toEqual([]);
});

test('organisation data follows assignment, a move and removal from the organisation', async () => {
  const [member, manager] = [await startDevice(), await startDevice()];
  const orgId = createId();
  const orgPath = `organizations/${orgId}`;
  const scope = { userId: member.userId, orgId };
  const members: ClientReader[] = [
    { userId: member.userId, role: 'member', unitId: 'root' },
    { userId: manager.userId, role: 'manager', unitId: 'root' },
  ];
  const before = createSampleRecord('clients', scope, {
    id: 'client',
    assigneeId: member.userId,
    unitPath: ['root'],
  });
  await seedDocument(`${orgPath}/clients/client`, before);
  await seedDocument(`${orgPath}/followUps/call`, createSampleRecord('followUps', scope, { id: 'call' }));
  for (const reader of members) await joinOrganization(orgId, reader);
  await waitUntil(() => member.getRecord('followUps', 'call'));
  await member.updateRecord('clients', 'client', { needs: 'A garden' });
  await waitUntil(() => manager.getRecord('clients', 'client')?.needs === 'A garden' && member.isSynced);

  const after = { ...before, ownerId: manager.userId, assigneeId: manager.userId };
  const batch = firestore.batch().set(firestore.doc(`${orgPath}/clients/client`), addSyncStamp(after));
  recordAccessChanges(firestore, batch, { orgId, clientId: 'client', before, after, members });
  await batch.commit();
  await waitUntil(() => !member.getRecord('clients', 'client') && manager.getRecord('followUps', 'call'));
  await waitUntil(() => member.getRecords('followUps').length === 0);

  const note = await member.createRecord('notes', { id: 'note' });
  await member.engine.flushRecord('notes', 'note');
  member.setOnline(false);
  await member.updateRecord('notes', 'note', { body: 'Late edit' });
  await member.createRecord('todos', { id: 'todo' });
  await seedDocument(`${orgPath}/notes/note`, { ...note, workspace: 'org', orgId });
  await firestore.doc(`users/${member.userId}/notes/note`).set(createMoveTombstone(note, orgId));
  member.setOnline(true);
  await waitUntil(
    () =>
      manager.getRecord('notes', 'note')?.body === 'Late edit' &&
      manager.getRecord('todos', 'todo') &&
      member.isSynced,
  );

  member.setOnline(false);
  await member.updateRecord('notes', 'note', { body: 'Unsynced' });
  await firestore
    .doc(`${orgPath}/memberships/${member.userId}`)
    .set(createTombstone({ id: getMembershipId(orgId, member.userId) }));
  await firestore
    .doc(`users/${member.userId}/organizationLinks/${orgId}`)
    .set(createTombstone({ id: orgId }));
  member.setOnline(true);
  await waitUntil(() => member.getRecords('memberships').length === 0 && member.isSynced);
  expect(member.getRecords('notes')).toMatchObject([{ body: 'Unsynced', orgId: null }]);
  expect([member.getRecords('todos'), member.getQueue()]).toEqual([[], []]);
});

test.each(['addition', 'deletion'])(
  'a follow-up outlasts the deletion of its client when the %s syncs last',
  async (lastChange) => {
    const user = await createTestUser();
    const [phone, tablet] = [await startDevice(user), await startDevice(user)];
    await phone.createRecord('clients', { id: 'client' });
    await waitUntil(() => phone.isSynced && tablet.getRecord('clients', 'client'));
    const [onlineDevice, offlineDevice] = lastChange === 'addition' ? [tablet, phone] : [phone, tablet];
    offlineDevice.setOnline(false);
    await phone.createRecord('followUps', { id: 'call' });
    await deleteClient(tablet.database, 'client');
    await waitUntil(() => onlineDevice.isSynced);
    offlineDevice.setOnline(true);
    await waitUntil(
      () => phone.isSynced && tablet.getRecord('clients', 'client') && tablet.getRecord('followUps', 'call'),
    );

    await deleteClient(tablet.database, 'client');
    await waitUntil(() => tablet.isSynced && !phone.getRecord('clients', 'client'));
    expect([tablet.getRecords('clients'), tablet.getRecords('followUps')]).toEqual([[], []]);
  },
);

test("links follow a private client's merge that had not seen them, and an organisation's", async () => {
  const user = await createTestUser();
  const { orgId, admin, addClients } = await seedOrganization(user);
  const [client, duplicate] = await addClients(admin, 2);
  const [phone, tablet] = [await startDevice(user), await startDevice(user)];
  const privateClients = [await tablet.createRecord('clients'), await tablet.createRecord('clients')];
  await waitUntil(() => tablet.isSynced && phone.getRecords('clients').length === 4);
  tablet.setOnline(false);
  await phone.createRecord('notes', { id: 'note', clientId: privateClients[1].id });
  await waitUntil(() => phone.isSynced);
  phone.setOnline(false);
  await phone.createRecord('tasks', { id: 'task', clientId: duplicate.id });

  await tablet.server.functions.call(mergeClientsContract, { orgId, client, duplicate });
  await mergeClients(tablet, planMerge(tablet.database, TEST_WORKSPACE, ...privateClients));
  tablet.lifecycle.setState({ isForeground: false });
  tablet.setOnline(true);
  await waitUntil(() => tablet.getQueue().length === 0);
  phone.setOnline(true);
  await waitUntil(() => phone.getRecord('notes', 'note').clientId !== privateClients[1].id);
  await waitUntil(() => phone.getRecord('tasks', 'task').clientId !== duplicate.id && phone.isSynced);

  const readLink = async (path: string) =>
    (await firestore.doc(`users/${user.userId}/${path}`).get()).get('clientId');
  expect([await readLink('notes/note'), await readLink('tasks/task')]).toEqual([
    privateClients[0].id,
    client.id,
  ]);
});

test('a note that is deleted for ever while it moves ends whole in Trash', async () => {
  const user = await createTestUser();
  const { orgId } = await seedOrganization(user);
  const device = await startDevice(user);
  await device.createRecord('notes', { id: 'note' });
  await device.createRecord('todos', { id: 'todo' });
  await waitUntil(() => device.isSynced);
  device.setOnline(false);
  await device.updateRecord('notes', 'note', { deletedAt: Date.now() });
  await removeTrashedNotes(device.database, ['note']);
  await device.server.functions.call(moveNoteContract, { orgId, noteId: 'note' });
  device.lifecycle.setState({ isForeground: false });
  device.setOnline(true);
  await waitUntil(() => device.getQueue().length === 0);

  const readDocument = async (path: string) =>
    (await firestore.doc(`organizations/${orgId}/${path}`).get()).data();
  expect(await readDocument('notes/note')).toMatchObject({ deletedAt: expect.any(Number) });
  expect(await readDocument('todos/todo')).toMatchObject({ noteId: 'note' });
});

test('the rules accept a full batch of 100 records in one commit', async () => {
  const device = await startDevice();
  const runTransaction = jest.spyOn(device.server.documents, 'runTransaction');
  device.setOnline(false);
  for (let index = 0; index < 100; index++) await device.createRecord('clients');
  device.setOnline(true);
  await waitUntil(() => device.getQueue().length === 0);
  expect(runTransaction).toHaveBeenCalledTimes(1);
});
