export { RecordingBar } from './RecordingBar';
export { UnsavedRecordingBanner } from './UnsavedRecordingBanner';
