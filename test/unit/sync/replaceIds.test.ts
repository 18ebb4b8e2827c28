import { listIdChanges } from '../../../src/sync/replaceIds';

const record = { id: 'a', text: 'b', clientId: null, productIds: ['b', 'c'], productStates: { b: 1, d: 2 } };

test.each([
  ['b', { productIds: ['new', 'c'], productStates: { new: 1, d: 2 } }],
  ['a', { id: 'new' }],
  ['unrelated', {}],
])('replacing the id %s changes only %j', (oldId, expectedChanges) => {
  expect(Object.fromEntries(listIdChanges(record, new Map([[oldId, 'new']])))).toEqual(expectedChanges);
});
