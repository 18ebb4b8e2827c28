export { OpenFailureScreen } from './OpenFailureScreen';
