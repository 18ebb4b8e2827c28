import { createId, createOrganizationContract, templateIdSchema, TEMPLATES } from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  CURRENCY_OPTIONS,
  DISPLAY_NAME_FIELD_PROPS,
  EnrollmentForm,
  FormSelectField,
  FormTextField,
} from '../../components';
import { useClock } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';

const TEMPLATE_OPTIONS = templateIdSchema.options.map((value) => ({ value, label: TEMPLATES[value].name }));

export function CreateOrganizationScreen() {
  const { timeZone } = useClock();
  const { displayName, templateId, currency } = useProfile();
  const [requestId] = useState(createId);
  const form = useForm({
    resolver: zodResolver(createOrganizationContract.input),
    defaultValues: { name: '', displayName, templateId, currency, timeZone, requestId },
  });
  const { control } = form;
  return (
    <EnrollmentForm
      action="Create"
      form={form}
      onSubmit={async (values, api) => ({ ...(await api.createOrganization(values)), name: values.name })}
    >
      <FormTextField
        control={control}
        name="name"
        label="Organisation name"
        autoCapitalize="words"
        required
        autoFocus
      />
      <FormTextField control={control} {...DISPLAY_NAME_FIELD_PROPS} />
      <FormSelectField control={control} name="templateId" label="Template" options={TEMPLATE_OPTIONS} />
      <FormSelectField control={control} name="currency" label="Currency" options={CURRENCY_OPTIONS} />
    </EnrollmentForm>
  );
}
