import { findMatches, getCustomFields, getValueMask } from '@cuemark/domain';
import { createClientPredicate, createFieldDef, markFieldDefDeleted } from '../../../src/clients';
import { queryProducts } from '../../../src/products';
import {
  createTestClient,
  createTestProduct,
  maskTestValues,
  TEST_NOW,
  TEST_WORKSPACE,
} from '../../support/clientRecords';

test('search ignores the values of a field that is not shown', () => {
  const client = createTestClient({ customFields: { financing: 'Cash', deletedField: 'Labrador' } });
  expect(['cash', 'labrador'].map((query) => createClientPredicate(query, maskTestValues)(client))).toEqual([
    true,
    false,
  ]);
  const products = [createTestProduct({ attributes: { address: 'Quayside', sku: 'X17' } })];
  const findProducts = (text: string) =>
    queryProducts(products, { text, filter: 'all', sortOrder: 'name' }, maskTestValues);
  expect([findProducts('quayside'), findProducts('x17')]).toEqual([products, []]);
});

test('areas make a match only under a template that shows them', () => {
  const client = createTestClient({ preferredAreas: ['Riverside'] });
  const product = createTestProduct({ area: 'Riverside' });
  const countMatches = (mask: typeof maskTestValues) => findMatches([mask(client)], [mask(product)]).length;
  expect(countMatches(maskTestValues)).toBe(1);
  expect(countMatches(getValueMask([], { orgId: null, templateId: 'general' }))).toBe(0);
});

test.each(['Pet', 'animal'])(
  'a renamed and deleted field gets its key back when it is added as %s',
  (label) => {
    const values = { label: 'Pet', type: 'text', options: [], required: false } as const;
    const field = createFieldDef(TEST_WORKSPACE, 'client', values, [], TEST_NOW);
    const fieldDefs = [markFieldDefDeleted({ ...field, label: 'Animal' })];
    expect(getCustomFields(fieldDefs, TEST_WORKSPACE, 'client')).toEqual([]);
    expect(createFieldDef(TEST_WORKSPACE, 'client', { ...values, label }, fieldDefs, TEST_NOW)).toEqual({
      ...field,
      label,
    });
  },
);
