export { ActiveRecordingBar, RecordingBar } from './RecordingBar';
export { UnsavedRecordingBanner } from './UnsavedRecordingBanner';
