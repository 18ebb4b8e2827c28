import { PROFILE_ID } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useServices } from '../../hooks/useServices';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { OrganizationApi } from '../../organizations';
import { updateProfile } from '../../workspaces';
import { Button } from '../Button';
import { useDiscardGuard } from '../ConfirmDialog';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { useToast } from '../ToastHost';
import { useAsyncAction } from '../useAsyncAction';

export const DISPLAY_NAME_FIELD_PROPS = {
  name: 'displayName',
  label: 'Your name',
  hint: 'Your colleagues see this name and your e-mail address.',
  autoComplete: 'name',
  autoCapitalize: 'words',
  required: true,
} as const;

interface EnrollmentFormProps<Values extends FieldValues, Output> extends PropsWithChildren {
  /** The verb of the title and the button. */
  action: 'Create' | 'Join';
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves to null after it has shown a refusal in the form. */
  onSubmit: (values: Output, api: OrganizationApi) => Promise<{ orgId: string; name: string } | null>;
}

/** The screen for creating or joining an organisation. It signs in as needed, then selects the new workspace. */
export function EnrollmentForm<Values extends FieldValues, Output extends { displayName: string }>({
  action,
  form,
  onSubmit,
  children,
}: EnrollmentFormProps<Values, Output>) {
  const navigation = useNavigation();
  const { account } = useServices();
  const requireSignIn = useSignInGate();
  const { showToast } = useToast();
  const allowLeave = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function enrollUser(values: Output) {
    const services = await requireSignIn();
    const organization = services && (await onSubmit(values, services.organizationApi));
    if (!organization) return;
    const { database, dependencies } = services;
    // Any new name of the profile, also its first, would rename the user in their other organisations.
    const links = database.getTable('organizationLinks').getAll();
    const isOnlyOrganization = links.every(({ id }) => id === organization.orgId);
    if (isOnlyOrganization && !database.getTable('profiles').get(PROFILE_ID)?.displayName)
      await updateProfile(database, dependencies.clock, { displayName: values.displayName });
    services.preferences.setState({ selectedOrgId: organization.orgId });
    allowLeave();
    navigation.goBack();
    showToast(`You're now in ${organization.name}`);
  }
  const [submitForm, isSubmitting] = useAsyncAction(() => form.handleSubmit(enrollUser)());

  return (
    <Screen
      scroll
      header={<Header title={`${action} an organisation`} onBack={() => navigation.goBack()} />}
      footer={
        <Button
          label={account ? action : `Sign in and ${action.toLowerCase()}`}
          busy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {children}
      <Text variant="supporting" color="textSecondary">
        Your personal notes, clients and products stay private. Colleagues see a note only after you move it
        to the organisation.
      </Text>
    </Screen>
  );
}
