import { getNextStatus, type Job } from '@cuemark/domain';
import { indexNote } from '../../data/assistant/indexNote';
import { addSyncStamp } from '../../data/common/records';
import { spanCheckpointSchema } from '../../engines/transcription/spans/spanCheckpoint';
import { commitStage, getCheckpointCollection, listAttemptDocuments, type RunnableAttempt } from './attempts';
import { createAnalysisInput } from '../../data/notes/noteRecords';
import type { ProcessingContext } from './processingContext';
import { writeAnalysis, writeTranscript } from './writeResults';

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
