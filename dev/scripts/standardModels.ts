import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { checkModel, listConfiguredModels } from '../../functions/src/engines/modelCheck';
import {
  createProgressPrinter,
  downloadModels,
  getModelFilePath,
  readModelSettings,
  type StandardModel,
} from '../../functions/src/engines/standardModels';
import { startLlamaServer } from './llamaServer';
import { findLlamaServer, LLAMA_SERVER_DESCRIPTION } from './prerequisites';

type Settings = Record<string, string>;

interface StandardModelOptions {
  environment: Record<string, string | undefined>;
  /** Holds the server's log and the results of passed checks. */
  dataDirectory: string;
  output: Pick<NodeJS.WriteStream, 'isTTY' | 'write'>;
  addCleanup: (cleanup: () => unknown) => void;
}

function findSkipReason({ role }: StandardModel, { environment }: StandardModelOptions): string | null {
  if (role === 'speakers' && environment.SPEAKER_MODEL_PATH) return 'SPEAKER_MODEL_PATH is set';
  if (role === 'writing' && environment.LLM_BASE_URL) return 'LLM_BASE_URL is set';
  if (role === 'writing' && !findLlamaServer(environment)) return `it needs ${LLAMA_SERVER_DESCRIPTION}`;
  return null;
}

/** Returns the settings that `model` adds. Rejects with the reason when it does not start or fails its check. */
async function startCheckedModel(model: StandardModel, options: StandardModelOptions): Promise<Settings> {
  const { environment, dataDirectory, output, addCleanup } = options;
  const server =
    model.role === 'writing'
      ? await startLlamaServer({
          executablePath: findLlamaServer(environment)!,
          modelPath: getModelFilePath(readModelSettings(environment).modelDirectory, model),
          logPath: path.join(dataDirectory, 'llama-server.log'),
          contextTokenCount: Number(environment.LLM_CONTEXT_TOKENS) || undefined,
          environment,
          addCleanup,
        })
      : null;

  // A language model's check takes minutes on a CPU, so each revision passes only once.
  const resultPath = path.join(dataDirectory, 'model-checks', `${model.id}-${model.revision}.txt`);
  if (!existsSync(resultPath)) {
    output.write(`Checking ${model.id}...\n`);
    const candidates = listConfiguredModels({
      ...environment,
      ...server?.environment,
      STANDARD_MODELS: model.id,
    });
    const { hasPassed, summary } = await checkModel(candidates.findLast(({ role }) => role === model.role)!);
    if (!hasPassed) {
      await server?.stopServer();
      throw new Error(summary);
    }
    mkdirSync(path.dirname(resultPath), { recursive: true });
    writeFileSync(resultPath, `${summary}\n`);
  }
  output.write(readFileSync(resultPath, 'utf8'));
  return server?.environment ?? {};
}

/** Downloads, starts and checks `manifest`'s models. Returns the server settings that adopt those which passed. */
export async function startStandardModels(
  manifest: readonly StandardModel[],
  options: StandardModelOptions,
): Promise<Settings> {
  const { environment, output } = options;
  const modelSettings = readModelSettings(environment);
  const models = manifest.filter((model) => {
    const skipReason = findSkipReason(model, options);
    if (skipReason) output.write(`Skipping ${model.id}: ${skipReason}\n`);
    return !skipReason;
  });
  output.write(`Verifying and completing the models in ${modelSettings.modelDirectory}...\n`);
  await downloadModels(models, { ...modelSettings, onProgress: createProgressPrinter(output) });

  const settings: Settings = { MODEL_DIRECTORY: modelSettings.modelDirectory };
  const adoptedIds: string[] = [];
  for (const model of models) {
    try {
      Object.assign(settings, await startCheckedModel(model, options));
      adoptedIds.push(model.id);
    } catch (error) {
      output.write(
        `${error instanceof Error ? error.message : String(error)}\nContinuing without ${model.id}.\n`,
      );
    }
  }
  return { ...settings, STANDARD_MODELS: adoptedIds.join() };
}
