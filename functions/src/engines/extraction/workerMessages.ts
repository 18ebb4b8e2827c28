import type { AttachmentKind } from '@cuemark/domain';
import type { FailureStatus } from './extractionError';

export interface ExtractionInput {
  content: Uint8Array;
  kind: AttachmentKind;
}

/** An error's class and `code` do not survive the transfer between processes. */
export type WorkerResult = { pages: string[] } | { code: FailureStatus; message: string };
