import { getProductState, type ProductState } from '@cuemark/domain';
import type { LocalDatabase, WriteTransaction } from '../storage';
import { getStoredClient } from './followUps';

/** Null removes the pair from the history. */
export function setProductState(
  database: LocalDatabase,
  clientId: string,
  productId: string,
  state: ProductState | null,
  now: number,
): Promise<void> {
  return database.runTransaction((transaction) => {
    const productStates = { ...getStoredClient(database, clientId).productStates };
    if (state) productStates[productId] = { state, at: now };
    else delete productStates[productId];
    transaction.update('clients', clientId, { productStates });
  });
}

/** Records a side effect of sending or viewing. It never moves a pair backwards, and skips a teammate's client. */
export function stageProductProgress(
  transaction: WriteTransaction,
  database: LocalDatabase,
  clientId: string,
  productIds: readonly string[],
  state: 'sent' | 'viewed',
  now: number,
): void {
  const client = database.getTable('clients').get(clientId);
  if (client?.ownerId !== database.ownerId) return;
  const productStates = { ...client.productStates };
  for (const productId of productIds) {
    if ((getProductState(client, productId) ?? 'sent') === 'sent')
      productStates[productId] = { state, at: now };
  }
  transaction.update('clients', clientId, { productStates });
}
