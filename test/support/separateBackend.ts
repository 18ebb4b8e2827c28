import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { waitForExit } from '../../dev/scripts/subprocess';

/** Starts another test backend whose functions have `settings`. Assign `environment` to `process.env` to reach it. */
export async function startSeparateBackend(settings: Record<string, string>) {
  const backendFile = path.join(tmpdir(), `cuemark-backend-${randomUUID()}.json`);
  const server = spawn(process.execPath, ['--import', 'tsx', 'test/scripts/serveBackend.ts', backendFile], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  async function stop() {
    server.kill();
    await waitForExit(server);
  }
  for await (const line of createInterface(server.stdout)) {
    if (line.startsWith('Ready')) return { environment: JSON.parse(readFileSync(backendFile, 'utf8')), stop };
  }
  throw new Error(`The backend exited with code ${await waitForExit(server)}`);
}
