import { applyCorrections, MINUTE_MS, type TranscriptSegment } from '@cuemark/domain';
import { indexNote } from '../../data/assistant/indexNote';
import { logFailure } from '../../data/common/logFailure';
import { getLiveCheckpoints, type LiveSession, readLiveSession } from '../../data/media/liveSessions';
import { createNoteCheckpoints } from '../../data/notes/modelCheckpoints';
import { createAnalysisInput, readNoteRecords } from '../../data/notes/noteRecords';
import { readBackground } from '../../data/notes/readBackground';
import {
  type AnalysisInput,
  type AnalysisResult,
  createAnalyzer,
  type PreparedAnalysis,
} from '../../engines/analysis';
import { type CheckpointStore, isLanguageModelError } from '../../engines/languageModel';
import { prependLiveCheckpoints } from '../../engines/transcription/live/liveSpans';
import {
  commitStage,
  completeJob,
  getCheckpointCollection,
  getLogIds,
  listAttemptDocuments,
  readAttempt,
  recordProgress,
  type RunnableAttempt,
} from './attempts';
import { readCheckpoints } from './checkpointDocuments';
import type { ProcessingContext } from './processingContext';
import { type AnalyzedRecords, writeAnalysis, writeTranscript } from './writeResults';

/** A task ends after 30 minutes, and a request with its repair can take half of that on a CPU. */
const MAX_ROUND_DURATION_MS = 10 * MINUTE_MS;

class RoundEndedError extends Error {}

/** Null when a duplicate of this task has done so since `state` was read. */
async function commitTranscript(
  context: ProcessingContext,
  state: RunnableAttempt,
  onUnlabelledSegments: (segments: TranscriptSegment[]) => Promise<void>,
): Promise<AnalyzedRecords | null> {
  const { liveEndMs } = state.attempt;
  const engine = await context.loadEngine();
  const [liveCheckpoints, laterCheckpoints] = await Promise.all([
    liveEndMs > 0
      ? readCheckpoints(getLiveCheckpoints(state.references.liveSession).orderBy('spanIndex'))
      : [],
    readCheckpoints(getCheckpointCollection(state)),
    engine.startWorker(),
  ]);
  // A live span can have been committed just after the job was planned.
  const liveSpanCount =
    liveCheckpoints.findIndex(({ span }, index) => span.endMs === liveEndMs && span.index === index) + 1;
  if (laterCheckpoints.length < state.job.spanCount || (liveEndMs > 0 && liveSpanCount === 0)) {
    const current = await readAttempt(context.firestore, state.references.attempt.id);
    if (!current) return null;
    throw new Error(
      `Checkpoints are missing for liveEndMs ${liveEndMs} and spanCount ${state.job.spanCount}`,
    );
  }
  const checkpoints = prependLiveCheckpoints(liveCheckpoints.slice(0, liveSpanCount), laterCheckpoints);
  const segments = await engine.mergeCheckpoints(checkpoints, { ...state.job.options, onUnlabelledSegments });
  const job = await commitStage(context, state, async (transaction, current) => {
    if (current.attempt.hasTranscript) return null;
    const { liveSession } = current.references;
    if (await readLiveSession(liveSession, transaction))
      transaction.update(liveSession, { charge: [], transcribedMs: 0 } satisfies Partial<LiveSession>);
    writeTranscript(context, transaction, current.note, segments);
    transaction.update(current.references.attempt, { hasTranscript: true });
    return recordProgress(context, transaction, current, {});
  });
  return job && { note: state.note, originalSegments: segments, corrections: [] };
}

async function writeFallbackNotes(input: AnalysisInput): Promise<AnalysisResult> {
  const analysis = await createAnalyzer({ languageModel: null }).analyzeTranscript(input);
  analysis.outputs.summary.content.isFallback = true;
  return analysis;
}

/** Null when another round should resume: this one has made progress, and then ran out of time or lost the server. */
async function runRound(
  context: ProcessingContext,
  state: RunnableAttempt,
  input: AnalysisInput,
  checkpoints: CheckpointStore,
): Promise<AnalysisResult | null> {
  const endsAt = context.now() + MAX_ROUND_DURATION_MS;
  let hasProgressed = false;
  const analyzer = context.getAnalyzer({
    async readCheckpoint(requestHash) {
      if (hasProgressed && context.now() > endsAt) throw new RoundEndedError();
      return checkpoints.readCheckpoint(requestHash);
    },
    async writeCheckpoint(requestHash, json) {
      await checkpoints.writeCheckpoint(requestHash, json);
      hasProgressed = true;
      const job = await commitStage(context, state, async (transaction, current) =>
        recordProgress(context, transaction, current, {}),
      );
      if (!job) throw new RoundEndedError();
    },
  });
  try {
    return await analyzer.analyzeTranscript(input);
  } catch (error) {
    if (error instanceof RoundEndedError) return null;
    if (!isLanguageModelError(error)) throw error;
    logFailure('analyzeTranscript', error, getLogIds(state));
    return hasProgressed && error.code === 'language_model_unavailable' ? null : writeFallbackNotes(input);
  }
}

/** Commits the transcript, and then the notes. Resolves to true when the notes need another round. */
export async function analyzeAndComplete(
  context: ProcessingContext,
  state: RunnableAttempt,
): Promise<boolean> {
  const { firestore } = context;
  const { attempt, note } = state;
  const checkpoints = createNoteCheckpoints(context, note);
  let preparedAnalysis: PreparedAnalysis | undefined;
  async function prepareAnalysis(unlabelledSegments: TranscriptSegment[]): Promise<void> {
    try {
      preparedAnalysis = await context.getAnalyzer(checkpoints).prepareAnalysis?.(unlabelledSegments);
    } catch (error) {
      // An error of the analyzer must not cost the transcript.
      logFailure('prepareAnalysis', error, getLogIds(state));
    }
  }
  const [records, background] = await Promise.all([
    attempt.hasTranscript
      ? readNoteRecords(firestore, note)
      : commitTranscript(context, state, prepareAnalysis),
    readBackground(firestore, note),
  ]);
  if (!records) return false;
  const segments = applyCorrections(records.originalSegments, records.corrections, note.speakerNames);
  const analysis = await runRound(
    context,
    state,
    { ...createAnalysisInput(note, segments), ...background, ...preparedAnalysis },
    checkpoints,
  );
  if (!analysis) return true;

  await commitStage(context, state, async (transaction, current) => {
    const attemptDocuments = await listAttemptDocuments(transaction, current);
    await writeAnalysis(context, transaction, current.note, analysis, records);
    completeJob(context, transaction, current);
    // After a fallback, Regenerate resumes from them.
    if (!analysis.outputs.summary.content.isFallback) checkpoints.removeCheckpoints(transaction);
    attemptDocuments.forEach((reference) => transaction.delete(reference));
    return null;
  });
  await indexNote(firestore, note);
  if (attempt.liveEndMs > 0)
    await firestore.recursiveDelete(getLiveCheckpoints(state.references.liveSession));
  return false;
}
