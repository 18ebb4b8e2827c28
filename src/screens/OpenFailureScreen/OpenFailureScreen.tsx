import { hasErrorCode } from '@cuemark/domain';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Mic from 'lucide-react-native/icons/mic';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { EmptyState, Screen } from '../../components';

const OUTDATED_APP = {
  icon: CircleArrowUp,
  title: 'Update Cuemark to open your notes',
  message: 'They were saved by a newer version. Nothing has been deleted.',
};
const UNAVAILABLE_STORAGE = {
  icon: HardDrive,
  title: "Your phone's storage isn't available",
  message: 'Nothing has been deleted. Free up some space or restart your phone, then try again.',
};

interface OpenFailureScreenProps {
  error: unknown;
  onRetry: () => void;
  onContinue: () => void;
}

/** Replaces the app when the account cannot be opened at all. Damaged files do not lead here. */
export function OpenFailureScreen({ error, onRetry, onContinue }: OpenFailureScreenProps) {
  return (
    <Screen>
      <EmptyState
        {...(hasErrorCode(error, 'database_too_new') ? OUTDATED_APP : UNAVAILABLE_STORAGE)}
        action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
        secondaryAction={{ label: 'Record meanwhile', icon: Mic, onPress: onContinue }}
      />
    </Screen>
  );
}
