import { hasFeature, PROFILE_ID } from '@cuemark/domain';
import { readEntitlements, startPurchaseRecovery } from '../billing';
import { prepareNoteMove } from '../organizations';
import {
  createOutputGeneration,
  NoteResults,
  type OutputGeneration,
  ProcessingQueue,
  startAutomaticProcessing,
  startLiveSessionCleanup,
  startRestoredResultUploads,
  startResultNotifications,
} from '../processing';
import { getServerTime } from '../sync';
import type { Billing } from '../types';
import { logError } from '../utils/logError';
import type { AccountContext } from './accountContext';
import type { AssistantServices } from './assistantServices';
import type { MediaServices } from './mediaServices';
import type { OrganizationServices } from './organizationServices';
import type { SyncServices } from './syncServices';

export interface ProcessingServices {
  billing: Billing;
  processing: ProcessingQueue;
  noteResults: NoteResults;
  outputGeneration: OutputGeneration;
  /** Whether the user's own plan or packs include AI, by this device's copy. */
  isEntitled: () => boolean;
}

export function createProcessingServices(
  context: AccountContext & SyncServices & OrganizationServices & MediaServices & AssistantServices,
): ProcessingServices {
  const { dependencies, account, server, files, database, sync, mediaTransfers, onDispose } = context;
  const functions = server?.functions ?? null;
  const billing = dependencies.createBilling(account && server && { userId: account.userId, server });
  const flushNote = (noteId: string) => sync.flushRecord('notes', noteId);
  /** A job reads its vocabulary from these records, but also runs without their latest changes. */
  async function flushVocabulary(noteId: string): Promise<void> {
    const clientId = database.getTable('notes').get(noteId)?.clientId;
    try {
      await sync.flushRecord('profiles', PROFILE_ID);
      if (clientId) await sync.flushRecord('clients', clientId);
    } catch (error) {
      logError('Vocabulary push', error);
    }
  }
  /** After transcription, only a language model reads a note's slides and documents. */
  async function sendAttachmentTexts(noteId: string): Promise<void> {
    if (context.preferences.getState().serverCapabilities.canWrite)
      await context.textExtraction.includeNoteFiles(noteId);
  }
  const processing = new ProcessingQueue({
    database,
    functions,
    mediaTransfers,
    async flushNote(noteId) {
      await Promise.all([
        flushNote(noteId),
        flushVocabulary(noteId),
        context.liveTranscriber.sendLastChunks(noteId),
      ]);
    },
    prepareNoteMove: (note, orgId) => prepareNoteMove(context, note, orgId),
    moveNote: (orgId, noteId) => context.organizationApi.moveNote(orgId, noteId),
    sendAttachmentTexts: (noteId, { isTranscribed }) =>
      isTranscribed ? sendAttachmentTexts(noteId) : context.textExtraction.includeNoteFiles(noteId),
  });
  const noteResults = new NoteResults({
    database,
    files,
    network: dependencies.network,
    documents: server?.documents ?? null,
  });
  const outputGeneration = createOutputGeneration({
    database,
    functions,
    noteResults,
    flushRecord: (collection, id) => sync.flushRecord(collection, id),
    sendAttachmentTexts,
  });
  if (server) {
    onDispose(startPurchaseRecovery(billing, dependencies));
    onDispose(processing.start());
    onDispose(startLiveSessionCleanup({ database, functions: server.functions, mediaTransfers }));
    onDispose(
      startResultNotifications({ database, documents: server.documents, reminders: dependencies.reminders }),
    );
    onDispose(
      startRestoredResultUploads({
        database,
        network: dependencies.network,
        functions: server.functions,
        noteResults,
        flushNote,
      }),
    );
  }
  const isEntitled = () =>
    hasFeature(readEntitlements(database, null), 'ai', getServerTime(database, dependencies.clock));
  onDispose(startAutomaticProcessing({ database, preferences: context.preferences, processing, isEntitled }));
  onDispose(noteResults.start());
  return { billing, processing, noteResults, outputGeneration, isEntitled };
}
