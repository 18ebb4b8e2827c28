import {
  DEFAULT_PROCESSING_OPTIONS,
  type Note,
  type NoteStatus,
  type ProcessingFailure,
  type ProcessingOptions,
} from '@cuemark/domain';
import type { LocalTableDefinition } from '../storage';
import type { Preferences } from '../types';

/** This device's request to process a note; `id` is the note's. Removed once the server's job has been pulled. */
export interface ProcessingRequest {
  id: string;
  requestId: string;
  /** `requestId` of the note's job when this request was made. */
  previousRequestId: string | null;
  options: ProcessingOptions;
  status: NoteStatus;
  /** Made for a live transcript or by "Process automatically". Absent in release 1.0. */
  isAutomatic?: boolean;
  /** The organisation that the note moves to before its job starts. Absent before release 1.2. */
  destinationOrgId?: string | null;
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

/** The language last chosen, while the server has it. */
export function getPreferredOptions({ spokenLanguage, serverCapabilities }: Preferences): ProcessingOptions {
  return serverCapabilities.languages.includes(spokenLanguage)
    ? { ...DEFAULT_PROCESSING_OPTIONS, language: spokenLanguage }
    : DEFAULT_PROCESSING_OPTIONS;
}
