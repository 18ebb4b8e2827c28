import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import {
  HOUR_MS,
  MEDIA_CHECKSUMS_PATH,
  MEDIA_FILES_PATH,
  MEDIA_UPLOADS_PATH,
  SECOND_MS,
} from '@cuemark/domain';
import { TokenVerifier } from './authorization';
import { createChecksumHandler } from './checksumRequests';
import type { MediaServerConfig } from './config';
import { createDirectoryStorage } from './directoryStorage';
import { createFileHandler } from './fileRequests';
import { HttpError } from './httpError';
import type { MediaStorage } from './storage';
import { createUploadServer } from './uploadServer';

/** Exceeds the idle timeouts of proxies and of fetch (600 s at most), so none reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 620 * SECOND_MS;

async function createStorage({ storage, uploadLifetimeMs }: MediaServerConfig): Promise<MediaStorage> {
  if ('directory' in storage) return createDirectoryStorage(storage.directory, uploadLifetimeMs);
  const { createS3Storage } = await import('./s3Storage');
  return createS3Storage(storage, uploadLifetimeMs);
}

function sendError(response: ServerResponse, error: unknown): void {
  // A reader that seeks closes its connection in mid-body.
  if (response.headersSent) return void response.destroy();
  if (!(error instanceof HttpError)) console.error('Media request failed:', error);
  const { status_code, body } = error instanceof HttpError ? error : new HttpError(500, 'internal error');
  response.writeHead(status_code, { 'Content-Type': 'text/plain' }).end(body);
}

export async function startMediaServer(config: MediaServerConfig) {
  const storage = await createStorage(config);
  const verifier = new TokenVerifier(config.tokenSecret);
  const uploadServer = createUploadServer(storage, verifier);
  const handleChecksumRequest = createChecksumHandler(storage, verifier);
  const handleFileRequest = createFileHandler(storage, verifier);

  async function routeRequest(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const url = new URL(request.url ?? '/', 'http://localhost');
    if (url.pathname === '/health') return response.end('ok\n');
    if (url.pathname.startsWith(`${MEDIA_FILES_PATH}/`)) return handleFileRequest(url, request, response);
    if (url.pathname.startsWith(`${MEDIA_CHECKSUMS_PATH}/`))
      return handleChecksumRequest(url, request, response);
    if (url.pathname.startsWith(MEDIA_UPLOADS_PATH)) return uploadServer.handle(request, response);
    throw new HttpError(404, 'path is unknown');
  }

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    routeRequest(request, response).catch((error: unknown) => sendError(response, error));
  });
  await once(server.listen(config.port, config.host), 'listening');

  const { removeExpiredUploads } = storage;
  const expiryTimer = setInterval(() => {
    removeExpiredUploads().catch((error: unknown) => console.error('removeExpiredUploads failed:', error));
  }, HOUR_MS);

  return {
    url: `http://${config.host}:${(server.address() as AddressInfo).port}`,
    removeExpiredUploads,
    async stop(): Promise<void> {
      clearInterval(expiryTimer);
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
