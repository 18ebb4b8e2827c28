import { spawn } from 'node:child_process';
import path from 'node:path';
import { STANDARD_MODELS } from '../../functions/src/engines/standardModels';
import { ROOT_DIRECTORY } from '../../scripts/serverBundle';
import { allocatePort } from './allocatePort';
import { addCleanup, runScript } from './cleanup';
import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { startLocalBackend } from './localBackend';
import { assertPrerequisites, CHROMIUM_DESCRIPTION, findChromium } from './prerequisites';
import { startStandardModels } from './standardModels';
import { waitForExit } from './subprocess';

const DATA_DIRECTORY = path.join('.data', 'dev');
const DEFAULT_METRO_PORT = 8081;
const STANDARD_MODELS_FLAG = '--standard-models';

runScript(async () => {
  if (!findChromium()) console.warn(`Missing: ${CHROMIUM_DESCRIPTION}`);
  const dataDirectory = path.join(ROOT_DIRECTORY, DATA_DIRECTORY);
  const expoArguments = process.argv.slice(2).filter((argument) => argument !== STANDARD_MODELS_FLAG);
  if (process.argv.includes(STANDARD_MODELS_FLAG)) {
    assertPrerequisites();
    const options = { environment: process.env, dataDirectory, output: process.stdout, addCleanup };
    // The functions inherit this process's environment.
    Object.assign(process.env, await startStandardModels(STANDARD_MODELS, options));
  }

  console.log('Starting the Firebase emulators, the media server and the SMTP server...');
  const environment = await startLocalBackend({
    directory: dataDirectory,
    isPersistent: true,
  });
  // The dev API's handlers use the Admin SDK in this process.
  Object.assign(process.env, environment);

  const metroPort = await allocatePort(DEFAULT_METRO_PORT);
  const metro = spawn(
    'expo',
    ['start', 'dev', '--localhost', '--port', String(metroPort), ...expoArguments],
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
