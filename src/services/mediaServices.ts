import { AutomaticUploads, MediaTransfers, startFileCleanup } from '../media';
import { LiveTranscriber } from '../processing';
import type { AccountContext } from './accountContext';
import type { SyncServices } from './syncServices';

export interface MediaServices {
  mediaTransfers: MediaTransfers;
  automaticUploads: AutomaticUploads;
  liveTranscriber: LiveTranscriber;
}

export function createMediaServices(context: AccountContext & SyncServices): MediaServices {
  const { dependencies, preferences, server, files, database, sync, onDispose } = context;
  const { clock, lifecycle, network } = dependencies;
  const liveTranscriber = new LiveTranscriber({
    database,
    files,
    functions: server?.functions ?? null,
    canUpload: () => mediaTransfers.canUpload(),
  });
  const mediaTransfers: MediaTransfers = new MediaTransfers({
    database,
    files,
    preferences,
    network,
    mediaStore: server && dependencies.createMediaStore(server, files),
    async flushRecord({ collection, recordId }) {
      // The upload starts after the chunks that the server has, so none may be in flight.
      await liveTranscriber.sendLastChunks(recordId);
      await sync.flushRecord(collection, recordId);
    },
  });
  const automaticUploads = new AutomaticUploads({
    database,
    clock,
    lifecycle,
    network,
    preferences,
    mediaTransfers,
  });
  onDispose(() => mediaTransfers.dispose());
  onDispose(automaticUploads.start());
  onDispose(startFileCleanup(database, files));
  return { mediaTransfers, automaticUploads, liveTranscriber };
}
