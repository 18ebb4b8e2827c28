import { MAX_MEDIA_SIZE_BYTES, MEDIA_UPLOADS_PATH } from '@cuemark/domain';
import { Server } from '@tus/server';
import { getBearerToken, type TokenVerifier } from './authorization';
import { HttpError } from './httpError';
import type { MediaStorage } from './storage';

const getToken = (request: Request) => getBearerToken(request.headers.get('authorization'));

/** The tus endpoint. An upload's id is the `mediaKey` of its token. */
export function createUploadServer(storage: MediaStorage, verifier: TokenVerifier): Server {
  return new Server({
    path: MEDIA_UPLOADS_PATH,
    datastore: storage.uploads,
    maxSize: MAX_MEDIA_SIZE_BYTES,
    // Relative to the endpoint, so that it holds behind a proxy that adds a path prefix.
    generateUrl: (_request, { id }) => `.${MEDIA_UPLOADS_PATH}/${id}`,
    namingFunction: async (request) => (await verifier.readClaims(getToken(request))).mediaKey,
    async onIncomingRequest(request, mediaKey) {
      await verifier.assertAllows(getToken(request), { operation: 'upload', mediaKey });
      if (request.method === 'GET' || request.method === 'DELETE') {
        throw new HttpError(405, `method ${request.method} is not allowed on an upload`);
      }
      if (request.method === 'POST' && (await storage.getSize(mediaKey)) !== null) {
        throw new HttpError(409, `mediaKey ${mediaKey} is complete and cannot be replaced`);
      }
    },
    onResponseError(request, error) {
      if (!('status_code' in error)) console.error(`Upload ${new URL(request.url).pathname} failed:`, error);
      return undefined;
    },
    async onUploadCreate(request, { size }) {
      const claims = await verifier.readClaims(getToken(request));
      if (claims.operation !== 'upload' || size !== claims.sizeBytes)
        throw new HttpError(403, `Upload-Length ${size} differs from the token's sizeBytes`);
      // Metadata would be stored outside the quota.
      return { metadata: {} };
    },
  });
}
