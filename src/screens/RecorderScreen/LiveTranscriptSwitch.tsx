import Captions from 'lucide-react-native/icons/captions';
import { useEffect } from 'react';
import { SettingsGroup, SettingsSwitch, useAsyncAction } from '../../components';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { useLivePayerGate } from './useLivePayerGate';
import { useLiveSettings } from './useLiveSettings';

export function LiveTranscriptSwitch({ clientId }: { clientId: string | null }) {
  const { account, dependencies, preferences, sharingConsent } = useServices();
  const payerGate = useLivePayerGate(clientId);
  const { isLive, organization } = useLiveSettings();
  const isActive = useRecorderState((state) => state.noteId !== null);
  const [setIsEnabled] = useAsyncAction(async (isLiveTranscriptEnabled: boolean) => {
    if (!isLiveTranscriptEnabled) sharingConsent.setState({ orgId: null });
    else if (!(await payerGate.requirePayer())) return;
    preferences.setState({ isLiveTranscriptEnabled });
  });
  useEffect(() => () => sharingConsent.setState({ orgId: null }), [sharingConsent]);

  // Sign-in waits for the end of a recording.
  if (!dependencies.backend || (isActive && !account)) return null;
  return (
    <>
      <SettingsGroup>
        <SettingsSwitch
          icon={Captions}
          title="Live transcript"
          description={
            organization
              ? 'Sends audio, uses team minutes and shares the note at Stop'
              : 'Sends audio to your account as you record, and uses your minutes'
          }
          value={isLive}
          onChange={setIsEnabled}
        />
      </SettingsGroup>
      {payerGate.dialog}
    </>
  );
}
