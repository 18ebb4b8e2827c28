export {
  FormDateField,
  FormMultiSelectField,
  FormSelectField,
  FormTagField,
  FormTextField,
} from './FormFields';
