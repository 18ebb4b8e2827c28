export interface FileEntry {
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  sizeBytes: number;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** Persistent files under relative, `/`-separated paths. Writes create parent directories. */
export interface FileStore {
  /** Null when the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Epoch milliseconds of the file's last write; null when that is unknown. */
  getModifiedAt(path: string): Promise<number | null>;
  /** A `range` past the end returns the bytes that exist. Rejects when the file does not exist. */
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Can reject for invalid UTF-8. Decode `readBytes` where a part of a damaged file is of use. */
  readText(path: string): Promise<string>;
  /** Replaces the content. Not atomic: a crash can leave the file empty or truncated. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  appendFile(path: string, content: Uint8Array | string): Promise<void>;
  /** Empty when the directory does not exist. */
  listDirectory(directory: string): Promise<FileEntry[]>;
  /** Renames a file atomically. Rejects when `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** Copies a picked or captured file into the store without loading it into memory. */
  copyFromUri(sourceUri: string, destinationPath: string): Promise<void>;
  /** A URI for players, images and the share sheet. Valid for this launch only: never persist it. */
  getUri(path: string): Promise<string>;
  getAvailableBytes(): Promise<number>;
}
