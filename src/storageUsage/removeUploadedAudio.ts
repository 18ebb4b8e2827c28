import { getMediaPath } from '../storage';
import { isUploadVerified, type StorageContext } from './measureStorageUsage';

/**
 * Removes the local audio of each note in `noteIds` whose upload is verified and whose local file has
 * the uploaded size. Returns the number of bytes freed.
 */
export async function removeUploadedAudio(
  { files, database }: StorageContext,
  noteIds: readonly string[],
): Promise<number> {
  let freedBytes = 0;
  for (const noteId of noteIds) {
    const note = database.getTable('notes').get(noteId);
    if (!note?.audio || !isUploadVerified(note)) continue;
    const path = getMediaPath(noteId, note.audio);
    if ((await files.getSize(path)) !== note.audio.sizeBytes) continue;
    await files.removePath(path);
    freedBytes += note.audio.sizeBytes;
  }
  return freedBytes;
}
