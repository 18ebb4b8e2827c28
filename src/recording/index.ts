export { addMarker, isDraftMarker, removeMarker, saveTypedLine } from './markers';
export * from './Recorder';
export * from './recorderState';
export * from './recorderMessages';
