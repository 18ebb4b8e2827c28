export { PipelineStagesScreen } from './PipelineStagesScreen';
