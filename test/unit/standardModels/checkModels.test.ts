import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startHttpServer } from '../../../dev/scripts/httpServer';
import { runCommand } from '../../../dev/scripts/subprocess';
import {
  createSenseVoiceFiles,
  createTransducerFiles,
  writeModelFiles,
} from '../../support/generatedModels/speechModels';

const directory = mkdtempSync(path.join(tmpdir(), 'cuemark-check-'));
afterAll(() => rmSync(directory, { recursive: true }));

it('check-models gives figures or a reason for each model, and survives one that ends its process', async () => {
  const files = createTransducerFiles([]);
  writeModelFiles(path.join(directory, 'parakeet'), { ...files, 'tokens.txt': 'a 0\n' });
  writeModelFiles(path.join(directory, 'sense-voice'), createSenseVoiceFiles({ en: [[600, ' office']] }));
  const server = await startHttpServer((_, response) => response.writeHead(401).end());
  const env = {
    PATH: process.env.PATH,
    FFMPEG_PATH: process.env.FFMPEG_PATH,
    MODEL_DIRECTORY: directory,
    STANDARD_MODELS: 'parakeet,sense-voice',
    LLM_BASE_URL: `${server.url}/v1`,
  };

  const { code, stdout } = await runCommand(
    process.execPath,
    ['--import', 'tsx', 'functions/src/cli/main.ts', 'check-models'],
    { env },
  )
    .catch((error) => error)
    .finally(server.stop);

  expect(stdout.trim().split('\n')).toEqual([
    expect.stringMatching(
      /^parakeet \(speech\) failed: it ended its process with .*does not include the blank token/,
    ),
    expect.stringMatching(/^sense-voice \(speech\) failed: accuracy is below 70% \(2% of words right/),
    expect.stringMatching(
      /^built-in \(speakers\) passed: \d+% of speaker labels right, [\d.]+x real time, [\d,]+ MB/,
    ),
    expect.stringMatching(/\(writing\) failed: .*401/),
  ]);
  expect(code).toBe(1);
}, 180_000);
