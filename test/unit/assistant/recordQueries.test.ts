import { createCondition, createQueryTable, describeCondition, findQueryField } from '@cuemark/domain';
import { answerQuestion } from '../../../functions/src/engines/answering/answerQuestion';
import { createStandaloneKnowledge } from '../../../functions/src/engines/answering/createStandaloneKnowledge';
import { createConditionFormSchema, getConditionFormInput } from '../../../src/assistant';
import { askQuestions } from '../../support/assistantKnowledge';
import { createTestClient, createTestProduct, TEST_NOW, TEST_WORKSPACE } from '../../support/clientRecords';

const clients = [
  [
    'Ada Stone',
    'Garden. Has a dog.',
    '500000',
    '2027-01-07',
    { intent: 'Buy', minimumBedrooms: '3', financing: 'Mortgage approved' },
  ],
  ['Bo Ferris', "Doesn't want a garden", '1500', '2027-01-04', { intent: 'Rent', minimumBedrooms: '1' }],
  ['Cy Marlow', 'First-time seller. Wants to buy a boat after the sale', null, null, { intent: 'Sell' }],
  [
    'Di Orwell',
    'Four bedrooms',
    '700000',
    '2027-01-13',
    { intent: 'Buy', financing: 'Cash', language: 'Welsh' },
  ],
].map(([name, needs, budgetMax, nextFollowUpAt, customFields]) =>
  createTestClient({ name, needs, budgetMax, nextFollowUpAt, customFields }),
);
const products = [
  [
    'Elm Cottage',
    'For sale',
    '280000',
    'No onward chain.',
    { propertyType: 'House', bedrooms: '2', features: ['Garden'] },
  ],
  [
    'Fir Lodge',
    'For sale',
    '650000',
    'Garage and a fireplace.',
    { propertyType: 'House', bedrooms: '5', features: ['Garden'] },
  ],
  ['Quay Loft', 'To let', '1400', 'Pets are not allowed.', { propertyType: 'Apartment', bedrooms: '1' }],
  [
    'Rye Studio',
    'To let',
    '900',
    'Pets allowed. No garden, garage or parking.',
    { propertyType: 'Apartment' },
  ],
].map(([name, category, price, description, attributes]) =>
  createTestProduct({ name, category, price, description, attributes }),
);
const fieldDefs = [
  {
    ...TEST_WORKSPACE,
    scope: 'client',
    key: 'language',
    label: 'Spoken language',
    type: 'select',
    options: ['Welsh', 'Polish'],
  },
];

const selectScope = (scope) =>
  createStandaloneKnowledge({ ...TEST_WORKSPACE, now: TEST_NOW, scope, clients, products, fieldDefs });
const getTable = (entity) => createQueryTable({ ...selectScope('clients'), todos: [] }, entity);
const getNames = ({ citations }) => citations.map(({ label }) => label.split(' ')[0]).join(' ');
const getChips = ({ query }) =>
  query.conditions
    .filter(({ field }) => field !== 'availability')
    .map((condition) =>
      describeCondition(findQueryField(getTable(query.entity), condition.field), condition, 'USD'),
    )
    .join('; ');

test.each([
  ['clients', 'Which clients need at least 3 bedrooms?', 'Bedrooms: at least 3', 'Ada Di'],
  ['clients', 'Which clients want to buy?', 'Looking to: Buy', 'Ada Di'],
  ['clients', "buyers who aren't paying cash", 'Looking to: Buy; Financing: not Cash', 'Ada'],
  ['clients', 'Who wants a garden?', 'Needs: mentions “garden”', 'Ada'],
  ['clients', "Who doesn't want a garden?", 'Needs: mentions “no garden”', 'Bo'],
  ['clients', 'first-time sellers', 'Needs: mentions “first-time”; Looking to: Sell', 'Cy'],
  ['clients', 'Who has pets?', 'Needs: mentions “pets”', 'Ada'],
  ['clients', 'Whose language is Welsh?', 'Spoken language: Welsh', 'Di'],
  ['clients', 'Who can spend 600k?', 'Budget: at least $600,000', 'Di'],
  ['clients', 'Who has no budget?', 'Budget: none', 'Cy'],
  ['clients', 'Who is overdue or due today?', 'Next follow-up: by 7 Jan 2027', 'Bo Ada'],
  [
    'clients',
    'Who is due between Monday and Wednesday?',
    'Next follow-up: between 11 Jan 2027 and 13 Jan 2027',
    'Di',
  ],
  ['products', 'Which properties allow pets?', 'Features: Pets allowed', 'Rye'],
  ['products', 'rentals where pets are not allowed', 'Category: To let; Features: not Pets allowed', 'Quay'],
  ['products', "What's for sale under 300,000?", 'Category: For sale; Price: under $300,000', 'Elm'],
  ['products', 'anything over 1k a month', 'Price: over $1,000; Category: To let', 'Quay'],
  ['products', 'lets with one bedroom', 'Category: To let; Bedrooms: 1', 'Quay'],
  ['clients', 'Who can spend exactly 500k?', 'Budget: $500,000', 'Ada'],
  ['products', 'Which have parking?', 'Features: Parking', 'Fir'],
  [
    'products',
    'chain-free 2 bed houses',
    'Description: mentions “chain-free”; Bedrooms: 2; Property type: House',
    'Elm',
  ],
  [
    'products',
    'Houses > which of them have a fireplace?',
    'Property type: House; Description: mentions “fireplace”',
    'Fir',
  ],
  [
    'products',
    'The two cheapest properties > which of them have a garden?',
    'Name: Rye Studio or Quay Loft; Features: Garden',
    '',
  ],
])('%s: %s', async (scope, questions, expectedChips, expectedNames) => {
  const answer = await askQuestions(selectScope(scope), questions);
  expect([answer.unknownPhrases, getChips(answer), getNames(answer)]).toEqual([
    [],
    expectedChips,
    expectedNames,
  ]);
});

