import {
  authorizeDownloadContract,
  authorizeUploadContract,
  confirmUploadContract,
  createMediaError,
  FILE_START_LENGTH,
  hasErrorCode,
  type MediaGrant,
  removeDamagedMediaContract,
  removeMediaContract,
} from '@cuemark/domain';
import { fromByteArray } from 'base64-js';
import type { FileStore, MediaStore, ServerConnection, TransferOptions } from '../types';
import { computeFileCrc32 } from '../utils/computeFileCrc32';
import { concatBytes } from '../utils/concatBytes';
import { runWithStallTimeout } from './runWithStallTimeout';
import { createTransferError, runTusUpload, TRANSFER_CHUNK_BYTES } from './tusUpload';

const PARTIAL_CONTENT_STATUS = 206;

/** Streams the body, so that a slow connection reports progress and is not taken for a stalled one. */
async function fetchChunk(
  { url, token }: MediaGrant,
  offset: number,
  signal: AbortSignal | undefined,
  onPart: (part: Uint8Array) => void,
): Promise<void> {
  const throwNetworkError = (error: unknown): never => {
    throw createTransferError(undefined, error);
  };
  const headers = {
    Authorization: `Bearer ${token}`,
    Range: `bytes=${offset}-${offset + TRANSFER_CHUNK_BYTES - 1}`,
  };
  const response = await fetch(url, { headers, signal }).catch(throwNetworkError);
  if (response.status !== PARTIAL_CONTENT_STATUS || !response.body)
    throw createTransferError(response.status);
  const reader = response.body.getReader();
  for (;;) {
    const { value: part } = await reader.read().catch(throwNetworkError);
    if (!part) return;
    onPart(part);
  }
}

/** A long transfer outlives its token: repeats `transfer`, which gets a new one, while it makes progress. */
async function runWithTokenRenewal(
  options: TransferOptions,
  runTransfer: (options: TransferOptions) => Promise<void>,
): Promise<void> {
  let hasProgressed = false;
  const onProgress = (fraction: number) => {
    hasProgressed = true;
    options.onProgress?.(fraction);
  };
  try {
    await runWithStallTimeout({ ...options, onProgress }, runTransfer);
  } catch (error) {
    if (!hasProgressed || !hasErrorCode(error, 'media_token_expired')) throw error;
    await runWithTokenRenewal(options, runTransfer);
  }
}

export function createTusMediaStore({ functions }: ServerConnection, files: FileStore): MediaStore {
  return {
    async upload(localPath, target, options = {}) {
      const sizeBytes = await files.getSize(localPath);
      if (sizeBytes === null)
        throw createMediaError('media_not_uploaded', `localPath ${localPath} does not exist`);
      const describeFile = async () => ({
        ...target,
        crc32: await computeFileCrc32(files, localPath, sizeBytes),
      });
      if (options.isReplacement) await functions.call(removeDamagedMediaContract, await describeFile());
      const fileStartBase64 = fromByteArray(
        await files.readBytes(localPath, { offset: 0, length: FILE_START_LENGTH }),
      );
      await runWithTokenRenewal(options, async (transferOptions) => {
        const grant = await functions.call(authorizeUploadContract, {
          ...target,
          fileStartBase64,
          destinationOrgId: options.destinationOrgId,
        });
        if (grant) await runTusUpload({ ...transferOptions, files, localPath, sizeBytes, grant });
      });
      return (await functions.call(confirmUploadContract, await describeFile())).remoteUrl;
    },

    async download(remoteUrl, localPath, options = {}) {
      const partialPath = `${localPath}.download`;
      await files.appendFile(partialPath, '');
      await runWithTokenRenewal(options, async ({ onProgress, signal }) => {
        const grant = await functions.call(authorizeDownloadContract, { remoteUrl });
        let offset = (await files.getSize(partialPath)) ?? 0;
        while (offset < grant.sizeBytes) {
          const parts: Uint8Array[] = [];
          try {
            await fetchChunk(grant, offset, signal, (part) => {
              parts.push(part);
              offset += part.length;
              onProgress?.(offset / grant.sizeBytes);
            });
          } finally {
            await files.appendFile(partialPath, concatBytes(parts));
          }
        }
      });
      await files.moveFile(partialPath, localPath);
    },

    async remove(remoteUrl) {
      await functions.call(removeMediaContract, { remoteUrl });
    },
  };
}
