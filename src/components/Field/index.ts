export { Field, FieldBox, type FieldProps } from './Field';
