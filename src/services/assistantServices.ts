import { type AssistantSelection, hasErrorCode } from '@cuemark/domain';
import { AttachmentTexts, Conversation, getSelectedAttachments, TextExtraction } from '../assistant';
import { SYNC_QUEUE } from '../storage';
import { logError } from '../utils/logError';
import type { AccountContext } from './accountContext';
import type { MediaServices } from './mediaServices';
import type { SyncServices } from './syncServices';

export interface AssistantServices {
  conversation: Conversation;
  attachmentTexts: AttachmentTexts;
  textExtraction: TextExtraction;
}

/** The server answers from its own copies. A change that it refuses does not hold up a question. */
async function flushChanges({ database, sync }: AccountContext & SyncServices): Promise<void> {
  const isRecording = (noteId: string | null | undefined) =>
    database.getTable('notes').get(noteId ?? '')?.status === 'recording';
  for (const { collection, recordId, refusal } of database.getLocalTable(SYNC_QUEUE).getAll()) {
    // A note and its photos are not pushed until its recording stops.
    if (
      refusal ||
      isRecording(recordId) ||
      isRecording(database.getTable('attachments').get(recordId)?.noteId)
    )
      continue;
    await sync.flushRecord(collection, recordId).catch((error: unknown) => {
      if (hasErrorCode(error, 'network_unavailable')) throw error;
      logError(`Flushing ${collection}/${recordId}`, error);
    });
  }
}

export function createAssistantServices(
  context: AccountContext & SyncServices & MediaServices,
): AssistantServices {
  const { server, files, database, mediaTransfers, onDispose } = context;
  const { clock, network } = context.dependencies;
  const functions = server?.functions ?? null;
  const attachmentTexts = new AttachmentTexts({
    database,
    files,
    network,
    documents: server?.documents ?? null,
  });
  const textExtraction = new TextExtraction({ database, clock, network, mediaTransfers, functions });

  async function prepareSelection(selection: AssistantSelection): Promise<void> {
    await flushChanges(context);
    await textExtraction.waitForTexts(getSelectedAttachments(database, selection));
  }
  const conversation = new Conversation({
    table: database.getTable('assistantMessages'),
    clock,
    network,
    functions,
    prepareSelection,
  });

  if (server) {
    for (const unsubscribe of [conversation.start(), ...attachmentTexts.start(), ...textExtraction.start()])
      onDispose(unsubscribe);
  }
  return { conversation, attachmentTexts, textExtraction };
}
