import {
  assertProcessableDuration,
  createProcessingError,
  getNextStatus,
  getRequiredMinutes,
  type Job,
  MAX_PROCESSABLE_DURATION_MS,
} from '@cuemark/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { indexNote } from '../../data/assistant/indexNote';
import { readCreditAccount, writeCreditAccount } from '../../data/ledgers/creditAccountStore';
import { addSyncStamp } from '../../data/common/records';
import { planSpans } from '../../engines/transcription/spans/planSpans';
import { spanCheckpointSchema } from '../../engines/transcription/spans/spanCheckpoint';
import {
  assertRunnable,
  getCheckpointCollection,
  listAttemptDocuments,
  readAttempt,
  recordProgress,
  type RunnableAttempt,
} from './attempts';
import { createAnalysisInput } from '../../data/notes/noteRecords';
import type { ProcessingContext } from './processingContext';
import { writeAnalysis, writeTranscript } from './writeResults';

// Each stage works outside a transaction, then commits only if no duplicate of its task has done so.
// It resolves to the job after the commit, or to null when the attempt has ended.

function commitStage(
  { firestore }: ProcessingContext,
  { references }: RunnableAttempt,
  commitResult: (transaction: Transaction, current: RunnableAttempt) => Promise<Job | null>,
): Promise<Job | null> {
  return firestore.runTransaction(async (transaction) => {
    const current = await readAttempt(firestore, references.attempt.id, transaction);
    if (!current) return null;
    assertRunnable(current);
    return commitResult(transaction, current);
  });
}

async function createAudioSource({ mediaServer }: ProcessingContext, { attempt }: RunnableAttempt) {
  return { url: await mediaServer.createDownloadUrl(attempt.remoteUrl) };
}

export async function measureAndCharge(
  context: ProcessingContext,
  state: RunnableAttempt,
): Promise<Job | null> {
  const engine = await context.loadEngine();
  const { durationMs } = await engine.probeAudio(await createAudioSource(context, state), {
    maxDurationMs: MAX_PROCESSABLE_DURATION_MS,
  });
  assertProcessableDuration(durationMs);
  if (durationMs === 0) throw createProcessingError('no_speech', 'durationMs is 0');

  return commitStage(context, state, async (transaction, current) => {
    const { attempt, job, references } = current;
    if (attempt.charge) return job;
    const account = await readCreditAccount(context, transaction, attempt.scope.userId);
    transaction.update(references.attempt, {
      charge: account.chargeMinutes(getRequiredMinutes(durationMs), attempt.noteId),
    });
    writeCreditAccount(context, transaction, account);
    return recordProgress(context, transaction, current, {
      stage: 'transcribing',
      durationMs,
      spanCount: planSpans(durationMs).length,
    });
  });
}

export async function transcribeSpan(
  context: ProcessingContext,
  state: RunnableAttempt,
  spanIndex: number,
): Promise<Job | null> {
  const { durationMs, options, spanCount } = state.job;
  const span = planSpans(durationMs ?? 0)[spanIndex];
  if (!span) throw new Error(`spanIndex ${spanIndex} exceeds spanCount ${spanCount}`);
  const engine = await context.loadEngine();
  const checkpoint = await engine.transcribeSpan(await createAudioSource(context, state), span, options);

  return commitStage(context, state, async (transaction, current) => {
    if (current.job.completedSpanIndexes.includes(spanIndex)) return current.job;
    transaction.set(getCheckpointCollection(current).doc(String(spanIndex)), {
      json: JSON.stringify(checkpoint),
    });
    const completedSpanIndexes = [...current.job.completedSpanIndexes, spanIndex];
    const stage = completedSpanIndexes.length === spanCount ? 'analyzing' : 'transcribing';
    return recordProgress(context, transaction, current, { stage, completedSpanIndexes });
  });
}

export async function analyzeAndComplete(
  context: ProcessingContext,
  state: RunnableAttempt,
): Promise<Job | null> {
  const { docs } = await getCheckpointCollection(state).get();
  // A duplicate of this task has completed the attempt since `state` was read.
  if (docs.length === 0) return null;
  const checkpoints = docs.map((document) =>
    spanCheckpointSchema.parse(JSON.parse(String(document.get('json')))),
  );
  const segments = await (await context.loadEngine()).mergeCheckpoints(checkpoints, state.job.options);
  const analysis = await context.getAnalyzer().analyzeTranscript(createAnalysisInput(state.note, segments));

  await commitStage(context, state, async (transaction, current) => {
    const { note, references } = current;
    const attemptDocuments = await listAttemptDocuments(transaction, current);
    await writeAnalysis(context, transaction, note, analysis);
    writeTranscript(context, transaction, note, segments);
    transaction.update(
      references.note,
      addSyncStamp({ status: getNextStatus(note.status, 'job_completed') }),
    );
    transaction.update(references.job, addSyncStamp({ status: 'processed', updatedAt: context.now() }));
    attemptDocuments.forEach((reference) => transaction.delete(reference));
    return null;
  });
  await indexNote(context.firestore, state.note);
  return null;
}
