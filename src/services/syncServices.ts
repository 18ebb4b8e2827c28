import { saveServerTime, SyncEngine } from '../sync';
import { deferCall } from '../utils/deferCall';
import { runInBackground } from '../utils/logError';
import type { AccountContext } from './accountContext';

export interface SyncServices {
  sync: SyncEngine;
}

export function createSyncServices({
  dependencies,
  account,
  server,
  files,
  database,
  onDispose,
}: AccountContext): SyncServices {
  const { backend, network, lifecycle } = dependencies;
  const sync = new SyncEngine({ database, files, server, network, lifecycle });
  onDispose(() => sync.stop());
  if (account && backend) {
    onDispose(
      backend.watchServerTime((time) =>
        runInBackground('Saving the server time', saveServerTime(database, time)),
      ),
    );
    // The account opens before Firebase Auth has restored its user.
    onDispose(
      backend.auth.subscribe((restoredAccount) => {
        if (restoredAccount?.userId === account.userId) onDispose(deferCall(() => sync.start()));
      }),
    );
  }
  return { sync };
}
