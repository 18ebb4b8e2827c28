import { parseArgs } from 'node:util';
import { createTranscriptionEngine, readTranscriptionOptions } from '../../engines/transcription';
import { processFiles } from '../processFiles';

export function runCommand(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { language: { type: 'string' } },
    allowPositionals: true,
  });
  const engine = createTranscriptionEngine(readTranscriptionOptions());
  return processFiles(positionals, async (filePath) => {
    const { durationMs, segments } = await engine.transcribeAudio({ filePath }, values);
    return {
      durationMs,
      segments: segments.map(({ speaker, startMs, endMs, text, isDoubtful }) => ({
        speaker,
        startMs,
        endMs,
        text,
        isDoubtful,
      })),
    };
  });
}
