import { type Client, createCommonError, findDuplicateReason } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import {
  deferLookup,
  findDuplicates,
  mergeClients,
  planMerge,
  startDeferredLookups,
} from '../../../src/duplicates';
import { decideSuggestion, getPendingSuggestions, isFollowUpEvidence } from '../../../src/suggestions';
import { getSuggestionId } from '../../../src/suggestions/createSuggestions';
import { SYNC_NOTICES } from '../../../src/sync';
import {
  createTestClient,
  createTestFollowUp,
  createTestProduct,
  TEST_NOW,
  TEST_WORKSPACE,
} from '../../support/clientRecords';
import { createTestDatabase } from '../../support/createTestDatabase';
import { createSampleRecord } from '../../support/sampleRecords';
import { waitUntil } from '../../support/waitUntil';

async function createFixture(keptFields: Partial<Client> = {}, duplicateFields: Partial<Client> = {}) {
  const database = await createTestDatabase();
  const [kept, duplicate] = [createTestClient(keptFields), createTestClient(duplicateFields)];
  await database.runTransaction((transaction) => {
    transaction.create('products', createTestProduct({ id: 'flat' }));
    for (const client of [kept, duplicate]) transaction.create('clients', client);
  });
  return {
    database,
    kept,
    duplicate,
    runMerge: () => mergeClients({ database }, planMerge(database, TEST_WORKSPACE, kept, duplicate)),
    getClients: () => database.getTable('clients').getAll(),
  };
}

describe('detection', () => {
  const stored = { name: 'Zoë Hale', phone: '+44 7700 900123', email: null, company: 'Hale & Co' };

  test.each([
    [{ name: 'Z. Hale', phone: '07700 900123' }, 'phone number'],
    [{ name: 'Mum', otherPhones: ['0044 7700 900123'] }, 'phone number'],
    [{ name: 'hale, zoe', email: 'zoe@example.com' }, 'name'],
    [{ name: 'Zoe Hale', phone: '020 7946 0000', company: 'HALE & CO' }, 'name'],
    [{ name: 'Zoe Hale', phone: '020 7946 0000' }, null],
    [{ name: 'Zoe Hale', company: 'Other Ltd' }, null],
    [{ name: 'Zoe Hall', company: 'Hale & Co' }, null],
  ])('%j gives the reason %s', (fields, expectedReason) => {
    expect(findDuplicateReason(createTestClient(fields), stored)).toBe(expectedReason);
  });

  test("reports the device's matches when the server cannot be reached", async () => {
    const workspace = { workspace: 'org', orgId: 'acme' } as const;
    const { database, kept, duplicate } = await createFixture(
      { ...workspace, email: 'Maya@example.com' },
      { ...workspace, name: 'M Chen', email: 'maya@example.com' },
    );
    const organizationApi = {
      findDuplicateHolders: () =>
        Promise.reject(createCommonError('network_unavailable', 'timeoutMs elapsed')),
    };
    expect(await findDuplicates({ database, organizationApi }, 'acme', kept)).toMatchObject({
      duplicates: [{ client: { id: duplicate.id }, reason: 'e-mail address' }],
      assigneeIds: [],
      isComplete: false,
    });
  });

  test('a deferred lookup waits for a connection, and skips a deleted client and the matches already shown', async () => {
    const { database, kept, duplicate } = await createFixture({ workspace: 'org', orgId: 'acme' });
    const network = createStore(() => ({ isOnline: false }));
    const findDuplicateHolders = jest.fn(async () => ['ada', null]);
    const stopLookups = startDeferredLookups({
      database,
      network,
      organizationApi: { findDuplicateHolders },
    });
    await deferLookup(database, 'deleted', { duplicates: [] });
    await deferLookup(database, kept.id, { duplicates: [{ client: duplicate }] });
    network.setState({ isOnline: true });
    const notices = database.getLocalTable(SYNC_NOTICES);
    await waitUntil(() => notices.getAll().length > 0);
    stopLookups();

    expect(findDuplicateHolders.mock.calls).toMatchObject([[{ excludedIds: [kept.id, duplicate.id] }]]);
    expect(notices.getAll()).toMatchObject([
      { kind: 'duplicate', recordTitle: 'Maya Chen (with a colleague, in the pool)' },
    ]);
  });
});

