export { MultiSelectField, type MultiSelectFieldProps } from './MultiSelectField';
