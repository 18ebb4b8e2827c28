import {
  AppError,
  assertProcessableDuration,
  canTransition,
  createCommonError,
  createId,
  createMediaError,
  getNextStatus,
  hasErrorCode,
  MAX_ACTIVE_JOB_COUNT,
  type Note,
  type NoteStatusEvent,
  type ProcessingFailure,
  type ProcessingOptions,
  startProcessingContract,
} from '@cuemark/domain';
import type { MediaTransfers } from '../media';
import type { LocalDatabase, Table } from '../storage';
import type { FunctionsClient, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { logError } from '../utils/logError';
import { LIVE_SESSIONS } from './LiveTranscriber';
import { PROCESSING_REQUESTS, type ProcessingRequest, resolveNoteStatus } from './processingRequest';

interface ProcessingQueueDependencies {
  database: LocalDatabase;
  /** Null when signed out. */
  functions: FunctionsClient | null;
  mediaTransfers: Pick<
    MediaTransfers,
    | 'abortUpload'
    | 'canUpload'
    | 'hasLocalFile'
    | 'replaceDamagedFile'
    | 'subscribeToUploadConditions'
    | 'upload'
  >;
  flushNote(noteId: string): Promise<void>;
  prepareNoteMove(note: Note, orgId: string): Promise<void>;
  moveNote(orgId: string, noteId: string): Promise<void>;
  /** `isTranscribed`: the job needs the texts for its notes at most, not for its vocabulary. */
  sendAttachmentTexts(noteId: string, options: { isTranscribed: boolean }): Promise<void>;
}

/** These leave a request queued: until the connection returns, the next sign-in, or the end of another job. */
const TRANSIENT_ERROR_CODES = ['network_unavailable', 'unauthenticated', 'too_many_jobs'];

function toFailure(error: unknown): ProcessingFailure {
  const { code, userMessage } =
    error instanceof AppError ? error : createMediaError('media_transfer_failed', String(error));
  return { code, userMessage };
}

/** Takes each stored request through the upload to a job on the server, one note at a time. */
export class ProcessingQueue {
  private readonly requests: Table<ProcessingRequest>;
  private readonly submission = createSerialTask('Processing request', () => this.submitRequests());
  private readonly cleanup = createSerialTask('Processing request cleanup', () =>
    this.removeObsoleteRequests(),
  );

  constructor(private readonly dependencies: ProcessingQueueDependencies) {
    this.requests = dependencies.database.getLocalTable(PROCESSING_REQUESTS);
  }

  start(): Unsubscribe {
    const { database, mediaTransfers } = this.dependencies;
    const unsubscribers = [
      mediaTransfers.subscribeToUploadConditions(this.submission.schedule),
      ...[this.requests, database.getTable('notes'), database.getTable('jobs')].map((table) =>
        table.subscribe(this.cleanup.schedule),
      ),
      database.getTable('jobs').subscribe(this.submission.schedule),
      this.submission.stop,
      this.cleanup.stop,
    ];
    this.cleanup.schedule();
    this.submission.schedule();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  /** Resolves once the request is stored. Does nothing for a note that is already in progress or processed. */
  async requestProcessing(
    noteId: string,
    options: ProcessingOptions,
    {
      isAutomatic = false,
      destinationOrgId = null,
    }: Pick<ProcessingRequest, 'isAutomatic' | 'destinationOrgId'> = {},
  ): Promise<void> {
    const { database, functions, mediaTransfers } = this.dependencies;
    if (!functions) throw createCommonError('unauthenticated', 'requestProcessing requires an account');
    await database.runTransaction((transaction) => {
      const note = database.getTable('notes').get(noteId);
      if (!note?.audio) throw createCommonError('not_found', `noteId ${noteId} has no audio`);
      assertProcessableDuration(note.durationMs);
      const status = resolveNoteStatus(note, this.requests.get(noteId));
      const event = mediaTransfers.canUpload() ? 'requested_online' : 'requested_offline';
      if (!canTransition(status, event)) return;
      transaction.setLocal(PROCESSING_REQUESTS, {
        id: noteId,
        requestId: createId(),
        previousRequestId: database.getTable('jobs').get(noteId)?.requestId ?? null,
        options,
        status: getNextStatus(status, event),
        isAutomatic,
        destinationOrgId,
        failure: null,
      });
    });
    this.submission.schedule();
  }

  /** Withdraws a request whose job has not started. */
  cancelRequest(noteId: string): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) => {
      const request = this.requests.get(noteId);
      if (request && canTransition(request.status, 'request_cancelled'))
        transaction.removeLocal(PROCESSING_REQUESTS, noteId);
    });
  }

  private async submitRequests(): Promise<void> {
    const { database, functions, mediaTransfers } = this.dependencies;
    let transientError: unknown;
    for (const request of this.requests.getAll()) {
      if (request.status !== 'queued' && request.status !== 'uploading') continue;
      const activeJobCount = database.getTable('jobs').findBy('status', 'processing').length;
      if (
        !functions ||
        !mediaTransfers.canUpload() ||
        transientError ||
        activeJobCount >= MAX_ACTIVE_JOB_COUNT
      ) {
        await this.applyEvent(request, 'connection_lost');
        continue;
      }
      try {
        await this.applyEvent(request, 'connection_restored');
        await this.submitRequest(functions, request);
        await this.applyEvent(request, 'job_started');
      } catch (error) {
        if (!this.isCurrent(request)) continue;
        if (hasErrorCode(error, ...TRANSIENT_ERROR_CODES) || !mediaTransfers.canUpload()) {
          transientError = error;
          await this.applyEvent(request, 'connection_lost');
        } else {
          if (!(error instanceof AppError)) logError(`Upload of noteId ${request.id}`, error);
          await this.applyEvent(request, 'error', toFailure(error));
        }
      }
    }
    // The device is online but the server did not take the job: the task retries with backoff.
    if (transientError && mediaTransfers.canUpload()) throw transientError;
  }

  private async submitRequest(functions: FunctionsClient, request: ProcessingRequest): Promise<void> {
    const { database, mediaTransfers, flushNote, sendAttachmentTexts } = this.dependencies;
    const { id: noteId, requestId, options } = request;
    const startJob = async () =>
      this.isCurrent(request)
        ? (await functions.call(startProcessingContract, { noteId, requestId, options })).outcome
        : 'withdrawn';

    const target = { collection: 'notes', recordId: noteId } as const;
    await flushNote(noteId);
    await this.moveToDestination(request);
    if (database.getTable('jobs').get(noteId)?.failure?.code === 'damaged_upload')
      await mediaTransfers.replaceDamagedFile(target);
    // With a live transcript, or the audio already on the server, the first call starts the job.
    const isTranscribed = database.getLocalTable(LIVE_SESSIONS).get(noteId)?.isEnabled ?? false;
    if (isTranscribed || database.getTable('notes').get(noteId)?.remoteUrl)
      await sendAttachmentTexts(noteId, { isTranscribed });
    if ((await startJob()) !== 'upload_required' || !this.isCurrent(request)) return;
    if (!(await mediaTransfers.hasLocalFile(target))) {
      throw createMediaError('media_not_uploaded', `noteId ${noteId} has no local file and no remoteUrl`);
    }
    const unsubscribe = this.requests.subscribe(() => {
      if (!this.isCurrent(request)) mediaTransfers.abortUpload(noteId);
    });
    await mediaTransfers.upload(target).finally(unsubscribe);
    await sendAttachmentTexts(noteId, { isTranscribed: false });
    if ((await startJob()) === 'upload_required') {
      throw createMediaError('media_transfer_failed', `noteId ${noteId} has no remoteUrl after its upload`);
    }
  }

  private async moveToDestination(request: ProcessingRequest): Promise<void> {
    const { database, prepareNoteMove, moveNote } = this.dependencies;
    const { id: noteId, destinationOrgId } = request;
    const note = database.getTable('notes').get(noteId);
    if (!destinationOrgId || note?.orgId !== null || !this.isCurrent(request)) return;
    await prepareNoteMove(note, destinationOrgId);
    // The move is irreversible, and the user can have cancelled during the upload.
    if (this.isCurrent(request)) await moveNote(destinationOrgId, noteId);
  }

  private isCurrent(request: ProcessingRequest): boolean {
    return this.requests.get(request.id)?.requestId === request.requestId && !this.isObsolete(request);
  }

  /** True once the note is deleted, or the pulled note and job say all that the request does. */
  private isObsolete({ id, requestId, previousRequestId, status, isAutomatic }: ProcessingRequest): boolean {
    const { database } = this.dependencies;
    const note = database.getTable('notes').get(id);
    const job = database.getTable('jobs').get(id);
    if (!note || note.deletedAt !== null || note.status === 'processing' || note.status === 'processed')
      return true;
    if (isAutomatic && note.isExcludedFromBackup) return true;
    if (job?.status !== note.status) return false;
    // An accepted request can have joined a job that another device started.
    return job.requestId === requestId || (status === 'processing' && job.requestId !== previousRequestId);
  }

  private applyEvent(
    { id, requestId }: ProcessingRequest,
    event: NoteStatusEvent,
    failure: ProcessingFailure | null = null,
  ): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) => {
      const request = this.requests.get(id);
      if (request?.requestId !== requestId || !canTransition(request.status, event)) return;
      transaction.setLocal(PROCESSING_REQUESTS, {
        ...request,
        status: getNextStatus(request.status, event),
        failure,
      });
    });
  }

  private async removeObsoleteRequests(): Promise<void> {
    const findObsoleteRequests = () => this.requests.getAll().filter((request) => this.isObsolete(request));
    if (findObsoleteRequests().length === 0) return;
    await this.dependencies.database.runTransaction((transaction) => {
      for (const { id } of findObsoleteRequests()) transaction.removeLocal(PROCESSING_REQUESTS, id);
    });
  }
}
