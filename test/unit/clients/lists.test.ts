import { createRiskContext, DAY_MS } from '@cuemark/domain';
import {
  type ClientQuery,
  createEmailUrl,
  createPhoneUrl,
  queryClients,
  summarizeClients,
} from '../../../src/clients';
import { queryProducts } from '../../../src/products';
import {
  createTestClient,
  createTestFollowUp,
  createTestProduct,
  maskTestValues,
  TEST_NOW,
  TEST_WORKSPACE,
} from '../../support/clientRecords';

const clients = [
  createTestClient({ name: 'Zoë', phone: '+1 (202) 555-0143', nextFollowUpAt: '2027-02-01' }),
  createTestClient({ name: 'Émile', status: 'won', preferredAreas: ['Old Town'] }),
  createTestClient({ name: 'li', id: 'unanswered' }),
];
const followUps = [1, 2, 3].map((offsetMs) =>
  createTestFollowUp({ clientId: 'unanswered', outcome: 'no_reply', at: TEST_NOW - offsetMs }),
);
const summaries = summarizeClients(clients, followUps, createRiskContext(TEST_WORKSPACE, TEST_NOW));

test.each<[Partial<ClientQuery>, string[]]>([
  [{}, ['Émile', 'li', 'Zoë']],
  [{ text: 'ZOE' }, ['Zoë']],
  [{ text: '202 555' }, ['Zoë']],
  [{ text: 'town emile' }, ['Émile']],
  [{ filter: 'won' }, ['Émile']],
  [{ filter: 'at_risk' }, ['li']],
  [{ sortOrder: 'risk' }, ['li', 'Émile', 'Zoë']],
  [{ sortOrder: 'next_follow_up' }, ['Zoë', 'Émile', 'li']],
])('client query %j lists %j', (query, expectedNames) => {
  const results = queryClients(
    summaries,
    { text: '', filter: 'all', sortOrder: 'name', ...query },
    maskTestValues,
  );
  expect(results.map(({ client }) => client.name)).toEqual(expectedNames);
});

test.each([
  ['lowest_price', ['90', '100', null]],
  ['highest_price', ['100', '90', null]],
] as const)('sorts products by %s', (sortOrder, expectedPrices) => {
  const products = [null, '100', '90'].map((price) => createTestProduct({ price }));
  expect(
    queryProducts(products, { text: '', filter: 'all', sortOrder }, maskTestValues).map(({ price }) => price),
  ).toEqual(expectedPrices);
});

test('renews only the summaries whose client, follow-ups or context changed', () => {
  const context = createRiskContext(TEST_WORKSPACE, TEST_NOW);
  const initialSummaries = summarizeClients(clients, followUps, context);
  const findRenewed = (...parameters) =>
    summarizeClients(...parameters)
      .filter((summary) => !initialSummaries.includes(summary))
      .map(({ client, risk }) => [client.name, risk.priority]);

  expect(initialSummaries[2].risk.priority).toBe('medium');
  expect(findRenewed(clients.with(0, { ...clients[0], name: 'Zed' }), followUps, context)).toEqual([
    ['Zed', 'low'],
  ]);
  expect(findRenewed(clients, followUps.slice(1), context)).toEqual([['li', 'low']]);
  expect(findRenewed(clients, followUps, { ...context, now: TEST_NOW + DAY_MS })).toHaveLength(3);
});

test('contact links carry only the number or the address', () => {
  expect(createPhoneUrl('tel', '+44 (0)20 7946-0958 ext. 12')).toBe('tel:+442079460958');
  expect(createEmailUrl('a@example.com?bcc=b')).toBe('mailto:a@example.com%3Fbcc%3Db');
});

test('At risk omits won and lost clients', () => {
  const clients = (['active', 'won', 'lost'] as const).map((status) =>
    createTestClient({ status, nextFollowUpAt: '2020-01-01' }),
  );
  const overdueSummaries = summarizeClients(clients, [], createRiskContext(TEST_WORKSPACE, TEST_NOW));
  const results = queryClients(
    overdueSummaries,
    { text: '', filter: 'at_risk', sortOrder: 'name' },
    maskTestValues,
  );
  expect(results.map(({ client }) => client.status)).toEqual(['active']);
});
