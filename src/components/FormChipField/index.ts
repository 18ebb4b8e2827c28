export { FormChipField } from './FormChipField';
