import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { formatMediaUrl, MAX_MEDIA_SIZE_BYTES, MEDIA_TOKEN_AUDIENCE } from '@cuemark/domain';
import { MediaServerClient } from '../../functions/src/data/common/mediaServerClient';
import { readConfig } from '../../media-server/src/config';
import { startMediaServer } from '../../media-server/src/startMediaServer';
import { waitUntil } from './waitUntil';

const TOKEN_SECRET = 's'.repeat(32);

function signToken(claims: object, secret = TOKEN_SECRET): string {
  const content = [
    { alg: 'HS256' },
    { aud: MEDIA_TOKEN_AUDIENCE, exp: Date.now() / 1000 + 60, issuedAt: Date.now(), sizeBytes: 1, ...claims },
  ]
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

/** Each function resolves to the media server's settings for the storage that it creates. */
interface StorageHarness {
  createStorage(): Promise<Record<string, string>>;
  /** Copies the storage as docs/deployment.md tells the operator to. */
  copyStorage(): Promise<Record<string, string>>;
}

const createConfig = (settings: object) =>
  readConfig({ PORT: '0', MEDIA_TOKEN_SECRET: TOKEN_SECRET, ...settings });

/** Tests the behaviour that the media server has with every storage. Returns helpers for further tests. */
export function testMediaServer({ createStorage, copyStorage }: StorageHarness) {
  let config: ReturnType<typeof readConfig>;
  let server: Awaited<ReturnType<typeof startMediaServer>>;
  const client = new MediaServerClient(() => ({ baseUrl: server.url, tokenSecret: TOKEN_SECRET }));

  beforeAll(async () => {
    config = createConfig(await createStorage());
    server = await startMediaServer(config);
  });
  afterAll(() => server.stop());

  async function prepareUpload(sizeBytes = 1, mediaKey = randomUUID(), issuedAt = Date.now()) {
    const { endpoint, url, token } = await client.grantUpload(mediaKey, sizeBytes, issuedAt);
    return {
      mediaKey,
      token,
      url,
      remoteUrl: formatMediaUrl({ collection: 'notes', recordId: 'note', mediaKey }),
      endpoint,
      readOffset: () => sendRequest('HEAD', url, token),
      create: (uploadLength = sizeBytes, requestToken = token) =>
        sendRequest('POST', endpoint, requestToken, { 'Upload-Length': uploadLength }),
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
    const upload = await prepareUpload(sizeBytes);
    await upload.create();
    expect((await upload.sendBytes(0, content)).status).toBe(204);
    return upload;
  }

  const downloadText = async (remoteUrl: string) =>
    (await fetch(await client.createDownloadUrl(remoteUrl))).text();

  test('a device continues an upload that the functions started, and the checksum covers both parts', async () => {
    const content = randomBytes(1000);
    const upload = await prepareUpload(content.length);
    expect(await client.openUpload(upload, content.length)).toBe(0);
    await client.appendToUpload(upload, 0, content.subarray(0, 400));
    expect(await client.openUpload(upload, content.length)).toBe(400);
    expect(await client.computeCrc32(upload.remoteUrl)).toBeNull();

    await upload.sendBytes(400, content.subarray(400));
    expect(await client.computeCrc32(upload.remoteUrl)).toBe(crc32(content));
    expect(
      (await sendRequest('GET', `${server.url}/checksums/${upload.mediaKey}`, upload.token)).status,
    ).toBe(403);
  });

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

  test("keeps an idle connection open beyond a proxy's idle timeout", async () => {
    const { headers } = await fetch(`${server.url}/health`);
    expect(Number(headers.get('keep-alive').replace('timeout=', ''))).toBeGreaterThan(600);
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

  test("refuses an oversized upload, any size but the token's, and bytes beyond that size", async () => {
    expect((await (await prepareUpload(MAX_MEDIA_SIZE_BYTES + 1)).create()).status).toBe(413);
    const upload = await prepareUpload(2);
    expect((await upload.create(3)).status).toBe(403);
    expect(
      (await sendRequest('POST', upload.endpoint, upload.token, { 'Upload-Defer-Length': 1 })).status,
    ).toBe(403);
    await upload.create();
    expect((await upload.sendBytes(0, Buffer.from('abc'))).status).toBe(413);
  });

  test('an upload that is created again starts without the earlier bytes', async () => {
    const upload = await uploadFile(Buffer.from('old'), 7);
    await upload.create();
    await upload.sendBytes(0, Buffer.from('content'));
    expect(await downloadText(upload.remoteUrl)).toBe('content');
  });

  test('a removal can be repeated, and revokes only the earlier upload tokens', async () => {
    const upload = await uploadFile(Buffer.from('obsolete'));
    await client.removeFile(upload.remoteUrl);
    await client.removeFile(upload.remoteUrl);
    expect(await client.getSize(upload.remoteUrl)).toBeNull();
    expect((await upload.create()).status).toBe(401);

    const laterUpload = await prepareUpload(1, upload.mediaKey, Date.now() + 1);
    expect((await laterUpload.readOffset()).status).toBe(404);
    expect((await laterUpload.create()).status).toBe(201);
  });

  test('a server on a restored backup serves the files under their remote URLs', async () => {
    const { remoteUrl } = await uploadFile(Buffer.from('recording'));
    const restoredSettings = await copyStorage();
    await client.removeFile(remoteUrl);
    const restoredServer = await startMediaServer(createConfig(restoredSettings));
    try {
      const url = (await client.createDownloadUrl(remoteUrl)).replace(server.url, restoredServer.url);
      expect(await (await fetch(url, { headers: { Range: 'bytes=2-' } })).text()).toBe('cording');
    } finally {
      await restoredServer.stop();
    }
  });

  test('expires incomplete uploads and keeps complete ones', async () => {
    const incompleteUpload = await uploadFile(Buffer.from('half'), 8);
    const completeUpload = await uploadFile(Buffer.from('complete'));
    const uploadLifetimeMs = 1;
    const expiryTime = Date.now() + uploadLifetimeMs;
    await waitUntil(() => Date.now() > expiryTime);
    const expiringServer = await startMediaServer({ ...config, uploadLifetimeMs });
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

  return { prepareUpload, downloadText };
}
