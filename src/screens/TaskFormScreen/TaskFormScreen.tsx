import {
  createSchedule,
  createTextInputSchema,
  getScheduleInput,
  MAX_TODO_LENGTH,
  scheduleInputSchema,
  TASK_KIND_LABELS,
  taskSchema,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { addTask } from '../../clients';
import {
  Button,
  FormChipField,
  FormTextField,
  RecordFormScreen,
  ScheduleField,
  SettingsGroup,
  UnavailableScreen,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { useClock } from '../../hooks/useClock';
import { usePreference } from '../../hooks/usePreference';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';
import { getChangedValues } from '../../utils/getChangedValues';
import { RecordLinkItem } from './RecordLinkItem';

const taskFormSchema = taskSchema
  .pick({ kind: true, clientId: true, productId: true })
  .extend({
    text: createTextInputSchema(MAX_TODO_LENGTH).min(1, 'Enter a title.'),
    schedule: scheduleInputSchema,
  })
  .refine(({ kind, schedule }) => kind === 'task' || schedule.date !== null, {
    path: ['schedule'],
    message: 'Choose a date.',
  });

export function TaskFormScreen({ route, navigation }: ScreenProps<'TaskForm'>) {
  const { taskId, clientId } = route.params ?? {};
  const { database, dependencies } = useServices();
  const { clock } = dependencies;
  const { timeZone } = useClock();
  const confirm = useConfirm();
  const [task] = useState(useRecord('tasks', taskId));
  const initialClient = useRecord('clients', task?.clientId ?? clientId);
  const selectedOrgId = usePreference('selectedOrgId');
  const workspace = useWorkspaceById(initialClient ? initialClient.orgId : selectedOrgId);
  const form = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues: {
      kind: task?.kind ?? (initialClient ? 'appointment' : 'task'),
      text: task?.text ?? (initialClient ? `Meet ${initialClient.name}` : ''),
      clientId: task?.clientId ?? initialClient?.id ?? null,
      productId: task?.productId ?? null,
      schedule: getScheduleInput(task ?? { dueDate: null, dueTime: null }, timeZone),
    },
  });
  const { control } = form;
  const { field: scheduleField, fieldState: scheduleState } = useController({ control, name: 'schedule' });
  const { field: clientField } = useController({ control, name: 'clientId' });
  const { field: productField } = useController({ control, name: 'productId' });
  const noun = TASK_KIND_LABELS[task?.kind ?? 'task'].toLowerCase();
  const [confirmDeletion] = useAsyncAction(async (id: string) => {
    const options = {
      title: `Delete this ${noun}?`,
      message: "This can't be undone.",
      confirmLabel: 'Delete',
    };
    if (!(await confirm({ ...options, destructive: true }))) return;
    form.reset();
    await database.runTransaction((transaction) => transaction.remove('tasks', id));
    navigation.goBack();
  });
  if (taskId && !task) return <UnavailableScreen noun="item" />;

  function saveTask({ schedule, ...fields }: z.output<typeof taskFormSchema>) {
    const values = { ...fields, ...createSchedule(schedule, timeZone) };
    return task
      ? database.runTransaction((transaction) =>
          transaction.update('tasks', task.id, getChangedValues(task, values)),
        )
      : addTask(database, values, clock.now());
  }

  return (
    <RecordFormScreen title={task ? `Edit ${noun}` : 'Add to agenda'} form={form} onSave={saveTask}>
      <FormChipField control={control} name="kind" label="Type" optionLabels={TASK_KIND_LABELS} />
      <FormTextField
        control={control}
        name="text"
        label="Title"
        required
        autoFocus={!task && !initialClient}
      />
      <ScheduleField
        value={scheduleField.value}
        onChange={scheduleField.onChange}
        error={scheduleState.error?.message}
      />
      <SettingsGroup footnote={workspace.orgId ? 'Only you see your tasks and appointments.' : undefined}>
        <RecordLinkItem
          scope="client"
          workspace={workspace}
          value={clientField.value}
          onChange={clientField.onChange}
        />
        <RecordLinkItem
          scope="product"
          workspace={workspace}
          value={productField.value}
          onChange={productField.onChange}
        />
      </SettingsGroup>
      {task && (
        <Button
          label={`Delete ${noun}`}
          icon={Trash}
          variant="text"
          onPress={() => confirmDeletion(task.id)}
        />
      )}
    </RecordFormScreen>
  );
}
