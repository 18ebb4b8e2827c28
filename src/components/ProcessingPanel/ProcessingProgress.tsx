import { canTransition, type Job, MAX_ACTIVE_JOB_COUNT, type Note } from '@cuemark/domain';
import { useObservable } from '../../hooks/useObservable';
import { usePreference } from '../../hooks/usePreference';
import { useProcessingProgress } from '../../hooks/useProcessingProgress';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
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

function describeQueue(isAtJobLimit: boolean, isWaitingForWifi: boolean) {
  if (isWaitingForWifi) {
    return {
      title: 'Waiting for Wi-Fi',
      message: 'Processing starts by itself on Wi-Fi. To use mobile data, change the upload setting in Me.',
    };
  }
  if (isAtJobLimit) {
    return {
      title: 'Waiting its turn',
      message: `${MAX_ACTIVE_JOB_COUNT} of your recordings are being processed. Keep Cuemark open, and this one starts when one is done.`,
    };
  }
  return {
    title: 'Waiting for a connection',
    message: 'Processing starts by itself as soon as Cuemark is back online.',
  };
}

interface ProcessingProgressProps {
  note: Note;
  status: 'queued' | 'uploading' | 'processing';
}

export function ProcessingProgress({ note, status }: ProcessingProgressProps) {
  const { dependencies, processing } = useServices();
  const { stage, progress } = useProcessingProgress(note.id, status);
  const isOnCellular = useObservable(
    dependencies.network,
    ({ isOnline, isCellular }) => isOnline && isCellular,
  );
  const isWaitingForWifi = usePreference('uploadsOnWifiOnly') && isOnCellular;
  const activeJobCount = useRecordsBy('jobs', 'status', 'processing').length;
  const [cancelRequest] = useAsyncAction(() => processing.cancelRequest(note.id));

  const { title, message } = {
    queued: describeQueue(activeJobCount >= MAX_ACTIVE_JOB_COUNT, isWaitingForWifi),
    uploading: {
      title: 'Sending the recording',
      message: 'If the connection drops, it carries on from where it stopped.',
    },
    processing: {
      title: STAGE_TITLES[stage],
      message: 'You can close the app. Your notes will be here when they are ready.',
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
      {status !== 'queued' && <ProgressBar label={title} progress={progress} />}
      {canTransition(status, 'request_cancelled') && (
        <Button label="Cancel" variant="outlined" onPress={cancelRequest} />
      )}
    </Card>
  );
}
