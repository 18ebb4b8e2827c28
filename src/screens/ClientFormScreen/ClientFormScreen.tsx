import {
  CLIENT_FIELD_LABELS,
  type ClientFormValues,
  createClientFormSchema,
  getClientFormInput,
  TEMPLATES,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, type FieldValues, FormProvider, useForm, useFormState } from 'react-hook-form';
import { addClient } from '../../clients';
import {
  Banner,
  DealFields,
  Deferred,
  DynamicFields,
  FormDateField,
  FormTagField,
  FormTextField,
  RecordFormScreen,
  SectionHeading,
  UnavailableScreen,
} from '../../components';
import { useClientUpdate } from '../../hooks/useClientUpdate';
import { useFormSnapshot } from '../../hooks/useFormSnapshot';
import { useIsAtClaimLimit } from '../../hooks/useIsAtClaimLimit';
import { useServices } from '../../hooks/useServices';
import { readKnownAreas } from '../../products/readKnownAreas';
import type { ScreenProps } from '../../types';
import { useDuplicateWarning } from './useDuplicateWarning';

const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Hidden once the form is submitted, because the saved client can be the one that reaches the limit. */
function PoolWarning<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  if (isSubmitting || isSubmitSuccessful) return null;
  return (
    <Banner
      inset={false}
      tone="warning"
      title="This client will go to the pool"
      message="You're at your claim limit. To keep this one, release another client first."
    />
  );
}

export function ClientFormScreen({ route, navigation }: ScreenProps<'ClientForm'>) {
  const { clientId, noteId } = route.params ?? {};
  const { database, dependencies } = useServices();
  const { record: client, workspace, fields } = useFormSnapshot('clients', clientId, 'client');
  const [knownAreas] = useState(() => readKnownAreas(database, workspace.orgId));
  const form = useForm({
    resolver: zodResolver(createClientFormSchema(fields, workspace.currency)),
    defaultValues: getClientFormInput(fields, client),
  });
  const updateClient = useClientUpdate(workspace);
  const isPoolBound = useIsAtClaimLimit(workspace) && !client;
  const duplicateWarning = useDuplicateWarning(workspace.orgId, client);
  if (clientId && !client) return <UnavailableScreen noun="client" />;

  const { control } = form;
  const template = TEMPLATES[workspace.templateId];
  const bindField = (name: keyof typeof CLIENT_FIELD_LABELS) => ({
    control,
    name,
    label: CLIENT_FIELD_LABELS[name],
  });

  async function saveClient(values: ClientFormValues) {
    if (client) await updateClient(client, values);
    const id = client?.id ?? (await addClient(database, workspace, values, dependencies.clock.now(), noteId));
    duplicateWarning.deferFailedLookup(id);
    return id;
  }

  return (
    <RecordFormScreen
      title={client ? 'Edit client' : 'New client'}
      caption={workspace.orgId ? workspace.name : undefined}
      form={form}
      confirmSave={duplicateWarning.confirmSave}
      onSave={saveClient}
      onSaved={
        client || noteId || isPoolBound
          ? undefined
          : (id) => navigation.replace('ClientDetail', { clientId: id })
      }
    >
      {isPoolBound && <PoolWarning control={control} />}
      <FormTextField {...bindField('name')} required autoCapitalize="words" autoFocus={!client} />
      <FormTextField {...bindField('phone')} keyboardType="phone-pad" />
      <FormTextField {...bindField('email')} {...EMAIL_INPUT_PROPS} />
      <FormTextField {...bindField('company')} autoCapitalize="words" />
      <FormDateField {...bindField('nextFollowUpAt')} />

      <SectionHeading title="Deal" />
      <FormProvider {...form}>
        <DealFields workspace={workspace} />
      </FormProvider>

      <Deferred>
        <SectionHeading title="Looking for" />
        <FormTextField
          {...bindField('needs')}
          multiline
          placeholder={template.needsExample}
          hint={`Compared with the descriptions of your ${template.productNoun.plural}.`}
        />
        {template.usesAreas && (
          <FormTagField {...bindField('preferredAreas')} suggestions={knownAreas} placeholder="Add an area" />
        )}
        <FormTextField
          {...bindField('budgetMin')}
          keyboardType="decimal-pad"
          placeholder={workspace.currency}
        />
        <FormTextField
          {...bindField('budgetMax')}
          keyboardType="decimal-pad"
          placeholder={workspace.currency}
        />

        <SectionHeading title="Details" />
        <DynamicFields
          control={control}
          fields={fields}
          getFieldName={(key) => `customFields.${key}` as const}
          storedValues={client?.customFields}
        />
        <FormTagField {...bindField('otherPhones')} keyboardType="phone-pad" placeholder="Add a number" />
        <FormTagField {...bindField('otherEmails')} {...EMAIL_INPUT_PROPS} placeholder="Add an address" />
        <FormTextField {...bindField('notes')} multiline />
      </Deferred>
      {duplicateWarning.dialog}
    </RecordFormScreen>
  );
}
