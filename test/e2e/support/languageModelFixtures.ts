import { DEV_API_PATH } from '../../../dev/devApi';
import { allocatePort } from '../../../dev/scripts/allocatePort';
import { startLanguageModelServer } from '../../support/languageModelServer';
import { startSeparateBackend } from '../../support/separateBackend';
import { test as baseTest } from './fixtures';

type Responder = Parameters<typeof startLanguageModelServer>[0];

const BACKEND_TIMEOUT_MS = 240_000;

/** A stub whose replies each step chooses, and which can go down and come back on its port. */
async function startModel() {
  let createResponse: Responder = () => ({ status: 500, message: 'respondWith was not called' });
  const port = await allocatePort();
  const startServer = () => startLanguageModelServer((request) => createResponse(request), { port });
  let server = await startServer();
  return {
    baseUrl: server.configuration.baseUrl,
    /** Starts the server again if it was stopped. */
    async respondWith(responder: Responder) {
      createResponse = responder;
      server ??= await startServer();
    },
    getRequests: () => server.requests,
    async stop() {
      await server?.close();
      server = null;
    },
  };
}

/** The functions read `LLM_BASE_URL` from their environment, so these tests have a worker and a backend of their own. */
export const test = baseTest.extend<object, { model: Awaited<ReturnType<typeof startModel>> }>({
  model: [
    async ({}, provide) => {
      const model = await startModel();
      const backend = await startSeparateBackend({ LLM_BASE_URL: model.baseUrl });
      Object.assign(process.env, backend.environment);
      await provide(model);
      await Promise.all([backend.stop(), model.stop()]);
    },
    { scope: 'worker', auto: true, timeout: BACKEND_TIMEOUT_MS },
  ],

  context: async ({ context, baseURL }, provide) => {
    const sharedApiUrl = baseURL + DEV_API_PATH;
    await context.route(`${sharedApiUrl}/**`, async (route) => {
      const url = route.request().url().replace(sharedApiUrl, process.env.DEV_API_URL);
      await route.fulfill({ response: await route.fetch({ url }) });
    });
    await provide(context);
  },
});
