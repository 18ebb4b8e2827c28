import { createCommonError, createSchedule, PROFILE_DEFAULTS } from '@cuemark/domain';
import { deleteClient, updateClient } from '../../../src/clients/clientChanges';
import { mergeClients, planMerge } from '../../../src/duplicates';
import { removeTrashedNotes } from '../../../src/notes/trash';
import { describeConflict, resolveConflict, SYNC_NOTICES } from '../../../src/sync';
import { TEST_WORKSPACE } from '../../support/clientRecords';
import type { MemorySyncServer } from '../../support/MemorySyncServer';
import type { SyncDevice } from '../../support/SyncDevice';
import { runSync, startDevices, stopDevices } from './syncFixture';

let server: MemorySyncServer;
let phone: SyncDevice;
let tablet: SyncDevice;

beforeEach(async () => {
  [server, phone, tablet] = await startDevices(2);
  server.setDocument('users/ana/organizationLinks/acme', { id: 'acme', role: 'member', unitId: 'root' });
  await phone.createRecord('clients', { id: 'client', phone: '1', budgetMin: '300000', budgetMax: '400000' });
  await phone.createRecord('notes', { id: 'note', body: 'Agenda\nDue on Monday' });
  await phone.createRecord('todos', { id: 'todo' });
  await phone.createRecord('attachments', { id: 'photo' });
  await runSync();
});
afterEach(stopDevices);

/** The tablet's change syncs first. */
async function runConcurrently(changePhone: () => unknown, changeTablet: () => unknown) {
  phone.setOnline(false);
  await changePhone();
  await changeTablet();
  await runSync();
  phone.setOnline(true);
  await runSync();
  phone.lifecycle.setState({ isForeground: true });
  await runSync();
}

const editClientConcurrently = (phoneChanges: object, tabletChanges: object) =>
  runConcurrently(
    () => phone.updateRecord('clients', 'client', phoneChanges),
    () => tablet.updateRecord('clients', 'client', tabletChanges),
  );

function expectRecords(name, expected: object[]) {
  for (const device of [phone, tablet]) {
    expect(device.getRecords(name)).toMatchObject(expected);
    expect(device.getQueue()).toEqual([]);
  }
}

const createTaskSchedule = (date: string, time: string | null) =>
  createSchedule({ date, time, reminderMinutes: 60 }, Intl.DateTimeFormat().resolvedOptions().timeZone);
const createStages = (name: string) => ({ stages: [{ id: name, name, status: 'active' }] });

test.each([
  [
    'tasks',
    createTaskSchedule('2027-01-09', '14:00'),
    createTaskSchedule('2027-01-09', '16:15'),
    /^When\|Sat.*(14|2):00.*1 hour before\|Sat.*(16|4):15/,
  ],
  [
    'tasks',
    createTaskSchedule('2027-01-11', null),
    createTaskSchedule('2027-01-12', '09:30'),
    /^When\|Mon[^:]*\|Tue.*9:30/,
  ],
  [
    'clients',
    { status: 'lost', closedOn: '2027-01-08', closeReason: 'Too dear' },
    { status: 'won', closedOn: '2027-01-07', closeReason: null },
    /^Stage\|Lost · .*8.* · Too dear\|Won · [^·]*$/,
  ],
  [
    'clients',
    { productStates: { loft: { state: 'offered', at: 0 } } },
    { productStates: { loft: { state: 'rejected', at: 0 } } },
    /^History · Loft\|Offered, .*19(69|70).*\|Rejected/,
  ],
  ['profiles', createStages('Offer'), createStages('Survey'), /^Pipeline stages\|Offer\|Survey$/],
])(
  "conflict %# of %s keeps one side whole and names both in the user's words",
  async (collection, phoneChanges, tabletChanges, expectedText) => {
    await phone.createRecord('products', { id: 'loft' });
    const id = collection === 'profiles' ? 'profile' : 'record';
    await phone.createRecord(collection, { id });
    await runSync();
    await runConcurrently(
      () => phone.updateRecord(collection, id, phoneChanges),
      () => tablet.updateRecord(collection, id, tabletChanges),
    );

    const { database } = phone;
    const record = database.getTable(collection).get(id);
    const context = { database, collection, workspace: { ...PROFILE_DEFAULTS, orgId: null } };
    expect(record).toMatchObject(tabletChanges);
    expect(
      phone
        .getConflicts()
        .map(({ conflict }) => Object.values(describeConflict(context, conflict, record)).join('|')),
    ).toEqual([expect.stringMatching(expectedText)]);
  },
);

