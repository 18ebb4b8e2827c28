import type { PickedFile } from './filePicker';

export interface SharedFile {
  /** From `FileStore.getUri` or `UiAdapters.captureView`. */
  uri: string;
  /** The name that the recipient sees. */
  fileName: string;
  mime: string;
}

export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens a document in the system's viewer. */
  openFile(file: SharedFile): Promise<void>;
  /** Passes the files that another app has shared to this one, if any, to `importFiles`, then releases them. */
  consumeIncomingFiles(importFiles: (files: PickedFile[]) => Promise<unknown>): Promise<void>;
}
