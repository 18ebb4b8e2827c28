import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SettingsItem, type SettingsItemProps } from '../SettingsItem';

// The whole row is the control, so the switch takes no touches and no focus (`inert` is for browsers).
const INDICATOR_PROPS = { 'aria-hidden': true, inert: true, style: { pointerEvents: 'none' } } as const;

interface SettingsSwitchProps extends Pick<SettingsItemProps, 'title' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SettingsSwitch({ value, onChange, ...itemProps }: SettingsSwitchProps) {
  return (
    <SettingsItem
      {...itemProps}
      role="switch"
      checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
    >
      <View {...INDICATOR_PROPS}>
        <Switch value={value} />
      </View>
    </SettingsItem>
  );
}
