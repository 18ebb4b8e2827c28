import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { processFile } from '../../../functions/src/cli/commands/analyzeTranscript';

const directory = mkdtempSync(path.join(tmpdir(), 'cuemark-transcript-'));
afterAll(() => rmSync(directory, { recursive: true }));

function processContent(content: string) {
  const filePath = path.join(directory, 'transcript.json');
  writeFileSync(filePath, content);
  return processFile(filePath);
}

it('reads segments without ids from a file with a byte order mark', async () => {
  const decision = { text: 'We decided to launch in March.', startMs: 4000 };
  const transcript = { scenario: 'meeting', segments: [{ ...decision, speaker: 'A', endMs: 6000 }] };
  expect(await processContent(`\uFEFF${JSON.stringify(transcript)}`)).toMatchObject({
    summary: [decision],
    chapters: [{ startMs: 4000 }],
    decisions: [decision],
    todos: [],
  });
});

it('names the invalid field', async () => {
  await expect(processContent('{"segments":[{"text":"Hello","startMs":-1,"endMs":0}]}')).rejects.toThrow(
    'segments[0].startMs',
  );
});
