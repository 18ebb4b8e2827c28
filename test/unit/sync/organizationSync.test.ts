import { COLLECTION_NAMES, createCommonError, SECOND_MS } from '@cuemark/domain';
import { getMediaPath } from '../../../src/storage';
import { describeChange, SYNC_NOTICES } from '../../../src/sync';
import type { MemorySyncServer } from '../../support/MemorySyncServer';
import { createSampleRecord, SAMPLE_AUDIO, type SampleCollection } from '../../support/sampleRecords';
import type { SyncDevice } from '../../support/SyncDevice';
import { runSync, startDevices, stopDevices } from './syncFixture';

const LINK_PATH = 'users/ana/organizationLinks/acme';
const ORGANIZATION = {
  id: 'acme',
  name: 'Acme',
  ownerId: 'cy',
  poolReleaseDays: 30,
  poolClaimLimit: 20,
  keepWonClients: false,
  templateId: 'general',
  currency: 'USD',
  timeZone: 'UTC',
  createdAt: 0,
};
let server: MemorySyncServer;
let device: SyncDevice;

const getIds = (name: SampleCollection) => device.getRecords(name).map(({ id }) => id);
const getNotices = () => device.database.getLocalTable(SYNC_NOTICES).getAll();

function seedRecord(name: SampleCollection, id: string, fields: object = {}) {
  server.setDocument(
    `organizations/acme/${name}/${id}`,
    createSampleRecord(name, { userId: 'ana', orgId: 'acme' }, { id, ...fields }),
  );
}

const createSaveCallable =
  (name: SampleCollection) =>
  ({ records }) => ({
    results: records.map((record) => {
      seedRecord(name, record.id, record);
      return { id: record.id, outcome: 'saved', record };
    }),
  });

function endMembership(fields = {}) {
  server.setDocument(LINK_PATH, { id: 'acme', isTombstone: true, ...fields });
  server.isAllowed = (_operation, path) => !path.startsWith('organizations/acme/');
  device.setOnline(true);
  return runSync();
}

function setRole(role: string) {
  server.setDocument(LINK_PATH, { id: 'acme', role, unitId: 'north' });
  return runSync();
}

function reassignOwnClient() {
  server.updateDocument('organizations/acme/clients/own', { ownerId: 'ben', assigneeId: 'ben' });
  server.setDocument('users/ana/accessChanges/acme_own', { orgId: 'acme', clientId: 'own' });
  server.isAllowed = (_operation, path) => !path.endsWith('acme/clients/own');
}

beforeEach(async () => {
  [server, device] = await startDevices(1);
  server.callables.saveOrganizationFollowUps = createSaveCallable('followUps');
  server.callables.addClientComments = createSaveCallable('clientComments');
  server.setDocument('organizations/acme', ORGANIZATION);
  seedRecord('clients', 'own', { assigneeId: 'ana', unitPath: ['root', 'north'] });
  seedRecord('clients', 'north', { ownerId: 'ben', assigneeId: 'ben', unitPath: ['root', 'north'] });
  seedRecord('clients', 'south', { ownerId: 'cy', assigneeId: 'cy', unitPath: ['root', 'south'] });
  seedRecord('clients', 'pooled', { ownerId: null, inPool: true });
  for (const clientId of ['own', 'north', 'pooled']) seedRecord('followUps', clientId, { clientId });
  await setRole('member');
});
afterEach(stopDevices);

test('replicates clients by role, and evicts them after a demotion', async () => {
  expect(getIds('clients')).toEqual(['own']);
  await setRole('manager');
  expect(getIds('clients')).toEqual(['north', 'own']);
  await setRole('admin');
  expect(getIds('clients')).toEqual(['north', 'own', 'south']);
  await setRole('member');
  expect(getIds('clients')).toEqual(['own']);
});

test('fetches follow-ups of a newly assigned client, and of a watched one while it is open', async () => {
  server.updateDocument('organizations/acme/clients/north', { ownerId: 'ana', assigneeId: 'ana' });
  const stopWatching = device.engine.watchClientChildren({ id: 'pooled', orgId: 'acme' });
  await runSync();
  expect(getIds('followUps')).toEqual(['north', 'own', 'pooled']);
  stopWatching();
  await runSync();
  expect(getIds('followUps')).toEqual(['north', 'own']);
});

