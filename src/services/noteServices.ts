import { createAttachmentSearchSource } from '../assistant';
import { setBusinessCardPhoto } from '../businessCard/updateBusinessCard';
import { createNoteSharing, type NoteSharing } from '../exporting';
import { createImporter, type Importer, startPhotoRecovery } from '../importing';
import { purgeExpiredNotes } from '../notes';
import { createPlayer, type Player } from '../playback';
import { createNoteSearch, createSearchSources, type NoteSearch } from '../search';
import { runInBackground } from '../utils/logError';
import type { AccountContext } from './accountContext';
import type { AssistantServices } from './assistantServices';
import type { MediaServices } from './mediaServices';
import type { ProcessingServices } from './processingServices';

type NoteContext = AccountContext & MediaServices & ProcessingServices & AssistantServices;

export interface NoteServices {
  player: Player;
  search: NoteSearch;
  importer: Importer;
  noteSharing: NoteSharing;
}

function startSearch({ database, files, noteResults, attachmentTexts, onDispose }: NoteContext): NoteSearch {
  const sources = [
    ...createSearchSources(database, noteResults),
    createAttachmentSearchSource(attachmentTexts),
  ];
  const search = createNoteSearch({ notes: database.getTable('notes'), files, sources });
  onDispose(() => search.dispose());
  return search;
}

/** With an account, the server empties the Trash by its own clock and sync removes the local copies. */
function startTrashPurge({
  account,
  database,
  dependencies: { clock, lifecycle },
  onDispose,
}: AccountContext) {
  if (account) return;
  const purgeTrash = () => runInBackground('Purging the Trash', purgeExpiredNotes(database, clock.now()));
  purgeTrash();
  onDispose(lifecycle.subscribe(({ isForeground }) => isForeground && purgeTrash()));
}

export function createNoteServices(context: NoteContext): NoteServices {
  const { database, files, mediaTransfers, noteResults, onDispose } = context;
  const { audioOutput, sharing } = context.dependencies;
  const getAudioUri = async (recordId: string) =>
    files.getUri(await mediaTransfers.ensureLocalFile({ collection: 'notes', recordId }));

  const player = createPlayer({
    database,
    audioOutput,
    getAudioUri,
    readTranscript: (noteId) => noteResults.readTranscript(noteId),
  });
  const importer = createImporter(context);
  const noteSharing = createNoteSharing({ database, files, sharing, noteResults, getAudioUri });
  onDispose(() => player.dispose());
  onDispose(() => importer.waitUntilIdle());
  onDispose(
    startPhotoRecovery(context, { importer, setCardPhoto: (photo) => setBusinessCardPhoto(context, photo) }),
  );

  startTrashPurge(context);
  runInBackground(
    'Removing temporary files',
    Promise.all([importer.removeStagedImports(), noteSharing.removeSharedFiles()]),
  );
  return { player, importer, noteSharing, search: startSearch(context) };
}
