import type { NoteStatus } from '../notes';

export type NoteStatusEvent =
  | 'recording_stopped'
  | 'requested_online'
  | 'requested_offline'
  | 'connection_restored'
  | 'connection_lost'
  | 'request_cancelled'
  | 'job_started'
  | 'job_completed'
  | 'error';

const REQUEST_TRANSITIONS = { requested_online: 'uploading', requested_offline: 'queued' } as const;

const TRANSITIONS: Record<NoteStatus, Partial<Record<NoteStatusEvent, NoteStatus>>> = {
  recording: { recording_stopped: 'local' },
  // `queued` and `uploading` exist only on the requesting device, so the server starts a job from `local` or `failed`.
  local: { ...REQUEST_TRANSITIONS, job_started: 'processing' },
  failed: { ...REQUEST_TRANSITIONS, job_started: 'processing' },
  queued: { connection_restored: 'uploading', request_cancelled: 'local' },
  uploading: {
    job_started: 'processing',
    connection_lost: 'queued',
    request_cancelled: 'local',
    error: 'failed',
  },
  processing: { job_completed: 'processed', error: 'failed' },
  processed: {},
};

export function canTransition(status: NoteStatus, event: NoteStatusEvent): boolean {
  return event in TRANSITIONS[status];
}

export function getNextStatus(status: NoteStatus, event: NoteStatusEvent): NoteStatus {
  const nextStatus = TRANSITIONS[status][event];
  if (!nextStatus) throw new Error(`event ${event} is not allowed in status ${status}`);
  return nextStatus;
}
