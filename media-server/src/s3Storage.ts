import type { Readable } from 'node:stream';
import { NotFound, S3 } from '@aws-sdk/client-s3';
import { S3Store } from '@tus/s3-store';
import type { S3Config } from './config';
import { ignoreMissingFile, type MediaStorage } from './storage';

export function createS3Storage(config: S3Config, uploadLifetimeMs: number): MediaStorage {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey } = config;
  const clientConfig = {
    endpoint,
    region,
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  };
  const client = new S3(clientConfig);
  const uploads = new S3Store({
    s3ClientConfig: { ...clientConfig, bucket },
    expirationPeriodInMilliseconds: uploadLifetimeMs,
  });

  // S3Store.remove reports a completed upload as missing and leaves its objects.
  async function removeFile(mediaKey: string): Promise<void> {
    await uploads.remove(mediaKey).catch(ignoreMissingFile);
    await Promise.all(
      [mediaKey, `${mediaKey}.info`].map((Key) => client.deleteObject({ Bucket: bucket, Key })),
    );
  }

  // S3Store.deleteExpired needs the listing's `Initiated` date, which some S3-compatible servers omit.
  async function removeExpiredUploads(KeyMarker?: string, UploadIdMarker?: string): Promise<void> {
    const page = await client.listMultipartUploads({ Bucket: bucket, KeyMarker, UploadIdMarker });
    for (const { Key } of page.Uploads ?? []) {
      const upload = Key ? await uploads.getUpload(Key).catch(ignoreMissingFile) : null;
      if (!upload?.creation_date || upload.offset === upload.size) continue;
      if (Date.parse(upload.creation_date) + uploadLifetimeMs < Date.now()) await removeFile(upload.id);
    }
    if (page.IsTruncated) await removeExpiredUploads(page.NextKeyMarker, page.NextUploadIdMarker);
  }

  return {
    uploads,
    // The object exists only once its multipart upload is complete.
    async getSize(mediaKey) {
      try {
        return (await client.headObject({ Bucket: bucket, Key: mediaKey })).ContentLength ?? null;
      } catch (error) {
        if (error instanceof NotFound) return null;
        throw error;
      }
    },
    async readFile(mediaKey, { start, end }) {
      const { Body } = await client.getObject({
        Bucket: bucket,
        Key: mediaKey,
        Range: `bytes=${start}-${end}`,
      });
      return Body as Readable;
    },
    removeFile,
    removeExpiredUploads,
  };
}
