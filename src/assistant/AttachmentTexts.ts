import { type Attachment, attachmentTextSchema, getScopePath } from '@cuemark/domain';
import type { LocalDatabase, LocalTableDefinition, Table } from '../storage';
import type { FileStore, NetworkMonitor, RemoteStore, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { logError } from '../utils/logError';

type StoredText = Pick<Attachment, 'id' | 'noteId'>;

/** The attachments whose extracted text is on this device. */
export const STORED_ATTACHMENT_TEXTS: LocalTableDefinition<StoredText> = { name: 'attachmentTexts' };

const getTextPath = (attachmentId: string) => `attachmentTexts/${attachmentId}.json`;

interface AttachmentTextsDependencies {
  database: LocalDatabase;
  files: FileStore;
  network: NetworkMonitor;
  /** Null when signed out. */
  documents: Pick<RemoteStore, 'getDocument'> | null;
}

/** Keeps a local copy of the text that the server extracted, for search and for reading offline. */
export class AttachmentTexts {
  readonly table: Table<StoredText>;
  private readonly task = createSerialTask('Attachment text download', () => this.reconcileFiles());

  constructor(private readonly dependencies: AttachmentTextsDependencies) {
    this.table = dependencies.database.getLocalTable(STORED_ATTACHMENT_TEXTS);
  }

  start(): Unsubscribe[] {
    const { database, network } = this.dependencies;
    const { schedule, stop } = this.task;
    schedule();
    return [database.getTable('attachments').subscribe(schedule), network.subscribe(schedule), stop];
  }

  /** Empty when this device has no text of the attachment. */
  async readPages(attachmentId: string): Promise<string[]> {
    if (!this.table.get(attachmentId)) return [];
    try {
      return attachmentTextSchema.shape.pages.parse(
        JSON.parse(await this.dependencies.files.readText(getTextPath(attachmentId))),
      );
    } catch (error) {
      // The server has the original, so an unreadable copy is downloaded again.
      logError(`Reading the text of attachmentId ${attachmentId}`, error);
      await this.removeText(attachmentId);
      this.task.schedule();
      return [];
    }
  }

  private async removeText(attachmentId: string): Promise<void> {
    const { database, files } = this.dependencies;
    await files.removePath(getTextPath(attachmentId));
    await database.runTransaction((transaction) =>
      transaction.removeLocal(STORED_ATTACHMENT_TEXTS, attachmentId),
    );
  }

  private async reconcileFiles(): Promise<void> {
    const { database, files, network, documents } = this.dependencies;
    const attachments = database.getTable('attachments');
    for (const { id } of this.table.getAll()) if (!attachments.get(id)) await this.removeText(id);

    for (const { id, orgId, noteId } of attachments.findBy('textStatus', 'extracted')) {
      if (this.table.get(id) || !documents || !network.getState().isOnline) continue;
      const document = await documents.getDocument(
        `${getScopePath({ userId: database.ownerId, orgId })}/attachmentTexts/${id}`,
      );
      // The attachment has been moved or removed, and its next change runs this again.
      if (!document) continue;
      await files.writeFile(getTextPath(id), JSON.stringify(attachmentTextSchema.parse(document.data).pages));
      await database.runTransaction((transaction) =>
        transaction.setLocal(STORED_ATTACHMENT_TEXTS, { id, noteId }),
      );
    }
  }
}