test('evicts a reassigned client, and still delivers a follow-up written offline', async () => {
  device.setOnline(false);
  await device.createRecord('followUps', {
    id: 'offline',
    orgId: 'acme',
    clientId: 'own',
    nextAt: '2027-02-01',
  });
  await device.updateRecord('clients', 'own', { nextFollowUpAt: '2027-02-01' });
  reassignOwnClient();
  device.setOnline(true);
  await runSync();
  expect([getIds('clients'), getIds('clientComments'), device.getQueue()]).toEqual([[], [], []]);
  expect(getIds('followUps')).not.toContain('own');
  expect(server.dataByPath.has('organizations/acme/followUps/offline')).toBe(true);
});

test('keeps no follow-up from a response that arrives after the eviction of its client', async () => {
  seedRecord('followUps', 'later', { clientId: 'own' });
  const { queryDocuments } = device.server.documents;
  const query = jest.spyOn(device.server.documents, 'queryDocuments').mockImplementation(async (request) => {
    const documents = await queryDocuments(request);
    await new Promise((resolve) => setTimeout(resolve, 5 * SECOND_MS));
    return documents;
  });
  server.updateDocument('organizations/acme/clients/own', {});
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(query).toHaveBeenCalled();
  reassignOwnClient();
  await runSync();
  expect([getIds('clients'), getIds('followUps')]).toEqual([[], []]);
});

test('keeps the whole text of a refused follow-up readable', async () => {
  const summary = 'She wants a second viewing. '.repeat(20);
  server.callables.saveOrganizationFollowUps = ({ records: [{ id }] }) => ({
    results: [{ id, outcome: 'refused', code: 'not_found', userMessage: 'Gone' }],
  });
  await device.createRecord('followUps', { orgId: 'acme', clientId: 'deleted', summary });
  await runSync();
  expect(device.getQueue().map((entry) => describeChange(device.database, entry).text)).toEqual([summary]);
});

test('turns unsynced edits of a reassigned client into a comment, and keeps no copy', async () => {
  device.setOnline(false);
  await device.updateRecord('clients', 'own', { needs: 'A garden', budgetMax: '350000' });
  reassignOwnClient();
  device.setOnline(true);
  await runSync();
  const comment = server.dataByPath.get(`organizations/acme/clientComments/${getNotices()[0].id}`);
  expect(comment).toMatchObject({ clientId: 'own', authorId: 'ana' });
  expect(comment.text.split('\n').slice(1)).toEqual(['Needs: A garden', 'Maximum budget: $350,000']);
  expect(getIds('clients')).toEqual([]);
  expect(getNotices()).toMatchObject([{ kind: 'made_comment', recordTitle: 'Ana Silva' }]);
  expect(device.getQueue()).toEqual([]);
});

test.each([
  ['a reassignment', reassignOwnClient, 'clientComments'],
  ['the end of the membership', endMembership, 'notes'],
])("%s keeps the user's side of an open conflict", async (_name, revokeAccess, collection) => {
  device.setOnline(false);
  await device.updateRecord('clients', 'own', { phone: '5550100' });
  server.updateDocument('organizations/acme/clients/own', { phone: '5550199', updatedAt: 2000 });
  device.setOnline(true);
  await runSync();
  expect(device.getConflicts()).toHaveLength(1);

  await revokeAccess();
  await runSync();
  const documents = [...server.dataByPath].filter(([path]) => path.includes(`/${collection}/`));
  expect(documents.map(([, { text, body }]) => text ?? body)).toEqual([expect.stringContaining('5550100')]);
});

test('creates clients through the callable and reports the one that went to the pool', async () => {
  server.callables.createOrganizationClients = ({ records: [first, second] }) => ({
    results: [
      { id: first.id, outcome: 'saved', record: { ...first, assigneeId: 'ana' } },
      { id: second.id, outcome: 'pooled' },
    ],
  });
  await device.createRecord('clients', { id: 'first', orgId: 'acme' });
  await device.createRecord('clients', { id: 'second', orgId: 'acme', name: 'Over the limit' });
  await runSync();
  expect(device.getRecords('clients')).toMatchObject([{ id: 'first', assigneeId: 'ana' }, { id: 'own' }]);
  expect(getNotices()).toMatchObject([{ kind: 'pooled', recordTitle: 'Over the limit' }]);
  expect(device.getQueue()).toEqual([]);
});

