import { deduplicateNames, type Client, type Product, type ValueMask } from '@cuemark/domain';
import { getNameKey } from '../utils/compareText';
import { createIncrementalSort, toSortKey } from '../utils/createIncrementalSort';
import { createRecordSearch } from '../utils/createRecordSearch';
import { createIncrementalFilter, createIncrementalGrouping } from '../utils/incrementalLists';
import { memoizeLastCall } from '../utils/memoizeLastCall';

export type ProductFilter = 'all' | Product['availability'];
export type ProductSortOrder = 'name' | 'lowest_price' | 'highest_price' | 'newest';

export interface ProductQuery {
  text: string;
  filter: ProductFilter;
  sortOrder: ProductSortOrder;
}

/** Products without a price come last in either direction. Floats are precise enough for an order. */
const getPriceKey = ({ price }: Product, direction: 1 | -1) =>
  toSortKey(price === null ? Infinity : direction * Number(price));

const createProductSort = (getKeyPrefix: (product: Product) => string) =>
  createIncrementalSort((product: Product) => getKeyPrefix(product) + getNameKey(product));

const SORTS = {
  name: createProductSort(() => ''),
  lowest_price: createProductSort((product) => getPriceKey(product, 1)),
  highest_price: createProductSort((product) => getPriceKey(product, -1)),
  newest: createProductSort(({ createdAt }) => toSortKey(-createdAt)),
};

const productSearch = createRecordSearch((product: Product) => [
  product.name,
  product.category,
  product.area,
  product.description,
  ...Object.values(product.attributes),
  product.notes,
]);

/** Computes ahead of time what sorting and searching read from `product`. */
export function cacheProductListKeys(product: Product): void {
  getNameKey(product);
  productSearch.getSearchText(product);
}

const getProductFilter = memoizeLastCall(
  (
    text: string,
    filter: ProductFilter,
    maskValues: ValueMask,
    documentTextByProductId?: ReadonlyMap<string, string>,
  ) => {
    const matchesText = productSearch.createPredicate(text, ({ id }) => documentTextByProductId?.get(id));
    return createIncrementalFilter(
      (product: Product) =>
        (filter === 'all' || product.availability === filter) &&
        (!text || (matchesText(product) && matchesText(maskValues(product)))),
    );
  },
);

export function queryProducts(
  products: readonly Product[],
  { text, filter, sortOrder }: ProductQuery,
  maskValues: ValueMask,
  documentTextByProductId?: ReadonlyMap<string, string>,
): readonly Product[] {
  const sortedProducts = SORTS[sortOrder](products);
  if (!text && filter === 'all') return sortedProducts;
  return getProductFilter(text, filter, maskValues, documentTextByProductId)(sortedProducts);
}

const groupProductsByArea = createIncrementalGrouping(({ area }: Product) => (area ? [area] : []));
const groupClientsByArea = createIncrementalGrouping(({ preferredAreas }: Client) => preferredAreas);

/** Every area that the workspace already uses, in the products' spelling where they have one. */
export function getKnownAreas(products: readonly Product[], clients: readonly Client[]): string[] {
  return deduplicateNames([...groupProductsByArea(products).keys(), ...groupClientsByArea(clients).keys()]);
}
