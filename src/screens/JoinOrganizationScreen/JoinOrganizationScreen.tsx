import {
  hasErrorCode,
  INVITE_CODE_LENGTH,
  joinOrganizationContract,
  type JoinOrganizationInput,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { DISPLAY_NAME_FIELD_PROPS, EnrollmentForm, FormTextField } from '../../components';
import { useProfile } from '../../hooks/useProfile';
import type { OrganizationApi } from '../../organizations';
import type { ScreenProps } from '../../types';
import { getErrorMessage } from '../../utils/getErrorMessage';

export function JoinOrganizationScreen({ route }: ScreenProps<'JoinOrganization'>) {
  const { inviteCode = '' } = route.params ?? {};
  const { displayName } = useProfile();
  const form = useForm({
    resolver: zodResolver(joinOrganizationContract.input),
    values: { inviteCode, displayName },
    resetOptions: { keepDirtyValues: true },
  });

  async function joinOrganization(values: JoinOrganizationInput, api: OrganizationApi) {
    try {
      return await api.joinOrganization(values);
    } catch (error) {
      if (!hasErrorCode(error, 'invite_code_unknown', 'rate_limited')) throw error;
      form.setError('inviteCode', { message: getErrorMessage(error) }, { shouldFocus: true });
      return null;
    }
  }

  return (
    <EnrollmentForm action="Join" form={form} onSubmit={joinOrganization}>
      <FormTextField
        control={form.control}
        name="inviteCode"
        label="Invitation code"
        hint={`Ask a manager for the ${INVITE_CODE_LENGTH}-character code, or paste their link.`}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!inviteCode}
        required
      />
      <FormTextField
        control={form.control}
        {...DISPLAY_NAME_FIELD_PROPS}
        autoFocus={inviteCode !== '' && displayName === ''}
      />
    </EnrollmentForm>
  );
}
