export { RecordImportScreen } from './RecordImportScreen';
