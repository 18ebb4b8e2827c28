import { ROLE_LABELS } from '@cuemark/domain';
import { reloadAppAsync } from 'expo';
import { useState } from 'react';
import { Platform } from 'react-native';
import { SettingsGroup, SettingsItem } from '../../src/components';
import { loadPreferencesStore } from '../../src/stores/preferencesStore';
import { DEMO_USER_NAMES, DEMO_USERS, type DemoLogins, type DemoUserName } from '../demo/demoUsers';
import { fetchDevApi } from '../devApiClient';

/** Restarts the app, which reads its preferences only at launch. */
async function signInAsDemoUser(name: DemoUserName): Promise<string> {
  const { orgId, customTokenByUserName } = await fetchDevApi<DemoLogins>('/demo-logins');
  const { dependencies, signInWithToken } = globalThis.cuemarkDev;
  const preferences = await loadPreferencesStore(dependencies.keyValueStorage);
  preferences.setState({ hasCompletedFirstRun: true, selectedOrgId: orgId });
  await signInWithToken(customTokenByUserName[name]);
  if (Platform.OS === 'web') location.assign('/clients');
  else await reloadAppAsync();
  return `Opening as ${DEMO_USERS[name].displayName}…`;
}

async function runDailyJobs(): Promise<string> {
  await fetchDevApi('/daily-jobs');
  return 'The daily jobs have run.';
}

export function ServerActions() {
  const [busyTitle, setBusyTitle] = useState<string | null>(null);
  const [status, setStatus] = useState('The first sign-in creates the demo data, which takes a few seconds.');

  function bindAction(title: string, runAction: () => Promise<string>) {
    function onPress() {
      setBusyTitle(title);
      void runAction()
        .catch(String)
        .then(setStatus)
        .finally(() => setBusyTitle(null));
    }
    return { title, onPress, busy: busyTitle === title, disabled: busyTitle !== null };
  }

  return (
    <SettingsGroup title="Demo organisation" footnote={status}>
      {DEMO_USER_NAMES.map((name) => (
        <SettingsItem
          key={name}
          value={ROLE_LABELS[DEMO_USERS[name].role]}
          {...bindAction(DEMO_USERS[name].displayName, () => signInAsDemoUser(name))}
        />
      ))}
      <SettingsItem
        description="Pool release, risk and purge"
        {...bindAction('Run daily jobs', runDailyJobs)}
      />
    </SettingsGroup>
  );
}
