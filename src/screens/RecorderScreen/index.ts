export { RecorderScreen } from './RecorderScreen';
