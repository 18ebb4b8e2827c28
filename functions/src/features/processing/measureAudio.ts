import {
  assertProcessableDuration,
  createProcessingError,
  getRequiredMinutes,
  type Job,
  MAX_PROCESSABLE_DURATION_MS,
} from '@cuemark/domain';
import { chargeMinutes } from '../../data/ledgers/payments';
import { planSpans } from '../../engines/transcription/spans/planSpans';
import { commitStage, createAudioSource, recordProgress, type RunnableAttempt } from './attempts';
import type { ProcessingContext } from './processingContext';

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
    const minutes = getRequiredMinutes(durationMs);
    const charge = await chargeMinutes(context, transaction, attempt.scope, minutes, attempt.noteId);
    transaction.update(references.attempt, { charge });
    return recordProgress(context, transaction, current, {
      stage: 'transcribing',
      durationMs,
      spanCount: planSpans(durationMs).length,
    });
  });
}
