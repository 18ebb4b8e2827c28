export { addMarker, addTypedLine, removeMarker } from './markers';
export * from './Recorder';
export * from './recorderState';
export * from './recorderMessages';
