import { parseArgs } from 'node:util';
import { createTranscriptionEngine, readTranscriptionOptions } from '../../engines/transcription';
import { processFiles } from '../processFiles';
import { readVocabularyFile } from '../vocabularyFile';

export async function runCommand(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { language: { type: 'string' }, vocabulary: { type: 'string' } },
    allowPositionals: true,
  });
  const vocabulary = values.vocabulary === undefined ? [] : await readVocabularyFile(values.vocabulary);
  const engine = createTranscriptionEngine(readTranscriptionOptions());
  return processFiles(positionals, async (filePath) => {
    const { durationMs, segments } = await engine.transcribeAudio({ filePath }, { ...values, vocabulary });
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
