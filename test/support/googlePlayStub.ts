import { startHttpServer } from '../../dev/scripts/httpServer';
import { createGoogleVerifier } from '../../functions/src/features/billing/googleVerifier';

const PATH_PATTERN =
  /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/(\w+)(?:\/(\w+))?\/tokens\/([^/:]+)(?::(\w+))?$/;

/** The purchase resources of the Google Play Developer API, and a verifier that calls them. */
export async function startGooglePlayStub(packageName: string) {
  /** `SubscriptionPurchaseV2` and `ProductPurchaseV2` bodies. */
  const purchaseByToken = new Map();
  const outage = { method: null as string | null };

  /** Returns the response's status. */
  function applyAction(purchase, action: string, productId: string): number {
    const item = (purchase.lineItems ?? purchase.productLineItem).find(
      (line) => line.productId === productId,
    );
    if (!item) return 400;
    if (action === 'consume' && purchase.productLineItem)
      item.productOfferDetails = { consumptionState: 'CONSUMPTION_STATE_CONSUMED' };
    else if (action !== 'acknowledge' || purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING')
      return 400;
    purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    delete purchase.outOfAppPurchaseContext;
    return 204;
  }

  const server = await startHttpServer(({ method, url, headers }, response) => {
    const [, requestedPackageName, resource, productId, token, action] = PATH_PATTERN.exec(url) ?? [];
    const purchase = requestedPackageName === packageName ? purchaseByToken.get(token) : undefined;
    const expectedResource =
      (purchase?.lineItems ? 'subscriptions' : 'products') + (method === 'GET' ? 'v2' : '');
    if (headers.authorization !== 'Bearer test') return response.writeHead(401).end();
    if (outage.method === method) return response.writeHead(503).end();
    if (!purchase || resource !== expectedResource) return response.writeHead(400).end();
    if (method === 'GET') return response.end(JSON.stringify(purchase));
    response.writeHead(applyAction(purchase, action, productId)).end();
  });
  const verifier = createGoogleVerifier({
    apiUrl: server.url,
    packageName,
    getRequestHeaders: async () => new Headers({ authorization: 'Bearer test' }),
  });
  return { purchaseByToken, outage, verifier, stop: server.stop };
}
