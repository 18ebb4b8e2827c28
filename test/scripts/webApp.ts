import path from 'node:path';
import sirv from 'sirv';
import { DEV_API_PATH } from '../../dev/devApi';
import { addCleanup } from '../../dev/scripts/cleanup';
import { EXPO_ENVIRONMENT } from '../../dev/scripts/expoEnvironment';
import { startHttpServer } from '../../dev/scripts/httpServer';
import { runCommand } from '../../dev/scripts/subprocess';
import { ROOT_DIRECTORY } from '../../scripts/serverBundle';
import { createRunDirectory } from './testBackend';

/** Returns the directory of a release build of the dev entry point; `TEST_WEB_DIRECTORY` names an existing one. */
export async function exportWebApp(): Promise<string> {
  if (process.env.TEST_WEB_DIRECTORY) return process.env.TEST_WEB_DIRECTORY;
  const outputDirectory = createRunDirectory();
  await runCommand('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  return outputDirectory;
}

/** Serves the build, with the dev API at its own origin, and sets `WEB_APP_URL`. */
export async function serveWebApp(directory: string): Promise<void> {
  const serveFile = sirv(directory, { single: true, dev: true });
  const server = await startHttpServer((request, response) => {
    // These file names contain a content hash. Chromium keeps the compiled code only of cacheable scripts.
    if (/^\/(_expo\/static|assets)\//.test(request.url))
      response.setHeader('Cache-Control', 'max-age=31536000, immutable');
    if (!request.url.startsWith(DEV_API_PATH)) return serveFile(request, response);
    response.writeHead(307, { Location: request.url.replace(DEV_API_PATH, process.env.DEV_API_URL) }).end();
  });
  addCleanup(server.stop);
  process.env.WEB_APP_URL = server.url;
}
