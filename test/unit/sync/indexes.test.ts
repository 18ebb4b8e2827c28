import { COLLECTION_NAMES, getClientFilter, isScopeDocument } from '@cuemark/domain';
import { fieldOverrides, indexes } from '../../../firestore.indexes.json';
import { CLIENT_PREVIEW_ORDERS } from '../../../src/sync/feeds';

// The emulator answers a query that lacks its index; hosted Firestore refuses it.

test("every purged collection has a collection-group index on its tombstones' removedAt", () => {
  const indexedNames = fieldOverrides
    .filter(({ fieldPath }) => fieldPath === 'removedAt')
    .filter((override) => override.indexes.some(({ queryScope }) => queryScope === 'COLLECTION_GROUP'))
    .map(({ collectionGroup }) => collectionGroup);
  expect(indexedNames.sort()).toEqual(COLLECTION_NAMES.filter((name) => !isScopeDocument(name)).sort());
});

test.each(['member', 'manager', 'admin'] as const)(
  'the client feed of role %s has its composite indexes',
  (role) => {
    const { field, operator } = getClientFilter({ userId: 'ana', role, unitId: 'root' });
    const previewOrders = role === 'member' ? [] : CLIENT_PREVIEW_ORDERS;
    for (const order of [{ field: 'syncedAt', direction: 'asc' }, ...previewOrders])
      expect(indexes).toContainEqual({
        collectionGroup: 'clients',
        queryScope: 'COLLECTION',
        fields: [
          { fieldPath: field, ...(operator === '==' ? { order: 'ASCENDING' } : { arrayConfig: 'CONTAINS' }) },
          { fieldPath: order.field, order: order.direction === 'asc' ? 'ASCENDING' : 'DESCENDING' },
        ],
      });
  },
);

test.each(['notes', 'attachments'])('%s have a collection-group index on remoteUrl', (collectionGroup) => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath: 'remoteUrl',
    indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
  });
});
