import path from 'node:path';
import { readLanguageModelConfiguration } from '../languageModel';
import { readTranscriptionOptions } from '../transcription';
import type { ModelCandidate } from './messages';

/** The models that a server with this `environment` would use. */
export function listConfiguredModels(environment: Record<string, string | undefined>): ModelCandidate[] {
  const { ffmpegPath, speechModels, speakerModelPath } = readTranscriptionOptions(environment);
  const configuration = readLanguageModelConfiguration(environment);
  const createCandidate = (role: 'speech' | 'speakers', modelPath: string | null): ModelCandidate => ({
    name: modelPath ? path.basename(modelPath) : 'built-in',
    role,
    modelPath,
    ffmpegPath,
  });
  const speechPaths = speechModels.length > 0 ? speechModels.map(({ directory }) => directory) : [null];
  return [
    ...speechPaths.map((modelPath) => createCandidate('speech', modelPath)),
    createCandidate('speakers', speakerModelPath),
    ...(configuration ? [{ name: configuration.model, role: 'writing', configuration } as const] : []),
  ];
}
