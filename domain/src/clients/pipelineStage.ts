import { z } from 'zod';
import { idSchema, memoizeByRecord } from '../common';
import { createTextInputSchema } from '../fields';
import { foldText } from '../language';
import { type Client, CLIENT_STATUS_LABELS, type ClientStatus, clientStatusSchema } from './client';

export const MAX_STAGE_COUNT = 16;
const MAX_STAGE_NAME_LENGTH = 30;

const pipelineStageSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_STAGE_NAME_LENGTH),
  status: clientStatusSchema,
});
export type PipelineStage = z.infer<typeof pipelineStageSchema>;

/** As a workspace stores them. `completeStages` gives the list that is shown. */
export const pipelineStagesSchema = z.array(pipelineStageSchema).max(MAX_STAGE_COUNT);

type StageFields = Pick<Client, 'status' | 'stageId'>;

function createDefaultStage(status: ClientStatus): PipelineStage {
  return { id: status, name: CLIENT_STATUS_LABELS[status], status };
}

/** Orders `storedStages` by status, and gives each status without a stage its default one. */
export const completeStages = memoizeByRecord((storedStages: readonly PipelineStage[]) =>
  clientStatusSchema.options.flatMap((status) => {
    const stages = storedStages.filter((stage) => stage.status === status);
    return stages.length > 0 ? stages : createDefaultStage(status);
  }),
);

export const DEFAULT_STAGES = completeStages([]);

/** False while each stage only repeats its status. */
export function hasCustomStages(stages: readonly PipelineStage[]): boolean {
  return stages.some(({ name, status }) => name !== CLIENT_STATUS_LABELS[status]);
}

/** `status` decides: a `stageId` that was deleted, or that release 1.0 left behind, is ignored. */
export function getClientStage(
  { status, stageId }: StageFields,
  stages: readonly PipelineStage[],
): PipelineStage {
  const candidates = stages.filter((stage) => stage.status === status);
  return (
    candidates.find(({ id }) => id === stageId) ??
    candidates.find(({ id }) => id === status) ??
    candidates[0] ??
    createDefaultStage(status)
  );
}

export function getStageFields({ id, status }: PipelineStage): StageFields {
  return { status, stageId: id === status ? null : id };
}

export function createStageFormSchema(usedNames: readonly string[]) {
  return z.object({
    name: createTextInputSchema(MAX_STAGE_NAME_LENGTH)
      .min(1, 'Enter a name.')
      .refine((name) => !usedNames.map(foldText).includes(foldText(name)), 'Another stage has this name.'),
    status: clientStatusSchema,
  });
}
