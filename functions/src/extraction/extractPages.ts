import { resolveWorkerOptions } from '../common/workerOptions';
import type { ExtractionInput, WorkerResult } from './extraction.worker';
import { ExtractionError } from './extractionError';
import { assertWithinLimit, RESOURCE_LIMITS } from './limits';

const POLL_INTERVAL_MS = 50;

/**
 * The text of each page. Rejects with an `ExtractionError` for a file that cannot be read. Each file gets a
 * thread of its own, which is terminated at a limit and releases the parsers' memory when it ends.
 */
export async function extractPages(
  input: ExtractionInput,
  { timeoutMs, memoryBytes } = RESOURCE_LIMITS,
): Promise<string[]> {
  assertWithinLimit('sizeBytes', input.content.length);
  // sharp requires the main thread to load it first, or its shared libraries are unloaded with the worker.
  const [{ default: Piscina }] = await Promise.all([import('piscina'), import('sharp')]);
  const pool = new Piscina({
    ...resolveWorkerOptions(__filename, 'extraction.worker'),
    name: 'runExtraction',
    minThreads: 0,
    maxThreads: 1,
  });
  const abortController = new AbortController();
  const { signal } = abortController;
  const abortAtLimit = (limit: string) =>
    abortController.abort(new ExtractionError('too_large', `Extraction exceeds ${limit}`));
  pool.on('error', (error) => abortController.abort(error));

  const timeout = setTimeout(() => abortAtLimit(`timeoutMs ${timeoutMs}`), timeoutMs);
  // A thread's `resourceLimits` omit buffers and WebAssembly memory, which is where decompressed data goes.
  const initialBytes = process.memoryUsage.rss();
  const memoryPoll = setInterval(() => {
    if (process.memoryUsage.rss() - initialBytes > memoryBytes) abortAtLimit(`memoryBytes ${memoryBytes}`);
  }, POLL_INTERVAL_MS);

  try {
    const result = (await pool.run(input, { signal })) as WorkerResult;
    if ('code' in result) throw new ExtractionError(result.code, result.message);
    return result.pages;
  } catch (error) {
    signal.throwIfAborted();
    throw error;
  } finally {
    clearTimeout(timeout);
    clearInterval(memoryPoll);
    await pool.destroy();
  }
}
