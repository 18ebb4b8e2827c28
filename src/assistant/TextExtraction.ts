import { type Attachment, extractAttachmentTextContract, groupBy, SECOND_MS } from '@cuemark/domain';
import { Semaphore } from 'async-mutex';
import { readAllowanceStatus } from '../billing';
import { getUploadPolicy, type MediaTransfers, toRecordFiles } from '../media';
import type { LocalDatabase } from '../storage';
import { getServerTime } from '../sync';
import type { Clock, FunctionsClient, NetworkMonitor, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';

const MAX_CONCURRENT_REQUEST_COUNT = 2;
/** After this, an answer or the notes go ahead without the files that are still being read. */
const EXTRACTION_TIMEOUT_MS = 30 * SECOND_MS;

interface TextExtractionDependencies {
  database: LocalDatabase;
  clock: Clock;
  network: NetworkMonitor;
  mediaTransfers: Pick<MediaTransfers, 'upload' | 'hasLocalFile'>;
  /** Null when signed out. */
  functions: FunctionsClient | null;
}

const getMediaTarget = ({ id }: Attachment) => ({ collection: 'attachments', recordId: id }) as const;

/** Never rejects: a file that cannot be read must not block the rest. */
async function waitForRequests(requests: Promise<void>[]): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, EXTRACTION_TIMEOUT_MS)));
  await Promise.race([Promise.allSettled(requests), timeout]);
  clearTimeout(timer);
}

/** Asks the server to read uploaded attachments. Only `includeFiles` and `includeNoteFiles` upload. */
export class TextExtraction {
  private readonly requests = new Map<string, Promise<void>>();
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_REQUEST_COUNT);

  constructor(private readonly dependencies: TextExtractionDependencies) {}

  /** Covers only the user's own files, so that a team's devices do not all request the same one. */
  start(): Unsubscribe[] {
    const { database, clock, network } = this.dependencies;
    const attachments = database.getTable('attachments');
    const entitlements = database.getTable('entitlements');
    const task = createSerialTask('Text extraction', async () => {
      if (!network.getState().isOnline) return;
      const now = getServerTime(database, clock);
      const ownAttachments = attachments
        .findBy('textStatus', 'none')
        .filter(({ ownerId }) => ownerId === database.ownerId);
      const coveredAttachments = [...groupBy(ownAttachments, ({ orgId }) => orgId)].flatMap(
        ([orgId, group]) => {
          const { used, limit } = readAllowanceStatus(database, orgId, 'extraction', now);
          return used < limit ? group : [];
        },
      );
      await Promise.all(this.requestTexts(coveredAttachments));
    });
    task.scheduleDeferred();
    return [
      attachments.subscribe(task.schedule),
      entitlements.subscribe(task.schedule),
      network.subscribe(task.schedule),
      task.stop,
    ];
  }

  /** The private `attachments` that are read only if the user includes them. */
  async findUnreadFiles(attachments: readonly Attachment[]): Promise<Attachment[]> {
    const candidates = attachments.filter(({ orgId, textStatus }) => orgId === null && textStatus === 'none');
    const isOffered = await Promise.all(
      candidates.map(async (attachment) =>
        attachment.remoteUrl === null
          ? this.dependencies.mediaTransfers.hasLocalFile(getMediaTarget(attachment))
          : !this.isReadAutomatically(attachment),
      ),
    );
    return candidates.filter((_, index) => isOffered[index]);
  }

  async includeFiles(attachments: readonly Attachment[]): Promise<void> {
    await Promise.all(attachments.map((attachment) => this.requestText(attachment)));
  }

  waitForTexts(attachments: readonly Attachment[]): Promise<void> {
    return waitForRequests(this.requestTexts(attachments));
  }

  /** For a note that is sent for AI. Files that are kept on this device stay there. */
  includeNoteFiles(noteId: string): Promise<void> {
    const { database } = this.dependencies;
    const isAllowed = (attachment: Attachment) =>
      attachment.remoteUrl !== null ||
      toRecordFiles(database, [attachment]).every((file) => getUploadPolicy(file) !== 'excluded');
    return waitForRequests(
      database
        .getTable('attachments')
        .findBy('noteId', noteId)
        .filter((attachment) => attachment.textStatus === 'none' && isAllowed(attachment))
        .map((attachment) => this.requestText(attachment)),
    );
  }

  /** Each file uses the scan allowance, so a mere backup is not read. */
  private isReadAutomatically(attachment: Attachment): boolean {
    return (
      attachment.remoteUrl !== null &&
      toRecordFiles(this.dependencies.database, [attachment]).every(
        (file) => getUploadPolicy(file) === 'required',
      )
    );
  }

  private requestTexts(attachments: readonly Attachment[]): Promise<void>[] {
    return attachments
      .filter(({ noteId, productId, textStatus }) => (noteId ?? productId) !== null && textStatus === 'none')
      .filter((attachment) => this.requests.has(attachment.id) || this.isReadAutomatically(attachment))
      .map((attachment) => this.requestText(attachment));
  }

  private requestText(attachment: Attachment): Promise<void> {
    const { functions, mediaTransfers } = this.dependencies;
    const request =
      this.requests.get(attachment.id) ??
      this.semaphore
        .runExclusive(async () => {
          if (attachment.remoteUrl === null) await mediaTransfers.upload(getMediaTarget(attachment));
          await functions?.call(extractAttachmentTextContract, { attachmentId: attachment.id });
        })
        .finally(() => this.requests.delete(attachment.id));
    this.requests.set(attachment.id, request);
    return request;
  }
}
