export { RecordPickerSheet } from './RecordPickerSheet';
