import type { Scenario } from '@cuemark/domain';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import {
  Banner,
  BottomSheet,
  SettingsGroup,
  SettingsItem,
  SettingsSwitch,
  Text,
  useAsyncAction,
} from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { toggleItem } from '../../utils/toggleItem';

const OPTIONS: { scenario: Scenario; title: string; description?: string }[] = [
  { scenario: 'meeting', title: 'Meetings', description: 'Also from your recorder card' },
  { scenario: 'lecture', title: 'Lectures' },
  { scenario: 'visit', title: 'Client visits' },
  { scenario: 'memo', title: 'Memos', description: 'Also from your watch' },
  { scenario: 'imported', title: 'Imported audio' },
];

export function AutomaticProcessingItem() {
  const { preferences, reminderScheduler, dependencies } = useServices();
  const scenarios = usePreference('automaticScenarios');
  const permission = useObservable(reminderScheduler.store, (state) => state.permission);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [requestPermission] = useAsyncAction(() => reminderScheduler.requestPermission());
  const [openSettings] = useAsyncAction(() => dependencies.system.openSettings());
  const selectedTitles = OPTIONS.filter(({ scenario }) => scenarios.includes(scenario)).map(
    ({ title }) => title,
  );

  function toggleScenario(scenario: Scenario, isSelected: boolean) {
    preferences.setState({ automaticScenarios: toggleItem(scenarios, scenario, OPTIONS.length) });
    if (isSelected && permission !== 'granted') requestPermission();
  }

  return (
    <>
      <SettingsItem
        icon={Zap}
        title="Process automatically"
        description={selectedTitles.join(', ') || 'Off'}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        title="Process automatically"
        onClose={() => setIsSheetVisible(false)}
      >
        <Text color="textSecondary">
          New recordings of these types are sent to your account and use your minutes. A notification tells
          you when the notes are ready.
        </Text>
        <SettingsGroup>
          {OPTIONS.map(({ scenario, ...itemProps }) => (
            <SettingsSwitch
              key={scenario}
              {...itemProps}
              value={scenarios.includes(scenario)}
              onChange={(isSelected) => toggleScenario(scenario, isSelected)}
            />
          ))}
        </SettingsGroup>
        {permission === 'denied' && scenarios.length > 0 && (
          <Banner
            inset={false}
            title="Notifications are off"
            message="Your recordings are still processed."
            action={{ label: 'Open settings', onPress: openSettings }}
          />
        )}
      </BottomSheet>
    </>
  );
}
