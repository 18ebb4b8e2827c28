import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useState } from 'react';
import { readSignInDraft } from '../../account';
import { Header, MinorEmptyState, Screen, useToast } from '../../components';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps, SignInDraft } from '../../types';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { RecordingStep } from './RecordingStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { dependencies, preferences } = useServices();
  const { backend, clock } = dependencies;
  const session = useSession();
  const isRecording = useRecorderState((state) => state.noteId !== null);
  const { showToast } = useToast();
  const [{ email, pendingCode }, setDraft] = useState(() =>
    readSignInDraft(preferences.getState(), clock.now()),
  );
  const showEmailStep = () => saveDraft({ email, pendingCode: null });
  const openNotes = () => navigation.popTo('Tabs', { screen: 'Notes' });
  const closeScreen = () => (navigation.canGoBack() ? navigation.goBack() : openNotes());

  useEffect(
    () => navigation.addListener('beforeRemove', () => preferences.setState({ signInDraft: null })),
    [navigation, preferences],
  );

  function saveDraft(signInDraft: SignInDraft) {
    setDraft(signInDraft);
    preferences.setState({ signInDraft });
  }

  async function requestCode(address: string) {
    if (!backend) return;
    const { codeLength } = await backend.auth.requestCode(address);
    preferences.setState(({ isBackupEnabled }) => ({ isBackupEnabled: isBackupEnabled ?? true }));
    saveDraft({ email: address, pendingCode: { codeLength, requestedAt: clock.now() } });
  }

  async function verifyCode(code: string) {
    await session.signIn(email, code);
    preferences.setState({ signInDraft: null });
    showToast('Signed in');
    if (!navigation.isFocused()) return;
    // A sign-in that another feature requested returns to that feature; one from Me leads to Notes.
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute && getFocusedRouteNameFromRoute(previousRoute) === 'Me') openNotes();
    else closeScreen();
  }

  function renderStep() {
    if (!backend) {
      return (
        <MinorEmptyState
          icon={CloudOff}
          title="Can't sign in now"
          message="This version of Cuemark has no server. Everything you make stays on this phone."
          action={{ label: 'Continue without an account', onPress: closeScreen }}
        />
      );
    }
    if (isRecording) return <RecordingStep onCancel={closeScreen} />;
    if (!pendingCode) return <EmailStep initialEmail={email} onSubmit={requestCode} onSkip={closeScreen} />;
    return (
      <CodeStep
        email={email}
        codeLength={pendingCode.codeLength}
        onSubmit={verifyCode}
        onResend={() => requestCode(email)}
        onChangeEmail={showEmailStep}
      />
    );
  }

  return (
    <Screen scroll header={<Header title="Sign in" onBack={pendingCode ? showEmailStep : closeScreen} />}>
      {renderStep()}
    </Screen>
  );
}
