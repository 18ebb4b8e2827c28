import {
  createProgressPrinter,
  downloadModels,
  parseModelList,
  readModelSettings,
  STANDARD_MODELS,
} from '../../engines/standardModels';

export async function runCommand(ids: string[]): Promise<void> {
  const settings = readModelSettings(process.env);
  const models = ids.length > 0 ? parseModelList(ids.join()) : STANDARD_MODELS;
  await downloadModels(models, { ...settings, onProgress: createProgressPrinter(process.stderr) });
  console.log(`Verified in ${settings.modelDirectory}: ${models.map(({ id }) => id).join(', ')}`);
}
