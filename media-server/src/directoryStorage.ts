import { createReadStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { FileStore } from '@tus/file-store';
import { ignoreMissingFile, type MediaStorage } from './storage';

export function createDirectoryStorage(directory: string, uploadLifetimeMs: number): MediaStorage {
  mkdirSync(directory, { recursive: true });
  const uploads = new FileStore({ directory, expirationPeriodInMilliseconds: uploadLifetimeMs });
  return {
    uploads,
    async getSize(mediaKey) {
      const upload = await uploads.getUpload(mediaKey).catch(ignoreMissingFile);
      return upload && upload.offset === upload.size ? upload.size : null;
    },
    readFile: async (mediaKey, range) => createReadStream(path.join(directory, mediaKey), range),
    removeExpiredUploads: async () => void (await uploads.deleteExpired()),
    async removeFile(mediaKey) {
      await uploads.remove(mediaKey).catch(ignoreMissingFile);
    },
  };
}
