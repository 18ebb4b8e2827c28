import { checkModel, listConfiguredModels } from '../../engines/modelCheck';

export async function runCommand(): Promise<void> {
  for (const candidate of listConfiguredModels(process.env)) {
    const { hasPassed, summary } = await checkModel(candidate);
    console.log(summary);
    if (!hasPassed) process.exitCode = 1;
  }
}
