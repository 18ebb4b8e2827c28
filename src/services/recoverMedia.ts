import { adoptOrphanedMedia, findOrphanedMedia } from '../recovery';
import type { Recorder } from '../recording';
import { logError } from '../utils/logError';
import { waitForState } from '../utils/waitForState';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import type { AccountContext } from './accountContext';
import type { SyncServices } from './syncServices';

/** Gives a note to every unfinished recording, and to every media file whose record is lost. */
export async function recoverMedia(
  { account, database, files, sync, dependencies: { clock } }: AccountContext & SyncServices,
  recorder: Recorder,
): Promise<void> {
  const context = { database, files, clock };
  const [orphans] = await Promise.all([
    yieldToEventLoop().then(() => findOrphanedMedia(context)),
    recorder.recoverRecordings().catch((error: unknown) => logError('Recovering recordings', error)),
  ]);
  // The server can have the lost record, and it can be a teammate's.
  if (account) await waitForState(sync.store, ({ pullStatus }) => pullStatus === 'current');
  await adoptOrphanedMedia(context, orphans);
  // Drafts that were waiting for their note.
  if (account && orphans.length > 0) await recorder.recoverRecordings();
}
