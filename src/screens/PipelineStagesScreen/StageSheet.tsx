import {
  CLIENT_STATUS_LABELS,
  createId,
  createStageFormSchema,
  getClientStage,
  type PipelineStage,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  FormChipField,
  FormSheet,
  FormTextField,
  SettingsGroup,
  SettingsItem,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import type { Workspace } from '../../workspaces';

interface StageSheetProps {
  visible: boolean;
  /** Undefined adds a stage. */
  stage: PipelineStage | undefined;
  workspace: Workspace;
  onClose: () => void;
}

export function StageSheet({ visible, stage, workspace, onClose }: StageSheetProps) {
  const { workspaceSettings } = useServices();
  const confirm = useConfirm();
  const otherStages = workspace.stages.filter(({ id }) => id !== stage?.id);
  const form = useForm({
    resolver: zodResolver(createStageFormSchema(otherStages.map(({ name }) => name))),
    values: { name: stage?.name ?? '', status: stage?.status ?? 'active' },
  });

  function saveStage(values: Omit<PipelineStage, 'id'>) {
    const stages = stage
      ? workspace.stages.map((item) => (item.id === stage.id ? { ...item, name: values.name } : item))
      : [...otherStages, { ...values, id: createId() }];
    return workspaceSettings.setStages(workspace, stages);
  }

  const [deleteStage, isDeleting] = useAsyncAction(async ({ name, status }: PipelineStage) => {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: `Its deals move to ${getClientStage({ status, stageId: null }, otherStages).name}.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    await workspaceSettings.setStages(workspace, otherStages);
    onClose();
  });

  return (
    <FormSheet
      visible={visible}
      title={stage ? 'Edit stage' : 'New stage'}
      form={form}
      onSave={saveStage}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label="Stage name" autoFocus={!stage} />
      {!stage && (
        <FormChipField
          control={form.control}
          name="status"
          label="Counts as"
          hint="This can't be changed later."
          optionLabels={CLIENT_STATUS_LABELS}
        />
      )}
      {stage && otherStages.some(({ status }) => status === stage.status) && (
        <SettingsGroup>
          <SettingsItem
            title="Delete stage"
            destructive
            busy={isDeleting}
            onPress={() => deleteStage(stage)}
          />
        </SettingsGroup>
      )}
    </FormSheet>
  );
}
