import { type Client, createId, CURRENCIES, type FieldValue, TEMPLATES } from '@cuemark/domain';
import {
  acceptAdditions,
  createSuggestionForm,
  decideSuggestion,
  getFieldEvidence,
  getPendingSuggestions,
  type Suggestion,
} from '../../../src/suggestions';
import type { Workspace } from '../../../src/workspaces';
import { createTestClient, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { buildNote } from '../../support/noteFixtures';

const TODAY = '2027-01-07';

async function createFixture(
  fields: Partial<Client>,
  fieldKey: string,
  value: FieldValue,
  workspace: Workspace = TEST_WORKSPACE,
) {
  const database = await createTestDatabase();
  const client = createTestClient(fields, workspace);
  const note = buildNote({ scenario: 'visit', createdAt: TEST_NOW });
  await storePulledRecords(database, 'clients', [client]);
  await storePulledRecords(database, 'notes', [note]);
  const suggestion: Suggestion = {
    id: createId(),
    clientId: client.id,
    noteId: note.id,
    fieldKey,
    value,
    quote: 'A quote.',
    startMs: 5000,
  };
  return {
    database,
    client,
    suggestion,
    saveDecision: (decision: 'accepted' | 'dismissed') =>
      decideSuggestion(database, workspace, suggestion, decision, TEST_NOW),
    getClient: () => database.getTable('clients').get(client.id)!,
    getDecisions: () => database.getTable('suggestionDecisions').getAll(),
  };
}

test.each<[Partial<Client>, string, FieldValue, Partial<Client>]>([
  [{ budgetMin: '300000' }, 'budget', '..400000', { budgetMin: '300000', budgetMax: '400000' }],
  [{ budgetMin: '500000' }, 'budget', '..400000', { budgetMin: null, budgetMax: '400000' }],
  [
    { preferredAreas: ['Old Town'] },
    'preferredAreas',
    'Riverside',
    { preferredAreas: ['Old Town', 'Riverside'] },
  ],
  [{ preferredAreas: ['riverside'] }, 'excludedArea', 'Riverside', { preferredAreas: [] }],
  [{ needs: 'Large gardens' }, 'needs', ['garden', 'garage'], { needs: 'Large gardens, garage' }],
  [
    { customFields: { types: ['Land'] } },
    'customFields.types',
    ['House'],
    { customFields: { types: ['Land', 'House'] } },
  ],
])('accepting for %j the %s %j gives %j', async (fields, fieldKey, value, expectedFields) => {
  const { saveDecision, getClient } = await createFixture(fields, fieldKey, value);
  await saveDecision('accepted');
  expect(getClient()).toMatchObject(expectedFields);
});

test('a dismissed suggestion changes nothing and is not offered again', async () => {
  const { client, suggestion, saveDecision, getClient, getDecisions } = await createFixture(
    {},
    'budget',
    '..400000',
  );
  expect(getPendingSuggestions([suggestion], client, [], TODAY)).toEqual([suggestion]);
  await saveDecision('dismissed');
  expect(getClient()).toEqual(client);
  expect(getPendingSuggestions([suggestion], client, getDecisions(), TODAY)).toEqual([]);
});

test('an accepted value keeps its evidence until it is edited', async () => {
  const { saveDecision, getClient, getDecisions } = await createFixture({}, 'budget', '..400000');
  await saveDecision('accepted');
  expect(getFieldEvidence(getClient(), getDecisions(), 'budget')).toMatchObject([{ startMs: 5000 }]);
  expect(getFieldEvidence({ ...getClient(), budgetMax: '450000' }, getDecisions(), 'budget')).toEqual([]);
});

test("an organisation gets the accepted follow-up once, without the private note's id or quote", async () => {
  const { database, suggestion, saveDecision, getDecisions } = await createFixture(
    {},
    'followUp',
    'Met on site.',
    { ...TEST_WORKSPACE, orgId: 'org', role: 'member' },
  );
  await Promise.all([saveDecision('accepted'), saveDecision('accepted')]);
  const followUps = database.getTable('followUps').getAll();
  expect(followUps).toMatchObject([{ orgId: 'org', kind: 'visit', summary: 'Met on site.' }]);
  expect(JSON.stringify(followUps)).not.toMatch(new RegExp(`${suggestion.noteId}|A quote`));
  expect(getDecisions()).toMatchObject([{ orgId: null, noteId: suggestion.noteId }]);
});

describe('accepting all', () => {
  async function acceptValues(fields: Partial<Client>, valueByKey: Record<string, FieldValue>) {
    const { database, suggestion, getClient, getDecisions } = await createFixture(fields, '', '');
    const suggestions = Object.entries(valueByKey).map(([fieldKey, value]) => ({
      ...suggestion,
      id: createId(),
      fieldKey,
      value,
    }));
    await acceptAdditions(database, TEST_WORKSPACE, suggestions, TEST_NOW);
    return {
      client: getClient(),
      acceptedKeys: getDecisions()
        .map(({ fieldKey }) => fieldKey)
        .sort(),
    };
  }

  test('replaces and removes nothing', async () => {
    const fields = {
      budgetMax: '500000',
      preferredAreas: ['Riverside'],
      nextFollowUpAt: TODAY,
      customFields: { intent: 'Buy' },
    };
    const { client, acceptedKeys } = await acceptValues(fields, {
      budget: '..100000',
      excludedArea: 'Riverside',
      preferredAreas: 'Hillcrest',
      'customFields.intent': 'Sell',
      'customFields.minimumBedrooms': '3',
      nextFollowUpAt: '2027-02-01',
      followUp: 'Met on site.',
    });
    expect(client).toMatchObject({ ...fields, preferredAreas: ['Riverside', 'Hillcrest'] });
    expect(acceptedKeys).toEqual(['customFields.minimumBedrooms', 'preferredAreas']);
  });

  test('keeps a same-day follow-up date that it has just accepted', async () => {
    const { client, acceptedKeys } = await acceptValues(
      {},
      { nextFollowUpAt: TODAY, followUp: 'Met on site.' },
    );
    expect([client.nextFollowUpAt, acceptedKeys]).toEqual([TODAY, ['followUp', 'nextFollowUpAt']]);
  });
});

describe('editing', () => {
  const FIELDS = TEMPLATES.real_estate.fields.client;

  test('an edited value is applied with its evidence, and the original is not offered again', async () => {
    const { database, suggestion, getClient, getDecisions } = await createFixture({}, 'budget', '..400000');
    const { schema } = createSuggestionForm(suggestion, FIELDS, 'USD');
    expect(schema.safeParse({ value: '450k to 400k' }).error.issues).toMatchObject([{ path: ['value'] }]);
    await decideSuggestion(
      database,
      TEST_WORKSPACE,
      schema.parse({ value: '350-420k' }),
      'accepted',
      TEST_NOW,
    );
    expect(getClient()).toMatchObject({ budgetMin: '350000', budgetMax: '420000' });
    expect(getFieldEvidence(getClient(), getDecisions(), 'budget')).toHaveLength(1);
    expect(getPendingSuggestions([suggestion], getClient(), getDecisions(), TODAY)).toEqual([]);
  });

  test.each(['..400000', '300000..', '1250.5..400000'])(
    'the unedited budget %s is unchanged in every currency',
    async (value) => {
      const { suggestion } = await createFixture({}, 'budget', value);
      for (const { code } of CURRENCIES) {
        const { schema, defaultValues } = createSuggestionForm(suggestion, FIELDS, code);
        expect(schema.parse(defaultValues)).toEqual(suggestion);
      }
    },
  );
});
