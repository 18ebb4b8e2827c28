import type { Note, NoteStatus, ProcessingFailure, ProcessingOptions } from '@cuemark/domain';
import type { LocalTableDefinition } from '../storage';

/** This device's request to process a note; `id` is the note's. Removed once the server's job has been pulled. */
export interface ProcessingRequest {
  id: string;
  requestId: string;
  /** `requestId` of the note's job when this request was made. */
  previousRequestId: string | null;
  options: ProcessingOptions;
  status: NoteStatus;
  /** Why no job started. */
  failure: ProcessingFailure | null;
}

export const PROCESSING_REQUESTS: LocalTableDefinition<ProcessingRequest> = { name: 'processingRequests' };

/** The status to show: a job on the server takes precedence over this device's request. */
export function resolveNoteStatus(
  note: Pick<Note, 'status'>,
  request: ProcessingRequest | undefined,
): NoteStatus {
  return !request || note.status === 'processing' || note.status === 'processed'
    ? note.status
    : request.status;
}
