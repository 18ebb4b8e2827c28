export { PipelineScreen } from './PipelineScreen';
