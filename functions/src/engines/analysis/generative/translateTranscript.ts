import { type AiOutputDraft, getSourceChecksum, type TranscriptSegment } from '@cuemark/domain';
import { z } from 'zod';
import {
  estimateTokenCount,
  getDataTokenLimit,
  type LanguageModel,
  mapChunks,
  splitChunks,
} from '../../languageModel';
import { createNumberedSchema, numberValues } from './numberedValues';
import { createTranslationInstructions } from './prompts';

/** Small, so that a model keeps the lines aligned and a checkpoint follows every few minutes on a CPU. */
const MAX_BATCH_TOKEN_COUNT = 900;
/** Greek or Hindi takes about this many times the tokens of English. */
const MAX_EXPANSION_FACTOR = 4;
/** A Firestore document holds 1 MiB. */
const MAX_PAGE_BYTE_COUNT = 500_000;

/** Translates segment by segment, so that each translated line keeps its speaker and its moment. */
export async function translateTranscript(
  model: LanguageModel,
  segments: readonly TranscriptSegment[],
  language: string,
): Promise<AiOutputDraft<'translation'>[]> {
  const instructions = createTranslationInstructions(language);
  const availableTokenCount = getDataTokenLimit(await model.getContextTokenCount(), {
    instructions,
    maxTokenCount: 0,
  });
  const batchTokenCount = Math.min(
    MAX_BATCH_TOKEN_COUNT,
    Math.floor(availableTokenCount / (MAX_EXPANSION_FACTOR + 1)),
  );
  const batches = splitChunks(segments, batchTokenCount, ({ text }) => estimateTokenCount({ 10: text }));
  const lines = await mapChunks(model, batches, async (batch) => {
    const translations = await model.generateJson({
      instructions,
      data: numberValues(batch.map(({ text }) => text)),
      schema: createNumberedSchema(batch.map(() => z.string())),
      maxTokenCount: batchTokenCount * MAX_EXPANSION_FACTOR,
    });
    return batch.map(({ id, text }, index) => ({
      segmentId: id,
      sourceChecksum: getSourceChecksum(text),
      text: translations[index + 1]?.trim() ?? '',
    }));
  });
  return splitChunks(lines.flat(), MAX_PAGE_BYTE_COUNT, (line) =>
    Buffer.byteLength(JSON.stringify(line)),
  ).map((pageLines) => ({ kind: 'translation', content: { language, lines: pageLines }, items: [] }));
}
