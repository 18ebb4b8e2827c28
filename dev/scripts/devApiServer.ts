import path from 'node:path';
import { Mutex } from 'async-mutex';
import { DEV_API_PATH, type EmulatorPorts, type ReceivedMail } from '../devApi';
import { startHttpServer } from './httpServer';
import type { ServerTaskName } from './runServerTask';
import { runCommand } from './subprocess';

const SAMPLE_SPEECH =
  'Thank you all for coming. We decided to launch the new website in March. Maria will send the contract by Friday.';

/** Synthesised speech as AAC in ADTS, the format that phones record. */
async function synthesizeSampleSpeech(): Promise<Uint8Array> {
  const source = `flite=voice=slt:text='${SAMPLE_SPEECH}'`;
  const outputArguments = ['-ar', '16000', '-ac', '1', '-b:a', '32k', '-f', 'adts', '-'];
  const { stdout } = await runCommand('ffmpeg', ['-f', 'lavfi', '-i', source, ...outputArguments], {
    encoding: 'buffer',
  });
  return stdout;
}

async function runServerTask(name: ServerTaskName, environment: Record<string, string>): Promise<unknown> {
  const nodeArguments = ['--import', 'tsx', path.join(__dirname, 'runServerTask.ts'), name];
  const { stdout } = await runCommand(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment },
  });
  return JSON.parse(stdout);
}

/** Serves what the dev entry point and its panel need from the local backend. */
export function startDevApiServer(
  port: number,
  emulatorPorts: EmulatorPorts,
  inbox: ReceivedMail[],
  backendEnvironment: Record<string, string>,
) {
  const taskMutex = new Mutex();
  const bindTask = (name: ServerTaskName) => () =>
    taskMutex.runExclusive(() => runServerTask(name, backendEnvironment));
  let sampleSpeech: Promise<Uint8Array> | undefined;
  const handlerByPath: Record<string, (query: URLSearchParams) => Promise<unknown>> = {
    '/emulators': async () => emulatorPorts,
    '/latest-mail': async (query) => inbox.findLast(({ to }) => to === (query.get('to') ?? to)) ?? null,
    '/demo-logins': bindTask('createDemoLogins'),
    '/daily-jobs': bindTask('runDailyJobs'),
    '/speech.aac': () => (sampleSpeech ??= synthesizeSampleSpeech()),
  };

  return startHttpServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const handler = handlerByPath[pathname.replace(DEV_API_PATH, '')];
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (!handler) return void response.writeHead(404).end();
    handler(searchParams).then(
      (body) => response.end(body instanceof Uint8Array ? body : JSON.stringify(body)),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  }, port);
}
