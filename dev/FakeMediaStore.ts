import {
  createMediaError,
  deriveId,
  formatMediaUrl,
  type MediaTarget,
  mediaUrlSchema,
} from '@cuemark/domain';
import type { FileStore, MediaStore, TransferOptions, UploadOptions } from '../src/types';

type FakeMediaStoreMode = 'normal' | 'slow' | 'failing';

const TEMPORARY_DIRECTORY = 'fake-media-store';
const SLOW_STEP_COUNT = 10;
const SLOW_STEP_MS = 300;

/** Keeps "remote" files in a temporary directory of `files`, for use without a media server. */
export function createDirectoryMediaStore(files: FileStore): MediaStore {
  const getStoredPath = (remoteUrl: string) =>
    `${TEMPORARY_DIRECTORY}/${mediaUrlSchema.parse(remoteUrl).mediaKey}`;
  const copyFile = async (sourcePath: string, destinationPath: string) =>
    files.copyFromUri(await files.getUri(sourcePath), destinationPath);
  return {
    async upload(localPath, target) {
      const remoteUrl = formatMediaUrl({ ...target, mediaKey: deriveId(target.recordId) });
      await copyFile(localPath, getStoredPath(remoteUrl));
      return remoteUrl;
    },
    download: (remoteUrl, localPath) => copyFile(getStoredPath(remoteUrl), localPath),
    remove: (remoteUrl) => files.removePath(getStoredPath(remoteUrl)),
  };
}

/** Makes the transfers of another `MediaStore` run slowly or fail. */
export class FakeMediaStore implements MediaStore {
  constructor(
    private readonly backingStore: MediaStore,
    private readonly getMode: () => FakeMediaStoreMode = () => 'normal',
  ) {}

  async upload(localPath: string, target: MediaTarget, options?: UploadOptions): Promise<string> {
    return this.backingStore.upload(localPath, target, await this.applyMode(options));
  }

  async download(remoteUrl: string, localPath: string, options?: TransferOptions): Promise<void> {
    return this.backingStore.download(remoteUrl, localPath, await this.applyMode(options));
  }

  async remove(remoteUrl: string): Promise<void> {
    await this.applyMode();
    return this.backingStore.remove(remoteUrl);
  }

  /** Returns the options for the backing store, without `onProgress` when progress was simulated. */
  private async applyMode(options: UploadOptions = {}): Promise<UploadOptions> {
    const mode = this.getMode();
    if (mode === 'failing') throw createMediaError('media_transfer_failed', 'FakeMediaStore mode is failing');
    if (mode === 'normal') return options;
    for (let stepIndex = 0; stepIndex < SLOW_STEP_COUNT && !options.signal?.aborted; stepIndex++) {
      options.onProgress?.(stepIndex / SLOW_STEP_COUNT);
      await new Promise((resolve) => setTimeout(resolve, SLOW_STEP_MS));
    }
    return { ...options, onProgress: undefined };
  }
}
