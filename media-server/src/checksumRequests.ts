import type { IncomingMessage, ServerResponse } from 'node:http';
import { crc32 as updateCrc32 } from 'node:zlib';
import { MEDIA_CHECKSUMS_PATH } from '@cuemark/domain';
import { getBearerToken, type TokenVerifier } from './authorization';
import { HttpError } from './httpError';
import type { MediaStorage } from './storage';

/** Responds with the decimal CRC-32 of a file as it is stored now. */
export function createChecksumHandler(storage: MediaStorage, verifier: TokenVerifier) {
  return async (url: URL, request: IncomingMessage, response: ServerResponse): Promise<void> => {
    const mediaKey = url.pathname.slice(MEDIA_CHECKSUMS_PATH.length + 1);
    await verifier.assertAllows(getBearerToken(request.headers.authorization), {
      operation: 'checksum',
      mediaKey,
    });
    const sizeBytes = await storage.getSize(mediaKey);
    if (sizeBytes === null) throw new HttpError(404, `mediaKey ${mediaKey} has no complete file`);
    const blocks = sizeBytes > 0 ? await storage.readFile(mediaKey, { start: 0, end: sizeBytes - 1 }) : [];
    let crc32 = 0;
    for await (const block of blocks) crc32 = updateCrc32(block as Buffer, crc32);
    response.writeHead(200, { 'Cache-Control': 'no-store', 'Content-Type': 'text/plain' }).end(String(crc32));
  };
}