describe('a private merge', () => {
  test('keeps every value: in its field, or else in the notes', async () => {
    const { runMerge, getClients } = await createFixture(
      {
        phone: '202 555 0101',
        company: 'Chen Design',
        needs: 'Garden',
        notes: 'Prefers mornings',
        preferredAreas: ['Riverside'],
        budgetMax: '300000',
        nextFollowUpAt: '2027-03-01',
        nextFollowUpTime: {
          date: '2027-03-01',
          at: new Date(2027, 2, 1, 10, 30).getTime(),
          reminderMinutes: 0,
        },
        customFields: { minimumBedrooms: '2', features: ['Lift'] },
        productStates: { flat: { state: 'viewed', at: 1 } },
      },
      {
        name: 'Maya C.',
        phone: '+1 202 555 0101',
        otherPhones: ['202 555 0199'],
        email: 'maya@example.com',
        company: 'Chen Studio',
        status: 'lost',
        closeReason: 'Price',
        dealValue: '9000',
        needs: 'Parking',
        notes: 'Has a dog',
        preferredAreas: ['riverside', 'Old Town'],
        budgetMin: '350000',
        nextFollowUpAt: '2027-02-01',
        customFields: { minimumBedrooms: '3', features: ['Balcony'], source: 'Fair' },
        productStates: { flat: { state: 'offered', at: 2 }, house: { state: 'sent', at: 1 } },
      },
    );
    await runMerge();
    expect(getClients()).toMatchObject([
      {
        name: 'Maya Chen',
        phone: '202 555 0101',
        otherPhones: ['202 555 0199'],
        email: 'maya@example.com',
        company: 'Chen Design',
        status: 'lead',
        closeReason: null,
        dealValue: '9000',
        needs: 'Garden\n\nParking',
        preferredAreas: ['Riverside', 'Old Town'],
        budgetMin: null,
        budgetMax: '300000',
        nextFollowUpAt: '2027-02-01',
        customFields: { minimumBedrooms: '2', features: ['Lift', 'Balcony'], source: 'Fair' },
        productStates: { flat: { state: 'offered' }, house: { state: 'sent' } },
      },
    ]);
    expect(getClients()[0].notes.split(/\n+/)).toEqual([
      'Prefers mornings',
      'Has a dog',
      'From the merged client:',
      '12 Mill Lane: Viewed',
      'Stage: Lost',
      expect.stringMatching(/: Price$/),
      'Budget: From $350,000',
      expect.stringMatching(/^Next follow-up: .*Mar.*10:30/),
      'Bedrooms: 3',
      'Name: Maya C.',
      'Company: Chen Studio',
    ]);
  });

  test('moves the timeline, notes and tasks, and offers no decided suggestion again', async () => {
    const { database, kept, duplicate, runMerge, getClients } = await createFixture();
    const suggestion = { noteId: 'note', clientId: duplicate.id, fieldKey: 'followUp', value: 'Met' };
    await database.runTransaction((transaction) => {
      for (const { id } of [kept, duplicate])
        transaction.create('followUps', createTestFollowUp({ clientId: id, summary: id }));
      for (const name of ['notes', 'tasks'] as const)
        transaction.create(name, createSampleRecord(name, TEST_WORKSPACE, { clientId: duplicate.id }));
      const decision = { ...suggestion, id: getSuggestionId(suggestion) };
      transaction.create(
        'suggestionDecisions',
        createSampleRecord('suggestionDecisions', TEST_WORKSPACE, decision),
      );
    });
    await runMerge();

    const findLinked = (name) => database.getTable(name).findBy('clientId', kept.id);
    expect(findLinked('followUps').map(({ summary }) => summary)).toEqual([kept.id, duplicate.id]);
    expect(database.getTable('followUps').getAll()).toHaveLength(2);
    expect([findLinked('notes').length, findLinked('tasks').length]).toEqual([1, 1]);
    expect(getClients()).toMatchObject([{ id: kept.id, notes: '' }]);
    const repeated = { ...suggestion, id: getSuggestionId({ ...suggestion, clientId: kept.id }) };
    expect(getPendingSuggestions([repeated], kept, findLinked('suggestionDecisions'), '2027-01-07')).toEqual(
      [],
    );
  });

  test("keeps a suggested follow-up's evidence", async () => {
    const { database, duplicate, runMerge } = await createFixture();
    const source = { noteId: 'note', clientId: duplicate.id };
    await database.runTransaction((transaction) => {
      transaction.create('notes', createSampleRecord('notes', TEST_WORKSPACE, { id: 'note', createdAt: 1 }));
      transaction.create('followUps', createTestFollowUp({ ...source, summary: 'Typed' }));
    });
    const suggestion = {
      ...source,
      id: 'first',
      fieldKey: 'followUp',
      value: 'Met',
      quote: 'Hello',
      startMs: 0,
    };
    await decideSuggestion(database, TEST_WORKSPACE, suggestion, 'accepted', TEST_NOW);
    await runMerge();

    const decision = database.getTable('suggestionDecisions').get(suggestion.id);
    const followUps = database.getTable('followUps').findBy('clientId', decision.clientId);
    expect(followUps.filter((followUp) => isFollowUpEvidence(decision, followUp))).toMatchObject([
      { summary: 'Met' },
    ]);
  });

  test("can be repeated after another device's follow-up has restored the duplicate", async () => {
    const { database, kept, duplicate, runMerge, getClients } = await createFixture();
    const [earlier, concurrent] = ['Earlier', 'Concurrent'].map((summary) =>
      createTestFollowUp({ clientId: duplicate.id, summary }),
    );
    await database.runTransaction((transaction) => transaction.create('followUps', earlier));
    await runMerge();
    await database.runTransaction((transaction) => {
      transaction.create('clients', duplicate);
      for (const followUp of [earlier, concurrent]) transaction.create('followUps', followUp);
    });
    await mergeClients({ database }, planMerge(database, TEST_WORKSPACE, ...getClients()));

    expect(database.getTable('followUps').getAll()).toMatchObject([
      { clientId: kept.id, summary: 'Earlier' },
      { clientId: kept.id, summary: 'Concurrent' },
    ]);
  });

  test('changes nothing when the texts do not fit, or a client was edited since the preview', async () => {
    const long = await createFixture({ notes: 'a'.repeat(15_000) }, { notes: 'b'.repeat(15_000) });
    await expect(long.runMerge()).rejects.toMatchObject({ code: 'merge_too_long' });
    const edited = await createFixture();
    await edited.database.runTransaction((transaction) =>
      transaction.update('clients', edited.duplicate.id, { needs: 'Garage' }),
    );
    await expect(edited.runMerge()).rejects.toMatchObject({ code: 'merge_outdated' });
    expect([long.getClients().length, edited.getClients().length]).toEqual([2, 2]);
  });
});
