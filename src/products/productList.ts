import { deduplicateNames, type Client, type Product, type ValueMask } from '@cuemark/domain';
import { compareNames, getNameKey } from '../utils/compareText';
import { createIncrementalSort, filterInOrder, sortInSlices } from '../utils/createIncrementalSort';
import { createRecordSearch } from '../utils/createRecordSearch';
import type { TimeSlicer } from '../utils/TimeSlicer';

export type ProductFilter = 'all' | Product['availability'];
export type ProductSortOrder = 'name' | 'lowest_price' | 'highest_price' | 'newest';

export interface ProductQuery {
  text: string;
  filter: ProductFilter;
  sortOrder: ProductSortOrder;
}

/** Products without a price come last in either direction. Floats are precise enough for an order. */
function comparePrices(left: Product, right: Product, direction: 1 | -1): number {
  return (
    Number(left.price === null) - Number(right.price === null) ||
    direction * (Number(left.price) - Number(right.price))
  );
}

const createProductSort = (compareProducts: (left: Product, right: Product) => number) =>
  createIncrementalSort<Product>((left, right) => compareProducts(left, right) || compareNames(left, right));

const SORTS = {
  name: createProductSort(() => 0),
  lowest_price: createProductSort((left, right) => comparePrices(left, right, 1)),
  highest_price: createProductSort((left, right) => comparePrices(left, right, -1)),
  newest: createProductSort((left, right) => right.createdAt - left.createdAt),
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

/** Sorts `products` ahead of time in the list's initial order. */
export function cacheProductOrder(products: readonly Product[], slicer: TimeSlicer): Promise<void> {
  return sortInSlices(SORTS.name, products, slicer);
}

export function queryProducts(
  products: readonly Product[],
  { text, filter, sortOrder }: ProductQuery,
  maskValues: ValueMask,
  documentTextByProductId?: ReadonlyMap<string, string>,
): Product[] {
  const matchesText = productSearch.createPredicate(text, ({ id }) => documentTextByProductId?.get(id));
  return filterInOrder(
    products,
    SORTS[sortOrder](products),
    (product) =>
      (filter === 'all' || product.availability === filter) &&
      matchesText(product) &&
      (!text || matchesText(maskValues(product))),
  );
}

/** Every area that the workspace already uses, in the products' spelling where they have one. */
export function getKnownAreas(products: readonly Product[], clients: readonly Client[]): string[] {
  return deduplicateNames([
    ...products.map(({ area }) => area ?? ''),
    ...clients.flatMap(({ preferredAreas }) => preferredAreas),
  ]);
}
