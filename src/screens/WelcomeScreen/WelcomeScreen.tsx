import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, LegalLinks, Screen, Stack, Text, WaveformArtwork } from '../../components';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';
import { useStyles } from './WelcomeScreen.styles';

const STEPS = {
  introduction: {
    icon: undefined,
    title: 'Cuemark',
    message:
      'Record meetings, lectures and client visits, even with no signal. Turn them into notes where every line plays its moment.',
  },
  consent: {
    icon: Users,
    title: 'Ask before you record',
    message:
      "Tell everyone that you're recording and wait for their yes. It's courteous, and in many places it's the law.",
  },
};

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const styles = useStyles();
  const { preferences, dependencies, account } = useServices();
  const [step, setStep] = useState<keyof typeof STEPS>('introduction');
  const { icon, title, message } = STEPS[step];

  function completeFirstRun(nextRouteName?: 'Recorder' | 'SignIn') {
    const routes = [{ name: 'Tabs' as const }, ...(nextRouteName ? [{ name: nextRouteName }] : [])];
    navigation.reset({ index: routes.length - 1, routes });
    preferences.setState({ hasCompletedFirstRun: true });
  }

  return (
    <Screen scroll padded={false}>
      <View style={styles.page}>
        <View style={styles.introduction}>
          <WaveformArtwork icon={icon} />
          <Stack gap="md" aria-live="polite">
            <Text role="heading" variant="figure" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </Stack>
        </View>
        {step === 'introduction' ? (
          <Stack gap="md">
            <Text variant="supporting" color="textTertiary" align="center">
              Recording is free and needs no account.
            </Text>
            <Button size="large" label="Get started" onPress={() => setStep('consent')} />
            <LegalLinks />
          </Stack>
        ) : (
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
