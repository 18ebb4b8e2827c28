import Captions from 'lucide-react-native/icons/captions';
import { SettingsGroup, SettingsSwitch, useAsyncAction } from '../../components';
import { useEntitlementGate } from '../../hooks/useEntitlementGate';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { useIsLive } from './useIsLive';

export function LiveTranscriptSwitch() {
  const { account, dependencies, preferences } = useServices();
  const requireEntitlement = useEntitlementGate();
  const isLive = useIsLive();
  const isActive = useRecorderState((state) => state.noteId !== null);
  const [setIsEnabled] = useAsyncAction(async (isLiveTranscriptEnabled: boolean) => {
    if (!isLiveTranscriptEnabled || (await requireEntitlement({ feature: 'ai' })))
      preferences.setState({ isLiveTranscriptEnabled });
  });

  // Sign-in waits for the end of a recording.
  if (!dependencies.backend || (isActive && !account)) return null;
  return (
    <SettingsGroup>
      <SettingsSwitch
        icon={Captions}
        title="Live transcript"
        description="Sends audio to your account as you record, and uses your minutes"
        value={isLive}
        onChange={setIsEnabled}
      />
    </SettingsGroup>
  );
}
