import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { runScript } from '../../dev/scripts/cleanup';
import { CHROMIUM_DESCRIPTION, findChromium } from '../../dev/scripts/prerequisites';
import { waitForExit } from '../../dev/scripts/subprocess';
import { connectTestBackend } from './testBackend';
import { exportWebApp, serveWebApp } from './webApp';

const COMMAND_BY_SUITE = {
  rules: ['jest', '--selectProjects', 'rules', '--forceExit'],
  // In the emulator, transactions of different organisations time out on each other's locks.
  integration: ['jest', '--selectProjects', 'integration', '--forceExit', '--runInBand'],
  e2e: ['playwright', 'test'],
};
const ROUTINE_LOG_LINE = /Beginning execution|Finished "|verification passed|function initialized/;
const LOG_TAIL_LINE_COUNT = 40;

function printEmulatorLogTail(): void {
  const lines = readFileSync(process.env.EMULATOR_LOG_FILE, 'utf8').split('\n');
  const tail = lines.filter((line) => !ROUTINE_LOG_LINE.test(line)).slice(-LOG_TAIL_LINE_COUNT);
  console.error(`\nEnd of the emulator log:\n${tail.join('\n')}`);
}

// Usage: runSuites.ts SUITE... [-- RUNNER_ARGUMENT...]
runScript(async () => {
  const commandArguments = [...process.argv.slice(2), '--'];
  const suiteNames = commandArguments.slice(0, commandArguments.indexOf('--'));
  const runnerArguments = commandArguments.slice(suiteNames.length + 1, -1);
  const needsBrowser = suiteNames.includes('e2e');
  if (needsBrowser && !findChromium()) throw new Error(`Missing: ${CHROMIUM_DESCRIPTION}`);

  const webDirectory = needsBrowser ? await exportWebApp() : null;
  await connectTestBackend(suiteNames.every((name) => name === 'rules') ? ['firestore'] : undefined);
  if (webDirectory) await serveWebApp(webDirectory);

  let hasFailure = false;
  for (const suiteName of suiteNames) {
    const [command, ...suiteArguments] = COMMAND_BY_SUITE[suiteName];
    const runner = spawn(command, [...suiteArguments, ...runnerArguments], { stdio: 'inherit' });
    if ((await waitForExit(runner)) !== 0) hasFailure = true;
  }
  if (hasFailure) printEmulatorLogTail();
  return hasFailure ? 1 : 0;
});
