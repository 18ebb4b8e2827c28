export * from './correctedTranscript';
export * from './noteChanges';
export * from './noteFilter';
export * from './timeline';
export * from './trash';
