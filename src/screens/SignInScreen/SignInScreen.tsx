import { SIGN_IN_CODE_LENGTH } from '@cuemark/domain';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { Header, MinorEmptyState, Screen, useToast } from '../../components';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../types';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { RecordingStep } from './RecordingStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { backend } = useServices().dependencies;
  const session = useSession();
  const isRecording = useRecorderState((state) => state.noteId !== null);
  const { showToast } = useToast();
  const [email, setEmail] = useState('');
  const [codeLength, setCodeLength] = useState(SIGN_IN_CODE_LENGTH);
  const [step, setStep] = useState<'email' | 'code'>('email');
  const showEmailStep = () => setStep('email');
  const openNotes = () => navigation.popTo('Tabs', { screen: 'Notes' });
  const closeScreen = () => (navigation.canGoBack() ? navigation.goBack() : openNotes());

  async function requestCode(address: string) {
    if (!backend) return;
    setCodeLength((await backend.auth.requestCode(address)).codeLength);
    setEmail(address);
    setStep('code');
  }

  async function verifyCode(code: string) {
    await session.signIn(email, code);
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
    if (step === 'email')
      return <EmailStep initialEmail={email} onSubmit={requestCode} onSkip={closeScreen} />;
    return (
      <CodeStep
        email={email}
        codeLength={codeLength}
        onSubmit={verifyCode}
        onResend={() => requestCode(email)}
        onChangeEmail={showEmailStep}
      />
    );
  }

  return (
    <Screen scroll header={<Header title="Sign in" onBack={step === 'code' ? showEmailStep : closeScreen} />}>
      {renderStep()}
    </Screen>
  );
}
