export { DynamicFields } from './DynamicFields';
