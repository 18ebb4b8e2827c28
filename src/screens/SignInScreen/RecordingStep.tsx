import Mic from 'lucide-react-native/icons/mic';
import { EmptyState, useAsyncAction } from '../../components';
import { useServices } from '../../hooks/useServices';

/** Sign-in replaces the account's services, the recorder among them. */
export function RecordingStep({ onCancel }: { onCancel: () => void }) {
  const { recorder } = useServices();
  const [stopRecording, isStopping] = useAsyncAction(() => recorder.stop());
  return (
    <EmptyState
      icon={Mic}
      title="You're recording"
      message="Sign in once the recording has ended. It comes with you to your account."
      action={{ label: 'Stop and sign in', busy: isStopping, onPress: stopRecording }}
      secondaryAction={{ label: 'Keep recording', onPress: onCancel }}
    />
  );
}
