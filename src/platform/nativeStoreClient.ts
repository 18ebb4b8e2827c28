import { Platform } from 'react-native';
import { storeBillingModule } from '../../modules/store-billing';
import type { StoreClient, StoreProduct } from '../types';

const isSubscription = ({ kind }: StoreProduct) => kind === 'subscription';
const getProductIds = (products: StoreProduct[]) => products.map(({ productId }) => productId);

/** StoreKit 2 on iOS, Play Billing on Android. */
export const nativeStoreClient: StoreClient = {
  storeName: Platform.OS === 'ios' ? 'apple' : 'google',
  getPrices: (products) =>
    storeBillingModule.getPrices(
      getProductIds(products.filter(isSubscription)),
      getProductIds(products.filter((product) => !isSubscription(product))),
    ),
  purchase: (product, accountToken, replacement) =>
    storeBillingModule.purchase(
      product.productId,
      isSubscription(product),
      accountToken,
      replacement?.transactionId ?? null,
      replacement?.isDeferred ?? false,
    ),
  getTransactions: () => storeBillingModule.getTransactions(),
  syncTransactions: async () => storeBillingModule.syncTransactions?.(),
  finishTransaction: (transactionId, isConsumable) =>
    storeBillingModule.finishTransaction(transactionId, isConsumable),
  subscribe(listener) {
    const subscription = storeBillingModule.addListener('onTransactionsChanged', listener);
    return () => subscription.remove();
  },
};
