import { MEDIA_DIRECTORY } from '../storage';
import type { FileStore } from '../types';

export async function readMediaSizes(files: FileStore): Promise<Map<string, number>> {
  const entries = await files.listDirectory(MEDIA_DIRECTORY);
  return new Map(entries.map(({ name, sizeBytes }) => [`${MEDIA_DIRECTORY}/${name}`, sizeBytes]));
}
