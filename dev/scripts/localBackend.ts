import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import { readConfig } from '../../media-server/src/config';
import { startMediaServer } from '../../media-server/src/startMediaServer';
import { prepareServerBundle } from '../../scripts/serverBundle';
import { DEV_API_PATH, LOOPBACK_HOST, PROJECT_ID } from '../devApi';
import { allocatePort } from './allocatePort';
import { addCleanup } from './cleanup';
import { startDevApiServer } from './devApiServer';
import { allocateEmulatorPorts, startEmulators } from './emulators';
import { startMailServer } from './mailServer';
import { assertPrerequisites } from './prerequisites';

const DEFAULT_MEDIA_PORT = 1080;
const DEFAULT_DEV_API_PORT = 8090;

interface LocalBackendOptions {
  directory: string;
  /** Keeps data between runs, prefers the default ports and rebuilds the functions when their source changes. */
  isPersistent: boolean;
  emulatorNames?: string[];
}

const createSecret = () => randomBytes(32).toString('hex');

async function buildFunctions({ directory, isPersistent }: LocalBackendOptions): Promise<void> {
  const outputDirectory = path.join(directory, 'functions');
  const buildContext = await createBuildContext(
    prepareServerBundle({
      workspace: 'functions',
      entryFiles: { index: 'dev/functionsEntry.ts' },
      outputDirectory,
    }),
  );
  await buildContext.rebuild();
  await (isPersistent ? buildContext.watch() : buildContext.dispose());
}

/**
 * Starts the emulators, the media server, the SMTP server and the dev API on loopback, and registers their
 * cleanups. Returns the environment variables that let another process reach them.
 */
export async function startLocalBackend(options: LocalBackendOptions) {
  const { directory, isPersistent, emulatorNames = ['auth', 'firestore', 'functions'] } = options;
  assertPrerequisites();
  if (emulatorNames.includes('functions')) await buildFunctions(options);

  const ports = await allocateEmulatorPorts(isPersistent);
  const mediaTokenSecret = createSecret();
  const mediaServer = await startMediaServer(
    readConfig({
      PORT: String(isPersistent ? await allocatePort(DEFAULT_MEDIA_PORT) : 0),
      MEDIA_DIRECTORY: path.join(directory, 'media'),
      MEDIA_TOKEN_SECRET: mediaTokenSecret,
    }),
  );
  const mailServer = await startMailServer();
  for (const server of [mediaServer, mailServer]) addCleanup(server.stop);

  const environment = {
    // Stops Google's auth library from probing for a metadata server.
    METADATA_SERVER_DETECTION: 'none',
    MEDIA_SERVER_URL: mediaServer.url,
    MEDIA_TOKEN_SECRET: mediaTokenSecret,
    SIGN_IN_CODE_SECRET: createSecret(),
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'Cuemark <sign-in@cuemark.test>',
  };
  await startEmulators({ directory, ports, environment, isPersistent, emulatorNames });

  const backendEnvironment = {
    ...environment,
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.tasks}`,
  };
  const devApiPort = isPersistent ? await allocatePort(DEFAULT_DEV_API_PORT) : 0;
  const devApiServer = await startDevApiServer(devApiPort, ports, mailServer.inbox, backendEnvironment);
  addCleanup(devApiServer.stop);
  return { ...backendEnvironment, DEV_API_URL: devApiServer.url + DEV_API_PATH };
}
