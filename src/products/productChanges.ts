import {
  createId,
  createProduct,
  mergeFieldValues,
  type Product,
  type ProductFormValues,
} from '@cuemark/domain';
import type { LocalDatabase } from '../storage';
import { getChangedValues } from '../utils/getChangedValues';
import type { Workspace } from '../workspaces';

/** Returns the product's id. */
export async function addProduct(
  database: LocalDatabase,
  workspace: Workspace,
  values: ProductFormValues,
  now: number,
): Promise<string> {
  const product = createProduct(createId(), workspace, values, now);
  await database.runTransaction((transaction) => transaction.create('products', product));
  return product.id;
}

/** `initialProduct` is the record as it was when the form opened. */
export function updateProduct(
  database: LocalDatabase,
  initialProduct: Product,
  { attributes, ...values }: ProductFormValues,
): Promise<void> {
  return database.runTransaction((transaction) => {
    const storedValues = database.getTable('products').get(initialProduct.id)?.attributes ?? {};
    transaction.update('products', initialProduct.id, {
      ...getChangedValues(initialProduct, values),
      attributes: mergeFieldValues(storedValues, getChangedValues(initialProduct.attributes, attributes)),
    });
  });
}

export function deleteProduct(database: LocalDatabase, productId: string): Promise<void> {
  return database.runTransaction((transaction) => {
    for (const attachment of database.getTable('attachments').findBy('productId', productId)) {
      if (attachment.ownerId === database.ownerId) transaction.remove('attachments', attachment.id);
    }
    transaction.remove('products', productId);
  });
}
