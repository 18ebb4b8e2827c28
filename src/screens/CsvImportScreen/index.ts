export { CsvImportScreen } from './CsvImportScreen';
