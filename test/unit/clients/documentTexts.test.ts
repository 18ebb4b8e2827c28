import { queryProducts, readDocumentTexts } from '../../../src/products';
import { createTestProduct, maskTestValues } from '../../support/clientRecords';

test("product search combines a product's fields with the text of all its attachments", async () => {
  const products = [createTestProduct({ id: 'mill' }), createTestProduct({ id: 'loft', name: 'Loft' })];
  const pagesById = { survey: ['Cover', 'New BOILER'], plan: ['Façade'], memo: ['Loft boiler'] };
  const attachments = [
    { id: 'survey', productId: 'mill' },
    { id: 'plan', productId: 'mill' },
    { id: 'memo', productId: null },
  ];
  const texts = await readDocumentTexts(attachments, async (id) => pagesById[id]);
  const findIds = (text: string) =>
    queryProducts(products, { text, filter: 'all', sortOrder: 'name' }, maskTestValues, texts).map(
      ({ id }) => id,
    );

  expect([findIds('mill boiler facade'), findIds('loft boiler')]).toEqual([['mill'], []]);
});
