import { AVAILABILITY_LABELS, type Product, TEMPLATES } from '@cuemark/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { QueryList } from '../../components/QueryList';
import { type ProductFilter, type ProductQuery, type ProductSortOrder, queryProducts } from '../../products';
import type { Workspace } from '../../workspaces';
import { ProductRow } from './ProductRow';
import { useDocumentTexts } from './useDocumentTexts';

const FILTER_LABELS: Record<ProductFilter, string> = { all: 'All', ...AVAILABILITY_LABELS };
const SORT_LABELS: Record<ProductSortOrder, string> = {
  name: 'Name',
  lowest_price: 'Lowest price',
  highest_price: 'Highest price',
  newest: 'Newest',
};

export function ProductBrowser({
  products,
  workspace,
}: {
  products: readonly Product[];
  workspace: Workspace;
}) {
  const [query, setQuery] = useState<ProductQuery>({ text: '', filter: 'all', sortOrder: 'name' });
  const deferredQuery = useDeferredValue(query);
  const deferredProducts = useDeferredValue(products);
  const documentTexts = useDocumentTexts(workspace.orgId, query.text !== '');
  const results = useMemo(
    () => queryProducts(deferredProducts, deferredQuery, documentTexts),
    [deferredProducts, deferredQuery, documentTexts],
  );
  return (
    <QueryList
      noun={TEMPLATES[workspace.templateId].productNoun.plural}
      filterLabels={FILTER_LABELS}
      sortLabels={SORT_LABELS}
      query={query}
      onQueryChange={setQuery}
      items={results}
      getKey={({ id }) => id}
      renderItem={(product) => <ProductRow product={product} workspace={workspace} />}
    />
  );
}
