import type { ServerContext } from '../common/context';
import { readPages } from '../common/records';
import { MEDIA_COLLECTIONS, removeMedia } from './cleanupTasks';

/** Removes the files of a user or an organisation, and then every document under `scopePath`. Idempotent. */
export async function removeWorkspace(context: ServerContext, scopePath: string): Promise<void> {
  const reference = context.firestore.doc(scopePath);
  for (const name of MEDIA_COLLECTIONS) {
    const records = reference.collection(name).select('remoteUrl', 'isTombstone');
    for await (const page of readPages(records)) await removeMedia(context, page);
  }
  await context.firestore.recursiveDelete(reference);
}
