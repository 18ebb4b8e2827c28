import {
  addCalendarDays,
  createFollowUpFormSchema,
  createId,
  FOLLOW_UP_KIND_LABELS,
  FOLLOW_UP_OUTCOME_LABELS,
  getFollowUpTimestamp,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { addFollowUp } from '../../clients';
import {
  Chip,
  FormChipField,
  FormDateField,
  FormTextField,
  RecordFormScreen,
  Stack,
  UnavailableScreen,
  useToast,
} from '../../components';
import { useFormSnapshot } from '../../hooks/useFormSnapshot';
import { useRiskContext } from '../../hooks/useRiskContext';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';
import { formatCalendarDate } from '../../utils/format';

const NEXT_DATE_PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
];

export function FollowUpFormScreen({ route }: ScreenProps<'FollowUpForm'>) {
  const { database, dependencies } = useServices();
  const { record: client, workspace } = useFormSnapshot('clients', route.params.clientId, 'client');
  const { showToast } = useToast();
  const { today } = useRiskContext(workspace);
  const form = useForm({
    resolver: zodResolver(createFollowUpFormSchema(today)),
    defaultValues: {
      kind: route.params.kind ?? 'call',
      outcome: 'replied',
      summary: '',
      date: today,
      nextAt: null,
    },
  });
  const isUnanswered = useWatch({ control: form.control, name: 'outcome' }) === 'no_reply';
  if (!client) return <UnavailableScreen noun="client" />;

  const { control } = form;
  const plannedDate =
    client.nextFollowUpAt && (isUnanswered || client.nextFollowUpAt > today) ? client.nextFollowUpAt : null;
  const setNextDate = (dayCount: number) =>
    form.setValue('nextAt', addCalendarDays(today, dayCount), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <RecordFormScreen
      title="Add follow-up"
      caption={client.name}
      form={form}
      onSave={async ({ date, ...values }) => {
        const now = dependencies.clock.now();
        const at = getFollowUpTimestamp(date, workspace.timeZone, now);
        await addFollowUp(
          database,
          workspace,
          { ...values, id: createId(), clientId: client.id, noteId: null, at },
          now,
        );
        if (!database.getTable('clients').get(client.id))
          showToast(`${client.name} has changed hands. Saved for the next assignee.`);
      }}
    >
      <FormChipField control={control} name="kind" label="Type" optionLabels={FOLLOW_UP_KIND_LABELS} />
      <FormChipField
        control={control}
        name="outcome"
        label="Outcome"
        optionLabels={FOLLOW_UP_OUTCOME_LABELS}
      />
      <FormTextField
        control={control}
        name="summary"
        label="Summary"
        placeholder="What did you talk about?"
        multiline
      />
      <FormDateField control={control} name="date" label="Date" required />
      <Stack gap="xs">
        <FormDateField
          control={control}
          name="nextAt"
          label="Next follow-up"
          hint={[
            isUnanswered && 'When will you try again?',
            plannedDate && `Leave empty to keep ${formatCalendarDate(plannedDate)}.`,
          ]
            .filter(Boolean)
            .join(' ')}
        />
        <Stack direction="row" gap="sm" wrap>
          {NEXT_DATE_PRESETS.map(({ label, dayCount }) => (
            <Chip key={label} label={label} onPress={() => setNextDate(dayCount)} />
          ))}
        </Stack>
      </Stack>
    </RecordFormScreen>
  );
}
