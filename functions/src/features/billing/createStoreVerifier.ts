import type { StoreName } from '@cuemark/domain';
import { getRequiredSetting } from '../../data/common/environment';
import { createGoogleVerifier } from './googleVerifier';
import type { PurchaseVerifier } from './purchaseVerifier';

// Imported on first use: the vendors' libraries would add to every function's cold start.
async function loadAppleVerifier(): Promise<PurchaseVerifier> {
  const { createAppleVerifier } = await import('./appleVerifier');
  return createAppleVerifier({
    rootCertificates: getRequiredSetting('APPLE_ROOT_CERTIFICATES')
      .split(',')
      .map((certificate) => Buffer.from(certificate, 'base64')),
    bundleId: getRequiredSetting('APPLE_BUNDLE_ID'),
    appAppleId: Number(getRequiredSetting('APPLE_APP_ID')),
    enableOnlineChecks: true,
  });
}

async function loadGoogleVerifier(): Promise<PurchaseVerifier> {
  const packageName = getRequiredSetting('GOOGLE_PLAY_PACKAGE_NAME');
  const { GoogleAuth } = await import('google-auth-library');
  const auth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  return createGoogleVerifier({
    apiUrl: 'https://androidpublisher.googleapis.com',
    packageName,
    getRequestHeaders: () => auth.getRequestHeaders(),
  });
}

const LOADER_BY_STORE = { apple: loadAppleVerifier, google: loadGoogleVerifier };

/** The deployed verifier: the App Store and Google Play, each configured by the environment. */
export function createStoreVerifier(): PurchaseVerifier {
  const verifiers: Partial<Record<StoreName, PurchaseVerifier>> = {};
  const getVerifier = async (store: StoreName) => (verifiers[store] ??= await LOADER_BY_STORE[store]());
  return {
    verifyReceipt: async (receipt) => (await getVerifier(receipt.store)).verifyReceipt(receipt),
    verifyNotification: async (store, notification) =>
      (await getVerifier(store)).verifyNotification(store, notification),
  };
}
