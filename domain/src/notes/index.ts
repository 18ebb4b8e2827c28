export * from './attachment';
export * from './correction';
export * from './createNote';
export * from './note';
export * from './noteTitle';
export * from './scenario';
export * from './todo';
export * from './transcriptSegment';
