import { createCommonError, createMediaError, type MediaGrant } from '@cuemark/domain';
import { DetailedError, Upload, type UploadOptions } from 'tus-js-client';
import type { FileStore, TransferOptions } from '../types';

export const TRANSFER_CHUNK_BYTES = 2 * 1024 * 1024;

interface TusUploadOptions extends TransferOptions {
  files: FileStore;
  localPath: string;
  sizeBytes: number;
  grant: MediaGrant & { endpoint: string };
}

/** `status` is undefined when the request got no response. */
export function createTransferError(status: number | undefined, cause?: unknown) {
  if (status === undefined)
    return createCommonError('network_unavailable', 'Media request got no response', { cause });
  return createMediaError(
    status === 401 ? 'media_token_expired' : 'media_transfer_failed',
    `Media request returned status ${status}`,
    { cause },
  );
}

/** Without a reader of its own, tus-js-client loads the whole file. */
function createFileReader({ files, localPath, sizeBytes }: TusUploadOptions): UploadOptions['fileReader'] {
  return {
    openFile: async () => ({
      size: sizeBytes,
      async slice(start, end) {
        const bytes = await files.readBytes(localPath, { offset: start, length: end - start });
        return { value: Object.assign(bytes, { size: bytes.length }), done: end >= sizeBytes };
      },
      close: () => undefined,
    }),
  };
}

/** Resumes the upload at `grant.url`, or creates it. */
export function runTusUpload(options: TusUploadOptions): Promise<void> {
  const { grant, signal, onProgress } = options;
  return new Promise((resolve, reject) => {
    // The first argument only reaches `fileReader`, which has the path already.
    const upload = new Upload({} as Blob, {
      endpoint: grant.endpoint,
      uploadUrl: grant.url,
      headers: { Authorization: `Bearer ${grant.token}` },
      chunkSize: TRANSFER_CHUNK_BYTES,
      fileReader: createFileReader(options),
      fingerprint: async () => grant.url,
      storeFingerprintForResuming: false,
      retryDelays: [0, 1000],
      onProgress: (sentBytes, totalBytes) => onProgress?.(sentBytes / Math.max(1, totalBytes)),
      onSuccess: () => resolve(),
      onError: (error) =>
        reject(
          error instanceof DetailedError
            ? createTransferError(error.originalResponse?.getStatus(), error)
            : error,
        ),
    });
    const abortUpload = () => void upload.abort().finally(() => reject(createTransferError(undefined)));
    if (signal?.aborted) return abortUpload();
    signal?.addEventListener('abort', abortUpload);
    upload.start();
  });
}
