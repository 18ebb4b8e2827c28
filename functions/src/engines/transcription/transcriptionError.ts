type TranscriptionErrorCode =
  'empty_file' | 'corrupt_audio' | 'not_audio' | 'no_speech' | 'unsupported_language';

/** A failure that the recording itself causes, so a retry gives the same result. */
export class TranscriptionError extends Error {
  override readonly name = 'TranscriptionError';

  constructor(
    readonly code: TranscriptionErrorCode,
    message: string,
  ) {
    super(message);
  }
}
