export * from './playbackPositions';
export * from './player';
