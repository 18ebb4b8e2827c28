import { getIdentityKeys, IdentityIndex } from '@cuemark/domain';
import { createTestClient, createTestProduct } from '../../support/clientRecords';

function findReason(storedRecord, record) {
  const index = new IdentityIndex();
  index.addItem(storedRecord, getIdentityKeys(storedRecord));
  return index.findMatches(getIdentityKeys(record))[0]?.reason;
}

test.each([
  [{ name: 'CHEN, Maya', phone: '07700-900123' }, 'name and phone number'],
  [{ phone: '555 0100', email: 'MAYA@example.com' }, 'name and e-mail address'],
  [{}, 'name'],
  [{ company: 'Other Ltd' }, undefined],
  [{ phone: '555 0100' }, undefined],
  [{ name: 'Leo Chen', phone: '+44 7700 900123', email: 'maya@example.com' }, undefined],
])('a client with %j matches by %s', (fields, expectedReason) => {
  const client = createTestClient({ phone: '+44 7700 900123', email: 'maya@example.com', company: 'Acme' });
  expect(findReason(client, createTestClient(fields))).toBe(expectedReason);
});

test.each([
  [{ name: 'Renamed', attributes: { reference: 'r-1' } }, 'reference'],
  [{ name: 'Bright flat', attributes: { address: '3 Dock Rd., Hull' } }, 'address'],
  [{ name: 'Flat 1', price: '90' }, 'name'],
  [{ name: 'Flat 2', attributes: { address: '3 Dock Rd Hull' } }, undefined],
  [{ name: 'Flat 1', attributes: { address: '9 Other Rd' } }, undefined],
  [{ name: 'Flat 1', attributes: { reference: 'R-2' } }, undefined],
])('a product with %j matches by %s', (fields, expectedReason) => {
  const product = createTestProduct({
    name: 'Flat 1',
    price: '100',
    attributes: { reference: 'R-1', address: '3 Dock Rd Hull' },
  });
  expect(findReason(product, createTestProduct(fields))).toBe(expectedReason);
});

test('finds each of many namesakes', () => {
  const clients = Array.from({ length: 100 }, (_, index) => createTestClient({ company: `Firm ${index}` }));
  const index = new IdentityIndex();
  for (const client of clients) index.addItem(client, getIdentityKeys(client));
  expect(clients.map((client) => index.findMatches(getIdentityKeys(client))[0].item)).toEqual(clients);
});
