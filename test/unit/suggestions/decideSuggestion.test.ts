import { type Client, createId, type FieldValue } from '@cuemark/domain';
import {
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
  const note = buildNote({ scenario: 'visit' });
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
