export { FieldValueGroup } from './FieldValueGroup';
