import { rmSync, writeFileSync } from 'node:fs';
import { addCleanup, runScript } from '../../dev/scripts/cleanup';
import { startTestBackend } from './testBackend';

runScript(async () => {
  const backendFile = process.argv[2] ?? '.data/test-backend.json';
  const environment = await startTestBackend();
  writeFileSync(backendFile, JSON.stringify(environment, null, 2));
  addCleanup(() => rmSync(backendFile, { force: true }));
  console.log(`Ready (pid ${process.pid}). Run suites with TEST_BACKEND_FILE=${backendFile}`);
  return new Promise<never>(() => undefined);
});
