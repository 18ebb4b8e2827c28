import { hasErrorCode, sumValues, type TranscriptSegment } from '@cuemark/domain';
import { sortByTime } from '../findings';

/** Consecutive segments that fit one request. The model cites a segment by its index in the chunk. */
export type Chunk = TranscriptSegment[];

// Conservative for English (about 4 bytes a token) and close for scripts with 3-byte characters.
const BYTES_PER_TOKEN = 3;
const MAX_SPLIT_DEPTH = 3;

export function estimateTokenCount(value: unknown): number {
  return Math.ceil(Buffer.byteLength(JSON.stringify(value)) / BYTES_PER_TOKEN);
}

export function formatChunk(chunk: Chunk): [index: number, speaker: string, text: string][] {
  return chunk.map(({ speaker, text }, index) => [index, speaker, text]);
}

export function splitChunks(segments: TranscriptSegment[], maxTokenCount: number): Chunk[] {
  const spokenSegments = sortByTime(segments).filter(({ text }) => text.trim());
  const tokenCounts = spokenSegments.map((segment) => estimateTokenCount(formatChunk([segment])));
  const totalTokenCount = sumValues(tokenCounts);
  // Chunks of equal size, so that the last one is not a remainder without context.
  const chunkTokenCount = totalTokenCount / Math.ceil(totalTokenCount / maxTokenCount);
  const chunks: Chunk[] = [];
  let tokenOffset = 0;
  spokenSegments.forEach((segment, index) => {
    if (tokenOffset >= chunks.length * chunkTokenCount) chunks.push([]);
    chunks.at(-1)?.push(segment);
    tokenOffset += tokenCounts[index] ?? 0;
  });
  return chunks;
}

/** Processes chunks in order, and halves one whose request or response exceeds the model's token limit. */
export async function mapChunks<Result>(
  chunks: Chunk[],
  processChunk: (chunk: Chunk) => Promise<Result>,
  splitDepth = 0,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of chunks) {
    try {
      results.push(await processChunk(chunk));
    } catch (error) {
      const canSplit = chunk.length > 1 && splitDepth < MAX_SPLIT_DEPTH;
      if (!canSplit || !hasErrorCode(error, 'language_model_token_limit')) throw error;
      const middleIndex = Math.ceil(chunk.length / 2);
      const halves = [chunk.slice(0, middleIndex), chunk.slice(middleIndex)];
      results.push(...(await mapChunks(halves, processChunk, splitDepth + 1)));
    }
  }
  return results;
}
