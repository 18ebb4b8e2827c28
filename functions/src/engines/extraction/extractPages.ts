import { fork } from 'node:child_process';
import { createChildEnvironment } from '../common/childEnvironment';
import { resolveWorkerOptions } from '../common/workerOptions';
import { ExtractionError } from './extractionError';
import { assertWithinLimit, RESOURCE_LIMITS } from './limits';
import type { ExtractionInput, WorkerResult } from './workerMessages';

/**
 * The text of each page. Rejects with an `ExtractionError` for a file that cannot be read. Each file gets a
 * process and not a thread, because a crash in a native decoder would take the whole instance with it.
 */
export async function extractPages(
  input: ExtractionInput,
  { timeoutMs, memoryBytes } = RESOURCE_LIMITS,
): Promise<string[]> {
  assertWithinLimit('sizeBytes', input.content.length);
  const { filename, execArgv } = resolveWorkerOptions(__filename, 'extraction.worker');
  const worker = fork(filename, {
    execArgv,
    env: createChildEnvironment(),
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  try {
    const result = await new Promise<WorkerResult>((resolve, reject) => {
      worker.once('message', resolve).on('error', reject);
      worker.once('exit', (exitCode, signal) =>
        reject(
          signal === 'SIGKILL'
            ? new ExtractionError(
                'too_large',
                `Extraction exceeds timeoutMs ${timeoutMs} or memoryBytes ${memoryBytes}`,
              )
            : new Error(`The extraction worker ended with exitCode ${exitCode} and signal ${signal}`),
        ),
      );
      // A failed send means that the worker is gone, and its exit reports the cause.
      worker.send({ ...input, memoryBytes }, (error) => error && worker.kill());
    });
    if ('code' in result) throw new ExtractionError(result.code, result.message);
    return result.pages;
  } finally {
    worker.kill('SIGKILL');
  }
}
