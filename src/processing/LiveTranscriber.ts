import {
  AppError,
  createCommonError,
  isChargeApplicable,
  type LiveLine,
  MAX_CHUNKS_PER_REQUEST,
  transcribeLiveChunksContract,
} from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { fromByteArray } from 'base64-js';
import { createStore } from 'zustand/vanilla';
import { listChunks, RECORDING_DRAFTS } from '../recording/recordingDraft';
import type { LocalDatabase, LocalTableDefinition } from '../storage';
import type { FileStore, FunctionsClient } from '../types';
import { logError } from '../utils/logError';

/** A recording of this device that has had a live transcript; `id` is the note's. */
export interface LiveSession {
  id: string;
  language: string;
  /** False after the user has switched the live transcript off. */
  isEnabled: boolean;
  /** The organisation that pays, and that the note moves to if `isEnabled` at Stop. Absent in release 1.1. */
  orgId?: string | null;
  chargedMinutes: number;
  /** Shown until the note has its transcript. Saved at Stop and when a request fails. */
  lines: readonly LiveLine[];
}

export const LIVE_SESSIONS: LocalTableDefinition<LiveSession> = { name: 'liveSessions' };

/** The minutes that count for the note in the workspace `orgId`. */
export function getPrepaidMinutes(session: LiveSession | undefined, orgId: string | null): number {
  return session && isChargeApplicable(session.orgId ?? null, orgId) ? session.chargedMinutes : 0;
}

export interface LiveTranscriptState {
  noteId: string | null;
  lines: readonly LiveLine[];
  /** Closed chunks that the server lacks. */
  pendingChunkCount: number;
  /** Why the last request failed. */
  errorCode: string | null;
}

const EMPTY_STATE: LiveTranscriptState = { noteId: null, lines: [], pendingChunkCount: 0, errorCode: null };

interface ClosedChunks {
  chunkCount: number;
  /** No chunk is being written after them. */
  isFinal: boolean;
}

interface LiveTranscriberDependencies {
  database: LocalDatabase;
  files: FileStore;
  /** Null when signed out. */
  functions: FunctionsClient | null;
  canUpload(): boolean;
}

/** Sends the closed chunks of a `LiveSession`, each once, and collects their text. It only reads the recording. */
export class LiveTranscriber {
  readonly store = createStore(() => EMPTY_STATE);
  private readonly mutex = new Mutex();
  /** What the server has confirmed. Absent before the first reply and after a failure. */
  private readonly sentChunksByNoteId = new Map<string, ClosedChunks>();
  /** The spans whose lines are in `store`. */
  private spanCount = 0;

  constructor(private readonly dependencies: LiveTranscriberDependencies) {}

  /** For the running recording. A rejection is also reported in `store`. */
  async sendClosedChunks(noteId: string, closedChunks: ClosedChunks): Promise<void> {
    if (this.store.getState().noteId !== noteId) {
      this.spanCount = 0;
      this.store.setState({ ...EMPTY_STATE, noteId });
    }
    try {
      await this.sendChunks(noteId, closedChunks);
    } catch (error) {
      this.store.setState({ errorCode: error instanceof AppError ? error.code : 'server_error' });
      await this.saveLines(noteId);
      throw error;
    }
  }

  /** For a stopped recording. Never rejects, because its upload and its job cover whatever remains unsent. */
  async sendLastChunks(noteId: string): Promise<void> {
    const { database } = this.dependencies;
    const note = database.getTable('notes').get(noteId);
    if (note?.status !== 'local' || !note.audio || !database.getLocalTable(LIVE_SESSIONS).get(noteId)) return;
    await this.sendChunks(noteId, { chunkCount: note.audio.chunkCount, isFinal: true }).catch(
      (error: unknown) => {
        if (!(error instanceof AppError)) logError(`Sending the last chunks of noteId ${noteId}`, error);
      },
    );
  }

