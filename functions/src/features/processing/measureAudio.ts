import {
  assertProcessableDuration,
  createProcessingError,
  getRequiredMinutes,
  type Job,
  MAX_PROCESSABLE_DURATION_MS,
} from '@cuemark/domain';
import { chargeMinutes } from '../../data/ledgers/payments';
import { findFileDamage } from '../../data/media/checksums';
import { getChargedMinutes, readLiveSession } from '../../data/media/liveSessions';
import { planSpans } from '../../engines/transcription/spans/planSpans';
import { commitStage, createAudioSource, recordProgress, type RunnableAttempt } from './attempts';
import type { ProcessingContext } from './processingContext';

async function measureDurationMs(context: ProcessingContext, state: RunnableAttempt): Promise<number> {
  const { remoteUrl, liveEndMs } = state.attempt;
  if (remoteUrl === null) return liveEndMs;
  const damage = await findFileDamage(context, remoteUrl);
  if (damage)
    throw createProcessingError(
      'damaged_upload',
      `remoteUrl ${remoteUrl} lacks expectedCrc32 ${damage.expectedCrc32}`,
    );
  const engine = await context.loadEngine();
  const { durationMs } = await engine.probeAudio(await createAudioSource(context, state), {
    maxDurationMs: MAX_PROCESSABLE_DURATION_MS,
  });
  return durationMs;
}

export async function measureAndCharge(
  context: ProcessingContext,
  state: RunnableAttempt,
): Promise<Job | null> {
  const durationMs = await measureDurationMs(context, state);
  assertProcessableDuration(durationMs);
  if (durationMs === 0) throw createProcessingError('no_speech', 'durationMs is 0');

  return commitStage(context, state, async (transaction, current) => {
    const { attempt, job, references } = current;
    if (attempt.charge) return job;
    const session = await readLiveSession(references.liveSession, transaction);
    const minutes = getRequiredMinutes(durationMs) - getChargedMinutes(session, attempt.scope);
    const charge =
      minutes > 0
        ? await chargeMinutes(
            context,
            transaction,
            attempt.scope,
            minutes,
            attempt.noteId,
            session?.chargeEntryId,
          )
        : [];
    transaction.update(references.attempt, { charge });
    const spanCount = planSpans(durationMs, attempt.liveEndMs).length;
    return recordProgress(context, transaction, current, {
      stage: spanCount > 0 ? 'transcribing' : 'analyzing',
      durationMs,
      spanCount,
    });
  });
}
