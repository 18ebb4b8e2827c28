import type { MediaTarget } from '@cuemark/domain';

export interface TransferOptions {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadOptions extends TransferOptions {
  /** First removes the server's file, if that is damaged and the local one is its original. */
  isReplacement?: boolean;
  /** The organisation that the private record moves to next, whose quota then applies. */
  destinationOrgId?: string;
}

/** Transfers are chunked and resume after a restart. A lost connection rejects with `network_unavailable`. */
export interface MediaStore {
  /** Returns the remote URL once the server has verified the file. The record must already be synced. */
  upload(localPath: string, target: MediaTarget, options?: UploadOptions): Promise<string>;
  /** `localPath` appears only when the file is complete. */
  download(remoteUrl: string, localPath: string, options?: TransferOptions): Promise<void>;
  remove(remoteUrl: string): Promise<void>;
}
