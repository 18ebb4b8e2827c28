import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ExtractionError } from './extractionError';
import { readDocument } from './readDocument';
import type { ExtractionInput, WorkerResult } from './workerMessages';

type WorkerInput = ExtractionInput & { memoryBytes: number };

/**
 * Runs in a thread, because a parser can block the event loop. A heap limit would not do: it omits buffers and
 * WebAssembly memory, which is where decompressed data goes.
 */
const MEMORY_WATCHDOG_SOURCE = `
  const { parentPort, workerData: memoryBytes } = require('node:worker_threads');
  const checkMemory = () => process.memoryUsage.rss() > memoryBytes && process.kill(process.pid, 'SIGKILL');
  checkMemory();
  setInterval(checkMemory, 50);
  parentPort.postMessage('started');`;

async function runExtraction({ content, kind, memoryBytes }: WorkerInput): Promise<WorkerResult> {
  await once(
    new Worker(MEMORY_WATCHDOG_SOURCE, { eval: true, execArgv: [], workerData: memoryBytes }),
    'message',
  );
  try {
    return {
      pages: await readDocument(Buffer.from(content.buffer, content.byteOffset, content.length), kind),
    };
  } catch (error) {
    if (error instanceof ExtractionError) return { code: error.code, message: error.message };
    throw error;
  }
}

process.once(
  'message',
  (input: WorkerInput) => void runExtraction(input).then((result) => process.send?.(result)),
);
process.once('disconnect', () => process.exit());
