export interface PickedFile {
  /** Source for `FileStore.copyFromUri`. */
  uri: string;
  fileName: string;
  mime: string | null;
  sizeBytes: number;
}

export type PickResult =
  { kind: 'picked'; files: PickedFile[] } | { kind: 'cancelled' } | { kind: 'permission_denied' };

export interface FilePicker {
  pickDocuments(options: { mimeTypes: string[]; allowsMultiple: boolean }): Promise<PickResult>;
  pickPhotos(options: { allowsMultiple: boolean }): Promise<PickResult>;
  capturePhoto(): Promise<PickResult>;
  /** The result of a photo request that never resolved because Android destroyed the activity. */
  consumePendingPhotos(): Promise<PickResult>;
}
