import { randomUUID } from 'node:crypto';
import { type IncomingMessage, request as sendRequest } from 'node:http';
import { S3 } from '@aws-sdk/client-s3';
import { startHttpServer } from '../../../dev/scripts/httpServer';
import { runTusUpload } from '../../../src/api/tusUpload';
import { testMediaServer } from '../../support/mediaServerContract';
import { MemoryFileStore } from '../../support/MemoryFileStore';

const {
  TEST_S3_ENDPOINT: endpoint,
  TEST_S3_ACCESS_KEY_ID: accessKeyId = 'test',
  TEST_S3_SECRET_ACCESS_KEY: secretAccessKey = 'test',
} = process.env;

const OPTIONAL_HEADER_PATTERN = /^x-amz-(tagging|trailer|checksum-|sdk-checksum-)/;

(endpoint ? describe : describe.skip)('with the S3 server at TEST_S3_ENDPOINT', () => {
  const bucket = `test-${randomUUID()}`;
  const s3 = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  });
  let proxy: Awaited<ReturnType<typeof startHttpServer>>;
  let shouldFail: ((request: IncomingMessage) => boolean) | undefined;

  // The proxy refuses what some providers do not implement, and fails the requests that a test selects.
  beforeAll(async () => {
    proxy = await startHttpServer((request, response) => {
      const { method, url, headers } = request;
      if (Object.keys(headers).some((name) => OPTIONAL_HEADER_PATTERN.test(name)))
        return response.writeHead(501).end();
      if (shouldFail?.(request)) return response.writeHead(503).end();
      const upstream = sendRequest(endpoint + url, { method, headers }, (reply) =>
        reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
      );
      request.pipe(upstream.on('error', () => response.destroy()));
    });
  });
  afterAll(() => proxy.stop());

  async function createBucket(name: string) {
    await s3.createBucket({ Bucket: name });
    return {
      S3_ENDPOINT: proxy.url,
      S3_BUCKET: name,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    };
  }

  const { prepareUpload, downloadText } = testMediaServer({
    createStorage: () => createBucket(bucket),
    async copyStorage() {
      const settings = await createBucket(`${bucket}-backup`);
      for (const { Key } of (await s3.listObjectsV2({ Bucket: bucket })).Contents) {
        const { Body } = await s3.getObject({ Bucket: bucket, Key });
        await s3.putObject({ Bucket: settings.S3_BUCKET, Key, Body: await Body.transformToByteArray() });
      }
      return settings;
    },
  });

  async function failCompletion() {
    const upload = await prepareUpload(7);
    await upload.create();
    shouldFail = ({ method, url }) => method === 'POST' && url.includes('uploadId=');
    expect((await upload.sendBytes(0, Buffer.from('content'))).status).toBe(500);
    expect((await upload.readOffset()).status).toBe(500);
    shouldFail = undefined;
    return upload;
  }

  test('an upload whose completion failed is stored before it is reported as complete', async () => {
    const upload = await failCompletion();
    expect((await upload.readOffset()).headers.get('upload-offset')).toBe('7');
    expect(await downloadText(upload.remoteUrl)).toBe('content');
  });

  test('an upload whose parts are gone starts again', async () => {
    const upload = await failCompletion();
    const { Uploads } = await s3.listMultipartUploads({ Bucket: bucket });
    for (const { Key, UploadId } of Uploads) await s3.abortMultipartUpload({ Bucket: bucket, Key, UploadId });
    const files = new MemoryFileStore();
    await files.writeFile('file', 'content');
    await runTusUpload({ files, localPath: 'file', sizeBytes: 7, grant: upload });
    expect(await downloadText(upload.remoteUrl)).toBe('content');
  });
});
