import { AutomaticUploads, MediaTransfers, startFileCleanup } from '../media';
import type { AccountContext } from './accountContext';
import type { SyncServices } from './syncServices';

export interface MediaServices {
  mediaTransfers: MediaTransfers;
  automaticUploads: AutomaticUploads;
}

export function createMediaServices(context: AccountContext & SyncServices): MediaServices {
  const { dependencies, preferences, server, files, database, sync, onDispose } = context;
  const { clock, network } = dependencies;
  const mediaTransfers = new MediaTransfers({
    database,
    files,
    preferences,
    network,
    mediaStore: server && dependencies.createMediaStore(server, files),
    flushRecord: ({ collection, recordId }) => sync.flushRecord(collection, recordId),
  });
  const automaticUploads = new AutomaticUploads({ database, clock, network, preferences, mediaTransfers });
  onDispose(() => mediaTransfers.dispose());
  onDispose(automaticUploads.start());
  onDispose(startFileCleanup(database, files));
  return { mediaTransfers, automaticUploads };
}
