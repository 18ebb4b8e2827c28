export * from './appError';
export * from './callable';
export * from './ids';
export * from './primitives';
export * from './text';
export * from './time';
export * from './workspace';
