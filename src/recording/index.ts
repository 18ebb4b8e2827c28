export { addMarker, removeMarker } from './markers';
export * from './Recorder';
export type * from './recorderState';
export * from './recorderMessages';