test.each([
  ['products', 'Which houses are in Atlantis?', 'Atlantis', 'Property type: House'],
  ['products', 'Houses with a moat under 700k', 'moat', 'Property type: House; Price: under $700,000'],
  ['products', 'Flats under €1,000', 'under €1000', 'Property type: Apartment'],
  ['products', 'Flats or anything with a garden', 'or garden', 'Property type: Apartment'],
  ['products', 'Which house has the biggest garden?', 'biggest garden', 'Property type: House'],
  ['products', 'Houses > which of them have a moat?', 'moat', 'Property type: House'],
  ['clients', 'Which properties fit the Smiths?', 'Smiths', ''],
  ['clients', 'Who still needs a mortgage approved?', 'still needs', 'Financing: Mortgage approved'],
  ['clients', 'Which clients are on time?', 'time', ''],
  ['notes', 'Which clients are grumpy?', 'grumpy', ''],
])('%s: runs no part of "%s"', async (scope, questions, expectedPhrase, expectedChips) => {
  const answer = await askQuestions(selectScope(scope), questions);
  expect(answer).toMatchObject({
    text: expect.stringContaining(`I didn't understand “${expectedPhrase}”`),
    citations: [],
  });
  expect(getChips(answer)).toBe(expectedChips);
});

test.each([
  ['clients', 'Who is due today?', 'Also overdue: 1 client.'],
  ['products', 'Flats with one bedroom', '“Bedrooms” is empty for 1 property.'],
])('%s: "%s" mentions the records that it leaves out', async (scope, question, expectedRemark) => {
  expect((await askQuestions(selectScope(scope), question)).text.split('\n').at(-1)).toBe(expectedRemark);
});

test('an area that the template hides is neither listed nor a condition', async () => {
  const knowledge = {
    ...selectScope('products'),
    templateId: 'general',
    products: [createTestProduct({ area: 'Riverside' })],
  };
  expect((await askQuestions(knowledge, 'List the products')).text).toBe(
    '1 product:\n12 Mill Lane: No details saved',
  );
  expect((await askQuestions(knowledge, 'Products in Riverside')).unknownPhrases).toEqual(['Riverside']);
});

describe('an edited query', () => {
  const table = getTable('product');
  const parseForm = (key: string, input: object) =>
    createConditionFormSchema(table, 'USD').safeParse({
      ...getConditionFormInput(findQueryField(table, key)),
      ...input,
    });
  const runConditions = (...conditions) =>
    answerQuestion(selectScope('products'), 'Flats', {
      query: { entity: 'product', conditions, sort: null, aggregate: null, select: [] },
    });

  test('replaces the question', async () => {
    const { data } = parseForm('price', { comparison: 'between', firstBound: '1,000', secondBound: '$300k' });
    expect(getNames(await runConditions(data))).toBe('Quay Elm');
  });

  test('has each error beside its input', () => {
    const { error } = parseForm('price', { comparison: 'between', firstBound: 'cheap' });
    expect(error.issues.map(({ path }) => path)).toEqual([['firstBound'], ['secondBound']]);
  });

  test.each([
    createCondition('description', { operator: 'mentions', values: ['long '.repeat(50)] }),
    createCondition('ownerId', { values: ['local'] }),
    createCondition('price', { operator: 'under', values: ['cheap'] }),
    createCondition('price', { operator: 'between', values: ['1'] }),
    createCondition('category', { operator: 'over', values: ['To let'] }),
    createCondition('features', { values: ['Moat'], isNegated: true }),
  ])('is not run with %j', async (condition) => {
    expect(await runConditions(condition)).toMatchObject({
      unknownPhrases: [expect.any(String)],
      citations: [],
    });
  });
});
