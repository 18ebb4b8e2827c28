import { Dialog } from '../components';
import { usePreference } from '../hooks/usePreference';
import { useServices } from '../hooks/useServices';
import { navigationRef } from './navigationRef';

export function EndedSessionDialog() {
  const { account, preferences } = useServices();
  const email = usePreference('endedSessionEmail');
  const closeDialog = () => preferences.setState({ endedSessionEmail: null });

  function openSignIn() {
    preferences.setState({ signInDraft: { email: email ?? '', pendingCode: null } });
    closeDialog();
    navigationRef.navigate('SignIn');
  }

  return (
    <Dialog
      visible={email !== null && account === null}
      title="You've been signed out"
      message={`Nothing is lost. Sign in again as ${email} to see your notes, also those that hadn't synced.`}
      actions={[
        { label: 'Sign in again', onPress: openSignIn },
        { label: 'Later', variant: 'outlined', onPress: closeDialog },
      ]}
      onClose={closeDialog}
    />
  );
}
