import { MINUTE_MS } from '@cuemark/domain';
import { askQuestions, createSampleWorkspace } from '../../support/assistantKnowledge';
import { createTestClient, createTestProduct } from '../../support/clientRecords';

/** Their names are also common words, or shared with another record. */
const EXTRA_CLIENTS = [
  createTestClient({ id: 'price', name: 'Daniel Price', status: 'won' }),
  createTestClient({ id: 'will', name: 'Will Green', budgetMax: '250000', assigneeId: 'noah' }),
  createTestClient({
    id: 'wei',
    name: 'Wei Chen',
    phone: '+1 415 555 0999',
    email: 'wei@example.com',
    nextFollowUpAt: '2027-03-01',
  }),
];
const EXTRA_PRODUCT = createTestProduct({ id: 'flat', name: 'Garden Flat', price: '240000' });

let selectScope: Awaited<ReturnType<typeof createSampleWorkspace>>;
beforeAll(async () => {
  selectScope = await createSampleWorkspace();
});

function askInScope(scope, questions: string) {
  const sample = selectScope(scope);
  const knowledge = {
    ...sample,
    notes: sample.notes.map((note) => ({ ...note, durationMs: 45 * MINUTE_MS })),
    clients: [...sample.clients, ...EXTRA_CLIENTS],
    products: [...sample.products, EXTRA_PRODUCT],
    assignees: [{ userId: 'noah', name: 'Noah North' }],
  };
  return askQuestions(knowledge, questions);
}

test.each([
  ['products', 'What is the price of the loft?', 'loft'],
  ['products', 'Does the loft have a garden?', 'loft'],
  ['clients', "What's Will's budget?", 'will'],
  ['products', 'Compare Mill Lane and Riverside Cottage', 'mill cottage'],
  ['products', 'Which houses have no parking?', 'mill cottage'],
  ['products', 'Which houses have a garden but no parking?', 'mill'],
  ['clients', 'Which clients have no phone number?', 'price okafor novak will'],
  ['clients', 'Which leads are not looking in Riverside?', 'novak wei will'],
  ['products', 'Which property has the most bedrooms?', 'cottage'],
  ['products', "What's the smallest house?", 'mill'],
  ['products', 'Show the 2 cheapest properties', 'flat mill'],
  ['clients', 'Show the top 2 clients by budget', 'novak okafor'],
  ['organization', 'Who has the most clients?', ''],
  ['organization', 'Which clients does Noah have?', 'will'],
  ['products', 'Anything around half a million?', 'cottage'],
  ['products', 'Properties 300-500k', 'mill cottage'],
  ['products', 'Properties under four hundred thousand', 'flat mill'],
  ['clients', 'Which client has the phone number 4155550999?', 'wei'],
  ['products', 'Which properties are cheaper than 12 Mill Lane?', 'flat'],
  ['clients', 'Who can afford Riverside Cottage?', 'novak'],
  ['clients', 'What can Maya afford?', 'mill flat'],
  ['clients', 'Who is overdue by more than 10 days?', 'novak'],
  ['clients', 'Who should I call in two weeks?', 'okafor'],
  ['clients', 'Who did I talk to this week?', 'okafor'],
  ['clients', 'How many follow-ups did I do this week?', 'okafor'],
  ['clients', 'How many clients did I win?', 'price'],
  ['notes', 'What did I record on Tuesday?', 'lecture'],
  ['notes', 'Which notes did I make in December?', 'visit memo'],
  ['notes', "What's due tomorrow?", 'festival lecture'],
  ['notes', 'What did Tom promise?', 'festival festival'],
  ['clients', 'Who wants a garden? > What are their budgets?', 'okafor chen'],
  ['clients', 'Which properties fit the Chens? > Maya', 'mill cottage'],
  ['clients', 'Which properties fit Maya? > Which is the cheapest? > Does it have parking?', 'mill'],
  ['products', 'What do we have in Riverside? > Which is the cheapest?', 'mill'],
  ['products', 'Houses in Riverside > under 400k? > Anything cheaper?', 'flat'],
])('%s: %s', async (scope, questions, expectedIds) => {
  const { citations } = await askInScope(scope, questions);
  expect(citations.map(({ clientId, productId, noteId }) => clientId ?? productId ?? noteId).join(' ')).toBe(
    expectedIds,
  );
});

test.each([
  ['products', "What's the average price in Riverside?", 'The average price of 2 properties is $415,000:'],
  ['clients', 'What is the total budget of our leads?', 'The total budget of 3 clients is $1,600,000:'],
  ['clients', "Is the loft within Maya's budget?", 'Not according to what is saved:'],
  ['clients', "What's Grace's email?", 'Grace Okafor: E-mail: none saved'],
  ['organization', 'Who is Will Green assigned to?', 'Will Green: Assigned to: Noah North'],
  ['notes', 'Who was in the festival meeting?', 'Food festival: Priya, Tom and Maria'],
  ['notes', 'How long was the lecture?', 'Economics 101: Minutes: 45'],
  ['notes', 'What did I record on Monday?', 'No notes match.'],
  ['notes', 'When is the festival?', 'I found this passage:'],
  ['clients', "When is Wei's follow-up due?", 'Wei Chen: Next follow-up: 1 Mar 2027'],
  ['notes', 'Thanks!', "You're welcome."],
])('%s: %s', async (scope, question, expectedFirstLine) => {
  expect((await askInScope(scope, question)).text.split('\n')[0]).toBe(expectedFirstLine);
});
