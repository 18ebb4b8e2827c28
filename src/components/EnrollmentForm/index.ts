export { DISPLAY_NAME_FIELD_PROPS, EnrollmentForm } from './EnrollmentForm';
