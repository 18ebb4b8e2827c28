export { RecordListScreen } from './RecordListScreen';
