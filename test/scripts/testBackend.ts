import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { addCleanup } from '../../dev/scripts/cleanup';
import { startLocalBackend } from '../../dev/scripts/localBackend';
import { ROOT_DIRECTORY } from '../../scripts/serverBundle';

/** Inside the checkout, so that the functions bundle resolves `node_modules`. Removed at exit. */
export function createRunDirectory(): string {
  const dataDirectory = path.join(ROOT_DIRECTORY, '.data');
  mkdirSync(dataDirectory, { recursive: true });
  const directory = mkdtempSync(path.join(dataDirectory, 'test-'));
  addCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

export async function startTestBackend(emulatorNames?: string[]) {
  const directory = createRunDirectory();
  const environment = await startLocalBackend({ directory, isPersistent: false, emulatorNames });
  const testEnvironment = { ...environment, EMULATOR_LOG_FILE: path.join(directory, 'emulators.log') };
  Object.assign(process.env, testEnvironment);
  return testEnvironment;
}

/** Points `process.env` at the backend of `npm run test:serve` when `TEST_BACKEND_FILE` is set, else at a new one. */
export async function connectTestBackend(emulatorNames?: string[]): Promise<void> {
  const { TEST_BACKEND_FILE, EMULATOR_LOG_FILE } = process.env;
  if (EMULATOR_LOG_FILE) return;
  if (TEST_BACKEND_FILE) Object.assign(process.env, JSON.parse(readFileSync(TEST_BACKEND_FILE, 'utf8')));
  else await startTestBackend(emulatorNames);
}
