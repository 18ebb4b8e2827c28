export interface TranscriptionOptions {
  ffmpegPath: string;
  /** A sherpa-onnx transducer or Whisper model; null selects the built-in Moonshine tiny. */
  speechModelDirectory: string | null;
  /** A sherpa-onnx speaker embedding model; null selects the built-in acoustic features. */
  speakerModelPath: string | null;
}

export function readTranscriptionOptions(
  environment: Record<string, string | undefined> = process.env,
): TranscriptionOptions {
  return {
    ffmpegPath: environment.FFMPEG_PATH || 'ffmpeg',
    speechModelDirectory: environment.SPEECH_MODEL_DIRECTORY || null,
    speakerModelPath: environment.SPEAKER_MODEL_PATH || null,
  };
}
