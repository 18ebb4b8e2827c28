export { FieldFormScreen } from './FieldFormScreen';
