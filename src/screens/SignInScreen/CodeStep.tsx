import {
  hasErrorCode,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
  signInCodeSchema,
} from '@cuemark/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Button, Stack, Text, TextField, useAsyncAction, useToast } from '../../components';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { ResendButton } from './ResendButton';
import { SignInErrorBanner } from './SignInErrorBanner';
import { useStyles } from './SignInScreen.styles';
import { StepIntroduction } from './StepIntroduction';

interface CodeStepProps {
  email: string;
  codeLength: number;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, codeLength, onSubmit, onResend, onChangeEmail }: CodeStepProps) {
  const styles = useStyles();
  const { showToast } = useToast();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [requestError, setRequestError] = useState<unknown>(null);
  const [resendCount, setResendCount] = useState(0);
  const isLongCode = codeLength > SIGN_IN_CODE_LENGTH;

  const [submitCode, isSubmitting] = useAsyncAction(async (text: string) => {
    const result = signInCodeSchema.safeParse(text);
    if (!result.success) return setCodeError(result.error.issues[0]?.message);
    setRequestError(null);
    try {
      await onSubmit(result.data);
    } catch (error) {
      if (hasErrorCode(error, 'code_incorrect', 'code_expired')) setCodeError(getErrorMessage(error));
      else setRequestError(error);
    }
  });

  function changeCode(text: string) {
    setCode(text);
    setCodeError(undefined);
    if ((signInCodeSchema.safeParse(text).data?.length ?? 0) >= codeLength) submitCode(text);
  }

  const [resendCode, isResending] = useAsyncAction(async () => {
    setRequestError(null);
    try {
      await onResend();
      changeCode('');
      setResendCount(resendCount + 1);
      showToast(isLongCode ? 'Use the code in our latest e-mail' : 'New code sent');
    } catch (error) {
      setRequestError(error);
    }
  });

  return (
    <>
      <StepIntroduction icon={KeyRound} title="Check your inbox">
        We sent a {codeLength}-digit code to <Text variant="rowTitle">{email}</Text>.{' '}
        {isLongCode
          ? 'This address or network had many sign-in attempts today, so the code is longer and we send one an hour. Use the latest.'
          : `It works for ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.`}
      </StepIntroduction>
      <SignInErrorBanner error={requestError} />
      <TextField
        label="Code"
        value={code}
        error={codeError}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        style={styles.codeInput}
      />
      <Button size="large" label="Sign in" busy={isSubmitting} onPress={() => submitCode(code)} />
      <Stack gap="none">
        <ResendButton key={resendCount} busy={isResending} onPress={resendCode} />
        <Button variant="text" label="Use another address" onPress={onChangeEmail} />
      </Stack>
    </>
  );
}
