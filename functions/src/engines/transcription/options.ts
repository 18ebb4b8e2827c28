import path from 'node:path';
import { getModelFilePath, parseModelList, readModelSettings } from '../standardModels';

export interface SpeechModelLocation {
  /** Holds a sherpa-onnx NeMo transducer, SenseVoice or Whisper model. */
  directory: string;
  /** Omitted, the model's files give them. */
  languages?: string[];
}

export interface TranscriptionOptions {
  ffmpegPath: string;
  /** A language goes to the first model that has it. The built-in English model follows them. */
  speechModels: SpeechModelLocation[];
  /** A sherpa-onnx speaker embedding model; null selects the built-in acoustic features. */
  speakerModelPath: string | null;
}

export function readTranscriptionOptions(
  environment: Record<string, string | undefined> = process.env,
): TranscriptionOptions {
  const { modelDirectory } = readModelSettings(environment);
  const standardModels = parseModelList(environment.STANDARD_MODELS ?? '');
  const speakerModel = standardModels.find(({ role }) => role === 'speakers');
  return {
    ffmpegPath: environment.FFMPEG_PATH || 'ffmpeg',
    speechModels: [
      ...(environment.SPEECH_MODEL_DIRECTORY ? [{ directory: environment.SPEECH_MODEL_DIRECTORY }] : []),
      ...standardModels
        .filter(({ role }) => role === 'speech')
        .map(({ id, languages }) => ({ directory: path.join(modelDirectory, id), languages })),
    ],
    speakerModelPath:
      environment.SPEAKER_MODEL_PATH ||
      (speakerModel ? getModelFilePath(modelDirectory, speakerModel) : null),
  };
}
