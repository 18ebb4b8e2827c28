import { spawn } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/serverBundle';
import { addCleanup, runScript } from './cleanup';
import { allocatePort } from './emulators';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { startLocalBackend } from './localBackend';
import { CHROMIUM_DESCRIPTION, findChromium } from './prerequisites';
import { waitForExit } from './subprocess';

const DATA_DIRECTORY = path.join('.data', 'dev');
const DEFAULT_METRO_PORT = 8081;

runScript(async () => {
  if (!findChromium()) console.warn(`Missing: ${CHROMIUM_DESCRIPTION}`);
  console.log('Starting the Firebase emulators, the media server and the SMTP server...');
  const environment = await startLocalBackend({
    directory: path.join(ROOT_DIRECTORY, DATA_DIRECTORY),
    isPersistent: true,
  });
  // The dev API's handlers use the Admin SDK in this process.
  Object.assign(process.env, environment);

  const metroPort = await allocatePort(DEFAULT_METRO_PORT);
  const metro = spawn(
    'expo',
    ['start', 'dev', '--localhost', '--port', String(metroPort), ...process.argv.slice(2)],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_PUBLIC_DEV_API_URL: environment.DEV_API_URL, ...EXPO_ENVIRONMENT },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  addCleanup(() => {
    console.log(`\nStopping and saving to ${DATA_DIRECTORY}...`);
    metro.kill();
  });

  console.log(
    `\n  Cuemark: http://localhost:${metroPort}\n  Data and server logs: ${DATA_DIRECTORY}\n  Ctrl-C stops everything.\n`,
  );
  return waitForExit(metro);
});
