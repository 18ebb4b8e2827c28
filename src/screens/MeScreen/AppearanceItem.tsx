import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { ActionSheet, SettingsItem, type Option } from '../../components';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import type { Appearance } from '../../theme';

const OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'Automatic', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function AppearanceItem() {
  const { preferences } = useServices();
  const appearance = usePreference('appearance');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actions = OPTIONS.map(({ value, label, icon }) => ({
    label,
    icon,
    selected: value === appearance,
    onPress: () => preferences.setState({ appearance: value }),
  }));

  return (
    <>
      <SettingsItem
        icon={SunMoon}
        title="Appearance"
        description={actions.find((action) => action.selected)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        visible={isSheetVisible}
        title="Appearance"
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
