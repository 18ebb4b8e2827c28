import PhoneCall from 'lucide-react-native/icons/phone-call';
import { useEffect } from 'react';
import { Banner, UnsavedRecordingBanner, useAsyncAction, useUiAdapters } from '../../components';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { RECORDER_WARNINGS } from '../../recording';

export function RecorderBanners() {
  const { system } = useServices().dependencies;
  const uiAdapters = useUiAdapters();
  const isInterrupted = useRecorderState((state) => state.status === 'interrupted');
  const warning = useRecorderState((state) => state.warning);
  const [openSettings] = useAsyncAction(() => system.openSettings());

  useEffect(() => {
    if (warning) uiAdapters.triggerHaptic('warning');
  }, [warning, uiAdapters]);

  return (
    <>
      <UnsavedRecordingBanner inset={false} />
      {isInterrupted && (
        <Banner
          tone="warning"
          icon={PhoneCall}
          title="The microphone is in use"
          message="Everything so far is saved. Recording continues when the call or other app ends."
          inset={false}
        />
      )}
      {warning && (
        <Banner
          {...RECORDER_WARNINGS[warning]}
          tone={warning === 'no_input' ? 'error' : 'warning'}
          action={
            warning === 'foreground_only' ? { label: 'Open settings', onPress: openSettings } : undefined
          }
          inset={false}
        />
      )}
    </>
  );
}
