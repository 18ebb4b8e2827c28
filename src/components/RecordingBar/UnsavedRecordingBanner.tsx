import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../Banner';
import { useAsyncAction } from '../useAsyncAction';

export function UnsavedRecordingBanner({ inset }: { inset?: boolean }) {
  const { recorder } = useServices();
  const hasUnsavedRecording = useRecorderState((state) => state.hasUnsavedRecording);
  const [retrySave, isSaving] = useAsyncAction(() => recorder.recoverRecordings());
  if (!hasUnsavedRecording) return null;
  return (
    <Banner
      tone="error"
      title="A recording isn't saved yet"
      message="Its audio is kept. Free up some space, then try again."
      action={{ label: 'Try again', onPress: retrySave, busy: isSaving }}
      inset={inset}
    />
  );
}
