export { checkModel } from './checkModel';
export { listConfiguredModels } from './listConfiguredModels';
