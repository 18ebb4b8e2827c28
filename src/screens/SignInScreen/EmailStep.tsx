import { emailSchema } from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import {
  BackupSwitch,
  Button,
  FormTextField,
  LegalLinks,
  SettingsGroup,
  Stack,
  useAsyncAction,
} from '../../components';
import { SignInErrorBanner } from './SignInErrorBanner';
import { useStyles } from './SignInScreen.styles';
import { StepIntroduction } from './StepIntroduction';

const resolver = zodResolver(z.object({ email: emailSchema }));

interface EmailStepProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
  onSkip: () => void;
}

export function EmailStep({ initialEmail, onSubmit, onSkip }: EmailStepProps) {
  const styles = useStyles();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: initialEmail } });
  const [requestError, setRequestError] = useState<unknown>(null);
  const [submitEmail, isSubmitting] = useAsyncAction(() => {
    setRequestError(null);
    return handleSubmit(({ email }) => onSubmit(email).catch(setRequestError))();
  });

  return (
    <>
      <StepIntroduction icon={Mail} title="No password needed">
        An account adds backup, sync, AI notes and teams. Everything already on this phone comes with you and
        stays private.
      </StepIntroduction>
      <SignInErrorBanner error={requestError} />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
      <SettingsGroup>
        <BackupSwitch />
      </SettingsGroup>
      <Stack gap="md">
        <Button size="large" label="Send code" busy={isSubmitting} onPress={submitEmail} />
        <Button variant="outlined" size="large" label="Continue without an account" onPress={onSkip} />
      </Stack>
      <View style={styles.links}>
        <LegalLinks />
      </View>
    </>
  );
}
