import childProcess from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { createFunctions } from '../../../functions/src/createFunctions';
import { extractPages } from '../../../functions/src/engines/extraction/extractPages';
import { runFfmpeg } from '../../../functions/src/engines/transcription/audio/ffmpeg';

const decodeAudio = (source) =>
  runFfmpeg(process.env.FFMPEG_PATH ?? 'ffmpeg', source, {
    inputOptions: [],
    outputOptions: ['-f', 's16le'],
    onData: () => undefined,
  });

afterEach(() => jest.restoreAllMocks());

test('the sign-in secrets reach only the functions that sign in', () => {
  const functions = Object.entries(
    createFunctions({ context: {}, purchaseVerifier: {}, maxConcurrentTaskCount: 1 }),
  );
  const listFunctionNames = (secretName: string) =>
    functions
      .filter(([, { __endpoint }]) =>
        [__endpoint.secretEnvironmentVariables].flat().some((secret) => secret?.key === secretName),
      )
      .map(([name]) => name);
  expect(listFunctionNames('SMTP_URL')).toEqual(['requestCode', 'pages']);
  expect(listFunctionNames('SIGN_IN_CODE_SECRET')).toEqual(['requestCode', 'verifyCode', 'pages']);
  expect(listFunctionNames('LLM_API_KEY')).not.toContain('extractAttachmentText');
  expect(listFunctionNames('MEDIA_TOKEN_SECRET')).not.toContain('askAssistant');
});

test('ffmpeg and the document reader run without the secrets', async () => {
  jest.replaceProperty(process, 'env', { ...process.env, MEDIA_TOKEN_SECRET: 'secret' });
  const spies = [jest.spyOn(childProcess, 'spawn'), jest.spyOn(childProcess, 'fork')];
  await expect(decodeAudio({ filePath: __filename })).rejects.toMatchObject({ code: 'not_audio' });
  expect(await extractPages({ kind: 'text', content: Buffer.from('Offer') })).toEqual(['Offer']);
  for (const spy of spies) {
    const { env } = spy.mock.lastCall.at(-1);
    expect(env.PATH).toBe(process.env.PATH);
    expect(env).not.toHaveProperty('MEDIA_TOKEN_SECRET');
  }
});

test('ffmpeg sends no request to a media server whose certificate is not trusted', async () => {
  const opensslArguments =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -subj /CN=127.0.0.1';
  const pem = childProcess.execFileSync('openssl', opensslArguments.split(' '), { stdio: 'pipe' });
  const handleRequest = jest.fn((_request, response) => response.end());
  const server = createServer({ key: pem, cert: pem }, handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    await expect(
      decodeAudio({ url: `https://127.0.0.1:${server.address().port}/file` }),
    ).rejects.toMatchObject({
      cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
    });
    expect(handleRequest).not.toHaveBeenCalled();
  } finally {
    server.close().closeAllConnections();
  }
});
