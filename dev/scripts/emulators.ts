import { spawn } from 'node:child_process';
import {
  createWriteStream,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { SECRETS } from '../../functions/src/data/common/environment';
import { ROOT_DIRECTORY } from '../../scripts/serverBundle';
import { LOOPBACK_HOST, PROJECT_ID } from '../devApi';
import { allocatePort } from './allocatePort';
import { addCleanup } from './cleanup';
import { restoreSessions } from './restoreSessions';
import { waitForExit } from './subprocess';

const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  tasks: 9499,
  eventarc: 9299,
  hub: 4400,
  logging: 4500,
};
const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';
const EXPORT_DIRECTORY_NAME = 'emulator-data';

type Ports = typeof DEFAULT_PORTS;

interface EmulatorOptions {
  /** Holds the generated `firebase.json`, the functions bundle and the logs. */
  directory: string;
  ports: Ports;
  environment: Record<string, string>;
  /** Exports the data at exit and imports it at the next start. */
  isPersistent: boolean;
  emulatorNames: string[];
}

export async function allocateEmulatorPorts(prefersDefaults: boolean): Promise<Ports> {
  const ports = { ...DEFAULT_PORTS };
  for (const name of Object.keys(ports) as (keyof Ports)[]) {
    ports[name] = await allocatePort(prefersDefaults ? ports[name] : undefined);
  }
  return ports;
}

function linkProjectPath(projectPath: string, directory: string): void {
  const linkPath = path.join(directory, projectPath);
  mkdirSync(path.dirname(linkPath), { recursive: true });
  rmSync(linkPath, { force: true });
  const targetPath = path.join(ROOT_DIRECTORY, projectPath);
  if (existsSync(targetPath)) symlinkSync(targetPath, linkPath);
}

/** The CLI reads only paths inside the directory of its configuration, hence the links. */
async function writeConfiguration({ directory, ports }: EmulatorOptions): Promise<void> {
  linkProjectPath('firestore.rules', directory);
  linkProjectPath('functions/node_modules', directory);
  const addresses = Object.fromEntries(
    Object.entries(ports).map(([name, port]) => [name, { host: LOOPBACK_HOST, port }]),
  );
  const configuration = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      ...addresses,
      firestore: { ...addresses.firestore, websocketPort: await allocatePort() },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(path.join(directory, 'firebase.json'), JSON.stringify(configuration, null, 2));
}

/** Every secret needs a value, or the emulator asks Secret Manager for it. */
function writeSecrets({ directory, environment }: EmulatorOptions): void {
  const lines = Object.values(SECRETS).map(
    (name) => `${name}=${JSON.stringify(environment[name] || process.env[name] || 'unused')}\n`,
  );
  writeFileSync(path.join(directory, 'functions', '.secret.local'), lines.join(''), { mode: 0o600 });
}

export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { directory, environment, isPersistent, emulatorNames } = options;
  await writeConfiguration(options);
  writeSecrets(options);
  const logPath = path.join(directory, 'emulators.log');
  const persistenceArguments = isPersistent ? ['--import', EXPORT_DIRECTORY_NAME, '--export-on-exit'] : [];
  if (isPersistent) mkdirSync(path.join(directory, EXPORT_DIRECTORY_NAME), { recursive: true });

  // The CLI finds its hub through a file in TMPDIR; a shared one would make it export another instance's data.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'cuemark-'));
  addCleanup(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

  // Detached, so that Ctrl-C reaches the CLI once, through `stop`: a second signal skips its export.
  const subprocess = spawn(
    'firebase',
    ['emulators:start', '--project', PROJECT_ID, '--only', emulatorNames.join(','), ...persistenceArguments],
    {
      cwd: directory,
      env: {
        ...process.env,
        ...environment,
        TMPDIR: temporaryDirectory,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        NO_UPDATE_NOTIFIER: '1',
      },
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: true,
    },
  );
  const log = createWriteStream(logPath);
  for (const output of [subprocess.stdout, subprocess.stderr]) output.pipe(log, { end: false });

  async function stop(): Promise<void> {
    subprocess.kill('SIGINT');
    await waitForExit(subprocess);
  }

  addCleanup(stop);

  const isReady = await new Promise<boolean>((resolve) => {
    createInterface(subprocess.stdout)
      .on('line', (line) => {
        if (line.includes(READY_MESSAGE)) resolve(true);
        if (line.includes(LOAD_FAILURE_MESSAGE)) resolve(false);
      })
      .on('close', () => resolve(false));
  });
  if (!isReady) {
    await stop();
    throw new Error(`The Firebase emulators did not start:\n${readFileSync(logPath, 'utf8')}`);
  }
  if (isPersistent) await restoreSessions(options.ports.auth);
}
