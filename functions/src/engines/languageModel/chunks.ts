import { hasErrorCode, sumValues } from '@cuemark/domain';
import createLimit from 'p-limit';
import type { LanguageModel } from './languageModel';

const MAX_SPLIT_DEPTH = 2;

/** The fewest runs of consecutive items within about `maxTokenCount`, of equal size so that none is a remainder. */
export function splitChunks<Item>(
  items: readonly Item[],
  maxTokenCount: number,
  countTokens: (item: Item) => number,
): Item[][] {
  const tokenCounts = items.map((item) => countTokens(item));
  const totalTokenCount = sumValues(tokenCounts);
  const chunkTokenCount = totalTokenCount / Math.ceil(totalTokenCount / maxTokenCount);
  const chunks: Item[][] = [];
  let tokenOffset = 0;
  items.forEach((item, index) => {
    if (tokenOffset >= chunks.length * chunkTokenCount) chunks.push([]);
    chunks.at(-1)?.push(item);
    tokenOffset += tokenCounts[index] ?? 0;
  });
  return chunks;
}

/**
 * The results in the order of `chunks`. A chunk whose request or reply exceeds a token limit is halved. After
 * a failure no further chunk starts, and the running ones finish first, so that they reach their checkpoints.
 */
export async function mapChunks<Item, Result>(
  { parallelRequestCount }: LanguageModel,
  chunks: Item[][],
  processChunk: (chunk: Item[]) => Promise<Result>,
): Promise<Result[]> {
  async function processOrSplit(chunk: Item[], splitDepth: number): Promise<Result[]> {
    try {
      return [await processChunk(chunk)];
    } catch (error) {
      const canSplit = chunk.length > 1 && splitDepth < MAX_SPLIT_DEPTH;
      if (!canSplit || !hasErrorCode(error, 'language_model_token_limit')) throw error;
      const middleIndex = Math.ceil(chunk.length / 2);
      return [
        ...(await processOrSplit(chunk.slice(0, middleIndex), splitDepth + 1)),
        ...(await processOrSplit(chunk.slice(middleIndex), splitDepth + 1)),
      ];
    }
  }

  const limit = createLimit(parallelRequestCount);
  const errors: unknown[] = [];
  const results: Result[][] = [];
  await Promise.all(
    chunks.map((chunk, index) =>
      limit(async () => {
        try {
          if (errors.length === 0) results[index] = await processOrSplit(chunk, 0);
        } catch (error) {
          errors.push(error);
        }
      }),
    ),
  );
  if (errors.length > 0) throw errors[0];
  return results.flat();
}