// In the background a device pushes without pulling.
describe.each([true, false])('with isForeground %s', (isForeground) => {
  beforeEach(() => phone.lifecycle.setState({ isForeground }));

  test.each([
    ['one phone number', { phone: '2' }, { phone: '3' }, { phone: '2' }],
    [
      'one custom field',
      { customFields: { loan: 'A' } },
      { customFields: { loan: 'B' } },
      { customFields: { loan: 'A' } },
    ],
    [
      'crossing budget bounds',
      { budgetMin: '380000' },
      { budgetMin: '300000', budgetMax: '350000' },
      { budgetMin: '380000', budgetMax: '400000' },
    ],
  ])(
    'two changes of %s are a conflict that the user resolves',
    async (_name, phoneChanges, tabletChanges, expected) => {
      await editClientConcurrently({ ...phoneChanges, company: 'Acme' }, tabletChanges);
      expectRecords('clients', [{ ...tabletChanges, company: 'Acme' }]);
      await phone.restart();
      expect(phone.getConflicts()).toHaveLength(1);

      await resolveConflict(phone.database, phone.getConflicts()[0], 'local');
      await runSync();
      expectRecords('clients', [{ ...expected, company: 'Acme' }]);
      expect(phone.getConflicts()).toEqual([]);
    },
  );

  test.each(['phone', 'tablet'])(
    "a follow-up added on the %s outlasts the other's deletion of its client, which keeps its history",
    async (author) => {
      await phone.createRecord('followUps', { id: 'breakfast' });
      await phone.updateRecord('notes', 'note', { clientId: 'client' });
      await runSync();
      const addFollowUp = (device: SyncDevice) => device.createRecord('followUps', { id: 'call' });
      const changeDevice = (device: SyncDevice, name: string) => () =>
        name === author ? addFollowUp(device) : deleteClient(device.database, 'client');
      await runConcurrently(changeDevice(phone, 'phone'), changeDevice(tablet, 'tablet'));
      expectRecords('clients', [{ id: 'client', phone: '1' }]);
      expectRecords('followUps', [{ id: 'breakfast' }, { id: 'call' }]);
      expectRecords('notes', [{ clientId: 'client', deletedAt: null }]);
      expect([...phone.getConflicts(), ...tablet.getConflicts()]).toEqual([]);
    },
  );

  test('a note that is deleted for ever while it moves ends whole in Trash', async () => {
    await runConcurrently(
      async () => {
        await phone.updateRecord('notes', 'note', { deletedAt: 5 });
        await removeTrashedNotes(phone.database, ['note']);
        jest
          .spyOn(phone.server.functions, 'call')
          .mockRejectedValueOnce(createCommonError('server_error', 'Outage'));
      },
      () => server.moveNote('ana', 'note', 'acme'),
    );
    expectRecords('notes', [{ orgId: 'acme', deletedAt: expect.any(Number) }]);
    expectRecords('todos', [{ orgId: 'acme' }]);
    expectRecords('attachments', [{ orgId: 'acme' }]);
    expect(phone.database.getLocalTable(SYNC_NOTICES).getAll()).toMatchObject([
      { kind: 'removal_cancelled' },
    ]);
  });
});

test('budget bounds that stay in order merge without a conflict', async () => {
  await editClientConcurrently({ budgetMin: '320000' }, { budgetMax: '350000' });
  expectRecords('clients', [{ budgetMin: '320000', budgetMax: '350000' }]);
  expect(phone.getConflicts()).toEqual([]);
});

test('a form saves both budget bounds when sync has moved one past the other', async () => {
  const initialClient = phone.getRecord('clients', 'client');
  await tablet.updateRecord('clients', 'client', { budgetMax: '350000' });
  await runSync();
  await updateClient(phone.database, initialClient, { ...initialClient, budgetMin: '380000' }, '2027-01-07');
  expect(phone.getRecord('clients', 'client')).toMatchObject({ budgetMin: '380000', budgetMax: '400000' });
});

test('a lost reply does not drop a conflict', async () => {
  phone.lifecycle.setState({ isForeground: false });
  const { runTransaction } = phone.server.documents;
  jest.spyOn(phone.server.documents, 'runTransaction').mockImplementationOnce(async (paths, plan) => {
    await runTransaction(paths, plan);
    throw createCommonError('network_unavailable', 'Lost reply');
  });
  await editClientConcurrently({ phone: '2', company: 'Acme' }, { phone: '3' });
  expect(phone.getConflicts()).toMatchObject([{ conflict: { local: { phone: '2' } } }]);
});

test.each([
  ['an edit of its field', 0, () => phone.updateRecord('clients', 'client', { phone: '4' })],
  ['the removal of its record', 0, () => phone.removeRecord('clients', 'client')],
  ['an edit of another field', 1, () => phone.updateRecord('clients', 'client', { company: 'Acme' })],
  ["the other device's next edit", 1, () => tablet.updateRecord('clients', 'client', { phone: '4' })],
])('after %s, %i conflicts remain', async (_name, expectedCount, applyChange) => {
  await editClientConcurrently({ phone: '2' }, { phone: '3' });
  await applyChange();
  await runSync();
  expect(phone.getConflicts()).toHaveLength(expectedCount);
});

