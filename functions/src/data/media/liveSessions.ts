import {
  captureFormatSchema,
  getPrivateScope,
  idSchema,
  isChargeApplicable,
  type Scope,
  sumBy,
  termSchema,
} from '@cuemark/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getScopeCollection, parseRecord, readDocument } from '../common/records';
import { chargeSchema } from '../ledgers/CreditAccount';

/** What the server has received, charged and transcribed of a recording before its job. Server only. */
const liveSessionSchema = z.object({
  format: captureFormatSchema,
  language: z.string(),
  vocabulary: z.array(termSchema),
  /** False once it takes no more chunks. */
  isOpen: z.boolean(),
  chunkCount: z.int(),
  durationMs: z.number(),
  /** Length of the chunks in the note's stored file; 0 once they are removed. */
  storedByteCount: z.int(),
  spanCount: z.int(),
  /** End of the last span; 0 once the checkpoints are removed. */
  transcribedMs: z.int(),
  hasText: z.boolean(),
  /** Transcriptions that have started since the last checkpoint. */
  uncommittedRunCount: z.int(),
  /** Counts towards the note's job, until that stores its transcript. */
  charge: chargeSchema,
  /** The one ledger entry of the session and the job, in each account that pays. */
  chargeEntryId: idSchema,
  /** The chunks and checkpoints are complete until this time. */
  expiresAt: z.int(),
});
export type LiveSession = z.infer<typeof liveSessionSchema>;

/** The vocabulary holds clients' names, and a session outlives its note. */
export const CLOSED_SESSION_FIELDS = { isOpen: false, vocabulary: [] } satisfies Partial<LiveSession>;

export const liveChunkSchema = z.object({
  frames: z.custom<Buffer>((value) => Buffer.isBuffer(value)),
  startMs: z.number(),
  endMs: z.number(),
  /** The session's `storedByteCount` with this chunk. */
  endOffset: z.int(),
});
export type LiveChunk = z.infer<typeof liveChunkSchema>;

export function getLiveSessionReference(firestore: Firestore, userId: string, noteId: string) {
  return getScopeCollection(firestore, getPrivateScope(userId), 'liveSessions').doc(noteId);
}

export const getLiveChunks = (reference: DocumentReference) => reference.collection('liveChunks');
export const getLiveCheckpoints = (reference: DocumentReference) => reference.collection('checkpoints');

export async function readLiveSession(
  reference: DocumentReference,
  transaction?: Transaction,
): Promise<LiveSession | null> {
  return parseRecord(liveSessionSchema, await readDocument(reference, transaction));
}

/** The minutes that count for a note in `scope`. */
export function getChargedMinutes(session: LiveSession | null, scope: Pick<Scope, 'orgId'>): number {
  return sumBy(session?.charge ?? [], ({ orgId, minutes }) =>
    isChargeApplicable(orgId, scope.orgId) ? minutes : 0,
  );
}

/** Keeps only the charge, so that processing the note later does not repeat it. Idempotent. */
export async function discardLiveSession(reference: DocumentReference): Promise<null> {
  if (!(await readLiveSession(reference))) return null;
  await reference.update({
    ...CLOSED_SESSION_FIELDS,
    storedByteCount: 0,
    transcribedMs: 0,
  } satisfies Partial<LiveSession>);
  await reference.firestore.recursiveDelete(getLiveChunks(reference));
  await reference.firestore.recursiveDelete(getLiveCheckpoints(reference));
  return null;
}
