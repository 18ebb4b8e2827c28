export * from './scenario';
export * from './transcriptSegment';
