export { createPlayableCopies } from './playableCopies';
export * from './playbackPositions';
export * from './player';
