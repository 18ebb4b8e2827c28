import { randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';
import { testMediaServer } from '../../support/mediaServerContract';

const {
  TEST_S3_ENDPOINT: endpoint,
  TEST_S3_ACCESS_KEY_ID: accessKeyId = 'test',
  TEST_S3_SECRET_ACCESS_KEY: secretAccessKey = 'test',
} = process.env;

(endpoint ? describe : describe.skip)('with the S3 server at TEST_S3_ENDPOINT', () => {
  testMediaServer(async () => {
    const bucket = `test-${randomUUID()}`;
    await new S3({
      endpoint,
      region: 'us-east-1',
      forcePathStyle: true,
      credentials: { accessKeyId, secretAccessKey },
    }).createBucket({ Bucket: bucket });
    return {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: bucket,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    };
  });
});
