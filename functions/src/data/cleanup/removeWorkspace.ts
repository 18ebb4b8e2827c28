import type { ServerContext } from '../common/context';
import { isLiveRecord, readPages } from '../common/records';
import { removeStoredFile } from '../ledgers/storageQuota';
import { resolveRemoteUrl } from '../media/mediaRecords';
import { MEDIA_COLLECTIONS } from './cleanupTasks';

/** Removes the files of a user or an organisation, and then every document under `scopePath`. Idempotent. */
export async function removeWorkspace(context: ServerContext, scopePath: string): Promise<void> {
  const reference = context.firestore.doc(scopePath);
  for (const name of MEDIA_COLLECTIONS) {
    const records = reference.collection(name).select('remoteUrl', 'isTombstone');
    for await (const page of readPages(records)) {
      for (const snapshot of page.filter(isLiveRecord))
        await removeStoredFile(context, resolveRemoteUrl(snapshot));
    }
  }
  await context.firestore.recursiveDelete(reference);
}
