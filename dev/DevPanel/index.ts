export { DevFrame } from './DevFrame';
