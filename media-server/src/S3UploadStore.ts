import type { Readable } from 'node:stream';
import { NotFound, S3ServiceException } from '@aws-sdk/client-s3';
import { S3Store } from '@tus/s3-store';
import { ERRORS, type Upload } from '@tus/server';

const hasErrorName = (error: unknown, ...names: string[]) =>
  error instanceof S3ServiceException && names.includes(error.name);

/** An `S3Store` whose state stays consistent when any one request fails. */
export class S3UploadStore extends S3Store {
  /** Null until the multipart upload is complete. */
  async getObjectSize(id: string): Promise<number | null> {
    try {
      return (await this.client.headObject({ Bucket: this.bucket, Key: id })).ContentLength ?? null;
    } catch (error) {
      if (error instanceof NotFound) return null;
      throw error;
    }
  }

  /** `S3Store` would start a repeated upload with the earlier one's last bytes. */
  override async create(upload: Upload): Promise<Upload> {
    await this.removeUploadState(upload.id);
    return super.create(upload);
  }

  /** Some servers list a lost multipart upload as empty, so only a write reveals the loss. */
  override async write(source: Readable, id: string, offset: number): Promise<number> {
    try {
      return await super.write(source, id, offset);
    } catch (error) {
      if (hasErrorName(error, 'NoSuchUpload')) await this.removeUploadState(id);
      throw error;
    }
  }

  /** `S3Store` reports an upload as complete once its parts are stored or gone, with or without an object. */
  override async getUpload(id: string): Promise<Upload> {
    const upload = await super.getUpload(id);
    if (upload.offset !== upload.size || (await this.getObjectSize(id)) !== null) return upload;
    try {
      await this.finishMultipartUpload(await this.getMetadata(id), await this.retrieveParts(id));
    } catch (error) {
      // The client answers 404 by starting again.
      throw hasErrorName(error, 'NoSuchUpload', 'NoSuchKey', 'InvalidPart', 'EntityTooSmall')
        ? ERRORS.FILE_NOT_FOUND
        : error;
    }
    await this.clearCache(id);
    return upload;
  }

  /** `S3Store` leaves a completed upload's objects, and uses DeleteObjects, which requires a checksum. */
  override async remove(id: string): Promise<void> {
    await this.removeUploadState(id);
    await this.client.deleteObject({ Bucket: this.bucket, Key: id });
  }

  private async removeUploadState(id: string): Promise<void> {
    try {
      const UploadId = (await this.getMetadata(id))['upload-id'];
      await this.client.abortMultipartUpload({ Bucket: this.bucket, Key: id, UploadId });
    } catch (error) {
      if (!hasErrorName(error, 'NoSuchUpload', 'NoSuchKey', 'NotFound')) throw error;
    }
    await this.deleteIncompletePart(id);
    await this.client.deleteObject({ Bucket: this.bucket, Key: this.infoKey(id) });
    await this.clearCache(id);
  }
}
