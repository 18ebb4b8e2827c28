import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  applyCorrections,
  createId,
  createNote,
  formatMediaUrl,
  getAccountToken,
  type Note,
  noteSchema,
  type PlanId,
  type TranscriptSegment,
} from '@cuemark/domain';
import { Upload } from 'tus-js-client';
import { extractiveAnalyzer } from '../../functions/src/engines/analysis/extractive/extractiveAnalyzer';
import { redeemPurchase } from '../../functions/src/features/billing/applyPurchase';
import { addSyncStamp } from '../../functions/src/data/common/records';
import { createAnalysisInput, getNoteCollection } from '../../functions/src/data/notes/noteRecords';
import { writeAnalysis, writeTranscript } from '../../functions/src/features/processing/writeResults';
import { toVerifiedPurchase } from '../FakePurchaseVerifier';
import { getServerContext } from './serverContext';

/** Grants a plan through the credit ledger, as a verified purchase does. With `orgId`, that organisation gets it. */
export function grantPlan(userId: string, planId: PlanId = 'ai_basic_monthly', orgId?: string) {
  const transactionId = createId();
  const receipt = {
    planId,
    transactionId,
    originalTransactionId: transactionId,
    accountToken: getAccountToken(orgId ?? userId),
    purchasedAt: Date.now(),
  };
  return redeemPurchase(getServerContext(), userId, toVerifiedPurchase(receipt));
}

async function uploadAudio(noteId: string, audioPath: string): Promise<Pick<Note, 'audio' | 'remoteUrl'>> {
  const content = await readFile(audioPath);
  const mediaKey = createId();
  const { endpoint, token } = await getServerContext().mediaServer.grantUpload(mediaKey, content.length);
  await new Promise((onSuccess, onError) => {
    new Upload(content, {
      endpoint,
      headers: { Authorization: `Bearer ${token}` },
      onSuccess,
      onError,
    }).start();
  });
  const extension = path.extname(audioPath).slice(1);
  return {
    audio: { extension, mime: `audio/${extension}`, sizeBytes: content.length, chunkCount: 0 },
    remoteUrl: formatMediaUrl({ collection: 'notes', recordId: noteId, mediaKey }),
  };
}

export type NoteSeed = Partial<Note> & { audioPath?: string };

/** Stores a note on the server. With `audioPath` its audio is uploaded; with `orgId` it is an organisation's. */
export async function seedNote(
  userId: string,
  { audioPath, id = createId(), ...fields }: NoteSeed = {},
): Promise<Note> {
  const note = createNote({
    id,
    ownerId: userId,
    workspace: fields.orgId ? 'org' : 'private',
    scenario: 'meeting',
    source: 'mic',
    createdAt: Date.now(),
    timeZone: 'UTC',
    ...(audioPath && (await uploadAudio(id, audioPath))),
    ...fields,
  });
  await getNoteCollection(getServerContext().firestore, note, 'notes').doc(id).set(addSyncStamp(note));
  return note;
}

/** Stores a processed note without transcribing: `segments` is its transcript, and the real analyzer writes its outputs and to-dos. */
export async function seedProcessedNote(
  userId: string,
  segments: TranscriptSegment[],
  fields: NoteSeed = {},
): Promise<Note> {
  const context = getServerContext();
  const note = await seedNote(userId, {
    status: 'processed',
    durationMs: segments.at(-1)?.endMs ?? 0,
    ...fields,
  });
  const analysis = await extractiveAnalyzer.analyzeTranscript(
    createAnalysisInput(note, applyCorrections(segments, [], note.speakerNames)),
  );
  await context.firestore.runTransaction(async (transaction) => {
    await writeAnalysis(context, transaction, note, analysis, {
      note,
      originalSegments: segments,
      corrections: [],
    });
    writeTranscript(context, transaction, note, segments);
  });
  const snapshot = await getNoteCollection(context.firestore, note, 'notes').doc(note.id).get();
  return noteSchema.parse(snapshot.data());
}
