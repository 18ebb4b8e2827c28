import { AVAILABILITY_LABELS, type Product, TEMPLATES } from '@cuemark/domain';
import { useCallback, useDeferredValue, useState } from 'react';
import { QueryList } from '../../components';
import { type ProductFilter, type ProductQuery, type ProductSortOrder, queryProducts } from '../../products';
import { useValueMask } from '../../hooks/useWorkspaceRecords';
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

const getProductKey = ({ id }: Product) => id;

export function ProductBrowser({
  products,
  workspace,
}: {
  products: readonly Product[];
  workspace: Workspace;
}) {
  const [isSearching, setIsSearching] = useState(false);
  const deferredProducts = useDeferredValue(products);
  const documentTexts = useDocumentTexts(workspace.orgId, isSearching);
  const maskValues = useValueMask(workspace);
  const findProducts = useCallback(
    (query: ProductQuery) => queryProducts(deferredProducts, query, maskValues, documentTexts),
    [deferredProducts, documentTexts, maskValues],
  );
  const renderProduct = useCallback(
    ({ item }: { item: Product }) => <ProductRow product={item} workspace={workspace} />,
    [workspace],
  );
  return (
    <QueryList
      noun={TEMPLATES[workspace.templateId].productNoun.plural}
      filterLabels={FILTER_LABELS}
      sortLabels={SORT_LABELS}
      findItems={findProducts}
      getKey={getProductKey}
      renderItem={renderProduct}
      onSearchingChange={setIsSearching}
    />
  );
}
