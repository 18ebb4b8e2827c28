import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
  type IRandomAccessTokenizer,
  ReadAheadTokenizer,
} from 'strtok3/core';
import type { StoredFile } from './storedFile';

const MAX_WINDOW_SIZE_BYTES = 256 * 1024;

class FileStoreTokenizer extends AbstractRandomAccessTokenizer {
  constructor(
    private readonly file: StoredFile,
    readonly fileInfo: IRandomAccessFileInfo,
  ) {
    super();
  }

  protected async readAt(target: Uint8Array, { position, length, mayBeLess }: INormalizedReadChunkOptions) {
    const bytes = await this.file.files.readBytes(this.file.path, { offset: position, length });
    if (bytes.length < length && !mayBeLess) throw new EndOfStreamError();
    target.set(bytes);
    return bytes.length;
  }
}

/** Gives file-type and music-metadata buffered random access to `file`. */
export function createTokenizer(file: StoredFile, fileName?: string): IRandomAccessTokenizer {
  const source = new FileStoreTokenizer(file, { size: file.sizeBytes, path: fileName });
  return new ReadAheadTokenizer(source, { maxWindowSize: MAX_WINDOW_SIZE_BYTES });
}