  async saveLines(noteId: string): Promise<void> {
    const { noteId: currentNoteId, lines } = this.store.getState();
    const session = this.dependencies.database.getLocalTable(LIVE_SESSIONS).get(noteId);
    if (currentNoteId === noteId && lines.length !== session?.lines.length)
      await this.updateSession(noteId, { lines });
  }

  private sendChunks(noteId: string, closedChunks: ClosedChunks): Promise<void> {
    return this.mutex.runExclusive(async () => {
      while (await this.sendNextRequest(noteId, closedChunks));
    });
  }

  /** Resolves to false when there is nothing to send now. */
  private async sendNextRequest(noteId: string, closed: ClosedChunks): Promise<boolean> {
    const { database, functions, canUpload } = this.dependencies;
    const note = database.getTable('notes').get(noteId);
    const session = database.getLocalTable(LIVE_SESSIONS).get(noteId);
    const draft = database.getLocalTable(RECORDING_DRAFTS).get(noteId);
    if (!functions || !canUpload() || !session?.isEnabled || !draft) return false;
    if (!note || note.isExcludedFromBackup || note.deletedAt !== null || note.remoteUrl !== null)
      return false;

    const sent = this.sentChunksByNoteId.get(noteId);
    const isRecording = note.status === 'recording';
    const pendingChunkCount = sent ? Math.max(0, closed.chunkCount - sent.chunkCount) : 0;
    if (isRecording && sent) this.store.setState({ pendingChunkCount });
    if (sent && pendingChunkCount === 0 && (sent.isFinal || !closed.isFinal)) return false;
    // The job transcribes a long remainder sooner, in parallel.
    if (!isRecording && pendingChunkCount > MAX_CHUNKS_PER_REQUEST) return false;

    const firstChunkIndex = sent?.chunkCount ?? 0;
    const chunkCount = Math.min(pendingChunkCount, MAX_CHUNKS_PER_REQUEST);
    const isFinal = sent !== undefined && closed.isFinal && chunkCount === pendingChunkCount;
    this.sentChunksByNoteId.delete(noteId);
    const reply = await functions.call(transcribeLiveChunksContract, {
      noteId,
      clientId: note.clientId,
      orgId: session.orgId ?? null,
      format: draft.format,
      language: session.language,
      firstChunkIndex,
      chunksBase64: await this.readChunks(noteId, firstChunkIndex, chunkCount),
      isFinal,
      firstSpanIndex: isRecording ? this.spanCount : null,
    });
    this.sentChunksByNoteId.set(noteId, { chunkCount: reply.chunkCount, isFinal });
    if (isRecording) {
      this.spanCount = reply.spanCount;
      this.store.setState(({ lines }) => ({ lines: [...lines, ...reply.lines], errorCode: null }));
    }
    if (reply.chargedMinutes !== session.chargedMinutes)
      await this.updateSession(noteId, { chargedMinutes: reply.chargedMinutes });
    return true;
  }

  private async readChunks(noteId: string, firstChunkIndex: number, chunkCount: number): Promise<string[]> {
    if (chunkCount === 0) return [];
    const { files } = this.dependencies;
    const endIndex = firstChunkIndex + chunkCount;
    const chunks = await listChunks(files, { id: noteId });
    if (chunks.length < endIndex)
      throw createCommonError(
        'not_found',
        `noteId ${noteId} has ${chunks.length} chunks, expected ${endIndex}`,
      );
    return Promise.all(
      chunks
        .slice(firstChunkIndex, endIndex)
        .map(async ({ path }) => fromByteArray(await files.readBytes(path))),
    );
  }

  private updateSession(noteId: string, changes: Partial<LiveSession>): Promise<void> {
    const { database } = this.dependencies;
    return database.runTransaction((transaction) => {
      const session = database.getLocalTable(LIVE_SESSIONS).get(noteId);
      if (session) transaction.setLocal(LIVE_SESSIONS, { ...session, ...changes });
    });
  }
}
