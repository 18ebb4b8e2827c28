export * from './common';
export * from './notes';
