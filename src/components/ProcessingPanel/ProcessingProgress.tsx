import { canTransition, getJobProgress, type Job, type Note } from '@cuemark/domain';
import { useObservable } from '../../hooks/useObservable';
import { usePreference } from '../../hooks/usePreference';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useTransferProgress } from '../../hooks/useTransferProgress';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../Progress';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useAsyncAction } from '../useAsyncAction';

const STAGE_TITLES: Record<Job['stage'], string> = {
  measuring: 'Checking the recording',
  transcribing: 'Writing the transcript',
  analyzing: 'Finding what matters',
};

interface ProcessingProgressProps {
  note: Note;
  status: 'queued' | 'uploading' | 'processing';
}

export function ProcessingProgress({ note, status }: ProcessingProgressProps) {
  const { dependencies, processing } = useServices();
  const job = useRecord('jobs', note.id);
  const uploadProgress = useTransferProgress(note.id);
  const isOnCellular = useObservable(
    dependencies.network,
    ({ isOnline, isCellular }) => isOnline && isCellular,
  );
  const isWaitingForWifi = usePreference('uploadsOnWifiOnly') && isOnCellular;
  const [cancelRequest] = useAsyncAction(() => processing.cancelRequest(note.id));
  // The note's status can arrive before its job does.
  const activeJob = job?.status === 'failed' ? undefined : job;

  const { title, message, progress } = {
    queued: {
      title: isWaitingForWifi ? 'Waiting for Wi-Fi' : 'Waiting for a connection',
      message: isWaitingForWifi
        ? 'Processing starts by itself on Wi-Fi. To use mobile data, change the upload setting in Me.'
        : 'Processing starts by itself as soon as Cuemark is back online.',
      progress: 0,
    },
    uploading: {
      title: 'Sending the recording',
      message: 'If the connection drops, it carries on from where it stopped.',
      progress: uploadProgress,
    },
    processing: {
      title: STAGE_TITLES[activeJob?.stage ?? 'measuring'],
      message: 'You can close the app. Your notes will be here when they are ready.',
      progress: activeJob && getJobProgress(activeJob),
    },
  }[status];

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="contentTitle" aria-live="polite">
          {title}
        </Text>
        <Text variant="supporting" color="textSecondary">
          {message}
        </Text>
      </Stack>
      {status !== 'queued' && <ProgressBar label={title} progress={progress || undefined} />}
      {canTransition(status, 'request_cancelled') && (
        <Button label="Cancel" variant="outlined" onPress={cancelRequest} />
      )}
    </Card>
  );
}
