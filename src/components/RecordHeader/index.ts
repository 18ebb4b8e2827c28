export { RecordHeader } from './RecordHeader';
