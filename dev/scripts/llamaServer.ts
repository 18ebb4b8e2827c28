import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@cuemark/domain';
import { LOOPBACK_HOST } from '../devApi';
import { allocatePort } from './allocatePort';
import { waitForExit } from './subprocess';

const DEFAULT_CONTEXT_TOKEN_COUNT = 8192;
const START_TIMEOUT_MS = 5 * MINUTE_MS;
const POLL_INTERVAL_MS = 100;
const LOG_TAIL_LINE_COUNT = 8;

interface LlamaServerOptions {
  executablePath: string;
  modelPath: string;
  logPath: string;
  contextTokenCount?: number;
  /** llama.cpp reads further options from its `LLAMA_ARG_*` variables. */
  environment: Record<string, string | undefined>;
  /** Receives the function that ends the server, before the model has loaded. */
  addCleanup: (cleanup: () => unknown) => void;
}

/** Serves a GGUF model on loopback. Resolves, once it has loaded, with the settings that reach it. */
export async function startLlamaServer(options: LlamaServerOptions) {
  const { executablePath, modelPath, logPath, contextTokenCount = DEFAULT_CONTEXT_TOKEN_COUNT } = options;
  const port = await allocatePort();
  const origin = `http://${LOOPBACK_HOST}:${port}`;
  // The server accepts requests from any web page's origin, so it needs a key even on loopback.
  const apiKey = randomUUID();
  const flags = {
    model: modelPath,
    host: LOOPBACK_HOST,
    port,
    // The defaults are the model's largest context and a prompt cache of 8 GiB.
    'ctx-size': contextTokenCount,
    'cache-ram': 0,
    parallel: 1,
    reasoning: 'off',
  };

  mkdirSync(path.dirname(logPath), { recursive: true });
  const log = openSync(logPath, 'w');
  const server = spawn(
    executablePath,
    Object.entries(flags).flatMap(([name, value]) => [`--${name}`, String(value)]),
    { env: { ...process.env, ...options.environment, LLAMA_API_KEY: apiKey }, stdio: ['ignore', log, log] },
  );
  closeSync(log);
  await once(server, 'spawn');

  async function stopServer(): Promise<void> {
    server.kill('SIGKILL');
    await waitForExit(server);
  }
  options.addCleanup(stopServer);

  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  const checkHealth = () =>
    fetch(`${origin}/health`, { signal }).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await checkHealth())) {
    if (signal.aborted || server.exitCode !== null || server.signalCode !== null) {
      // llama.cpp does not flush its log at exit, so the log can lack the reason.
      const reason = signal.aborted
        ? `it did not load modelPath ${modelPath} within ${START_TIMEOUT_MS} ms`
        : `it ended with ${server.signalCode ?? `exit code ${server.exitCode}`} before loading modelPath ${modelPath}`;
      await stopServer();
      const logLines = readFileSync(logPath, 'utf8').trim().split('\n');
      throw new Error(
        `llama-server did not start: ${reason}. ${logPath} ends:\n${logLines.slice(-LOG_TAIL_LINE_COUNT).join('\n')}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
  const environment = {
    LLM_BASE_URL: `${origin}/v1`,
    LLM_API_KEY: apiKey,
    LLM_MODEL: path.parse(modelPath).name,
  };
  return { environment, stopServer };
}
