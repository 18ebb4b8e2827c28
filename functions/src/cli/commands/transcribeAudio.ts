import { createTranscriptionEngine, readTranscriptionOptions } from '../../engines/transcription';

const engine = createTranscriptionEngine(readTranscriptionOptions());

export async function processFile(filePath: string) {
  const { durationMs, segments } = await engine.transcribeAudio({ filePath });
  return {
    durationMs,
    segments: segments.map(({ speaker, startMs, endMs, text }) => ({ speaker, startMs, endMs, text })),
  };
}
