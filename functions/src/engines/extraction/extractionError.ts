import type { TextStatus } from '@cuemark/domain';

export type FailureStatus = Exclude<TextStatus, 'none' | 'extracted' | 'empty'>;

/** A property of the file that a retry cannot change. Any other error is a fault of the server. */
export class ExtractionError extends Error {
  override readonly name = 'ExtractionError';

  constructor(
    readonly code: FailureStatus,
    message: string,
  ) {
    super(message);
  }
}

/** A rejection handler for a parser's promise. */
export function throwCorrupt(cause: unknown): never {
  throw new ExtractionError('corrupt', `The file cannot be parsed: ${String(cause)}`);
}
