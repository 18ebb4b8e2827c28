import { findMatches, getMatchReasons, rankByBudgetAndKeywords, scoreMatch } from '@cuemark/domain';
import fc from 'fast-check';
import { createTestClient, createTestProduct } from '../../support/clientRecords';

const buyer = createTestClient({ preferredAreas: ['Riverside'], budgetMin: '300000', budgetMax: '400000' });

test.each([
  ['300000', '400000', '300000', 1],
  ['300000', '400000', '400000', 1],
  ['300000', '400000', '440000', 0.5],
  ['300000', '400000', '480000', 0],
  ['300000', '400000', '270000', 0.5],
  ['300000', '400000', '100000', 0],
  [null, '400000', '1', 1],
  ['300000', null, '9000000', 1],
  [null, null, '350000', 0],
  ['300000', '400000', null, 0],
  [null, '400000', '479920', 0.001],
  [null, '0', '1', 0],
  [null, '0.3', '0.33', 0.5],
])('budget %s to %s and price %s give budgetFit %d', (budgetMin, budgetMax, price, expectedFit) => {
  expect(scoreMatch(createTestClient({ budgetMin, budgetMax }), createTestProduct({ price })).budgetFit).toBe(
    expectedFit,
  );
});

test.each([
  ['We need three bedrooms and a garden', '3 bedroom house with gardens', 1],
  ['garden, garage', 'A sunny garden', 0.5],
  ['art', 'An apartment', 0],
  ['', 'A garden', 0],
  ['花园', '带花园的房子', 1],
])('needs "%s" and description "%s" overlap by %d', (needs, description, expectedOverlap) => {
  expect(scoreMatch(createTestClient({ needs }), createTestProduct({ description })).keywordOverlap).toBe(
    expectedOverlap,
  );
});

test.each([
  ['São  Paulo', ' sao paulo'],
  ['Norrebro', 'Nørrebro'],
])('treats %s and %s as one area', (preferredArea, area) => {
  const match = scoreMatch(
    createTestClient({ preferredAreas: [preferredArea] }),
    createTestProduct({ area }),
  );
  expect(match.score).toBe(0.5);
});

test('distinguishes amounts that round to the same floating-point number', () => {
  const client = createTestClient({ budgetMax: '999999999999999.0001' });
  expect(scoreMatch(client, createTestProduct({ price: '999999999999999.0002' })).budgetPosition).toBe(
    'over',
  );
});

test('marks a match that is over budget', () => {
  const [match] = findMatches([buyer], [createTestProduct({ area: 'Riverside', price: '420000' })]);
  expect(match.score).toBeCloseTo(0.725);
  expect(getMatchReasons(match, 'USD').map(({ text }) => text)).toEqual([
    'Preferred area',
    '$20,000 over budget',
  ]);
});

test.each(['sold', 'withdrawn'] as const)('leaves out a %s product', (availability) => {
  const products = [createTestProduct({ area: 'Riverside', price: '350000', availability })];
  expect([findMatches([buyer], products), rankByBudgetAndKeywords([buyer], products)]).toEqual([[], []]);
});

test('Find ranks products below the threshold, and ignores the area', () => {
  const products = [{ price: '440000', area: 'Riverside' }, { price: '350000' }, { price: '900000' }].map(
    (fields) => createTestProduct(fields),
  );
  expect(rankByBudgetAndKeywords([buyer], products).map(({ product }) => product.price)).toEqual([
    '350000',
    '440000',
  ]);
});

test('lists exactly the pairs that score 0.5 or more', () => {
  const amount = fc.option(fc.integer({ min: 80, max: 120 }).map(String));
  const text = fc.subarray(['garden', 'garage', 'lift']).map((words) => words.join(' '));
  const clientArbitrary = fc
    .record({ preferredAreas: fc.subarray(['A', 'B']), budgetMax: amount, needs: text })
    .map((fields) => createTestClient(fields));
  const productArbitrary = fc
    .record({ area: fc.constantFrom('A', 'C', null), price: amount, description: text })
    .map((fields) => createTestProduct(fields));
  fc.assert(
    fc.property(clientArbitrary, productArbitrary, (client, product) => {
      expect(findMatches([client], [product])).toHaveLength(scoreMatch(client, product).score >= 0.5 ? 1 : 0);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['garden', 'One-bedroom studio, no garden', 0],
  ['garden, parking', "It doesn't have a garden or parking.", 0],
  ['garden, parking', 'No garden, but parking for two cars', 0.5],
  ['garden, parking', 'Lacks a garden but has parking.', 0.5],
  ['garden, parking', 'Neither a garden nor parking', 0],
  ['pets', 'Pets are not allowed', 0],
  ['garden', 'Chain-free garden flat', 1],
  ['garden', 'No onward chain with a large garden', 1],
  ['school', 'Not far from a school', 1],
  ['no stairs', 'A bungalow without stairs', 1],
  ['no stairs', 'Oak stairs', 0],
])('the need "%s" overlaps "%s" by %d', (needs, description, expectedOverlap) => {
  const match = scoreMatch(createTestClient({ needs }), createTestProduct({ description }));
  expect(match.keywordOverlap).toBe(expectedOverlap);
});
