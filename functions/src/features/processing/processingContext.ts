import { idSchema } from '@cuemark/domain';
import { z } from 'zod';
import type { ExtendedAnalyzer } from '../../engines/analysis';
import type { ServerContext } from '../../data/common/context';
import type { CheckpointStore } from '../../engines/languageModel';
import type { TranscriptionEngine } from '../../engines/transcription';

export const processingTaskSchema = z.discriminatedUnion('stage', [
  z.object({ stage: z.literal('measuring'), attemptId: idSchema }),
  z.object({ stage: z.literal('transcribing'), attemptId: idSchema, spanIndex: z.int().nonnegative() }),
  // `roundIndex` gives each task of a long analysis its own name.
  z.object({ stage: z.literal('analyzing'), attemptId: idSchema, roundIndex: z.int().optional() }),
]);
export type ProcessingTask = z.infer<typeof processingTaskSchema>;

/** The spans of long recordings have a queue of their own, so that a short one never waits behind them. */
type ProcessingQueueName = 'runProcessingTask' | 'runLongProcessingTask';

export interface AnalysisContext extends ServerContext {
  getAnalyzer(checkpoints: CheckpointStore): ExtendedAnalyzer;
}

export interface ProcessingContext extends AnalysisContext {
  loadEngine(): Promise<Omit<TranscriptionEngine, 'transcribeAudio'>>;
  /** Idempotent. Delivery is at least once, in any order. */
  enqueueTask(task: ProcessingTask, queueName: ProcessingQueueName): Promise<void>;
}