test('redirects late edits of a moved note without its row ever leaving the table', async () => {
  await device.createRecord('notes', { id: 'note' });
  await runSync();
  const presence = new Set<boolean>();
  device.database.getTable('notes').subscribe(() => presence.add(getIds('notes').includes('note')));
  device.setOnline(false);
  await device.updateRecord('notes', 'note', { body: 'Late edit' });
  await device.createRecord('todos', { id: 'todo' });
  seedRecord('notes', 'note');
  server.setDocument('users/ana/notes/note', { id: 'note', isTombstone: true, movedTo: 'acme' });
  device.setOnline(true);
  await runSync();
  expect(server.dataByPath.get('organizations/acme/notes/note').body).toBe('Late edit');
  expect(server.dataByPath.get('organizations/acme/todos/todo').workspace).toBe('org');
  expect(server.dataByPath.get('users/ana/notes/note').movedTo).toBe('acme');
  expect([...presence]).toEqual([true]);
});

test('an attachment added offline follows its moved note, also before any pull', async () => {
  await device.createRecord('notes', { id: 'note' });
  await runSync();
  device.setOnline(false);
  await device.createRecord('attachments', { id: 'photo' });
  seedRecord('notes', 'note');
  server.setDocument('users/ana/notes/note', { id: 'note', isTombstone: true, movedTo: 'acme' });
  device.lifecycle.setState({ isForeground: false });
  device.setOnline(true);
  await runSync();
  expect([...server.dataByPath.keys()].filter((path) => path.endsWith('/photo'))).toEqual([
    'organizations/acme/attachments/photo',
  ]);
});

test("never merges a private note into a colleague's note with the same derived id", async () => {
  await device.createRecord('notes', { id: 'card', body: 'Private' });
  seedRecord('notes', 'card', { ownerId: 'ben' });
  await runSync();
  expect(device.getRecord('notes', 'card')).toMatchObject({ orgId: null, body: 'Private' });
  expect(server.dataByPath.get('organizations/acme/notes/card').body).toBe('');
});

test('clears an organisation that was left, keeping unsynced work and local audio as private', async () => {
  seedRecord('notes', 'colleague', { ownerId: 'ben' });
  seedRecord('notes', 'uploaded', { audio: SAMPLE_AUDIO, remoteUrl: 'media:uploaded' });
  seedRecord('notes', 'recorded', { audio: SAMPLE_AUDIO, title: 'Not uploaded' });
  seedRecord('notes', 'elsewhere', { audio: SAMPLE_AUDIO, title: 'Audio on another device' });
  seedRecord('notes', 'note', { title: 'Has a new to-do' });
  await device.files.writeFile(getMediaPath('recorded', SAMPLE_AUDIO), 'audio');
  await runSync();
  device.setOnline(false);
  await device.createRecord('todos', { orgId: 'acme' });
  await endMembership();

  const notes = device.getRecords('notes').sort((left, right) => left.title.localeCompare(right.title));
  expect(notes).toMatchObject([
    { title: 'Has a new to-do', orgId: null },
    { title: 'Not uploaded', orgId: null },
  ]);
  expect(device.getRecords('todos')).toMatchObject([{ noteId: notes[0].id, orgId: null }]);
  expect(await device.files.readText(getMediaPath(notes[1].id, SAMPLE_AUDIO))).toBe('audio');
  expect(getNotices().map(({ kind }) => kind)).toEqual(['made_private', 'made_private']);
  expect([getIds('clients'), getIds('followUps'), device.getQueue()]).toEqual([[], [], []]);
});

