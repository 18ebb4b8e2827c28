export { downloadModels } from './downloadModels';
export { PARAKEET_LANGUAGES, STANDARD_MODELS, type StandardModel } from './manifest';
export { createProgressPrinter, formatMegabytes } from './progress';
export { getModelFilePath, parseModelList, readModelSettings } from './settings';
