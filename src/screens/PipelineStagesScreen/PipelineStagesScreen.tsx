import {
  CLIENT_STATUS_LABELS,
  clientStatusSchema,
  MAX_STAGE_COUNT,
  type PipelineStage,
} from '@cuemark/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { canEditWorkspaceSettings } from '../../clients';
import {
  Banner,
  Button,
  Header,
  IconButton,
  Screen,
  SettingsGroup,
  SettingsItem,
  useAsyncAction,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';
import { StageSheet } from './StageSheet';

export function PipelineStagesScreen({ navigation }: ScreenProps<'PipelineStages'>) {
  const { workspaceSettings } = useServices();
  const workspace = useWorkspace();
  const { stages } = workspace;
  const isEditable = canEditWorkspaceSettings(workspace);
  const isFull = stages.length >= MAX_STAGE_COUNT;
  const [sheet, setSheet] = useState<{ visible: boolean; stage?: PipelineStage }>({ visible: false });
  const [moveStageUp, isMoving] = useAsyncAction((index: number) => {
    const reorderedStages = [...stages];
    reorderedStages.splice(index - 1, 0, ...reorderedStages.splice(index, 1));
    return workspaceSettings.setStages(workspace, reorderedStages);
  });

  function renderStage(stage: PipelineStage) {
    const index = stages.indexOf(stage);
    return (
      <SettingsItem
        key={stage.id}
        title={stage.name}
        onPress={isEditable ? () => setSheet({ visible: true, stage }) : undefined}
        trailing={
          isEditable &&
          stages[index - 1]?.status === stage.status && (
            <IconButton
              icon={ArrowUp}
              label={`Move ${stage.name} up`}
              disabled={isMoving}
              onPress={() => moveStageUp(index)}
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      scroll
      header={<Header title="Pipeline stages" caption={workspace.name} onBack={() => navigation.goBack()} />}
      footer={
        isEditable && (
          <Button
            label={isFull ? `Up to ${MAX_STAGE_COUNT} stages` : 'Add stage'}
            icon={Plus}
            disabled={isFull}
            onPress={() => setSheet({ visible: true })}
          />
        )
      }
    >
      {!isEditable && (
        <Banner
          inset={false}
          tone="neutral"
          title="Set by your organisation"
          message="Only an admin can change the stages."
        />
      )}
      {clientStatusSchema.options.map((status) => (
        <SettingsGroup key={status} title={`Counts as ${CLIENT_STATUS_LABELS[status]}`}>
          {stages.filter((stage) => stage.status === status).map(renderStage)}
        </SettingsGroup>
      ))}
      <StageSheet
        visible={sheet.visible}
        stage={sheet.stage}
        workspace={workspace}
        onClose={() => setSheet({ ...sheet, visible: false })}
      />
    </Screen>
  );
}
