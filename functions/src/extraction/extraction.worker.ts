import type { AttachmentKind } from '@cuemark/domain';
import { ExtractionError, type FailureStatus } from './extractionError';
import { readDocument } from './readDocument';

export interface ExtractionInput {
  content: Uint8Array;
  kind: AttachmentKind;
}

/** An error's class and `code` do not survive the transfer between threads. */
export type WorkerResult = { pages: string[] } | { code: FailureStatus; message: string };

export async function runExtraction({ content, kind }: ExtractionInput): Promise<WorkerResult> {
  try {
    return {
      pages: await readDocument(Buffer.from(content.buffer, content.byteOffset, content.length), kind),
    };
  } catch (error) {
    if (error instanceof ExtractionError) return { code: error.code, message: error.message };
    throw error;
  }
}
