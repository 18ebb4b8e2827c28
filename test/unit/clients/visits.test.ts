import { DAY_MS, findMatches, getMatchConflicts, LOCAL_OWNER_ID, sortMatchesByTier } from '@cuemark/domain';
import {
  createBrief,
  createOwnerReport,
  findNamedClient,
  linkProducts,
  logSentFollowUp,
  removeNames,
} from '../../../src/visits';
import {
  createTestClient,
  createTestFollowUp,
  createTestProduct,
  TEST_NOW,
  TEST_WORKSPACE,
} from '../../support/clientRecords';
import { createTestDatabase, storePulledRecords } from '../../support/createTestDatabase';
import { createSampleRecord } from '../../support/sampleRecords';

const VISIT_TIME = TEST_NOW - 3 * DAY_MS;
const note = createSampleRecord('notes', TEST_WORKSPACE, {
  id: 'note',
  title: 'Maya at the house',
  scenario: 'visit',
  clientId: 'client',
  createdAt: VISIT_TIME,
});
const visit = {
  noteId: 'note',
  clientSpeakers: ['Speaker 2'],
  appointments: [],
  opinions: [{ sentiment: 'liked', quote: 'Maya loves the kitchen.', startMs: 0 }],
};
const createListing = (id: string, fields = {}) =>
  createTestProduct({ id, area: 'Riverside', price: '350000', ...fields });
const buyer = createTestClient({
  id: 'client',
  preferredAreas: ['Riverside'],
  budgetMax: '400000',
  customFields: { minimumBedrooms: '4', propertyTypes: ['House'], intent: 'Buy' },
  productStates: { rejected: { state: 'rejected', at: 0 }, sold: { state: 'viewed', at: 0 } },
});

async function createDatabase(recordsByName: object) {
  const database = await createTestDatabase({ ownerId: LOCAL_OWNER_ID });
  for (const [name, records] of Object.entries(recordsByName))
    await storePulledRecords(database, name, records);
  return database;
}

test('conflicts and rejected products sort last, whatever their score', () => {
  const products = [
    createListing('rejected'),
    createListing('studio', { description: 'One-bedroom studio, no garden' }),
    createListing('flat', { category: 'To let', attributes: { propertyType: 'Apartment', bedrooms: '4' } }),
    createListing('expensive', { price: '410000' }),
    createListing('unpriced', { price: null, description: 'Five bedrooms and a garden studio' }),
  ];
  expect(
    sortMatchesByTier(findMatches([buyer], products)).map((match) => [
      match.product.id,
      ...getMatchConflicts(match),
    ]),
  ).toEqual([
    ['unpriced'],
    ['studio', 'bedrooms'],
    ['flat', 'type', 'intent'],
    ['expensive', 'budget'],
    ['rejected'],
  ]);
  const matches = findMatches([{ ...buyer, status: 'won' }, buyer], [createListing('house')]);
  expect(sortMatchesByTier(matches).map(({ client }) => client.status)).toEqual(['lead', 'won']);
});

test('the brief splits promises by side and counts changes from the last visit', async () => {
  const products = [
    createListing('old', { createdAt: 0 }),
    createListing('new'),
    createListing('small', { attributes: { bedrooms: '2' } }),
    createListing('sold', { availability: 'sold' }),
  ];
  const database = await createDatabase({
    products,
    followUps: [createTestFollowUp({ outcome: 'no_reply' }), createTestFollowUp({ at: TEST_NOW - DAY_MS })],
    todos: ['Speaker 1', null, 'Speaker 2', 'Mrs Chen'].map((assignee) =>
      createSampleRecord('todos', TEST_WORKSPACE, { assignee, text: String(assignee) }),
    ),
  });
  expect(
    createBrief(database, {
      client: buyer,
      notes: [note],
      visits: [visit],
      matches: findMatches([buyer], products),
    }),
  ).toMatchObject({
    lastContact: { label: 'Call', at: TEST_NOW - DAY_MS },
    promises: {
      user: [{ title: 'Speaker 1' }, { title: 'null' }],
      client: [{ title: 'Speaker 2' }, { title: 'Mrs Chen' }],
    },
    productChanges: [{ label: 'Sold' }],
    newMatches: [{ product: { id: 'new' } }],
  });
});

test("a private note leaves no trace on an organisation's client", async () => {
  const workspace = { ...TEST_WORKSPACE, orgId: 'acme', role: 'member' } as const;
  const database = await createDatabase({
    clients: [createTestClient({ id: 'client' }, workspace)],
    notes: [note],
  });
  await linkProducts(database, note, ['house']);
  expect(database.getTable('clients').get('client').productStates).toEqual({});
  await logSentFollowUp(
    database,
    workspace,
    { clientId: 'client', products: [createListing('house')], nextAt: '2027-01-10' },
    TEST_NOW,
  );
  expect(database.getTable('followUps').getAll()).toMatchObject([
    { summary: 'Sent 12 Mill Lane', noteId: null },
  ]);
  expect(database.getTable('clients').get('client')).toMatchObject({
    nextFollowUpAt: '2027-01-10',
    productStates: { house: { state: 'sent' } },
  });
});

test.each([
  ['viewing with maya chen', 'Maya Chen'],
  ["I rang Zoe Muller's office", 'Zoë Müller'],
  ['Thanks for coming, Mark.', 'Mark Reed'],
  ['Mark the date.', undefined],
  ['We met Mark Twain there.', undefined],
  ['Hello Maya, come in.', undefined],
  ['We move in May.', undefined],
])('"%s" names %s', (text, expectedName) => {
  const clients = ['Maya Chen', 'Maya Lima', 'Zoë Müller', 'Mark Reed', 'May Sato'].map((name) =>
    createTestClient({ name }),
  );
  expect(findNamedClient(text, clients)?.name).toBe(expectedName);
});

test.each([
  ['Maya Chen loves Mill Lane.', '[name] loves Mill Lane.'],
  ["it's too far for maya's mother", "it's too far for [name]'s mother"],
  ['Tom really likes it, and so does Zoë.', '[name] really likes it, and so does [name].'],
  ['Parking is tight, I think.', 'Parking is tight, I think.'],
  ['We love it, ring 07700 900123 or m@example.com.', 'We love it, ring … or ….'],
])('removes the names from "%s"', (quote, expectedText) => {
  expect(removeNames(quote, ['Maya Chen'], '12 Mill Lane')).toBe(expectedText);
});

test("the owner's report has the counts and quotations, and no name or note title", () => {
  const sources = {
    product: createListing('sold'),
    workspace: TEST_WORKSPACE,
    clients: [buyer],
    notes: [note],
    visits: [visit],
  };
  const reportText = JSON.stringify(createOwnerReport(sources, TEST_NOW));
  expect(reportText).toMatch(/\["Viewed","1"\].*\[name\] loves the kitchen/);
  expect(reportText).not.toMatch(/Maya|Chen/);
});
