import { Dialog } from '../components';
import { useObservable } from '../hooks/useObservable';
import { useSession } from '../hooks/useSession';

export function AccountErasureDialog() {
  const { erasureNotice } = useSession();
  const { isVisible, hasKeptRecording } = useObservable(erasureNotice, (notice) => notice);
  const closeDialog = () => erasureNotice.setState({ isVisible: false });
  return (
    <Dialog
      visible={isVisible}
      title="Your account was deleted"
      message={`Its notes, recordings and clients have been erased from this phone too. ${
        hasKeptRecording
          ? 'The recording you just made is still here.'
          : 'You can carry on without an account.'
      }`}
      actions={[{ label: 'Continue', onPress: closeDialog }]}
      onClose={closeDialog}
    />
  );
}