test.each([
  ['local', 'Agenda\nDue on Tuesday'],
  ['remote', 'Agenda\nDue on Friday'],
  ['both', 'Agenda\nDue on Friday\nDue on Tuesday'],
] as const)('a line that both rewrote is resolved with %s', async (choice, body) => {
  await runConcurrently(
    () => phone.updateRecord('notes', 'note', { body: 'Agenda\nDue on Tuesday' }),
    () => tablet.updateRecord('notes', 'note', { body: 'Agenda\nDue on Friday' }),
  );
  await resolveConflict(phone.database, phone.getConflicts()[0], choice);
  await runSync();
  expectRecords('notes', [{ body }]);
});

test('an edit that the rules refused because it raced a move is retried', async () => {
  jest.spyOn(phone.server.documents, 'runTransaction').mockImplementationOnce(async () => {
    server.moveNote('ana', 'note', 'acme');
    throw createCommonError('permission_denied', 'The document has movedTo');
  });
  await phone.updateRecord('notes', 'note', { body: 'Edited' });
  await runSync();
  expectRecords('notes', [{ orgId: 'acme', body: 'Edited' }]);
});

describe('60 notes of 196,000 characters', () => {
  const ids = Array.from({ length: 60 }, (_, index) => `long${index}`);
  const body = 'x'.repeat(196_000);
  const countNotes = (text: string) => tablet.getRecords('notes').filter((note) => note.body === text).length;
  const forEachNote = (changeNote: (id: string) => Promise<unknown>) => () =>
    Promise.all(ids.map(changeNote));

  test('are pushed in commits that Firestore accepts', async () => {
    await runConcurrently(
      forEachNote((id) => phone.createRecord('notes', { id, body })),
      jest.fn(),
    );
    expect(countNotes(body)).toBe(60);
  });

  test('also when only the merge makes them that long', async () => {
    await runConcurrently(
      forEachNote((id) => phone.createRecord('notes', { id })),
      jest.fn(),
    );
    phone.lifecycle.setState({ isForeground: false });
    await runConcurrently(
      forEachNote((id) => phone.updateRecord('notes', id, { body: 'Short' })),
      () => ids.forEach((id) => server.updateDocument(`users/ana/notes/${id}`, { body })),
    );
    expect(countNotes(`${body}\nShort`)).toBe(60);
  });
});

describe('a merge of private clients', () => {
  const LINKING_COLLECTIONS = ['notes', 'tasks', 'suggestionDecisions'] as const;

  function runMerge(device: SyncDevice, keptId = 'client', duplicateId = 'duplicate') {
    const [kept, duplicate] = [keptId, duplicateId].map((id) => device.getRecord('clients', id));
    return mergeClients(device, planMerge(device.database, TEST_WORKSPACE, kept, duplicate));
  }

  async function linkRecords(device: SyncDevice) {
    for (const name of LINKING_COLLECTIONS)
      await device.createRecord(name, { id: 'linked', clientId: 'duplicate' });
  }

  function expectLinks(clientId: string) {
    for (const device of [phone, tablet]) {
      for (const name of LINKING_COLLECTIONS)
        expect(device.getRecord(name, 'linked').clientId).toBe(clientId);
      expect([...device.getQueue(), ...device.getConflicts()]).toEqual([]);
    }
  }

  beforeEach(async () => {
    for (const id of ['duplicate', 'identical']) await phone.createRecord('clients', { id });
    await runSync();
  });

  test.each([
    ['after', linkRecords, runMerge],
    ['before', runMerge, linkRecords],
  ])("redirects another device's links that sync %s it", async (_order, changePhone, changeTablet) => {
    await runConcurrently(
      () => changePhone(phone),
      () =>
        changeTablet(tablet)
          .then(runSync)
          .then(() => tablet.setOnline(false)),
    );
    expect(phone.getRecord('tasks', 'linked').clientId).toBe('client');
    tablet.setOnline(true);
    await runSync();
    expectLinks('client');
    expectRecords('clients', [{ id: 'client' }, { id: 'identical' }]);
  });

  test('redirects the links of a form that was open during two merges', async () => {
    await runMerge(tablet, 'identical');
    await runMerge(tablet, 'client', 'identical');
    await runSync();
    await linkRecords(phone);
    await runSync();
    expectLinks('client');
  });

  test('keeps the links of a duplicate that an edit restores', async () => {
    await runConcurrently(
      () => phone.updateRecord('clients', 'duplicate', { dealValue: '9000' }),
      () => runMerge(tablet),
    );
    await linkRecords(tablet);
    await runSync();
    expectLinks('duplicate');
  });

  test('keeps one client when two devices merge in opposite directions', async () => {
    await linkRecords(phone);
    await runSync();
    await runConcurrently(
      () => runMerge(phone, 'duplicate', 'identical'),
      () => runMerge(tablet, 'identical', 'duplicate'),
    );
    expectRecords('clients', [{ id: 'client' }, { id: 'duplicate' }]);
    expectLinks('duplicate');
  });
});
