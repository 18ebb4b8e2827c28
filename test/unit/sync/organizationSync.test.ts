import { MINUTE_MS } from '@cuemark/domain';
import { getMediaPath } from '../../../src/storage';
import { SYNC_NOTICES } from '../../../src/sync';
import { MemorySyncServer } from '../../support/MemorySyncServer';
import { createSampleRecord, SAMPLE_AUDIO, type SampleCollection } from '../../support/sampleRecords';
import { SyncDevice } from '../../support/SyncDevice';

const LINK_PATH = 'users/ana/organizationLinks/acme';
const runSync = () => jest.advanceTimersByTimeAsync(MINUTE_MS);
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
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
  server = new MemorySyncServer();
  server.callables.saveOrganizationFollowUps = ({ records }) => ({
    results: records.map((record) => {
      seedRecord('followUps', record.id, record);
      return { id: record.id, outcome: 'saved', record };
    }),
  });
  seedRecord('clients', 'own', { assigneeId: 'ana', unitPath: ['root', 'north'] });
  seedRecord('clients', 'north', { ownerId: 'ben', assigneeId: 'ben', unitPath: ['root', 'north'] });
  seedRecord('clients', 'south', { ownerId: 'cy', assigneeId: 'cy', unitPath: ['root', 'south'] });
  seedRecord('clients', 'pooled', { ownerId: null, inPool: true });
  for (const clientId of ['own', 'north', 'pooled']) seedRecord('followUps', clientId, { clientId });
  device = await SyncDevice.start('ana', server.connect('ana'));
  await setRole('member');
});
afterEach(() => device.engine.stop());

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
  await device.createRecord('followUps', { id: 'offline', orgId: 'acme', clientId: 'own' });
  await device.updateRecord('clients', 'own', { nextFollowUpAt: '2027-02-01' });
  reassignOwnClient();
  device.setOnline(true);
  await runSync();
  expect([getIds('clients'), device.getQueue()]).toEqual([[], []]);
  expect(getIds('followUps')).not.toContain('own');
  expect(server.dataByPath.has('organizations/acme/followUps/offline')).toBe(true);
});

test('turns unsynced edits of a reassigned client into a private client', async () => {
  device.setOnline(false);
  await device.updateRecord('clients', 'own', { needs: 'A garden' });
  reassignOwnClient();
  device.setOnline(true);
  await runSync();
  expect(device.getRecords('clients')).toMatchObject([{ orgId: null, needs: 'A garden', assigneeId: null }]);
  expect(getNotices()).toMatchObject([{ kind: 'made_private', recordTitle: 'Ana Silva' }]);
  expect(device.getQueue()).toEqual([]);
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
  server.setDocument(LINK_PATH, { id: 'acme', isTombstone: true });
  server.isAllowed = (_operation, path) => !path.startsWith('organizations/acme/');
  device.setOnline(true);
  await runSync();

  const notes = device.getRecords('notes').sort((left, right) => left.title.localeCompare(right.title));
  expect(notes).toMatchObject([
    { title: 'Has a new to-do', orgId: null },
    { title: 'Not uploaded', orgId: null },
  ]);
  expect(device.getRecords('todos')).toMatchObject([{ noteId: notes[0].id, orgId: null }]);
  expect(await device.files.readText(getMediaPath(notes[1].id, SAMPLE_AUDIO))).toBe('audio');
  expect([getIds('clients'), getIds('followUps'), device.getQueue()]).toEqual([[], [], []]);
});
