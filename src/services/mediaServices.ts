import { MediaTransfers, startAutomaticUploads, startFileCleanup } from '../media';
import type { AccountContext } from './accountContext';
import type { SyncServices } from './syncServices';

export interface MediaServices {
  mediaTransfers: MediaTransfers;
}

export function createMediaServices(context: AccountContext & SyncServices): MediaServices {
  const { dependencies, preferences, server, files, database, sync, onDispose } = context;
  const mediaTransfers = new MediaTransfers({
    database,
    files,
    preferences,
    network: dependencies.network,
    mediaStore: server && dependencies.createMediaStore(server, files),
    flushRecord: ({ collection, recordId }) => sync.flushRecord(collection, recordId),
  });
  onDispose(() => mediaTransfers.dispose());
  onDispose(startAutomaticUploads(database, mediaTransfers));
  onDispose(startFileCleanup(database, files));
  return { mediaTransfers };
}
