import { getJobProgress, type Job, type NoteStatus } from '@cuemark/domain';
import { useRecord } from './useRecords';
import { useTransferProgress } from './useTransferProgress';

/** `progress` is the fraction of the upload or of the job, or undefined while it is unknown. */
export function useProcessingProgress(
  noteId: string,
  status: NoteStatus,
): { stage: Job['stage']; progress: number | undefined } {
  const job = useRecord('jobs', noteId);
  const uploadProgress = useTransferProgress(noteId);
  // The note's status can arrive before its job does.
  const activeJob = job?.status === 'failed' ? undefined : job;
  const progress = status === 'uploading' ? uploadProgress : activeJob && getJobProgress(activeJob);
  return { stage: activeJob?.stage ?? 'measuring', progress: progress || undefined };
}
