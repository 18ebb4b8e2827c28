import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { formatMediaUrl, MAX_MEDIA_SIZE_BYTES, MEDIA_TOKEN_AUDIENCE } from '@cuemark/domain';
import { MediaServerClient } from '../../functions/src/data/common/mediaServerClient';
import { readConfig } from '../../media-server/src/config';
import { startMediaServer } from '../../media-server/src/startMediaServer';

const TOKEN_SECRET = 's'.repeat(32);

function signToken(claims: object, secret = TOKEN_SECRET): string {
  const content = [{ alg: 'HS256' }, { aud: MEDIA_TOKEN_AUDIENCE, exp: Date.now() / 1000 + 60, ...claims }]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${content}.${createHmac('sha256', secret).update(content).digest('base64url')}`;
}

function sendRequest(method: string, url: string, token: string | null, headers = {}, body?: Uint8Array) {
  return fetch(url, {
    method,
    body,
    headers: { 'Tus-Resumable': '1.0.0', ...(token && { Authorization: `Bearer ${token}` }), ...headers },
  });
}

/** The behaviour that the media server has with every storage. */
export function testMediaServer(getStorageSettings: () => Promise<Record<string, string>>) {
  let config: ReturnType<typeof readConfig>;
  let server: Awaited<ReturnType<typeof startMediaServer>>;
  const client = new MediaServerClient(() => ({ baseUrl: server.url, tokenSecret: TOKEN_SECRET }));

  beforeAll(async () => {
    config = readConfig({ PORT: '0', MEDIA_TOKEN_SECRET: TOKEN_SECRET, ...(await getStorageSettings()) });
    server = await startMediaServer(config);
  });
  afterAll(() => server.stop());

  async function prepareUpload() {
    const mediaKey = randomUUID();
    const { endpoint, url, token } = await client.grantUpload(mediaKey);
    return {
      mediaKey,
      token,
      url,
      remoteUrl: formatMediaUrl({ collection: 'notes', recordId: 'note', mediaKey }),
      create: (sizeBytes: number, requestToken = token) =>
        sendRequest('POST', endpoint, requestToken, { 'Upload-Length': sizeBytes }),
      sendBytes: (offset: number, bytes: Uint8Array, requestToken = token) =>
        sendRequest(
          'PATCH',
          url,
          requestToken,
          { 'Upload-Offset': offset, 'Content-Type': 'application/offset+octet-stream' },
          bytes,
        ),
    };
  }

  async function uploadFile(content: Uint8Array, sizeBytes = content.length) {
    const upload = await prepareUpload();
    await upload.create(sizeBytes);
    expect((await upload.sendBytes(0, content)).status).toBe(204);
    return upload;
  }

  test('resumes an upload at its offset and serves the file only when it is complete', async () => {
    const content = randomBytes(1000);
    const upload = await uploadFile(content.subarray(0, 400), 1000);
    expect(await client.getSize(upload.remoteUrl)).toBeNull();
    expect((await sendRequest('HEAD', upload.url, upload.token)).headers.get('upload-offset')).toBe('400');

    await upload.sendBytes(400, content.subarray(400));
    const response = await fetch(await client.createDownloadUrl(upload.remoteUrl));
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
  });

  test.each([
    ['bytes=2-4', 206, '234'],
    ['bytes=7-', 206, '789'],
    ['bytes=-2', 206, '89'],
    ['bytes=8-99', 206, '89'],
    ['bytes=10-', 416, 'Range is outside sizeBytes 10\n'],
  ])('answers Range %s with status %i', async (range, expectedStatus, expectedBody) => {
    const { url, token } = await client.grantDownload(
      (await uploadFile(Buffer.from('0123456789'))).remoteUrl,
    );
    const response = await sendRequest('GET', url, token, { Range: range });
    expect([response.status, await response.text()]).toEqual([expectedStatus, expectedBody]);
  });

  test('refuses a missing, expired, wrongly signed or foreign token for each operation', async () => {
    const upload = await uploadFile(Buffer.from('private'));
    const { url } = await client.grantDownload(upload.remoteUrl);
    const requestByOperation = {
      download: (token: string) => sendRequest('GET', url, token),
      remove: (token: string) => sendRequest('DELETE', url, token),
      upload: (token: string) => upload.sendBytes(0, Buffer.from('x'), token),
    };
    for (const [operation, sendWithToken] of Object.entries(requestByOperation)) {
      const claims = { operation, mediaKey: upload.mediaKey };
      const tokens = [
        null,
        signToken({ ...claims, exp: 1 }),
        signToken(claims, 'another secret'),
        signToken({ ...claims, mediaKey: randomUUID() }),
        signToken({ ...claims, operation: operation === 'upload' ? 'download' : 'upload' }),
      ];
      const responses = await Promise.all(tokens.map(sendWithToken));
      expect(responses.map(({ status }) => status)).toEqual([401, 401, 401, 403, 403]);
    }
    expect((await (await prepareUpload()).create(1, null)).status).toBe(401);
  });

  test('an upload token cannot read, replace or remove a complete file', async () => {
    const upload = await uploadFile(Buffer.from('verified'));
    expect((await upload.create(3)).status).toBe(409);
    expect((await sendRequest('GET', upload.url, upload.token)).status).toBe(405);
    expect((await sendRequest('DELETE', upload.url, upload.token)).status).toBe(405);
    expect(await client.getSize(upload.remoteUrl)).toBe(8);
  });

  test('refuses a path outside its store', async () => {
    const mediaKey = '..%2Foutside';
    const response = await sendRequest(
      'GET',
      `${server.url}/files/${mediaKey}`,
      signToken({ operation: 'download', mediaKey }),
    );
    expect(response.status).toBe(401);
    expect(
      (await (await prepareUpload()).create(1, signToken({ operation: 'upload', mediaKey: '../outside' })))
        .status,
    ).toBe(401);
  });

  test('refuses an oversized upload, and bytes beyond the declared size', async () => {
    const upload = await prepareUpload();
    expect((await upload.create(MAX_MEDIA_SIZE_BYTES + 1)).status).toBe(413);
    await upload.create(2);
    expect((await upload.sendBytes(0, Buffer.from('abc'))).status).toBe(413);
  });

  test('removes a file, and accepts a repeated removal', async () => {
    const { remoteUrl, url, token } = await uploadFile(Buffer.from('obsolete'));
    await client.removeFile(remoteUrl);
    await client.removeFile(remoteUrl);
    expect(await client.getSize(remoteUrl)).toBeNull();
    expect((await sendRequest('HEAD', url, token)).status).toBe(404);
  });

  test('expires incomplete uploads and keeps complete ones', async () => {
    const incompleteUpload = await uploadFile(Buffer.from('half'), 8);
    const completeUpload = await uploadFile(Buffer.from('complete'));
    const expiringServer = await startMediaServer({ ...config, uploadLifetimeMs: 1 });
    try {
      await expiringServer.removeExpiredUploads();
      const response = await sendRequest(
        'HEAD',
        incompleteUpload.url.replace(server.url, expiringServer.url),
        incompleteUpload.token,
      );
      expect(response.status).toBe(404);
      expect(await client.getSize(completeUpload.remoteUrl)).toBe(8);
    } finally {
      await expiringServer.stop();
    }
  });
}
