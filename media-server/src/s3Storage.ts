import type { Readable } from 'node:stream';
import { S3 } from '@aws-sdk/client-s3';
import type { S3Config } from './config';
import { S3UploadStore } from './S3UploadStore';
import { ignoreMissingFile, type MediaStorage } from './storage';

export function createS3Storage(config: S3Config, uploadLifetimeMs: number): MediaStorage {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey } = config;
  const clientConfig = {
    endpoint,
    region,
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
    // Some S3-compatible servers refuse optional checksums, and object tags too.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  } as const;
  const client = new S3(clientConfig);
  const uploads = new S3UploadStore({
    s3ClientConfig: { ...clientConfig, bucket },
    expirationPeriodInMilliseconds: uploadLifetimeMs,
    useTags: false,
  });

  // S3Store.deleteExpired needs the listing's `Initiated` date, which some S3-compatible servers omit.
  async function removeExpiredUploads(KeyMarker?: string, UploadIdMarker?: string): Promise<void> {
    const page = await client.listMultipartUploads({ Bucket: bucket, KeyMarker, UploadIdMarker });
    for (const { Key } of page.Uploads ?? []) {
      const upload = Key ? await uploads.getUpload(Key).catch(ignoreMissingFile) : null;
      if (!upload?.creation_date || upload.offset === upload.size) continue;
      if (Date.parse(upload.creation_date) + uploadLifetimeMs < Date.now()) await uploads.remove(upload.id);
    }
    if (page.IsTruncated) await removeExpiredUploads(page.NextKeyMarker, page.NextUploadIdMarker);
  }

  return {
    uploads,
    getSize: (mediaKey) => uploads.getObjectSize(mediaKey),
    async readFile(mediaKey, { start, end }) {
      const { Body } = await client.getObject({
        Bucket: bucket,
        Key: mediaKey,
        Range: `bytes=${start}-${end}`,
      });
      return Body as Readable;
    },
    removeFile: (mediaKey) => uploads.remove(mediaKey),
    removeExpiredUploads,
  };
}
