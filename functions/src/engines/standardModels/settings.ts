import path from 'node:path';
import { type ModelFile, STANDARD_MODELS, type StandardModel } from './manifest';

export interface ModelSettings {
  modelDirectory: string;
  /** Serves `/REPOSITORY/resolve/REVISION/FILE`. */
  mirrorUrl: string;
}

export function readModelSettings(environment: Record<string, string | undefined>): ModelSettings {
  return {
    modelDirectory: path.resolve(environment.MODEL_DIRECTORY || path.join('.data', 'models')),
    mirrorUrl: (environment.MODEL_MIRROR_URL || 'https://huggingface.co').replace(/\/$/, ''),
  };
}

export function getModelFilePath(
  modelDirectory: string,
  model: StandardModel,
  file: ModelFile = model.files[0],
): string {
  return path.join(modelDirectory, model.id, file.name);
}

/** The models that a list of ids names, such as `parakeet, titanet`, in the manifest's order. */
export function parseModelList(idList: string): StandardModel[] {
  const ids: string[] = idList.toLowerCase().match(/[^\s,;]+/g) ?? [];
  const knownIds = STANDARD_MODELS.map(({ id }) => id);
  const unknownId = ids.find((id) => !knownIds.includes(id));
  if (unknownId) throw new Error(`Standard model id "${unknownId}" is not one of ${knownIds.join(', ')}`);
  return STANDARD_MODELS.filter(({ id }) => ids.includes(id));
}
