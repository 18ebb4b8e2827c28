import {
  CLIENT_FIELD_LABELS,
  type DealFormInput,
  getClientStage,
  getStageFields,
  isOpenClient,
  toCalendarDate,
} from '@cuemark/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { suggestCloseReasons } from '../../clients';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useServices } from '../../hooks/useServices';
import type { Workspace } from '../../workspaces';
import { ChipGroup } from '../ChipGroup';
import { Field } from '../Field';
import { FormDateField, FormTextField } from '../FormFields';
import { Stack } from '../Stack';

const DIRTY_OPTIONS = { shouldDirty: true };

/** Needs a `FormProvider` whose values include `DealFormInput`. */
export function DealFields({ workspace }: { workspace: Workspace }) {
  const { orgId, stages, currency, timeZone } = workspace;
  const { dependencies } = useServices();
  const database = useDatabaseReader();
  const { control, setValue, formState } = useFormContext<DealFormInput>();
  const [status, stageId, closeReason] = useWatch({ control, name: ['status', 'stageId', 'closeReason'] });
  const reasons = isOpenClient({ status })
    ? []
    : suggestCloseReasons(database.getTable('clients').findBy('orgId', orgId), status);
  const bindField = (name: keyof DealFormInput) => ({ control, name, label: CLIENT_FIELD_LABELS[name] });

  function selectStage(id: string) {
    const stage = stages.find((candidate) => candidate.id === id);
    if (!stage) return;
    setValue('status', stage.status, DIRTY_OPTIONS);
    setValue('stageId', getStageFields(stage).stageId, DIRTY_OPTIONS);
    if (stage.status === status) return;
    const { defaultValues } = formState;
    const closedOn = isOpenClient(stage) ? null : toCalendarDate(dependencies.clock.now(), timeZone);
    const outcome = stage.status === defaultValues?.status ? defaultValues : { closedOn, closeReason: '' };
    setValue('closedOn', outcome.closedOn ?? null, DIRTY_OPTIONS);
    setValue('closeReason', outcome.closeReason ?? '', DIRTY_OPTIONS);
  }

  return (
    <>
      <Field label={CLIENT_FIELD_LABELS.stageId}>
        <ChipGroup<string>
          label={CLIENT_FIELD_LABELS.stageId}
          options={stages.map(({ id, name }) => ({ value: id, label: name }))}
          value={getClientStage({ status, stageId }, stages).id}
          onChange={selectStage}
        />
      </Field>
      <FormTextField {...bindField('dealValue')} keyboardType="decimal-pad" placeholder={currency} />
      {isOpenClient({ status }) ? (
        <FormDateField {...bindField('expectedCloseDate')} />
      ) : (
        <>
          <Stack gap="xs">
            <FormTextField {...bindField('closeReason')} label={`Why was it ${status}?`} />
            <ChipGroup<string>
              label="Common reasons"
              options={reasons.map((reason) => ({ value: reason, label: reason }))}
              value={closeReason}
              onChange={(reason: string) => setValue('closeReason', reason, DIRTY_OPTIONS)}
            />
          </Stack>
          <FormDateField {...bindField('closedOn')} />
        </>
      )}
    </>
  );
}
