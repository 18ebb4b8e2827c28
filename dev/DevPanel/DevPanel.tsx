import { useStore } from 'zustand';
import { ChipGroup, SectionHeading, Stack } from '../../src/components';
import { DEV_SETTING_OPTIONS, type DevSettingName, devSettings } from '../devSettings';
import { LatestMail } from './LatestMail';
import { ServerActions } from './ServerActions';

const SETTING_LABELS: Record<DevSettingName, string> = {
  billing: 'Billing',
  mediaStore: 'Media store',
  capture: 'Audio capture',
  microphone: 'Microphone (adts capture)',
  bluetooth: 'Bluetooth',
  connection: 'Connection',
};

export function DevPanel() {
  const settings = useStore(devSettings);
  return (
    <Stack>
      <LatestMail />
      <ServerActions />
      {(Object.keys(SETTING_LABELS) as DevSettingName[]).map((name) => (
        <Stack key={name} gap="none">
          <SectionHeading title={SETTING_LABELS[name]} />
          <ChipGroup<string>
            label={SETTING_LABELS[name]}
            options={DEV_SETTING_OPTIONS[name].map((value) => ({ value, label: value }))}
            value={settings[name]}
            onChange={(value: string) => devSettings.setState({ [name]: value })}
          />
        </Stack>
      ))}
    </Stack>
  );
}
