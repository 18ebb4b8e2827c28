import { Switch } from 'react-native-paper';
import { SettingsItem, type SettingsItemProps } from '../SettingsItem';

interface SettingsSwitchProps extends Pick<SettingsItemProps, 'title' | 'description' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SettingsSwitch({ value, onChange, disabled, ...itemProps }: SettingsSwitchProps) {
  return (
    <SettingsItem
      {...itemProps}
      trailing={
        <Switch
          aria-label={itemProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={14}
        />
      }
    />
  );
}
