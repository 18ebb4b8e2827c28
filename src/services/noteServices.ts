import { createAttachmentSearchSource } from '../assistant';
import { setBusinessCardPhoto } from '../businessCard/updateBusinessCard';
import type { DocumentSharing } from '../documents';
import { createNoteSharing, type NoteSharing } from '../exporting';
import { createImporter, type Importer, startIncomingFileImport, startPhotoRecovery } from '../importing';
import { purgeExpiredNotes } from '../notes';
import { createPlayableCopies, createPlayer, type Player } from '../playback';
import { createNoteSearch, createSearchSources, type NoteSearch } from '../search';
import { runInBackground } from '../utils/logError';
import type { AccountContext } from './accountContext';
import type { AssistantServices } from './assistantServices';
import type { MediaServices } from './mediaServices';
import type { ProcessingServices } from './processingServices';

type NoteContext = AccountContext &
  MediaServices &
  ProcessingServices &
  AssistantServices & { documentSharing: DocumentSharing };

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
  const { database, files, mediaTransfers, noteResults, documentSharing, onDispose } = context;
  const { audioOutput } = context.dependencies;
  const getAudioPath = (recordId: string) =>
    mediaTransfers.ensureLocalFile({ collection: 'notes', recordId });
  const playableCopies = createPlayableCopies({
    database,
    files,
    functions: context.server?.functions ?? null,
  });

  const player = createPlayer({
    database,
    audioOutput,
    getAudioUri: async (noteId) => files.getUri(await getAudioPath(noteId)),
    async getPlayableCopyUri(noteId) {
      const path = await playableCopies.getCopyPath(noteId);
      return path && files.getUri(path);
    },
    readTranscript: (noteId) => noteResults.readTranscript(noteId),
  });
  const importer = createImporter(context);
  const noteSharing = createNoteSharing({
    database,
    files,
    documentSharing,
    noteResults,
    getAudioPath,
    getPlayableCopyPath: playableCopies.getCopyPath,
  });
  onDispose(() => player.dispose());
  onDispose(playableCopies.startCleanup());
  onDispose(() => importer.waitUntilIdle());
  onDispose(startIncomingFileImport(context.dependencies, importer));
  onDispose(
    startPhotoRecovery(context, { importer, setCardPhoto: (photo) => setBusinessCardPhoto(context, photo) }),
  );

  startTrashPurge(context);
  runInBackground(
    'Removing temporary files',
    Promise.all([importer.removeStagedImports(), documentSharing.removeSharedFiles()]),
  );
  return { player, importer, noteSharing, search: startSearch(context) };
}
