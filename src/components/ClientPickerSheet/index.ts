export { ClientPickerSheet } from './ClientPickerSheet';