test("a former member's unsynced note and client keep their links to an unsynced product", async () => {
  const history = { state: 'viewed', at: 1 };
  device.setOnline(false);
  await device.createRecord('products', { id: 'flat', orgId: 'acme' });
  await device.createRecord('notes', { orgId: 'acme', productIds: ['flat'] });
  await device.createRecord('clients', { orgId: 'acme', assigneeId: null, productStates: { flat: history } });
  await endMembership();

  const [productId] = getIds('products');
  expect(device.getRecords('notes')).toMatchObject([{ orgId: null, productIds: [productId] }]);
  expect(device.getRecords('clients')).toMatchObject([
    { orgId: null, productStates: { [productId]: history } },
  ]);
});

test("a former member's private records link to the private copies, and never to a contribution note", async () => {
  device.setOnline(false);
  await device.createRecord('clients', { id: 'new', orgId: 'acme', assigneeId: null });
  await device.createRecord('products', { id: 'flat', orgId: 'acme' });
  await device.createRecord('notes', { id: 'note', clientId: 'new', productIds: ['flat'] });
  await device.createRecord('tasks', { id: 'call', clientId: 'new', productId: 'flat' });
  await device.updateRecord('clients', 'own', { needs: 'A garden' });
  await device.createRecord('tasks', { id: 'visit', clientId: 'own' });
  await endMembership();

  const [[clientId], [productId]] = [getIds('clients'), getIds('products')];
  expect(
    ['notes/note', 'tasks/call', 'tasks/visit'].map((path) => server.dataByPath.get(`users/ana/${path}`)),
  ).toMatchObject([{ clientId, productIds: [productId] }, { clientId, productId }, { clientId: 'own' }]);
});

test("tells a removed member, who keeps what they wrote and none of the organisation's records", async () => {
  const secretFields = {
    phone: 'secret phone',
    company: 'secret company',
    needs: 'secret needs',
    preferredAreas: ['secret area'],
  };
  seedRecord('clients', 'own', { assigneeId: 'ana', ...secretFields });
  seedRecord('products', 'flat', { name: 'Flat', description: 'secret description' });
  seedRecord('notes', 'note', { title: 'Inherited', body: 'secret body', isHandedOver: true });
  await runSync();
  device.setOnline(false);
  await device.updateRecord('clients', 'own', {
    needs: 'secret needs and a garden',
    preferredAreas: ['secret area', 'Harbour'],
  });
  await device.createRecord('followUps', { orgId: 'acme', clientId: 'own', summary: 'Wants a viewing' });
  await device.createRecord('noteComments', { orgId: 'acme', text: 'Good question' });
  await device.createRecord('clients', { orgId: 'acme', name: 'Never synced' });
  const photo = await device.createRecord('attachments', { orgId: 'acme', noteId: null, productId: 'flat' });
  await device.files.writeFile(getMediaPath(photo.id, photo), 'photo');
  server.callables.saveOrganizationFollowUps =
    server.callables.addNoteComments =
    server.callables.createOrganizationClients =
      () => {
        throw createCommonError('permission_denied', 'userId ana is not a member');
      };
  await endMembership({ isRemovedByManager: true });

  const notes = device.getRecords('notes').sort((left, right) => left.title.localeCompare(right.title));
  expect(notes).toMatchObject([
    {
      title: 'My notes on Ana Silva',
      orgId: null,
      body: expect.stringMatching(
        /^Needs: and a garden\s+Preferred areas: Harbour\s+Follow-up, .+: Wants a viewing$/,
      ),
    },
    { title: 'My notes on Flat', body: '' },
    { title: 'My notes on Inherited', body: expect.stringContaining('Good question') },
  ]);
  const [attachment] = device.getRecords('attachments');
  expect(attachment).toMatchObject({ noteId: notes[1].id, productId: null });
  expect(await device.files.readText(getMediaPath(attachment.id, photo))).toBe('photo');
  expect(device.getRecords('clients')).toMatchObject([{ name: 'Never synced', orgId: null }]);
  expect(JSON.stringify(COLLECTION_NAMES.map((name) => device.getRecords(name)))).not.toContain('secret');
  expect(getNotices()).toContainEqual({ id: 'acme', kind: 'membership_removed', recordTitle: 'Acme' });
  expect(device.getQueue()).toEqual([]);
});
