import { availableParallelism } from 'node:os';
import type { Piscina } from 'piscina';
import { resolveWorkerOptions } from '../common/workerOptions';
import type { TranscriptionOptions } from './options';
import { loadSherpaOnnx } from './sherpa/sherpaOnnx';
import type { Tasks } from './speech.worker';

/** Each worker holds its own copy of the built-in and speaker models, so this bounds the memory. */
const MAX_WORKER_COUNT = 4;
const IDLE_TIMEOUT_MS = 60_000;
/** Small, so that frequent collections free the decoder's short-lived tensors. */
const YOUNG_GENERATION_MB = 3;
/** With its default limit, V8 lets a heap grow to several times its live size between collections. */
const OLD_GENERATION_MB = 384;

type RunTask = <Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

async function createPool(options: TranscriptionOptions, idleTimeoutMs: number): Promise<Piscina> {
  // Node 22 cannot load the addon again once every thread that loaded it has exited, so this thread holds it.
  if (options.speakerModelPath) loadSherpaOnnx();
  const { default: Pool } = await import('piscina');
  return new Pool({
    ...resolveWorkerOptions(__filename, 'speech.worker'),
    workerData: options,
    resourceLimits: {
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MB,
      maxOldGenerationSizeMb: OLD_GENERATION_MB,
    },
    minThreads: 0,
    maxThreads: Math.min(MAX_WORKER_COUNT, availableParallelism()),
    idleTimeout: idleTimeoutMs,
  });
}

/** Threads start on demand, and idle ones do not keep the process alive. */
export function createTaskRunner(options: TranscriptionOptions, idleTimeoutMs = IDLE_TIMEOUT_MS): RunTask {
  let currentPool: Promise<Piscina> | undefined;

  async function startPool() {
    const pool = await createPool(options, idleTimeoutMs);
    // Queued tasks would wait forever for a thread that failed to start; `destroy` rejects them.
    return pool.on('error', (error) => {
      console.error('A speech worker failed', error);
      currentPool = undefined;
      void pool.destroy();
    });
  }

  return (name, input) => (currentPool ??= startPool()).then((pool) => pool.run({ name, input }));
}
