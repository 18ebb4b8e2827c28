import { CURRENCIES, type TemplateId } from '@cuemark/domain';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  LegalLinks,
  Screen,
  SettingsGroup,
  SettingsItem,
  Stack,
  TEMPLATE_ICONS,
  Text,
  useAsyncAction,
  WaveformArtwork,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';
import { getOptions } from '../../utils/getOptions';
import { useStyles } from './WelcomeScreen.styles';

const STEPS = {
  introduction: {
    icon: undefined,
    title: 'Cuemark',
    message:
      'Record meetings, lectures and client visits, even with no signal. Turn them into notes where every line plays its moment.',
  },
  occupation: {
    icon: undefined,
    title: 'What do you do?',
    message: 'Cuemark sets up fields and Skills to suit. You can change this later under Me.',
  },
  consent: {
    icon: Users,
    title: 'Ask before you record',
    message:
      "Tell everyone that you're recording and wait for their yes. It's courteous, and in many places it's the law.",
  },
};

const OCCUPATION_LABELS: Record<TemplateId, string> = {
  real_estate: 'I sell or let property',
  education: 'I teach or study',
  retail: 'I work in retail',
  general: 'Sales, consulting or something else',
};

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const { preferences, dependencies, account, workspaceSettings } = useServices();
  const [step, setStep] = useState<keyof typeof STEPS>('introduction');
  const [isJoining, setIsJoining] = useState(false);
  const { icon, title, message } = STEPS[step];
  const workspace = useWorkspaceById(null);
  const [selectOccupation] = useAsyncAction(async (templateId: TemplateId) => {
    // First, so that a failed write cannot block the first run.
    setStep('consent');
    const currency = CURRENCIES.find(({ code }) => code === dependencies.region.currency);
    if (currency) await workspaceSettings.setCurrency(workspace, currency.code);
    await workspaceSettings.selectTemplate(workspace, templateId);
  });

  /** Skips the occupation, because the organisation has its own template. */
  function startJoining() {
    setIsJoining(true);
    setStep('consent');
  }

  function completeFirstRun(nextRouteName?: 'Recorder' | 'SignIn' | 'JoinOrganization') {
    const routes = [{ name: 'Tabs' as const }, ...(nextRouteName ? [{ name: nextRouteName }] : [])];
    navigation.reset({ index: routes.length - 1, routes });
    preferences.setState({ hasCompletedFirstRun: true });
  }

  return (
    <Screen scroll padded={false}>
      <View style={styles.page}>
        <View style={styles.introduction}>
          {step !== 'occupation' && <WaveformArtwork icon={icon} />}
          <Stack gap="md" aria-live="polite">
            <Text role="heading" variant="figure" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </Stack>
        </View>
        {step === 'occupation' && (
          <SettingsGroup>
            {getOptions(OCCUPATION_LABELS).map(({ value, label }) => (
              <SettingsItem
                key={value}
                icon={TEMPLATE_ICONS[value]}
                title={label}
                onPress={() => selectOccupation(value)}
              />
            ))}
          </SettingsGroup>
        )}
        {step === 'occupation' && dependencies.backend && (
          <Button
            variant="text"
            label="I already have an account"
            onPress={() => completeFirstRun('SignIn')}
          />
        )}
        {step === 'introduction' && (
          <Stack gap="md">
            <Text variant="supporting" color="textTertiary" align="center">
              Recording is free and needs no account.
            </Text>
            <Button
              size="large"
              label="Get started"
              onPress={() => setStep(account ? 'consent' : 'occupation')}
            />
            {dependencies.backend && !account && (
              <Button variant="text" label="Join my team" onPress={startJoining} />
            )}
            <LegalLinks />
          </Stack>
        )}
        {isJoining && (
          <Button size="large" label="Continue" onPress={() => completeFirstRun('JoinOrganization')} />
        )}
        {step === 'consent' && !isJoining && (
          <Stack gap="md">
            <Button size="large" label="Record my first note" onPress={() => completeFirstRun('Recorder')} />
            <Stack direction="row" justify="center" wrap>
              <Button variant="text" label="Look around first" onPress={completeFirstRun} />
              {dependencies.backend && !account && (
                <Button variant="text" label="Sign in" onPress={() => completeFirstRun('SignIn')} />
              )}
            </Stack>
          </Stack>
        )}
      </View>
    </Screen>
  );
}
