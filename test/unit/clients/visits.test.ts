import { DAY_MS, findMatches, getMatchConflicts, LOCAL_OWNER_ID, sortMatchesByTier } from '@cuemark/domain';
import { setNoteClient } from '../../../src/notes';
import {
  createBrief,
  createOwnerReport,
  findNamedClient,
  formatFollowUpMessage,
  linkProducts,
  logSentFollowUp,
  readRecap,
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
import { buildSegments } from '../../support/noteFixtures';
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
  clientStartTimes: [7000],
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
    createListing('rental', { description: 'Four-bedroom flat, £2,400 pcm.' }),
    createListing('expensive', { price: '410000' }),
    createListing('unpriced', {
      price: null,
      description: 'Five bedrooms, a flat lawn and a garden studio. Service charge £90 per month.',
    }),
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
    ['rental', 'type', 'intent'],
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
    todos: ['Speaker 1', null, 'Speaker 2', 'Mrs Chen', 'Sarah'].map((assignee, index) =>
      createSampleRecord('todos', TEST_WORKSPACE, {
        assignee,
        text: String(assignee),
        startMs: 3000 + index * 1000,
      }),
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
      client: [{ title: 'Speaker 2' }, { title: 'Mrs Chen' }, { title: 'Sarah' }],
    },
    productChanges: [{ label: 'Sold' }],
    newMatches: [{ product: { id: 'new' } }],
  });
});

test("an appointment follows its note's client, unless it has another", async () => {
  const database = await createDatabase({
    notes: [{ ...note, clientId: null }],
    tasks: [null, 'other'].map((clientId, index) =>
      createSampleRecord('tasks', TEST_WORKSPACE, { id: `task${index}`, noteId: 'note', clientId }),
    ),
  });
  await setNoteClient(database, 'note', 'client');
  expect(database.getTable('tasks').getAll()).toMatchObject([{ clientId: 'client' }, { clientId: 'other' }]);
});

test('the recap has written lines, quoted requirements and feedback, and no quoted small talk', async () => {
  const segments = buildSegments([
    'Maya loves the kitchen.',
    "Mind Sarah's bike.",
    'We need a garage.',
    'Full fibre.',
  ]);
  const createItem = (index: number, text = segments[index].text) => ({
    ...segments[index],
    text,
    segmentIds: [`s${index}`],
  });
  const sections = [
    { heading: 'Needs', items: [createItem(2)] },
    {
      heading: 'Key points',
      items: [createItem(1), createItem(1, 'Sarah'), createItem(3, 'The house has full fibre.')],
    },
  ];
  const noteResults = {
    readTranscript: async () => segments,
    readOutputs: async () => [{ kind: 'summary', content: { overview: '', sections }, items: [] }],
  };
  const feedback = [{ ...visit.opinions[0], noteId: 'note' }];
  expect(await readRecap(await createDatabase({}), noteResults, note, feedback)).toEqual([
    '“We need a garage.”',
    'The house has full fibre.',
    'You liked: “Maya loves the kitchen.”',
  ]);
});

test("a message quotes a promise in the client's own words", () => {
  const promises = {
    user: [{ title: 'Ask my colleague.' }],
    client: [{ title: 'Talk to my broker.' }, { title: 'Sign the form.' }],
  };
  const parts = {
    client: buyer,
    workspace: TEST_WORKSPACE,
    senderName: '',
    recap: [],
    appointments: [],
    promises,
  };
  expect(formatFollowUpMessage(parts, [])).toContain(
    '- Ask my colleague\n\nYour next steps:\n- “Talk to my broker.”\n- Sign the form\n',
  );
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
  ["Sarah's going to love it, and so will Emily.", "[name]'s going to love it, and so will [name]."],
  ["Will reckons it's dark, and priya's not keen.", "[name] reckons it's dark, and [name]'s not keen."],
  ["Lovely big windows, aren't they? Don't you think?", "Lovely big windows, aren't they? Don't you think?"],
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
