import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { MEDIA_FILES_PATH } from '@cuemark/domain';
import parseRange from 'range-parser';
import { getBearerToken, type TokenVerifier } from './authorization';
import { HttpError } from './httpError';
import type { MediaStorage } from './storage';

const UNSATISFIABLE_RANGE = -1;

async function sendFile(
  storage: MediaStorage,
  mediaKey: string,
  request: IncomingMessage,
  response: ServerResponse,
) {
  const sizeBytes = await storage.getSize(mediaKey);
  if (sizeBytes === null) throw new HttpError(404, `mediaKey ${mediaKey} has no complete file`);

  const ranges = request.headers.range
    ? parseRange(sizeBytes, request.headers.range, { combine: true })
    : null;
  if (ranges === UNSATISFIABLE_RANGE) {
    response.setHeader('Content-Range', `bytes */${sizeBytes}`);
    throw new HttpError(416, `Range is outside sizeBytes ${sizeBytes}`);
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = range ?? { start: 0, end: sizeBytes - 1 };
  const body =
    request.method === 'GET' && sizeBytes > 0 ? await storage.readFile(mediaKey, { start, end }) : [];

  response.writeHead(range ? 206 : 200, {
    'Accept-Ranges': 'bytes',
    'Cache-Control': 'no-store',
    'Content-Length': end - start + 1,
    // Uploads are untrusted, so a browser must never render one.
    'Content-Type': 'application/octet-stream',
    'X-Content-Type-Options': 'nosniff',
    ...(range && { 'Content-Range': `bytes ${start}-${end}/${sizeBytes}` }),
  });
  await pipeline(body, response);
}

/** Handles ranged downloads and removals. */
export function createFileHandler(storage: MediaStorage, verifier: TokenVerifier) {
  return async (url: URL, request: IncomingMessage, response: ServerResponse): Promise<void> => {
    const mediaKey = url.pathname.slice(MEDIA_FILES_PATH.length + 1);
    const token = getBearerToken(request.headers.authorization) ?? url.searchParams.get('token');
    response.setHeader('Access-Control-Allow-Origin', '*');

    switch (request.method) {
      case 'OPTIONS':
        response
          .writeHead(204, {
            'Access-Control-Allow-Headers': 'Authorization, Range',
            'Access-Control-Max-Age': 3600,
          })
          .end();
        return;
      case 'GET':
      case 'HEAD':
        await verifier.assertAllows(token, { operation: 'download', mediaKey });
        return sendFile(storage, mediaKey, request, response);
      case 'DELETE':
        verifier.revokeUploadTokens(await verifier.assertAllows(token, { operation: 'remove', mediaKey }));
        await storage.removeFile(mediaKey);
        response.writeHead(204).end();
        return;
      default:
        throw new HttpError(405, `method ${request.method} is not allowed on a file`);
    }
  };
}
